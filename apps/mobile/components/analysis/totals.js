import { HOUR } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import {
    StatRow,
    StatTile,
    useFormat,
    useIsCramped,
    useIsRoomy,
} from '../design-system';

const TYPES = ['driving', 'work', 'available', 'rest'];
const LONG_FIGURE = 1000 * HOUR;

/** In one row on a phone, availability shows only when there is some. A cramped one has two rows. */
export function Totals({ totals }) {
    const { t } = useTranslation();
    const format = useFormat();
    const isRoomy = useIsRoomy();
    const showsAll = useIsCramped() || isRoomy;
    const types = TYPES.filter(
        (type) => showsAll || type !== 'available' || totals.available > 0,
    );
    const isLong =
        !isRoomy && types.some((type) => totals[type] >= LONG_FIGURE);
    const isCompact = isLong || (!isRoomy && types.length > 3);

    return (
        <StatRow>
            {types.map((type) => (
                <StatTile
                    compact={isCompact}
                    figure={isLong ? 'code' : undefined}
                    key={type}
                    label={t(`analysis.activity.${type}`)}
                    value={format.hours(totals[type])}
                />
            ))}
        </StatRow>
    );
}
