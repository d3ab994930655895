import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text, inOnePiece } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DueBadge, dueText, expiryDeadline } from '../roster';

/** A fact that calls for attention, on a line of its own. */
function Flag({ tone, text }) {
    return <Text tone={tone}>{`\n${text}`}</Text>;
}

export function DriverRow({ record: driver, ...row }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { openInfractions: count, cardExpiryNotice: expiry, leftAt } = driver;

    const facts = (
        <>
            {driver.lastCardDownload
                ? t('fleet.downloaded', {
                      date: inOnePiece(format.date(driver.lastCardDownload)),
                  })
                : t('fleet.due.card_download.missing')}
            {count > 0 && (
                <Flag text={t('fleet.openInfractions', { count })} tone="bad" />
            )}
            {expiry && (
                <Flag
                    text={dueText(expiryDeadline(expiry), { t, format })}
                    tone={expiry.state === 'overdue' ? 'bad' : 'soon'}
                />
            )}
        </>
    );

    return (
        <ListRow
            subtitle={facts}
            title={driver.fullName}
            trailing={
                leftAt ? (
                    <Badge icon="archive">
                        {t('fleet.retired.since', {
                            date: format.date(leftAt),
                        })}
                    </Badge>
                ) : (
                    <DueBadge deadline={driver.deadlines[0]} />
                )
            }
            {...row}
        />
    );
}
