import { useView } from '../analysis';
import { lastRecordedDays } from '../analysis/ranges';
import { useFormat } from '../design-system';
import { usualFrom } from './infraction-range';

/**
 * An overdue driver has no record in the usual days, so their last recorded days stand in. These
 * stay out of the `address`, whose days would pass on to the next driver.
 */
export function useRecordedDays({ recordedUntil }, address) {
    const { view, timeZone } = useView(address.params);
    const format = useFormat(timeZone);
    const days = recordedUntil && lastRecordedDays({ recordedUntil, timeZone });
    if (view.from || !days || days.to >= usualFrom(format)) return address;

    function setParams({ from, to, ...others }) {
        const isSame = from === days.from && to === days.to;
        address.setParams(isSame ? others : { from, to, ...others });
    }

    return { params: { ...address.params, ...days }, setParams };
}
