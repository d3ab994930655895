import { toMinutes } from '@tachomira/hours';
import { useState } from 'react';
import { useOpenScreen } from '../../lib/navigation';
import { Badge, ListRow, RowCard } from '../design-system';
import { joinLines, useWords } from './use-words';

const SHOWN_AT_FIRST = 3;

function DriverRow({ driver, timeZone }) {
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
            subtitle={joinLines([format.range(from, to), driven(driver)])}
            title={holder(driver)}
            trailing={driverId ? null : badges[cardType]}
        />
    );
}

export function WhoDrove({ drivers, timeZone }) {
    const { t } = useWords(timeZone);
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? drivers : drivers.slice(0, SHOWN_AT_FIRST);
    const count = drivers.length - shown.length;
    if (drivers.length === 0) return null;

    return (
        <RowCard title={t('vehicleAnalysis.drivers.title')}>
            {shown.map((driver) => (
                <DriverRow
                    driver={driver}
                    key={driver.cardNumber}
                    timeZone={timeZone}
                />
            ))}
            {count > 0 && (
                <ListRow
                    chevron={false}
                    icon="chevron-down"
                    onPress={() => setShowsAll(true)}
                    title={t('vehicleAnalysis.drivers.more', { count })}
                    tone="brand"
                />
            )}
        </RowCard>
    );
}
