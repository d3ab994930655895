import { LIMITS } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { StatRow, StatTile, useFormat } from '../design-system';
import { toneOf } from './describe-headline';

export function LeftTiles({ outlook: { left, allowance, freshness } }) {
    const { t } = useTranslation();
    const format = useFormat();
    const isStale = freshness === 'stale';
    const tiles = [
        [isStale ? 'thatDay' : 'today', allowance.today, left.dailyLimit],
        ['week', left.week, LIMITS.weeklyDriving],
        ['fortnight', left.fortnight, LIMITS.fortnightlyDriving],
    ];

    return (
        <StatRow>
            {tiles.map(([name, minutes, limit]) => (
                <StatTile
                    key={name}
                    label={t(`home.left.${name}`)}
                    muted={isStale}
                    progress={minutes / limit}
                    tone={toneOf(minutes)}
                    value={format.hours(minutes)}
                />
            ))}
        </StatRow>
    );
}
