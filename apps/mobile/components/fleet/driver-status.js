import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import {
    DeadlineRow,
    RetiredBanner,
    downloadedText,
    expiryDeadline,
} from '../roster';
import { OlderInfractions } from './older-infractions';
import { TimeLeftRow } from './time-left';

/** Where a driver stands today, above their analysis. */
export function DriverStatus({ driver, params, setParams }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { id, fullName, leftAt, recordedUntil, cardExpiryNotice } = driver;
    const showCard = () => setParams({ sheet: 'card' });

    if (leftAt) {
        return (
            <RetiredBanner
                id={id}
                name={fullName}
                route={routes.restoreDriver}
                title={t('fleet.retired.since', { date: format.date(leftAt) })}
            />
        );
    }
    return (
        <>
            <RowCard>
                <DeadlineRow
                    deadline={driver.deadlines[0]}
                    note={downloadedText(driver.lastCardDownload, {
                        t,
                        format,
                    })}
                    onPress={showCard}
                />
                {cardExpiryNotice && (
                    <DeadlineRow
                        deadline={expiryDeadline(cardExpiryNotice)}
                        onPress={showCard}
                    />
                )}
                {recordedUntil && <TimeLeftRow driver={driver} />}
                {!recordedUntil && !driver.userId && (
                    <ListRow
                        icon="user-plus"
                        onPress={() => setParams({ sheet: 'invite' })}
                        subtitle={t('fleet.invite.notJoined')}
                        title={t('fleet.invite.title')}
                    />
                )}
            </RowCard>
            <OlderInfractions
                oldest={driver.oldestOpenInfraction}
                params={params}
                setParams={setParams}
            />
        </>
    );
}
