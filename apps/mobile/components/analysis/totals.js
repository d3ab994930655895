import { HOUR } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { StatRow, StatTile, useFormat, useIsWide } from '../design-system';

const TYPES = ['driving', 'work', 'available', 'rest'];
const LONG_FIGURE = 1000 * HOUR;

/** A phone is short of room, so it shows availability only when there is some. */
export function Totals({ totals }) {
    const { t } = useTranslation();
    const format = useFormat();
    const isWide = useIsWide();
    const types = TYPES.filter(
        (type) => isWide || type !== 'available' || totals.available > 0,
    );
    const isCrowded =
        types.length > 3 || types.some((type) => totals[type] >= LONG_FIGURE);

    return (
        <StatRow>
            {types.map((type) => (
                <StatTile
                    compact={isCrowded && !isWide}
                    key={type}
                    label={t(`analysis.activity.${type}`)}
                    value={format.hours(totals[type])}
                />
            ))}
        </StatRow>
    );
}
