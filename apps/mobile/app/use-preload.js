import { useEffect } from 'react';
import { preloadScreen } from '../components/navigation/lazy-screen';
import { useIsOnline } from '../lib/connection';

/** Lets the first screen fetch its code and data before the others compete with it. */
const PRELOAD_DELAY_MS = 300;

/** Loads the screens that the user may open next, so that they open at once, and offline. */
export function usePreload(screens) {
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!isOnline) return;
        // A screen that fails here says so when it is opened.
        const timer = setTimeout(
            () =>
                Promise.allSettled(
                    screens.map(({ load }) => preloadScreen(load)),
                ),
            PRELOAD_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [screens, isOnline]);
}
