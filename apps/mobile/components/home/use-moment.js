import { daysBetween } from '@tachomira/hours';
import { useNow } from '../../lib/use-now';
import { useFormat } from '../design-system';

const DAYS_A_WEEKDAY_IS_CLEAR = 6;
const NO_BREAK = '\u00a0';

/** Writes a time with no more of its date than it needs, by default in the phone's zone. */
export function useMoment(timeZone) {
    const format = useFormat(timeZone);
    const today = format.isoDate(useNow());

    return (moment) => {
        const days = daysBetween(today, format.isoDate(moment));
        if (days === 0) return format.time(moment);
        return days >= -1 && days <= DAYS_A_WEEKDAY_IS_CLEAR
            ? format.weekdayTime(moment).replace(' ', NO_BREAK)
            : format.dateTime(moment);
    };
}
