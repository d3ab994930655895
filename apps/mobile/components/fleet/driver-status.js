import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import {
    DeadlineTile,
    RetiredBanner,
    StatusTile,
    expiryDeadline,
} from '../roster';
import { TimeLeftTile } from './time-left';

/** Where a driver stands today, above their analysis. */
export function DriverStatus({ driver, timeZone, setParams }) {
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
        <StatRow>
            <DeadlineTile deadline={driver.deadlines[0]} onPress={showCard} />
            {cardExpiryNotice && (
                <DeadlineTile
                    deadline={expiryDeadline(cardExpiryNotice)}
                    onPress={showCard}
                />
            )}
            {recordedUntil && (
                <TimeLeftTile driver={driver} timeZone={timeZone} />
            )}
            {!recordedUntil && !driver.userId && (
                <StatusTile
                    icon="user-plus"
                    onPress={() => setParams({ sheet: 'invite' })}
                    text={t('fleet.invite.notJoined')}
                    title={t('fleet.invite.title')}
                />
            )}
        </StatRow>
    );
}
