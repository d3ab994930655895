import { toMinutes } from '@tachomira/hours';
import { useOpenScreen } from '../../lib/navigation';
import { Badge, ListRow, joinFacts } from '../design-system';
import { useWords } from './use-words';

/** Someone whose card was in the vehicle. A driver of the fleet leads to their own record of those days. */
export function CardHolderRow({ driver, timeZone }) {
    const { t, format, driven, holder } = useWords(timeZone);
    const open = useOpenScreen();
    const { driverId, cardType } = driver;
    const from = format.isoDate(driver.start);
    const to = format.isoDate(toMinutes(driver.end) - 1);
    const badges = {
        driver: (
            <Badge tone="soon">{t('vehicleAnalysis.drivers.stranger')}</Badge>
        ),
        workshop: <Badge>{t('vehicleAnalysis.drivers.workshop')}</Badge>,
    };

    return (
        <ListRow
            icon={cardType === 'workshop' ? 'wrench' : 'user'}
            onPress={
                driverId
                    ? () => open('Driver', { driverId, from, to })
                    : undefined
            }
            subtitle={joinFacts(format.range(from, to), driven(driver))}
            title={holder(driver)}
            trailing={driverId ? null : badges[cardType]}
        />
    );
}
