import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DueBadge, downloadedText, dueText, expiryDeadline } from '../roster';

export function DriverRow({ record: driver, ...row }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { openInfractions: count, cardExpiryNotice: expiry, leftAt } = driver;

    const facts = (
        <>
            {downloadedText(driver.lastCardDownload, { t, format }) ??
                t('fleet.due.card_download.missing')}
            {count > 0 && (
                <>
                    {' · '}
                    <Text tone="bad">
                        {t('fleet.openInfractions', { count })}
                    </Text>
                </>
            )}
            {expiry && (
                <>
                    {' · '}
                    <Text tone={expiry.state === 'overdue' ? 'bad' : 'soon'}>
                        {dueText(expiryDeadline(expiry), { t, format })}
                    </Text>
                </>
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
