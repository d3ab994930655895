import { clipActivities } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, useFormat } from '../design-system';
import { InfractionSheet } from '../infractions';
import { PeriodCard } from './period-card';
import { VerdictBadge, VerdictCard } from './verdict';

/** An officer may be holding the phone, so infractions open without the company's comments. */
export function RoadsideReport({ timeline: { driver, activities }, check }) {
    const { t } = useTranslation();
    const format = useFormat();
    const [explained, setExplained] = useState(null);
    const { recent, earlier } = check;
    const facts = [
        driver.cardNumber &&
            t('roadside.cardNumber', { number: driver.cardNumber }),
        t('roadside.zone', { zone: format.zoneName() }),
    ];

    const explain = (infraction) =>
        setExplained({
            ...infraction,
            unverified: clipActivities(activities, infraction.stretch).some(
                ({ unverified }) => unverified,
            ),
        });

    return (
        <>
            <VerdictCard period={recent} />
            <PeriodCard
                check={check}
                onExplain={explain}
                period={recent}
                title={format.range(recent.from, recent.to)}
            />
            <PeriodCard
                action={<VerdictBadge period={earlier} />}
                check={check}
                note={t('roadside.officerMayCheck')}
                onExplain={explain}
                period={earlier}
                title={t('roadside.earlier')}
            />
            <RowCard>
                <ListRow
                    icon="id-card"
                    subtitle={facts.filter(Boolean).join('\n')}
                    title={driver.holderName ?? driver.fullName}
                />
            </RowCard>
            <InfractionSheet
                activities={activities}
                infraction={explained}
                onClose={() => setExplained(null)}
            />
        </>
    );
}
