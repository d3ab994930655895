import { toMinutes } from '@tachomira/hours';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 1000;

/** Timers stand still in the background, so coming back also looks at the clock. */
function watchClock(notify) {
    const timer = setInterval(notify, CHECK_EVERY_MS);
    const listener = AppState.addEventListener('change', notify);

    return () => {
        clearInterval(timer);
        listener.remove();
    };
}

/** The present, in minutes since 1970. The caller renders again when the minute turns. */
export const useNow = () =>
    useSyncExternalStore(watchClock, () => toMinutes(Date.now()));
