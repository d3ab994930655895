import { useMemo } from 'react';
import { useNow } from '../use-now';
import { buildOutlook } from './outlook';
import { useSavedLog } from './store';

/** The outlook at this minute. Undefined with no record, and until the log has been read. */
export function useOutlook(timeline) {
    const now = useNow();
    const { saved } = useSavedLog();

    return useMemo(
        () =>
            timeline?.recordedUntil && saved
                ? buildOutlook(timeline, saved, now)
                : undefined,
        [timeline, saved, now],
    );
}
