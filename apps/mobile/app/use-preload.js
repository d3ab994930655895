import { LANGUAGES, loadLanguage } from '@tachomira/locales';
import { useEffect } from 'react';
import { preloadScreen } from '../components/navigation/lazy-screen';
import { useIsOnline } from '../lib/connection';
import { i18n } from '../lib/i18n';

/** Lets the first screen fetch its code and data before the others compete with it. */
const PRELOAD_DELAY_MS = 300;

// Whatever fails here says so when it is opened.
const preload = (screens, languages) =>
    Promise.allSettled([
        ...screens.map(({ load }) => preloadScreen(load)),
        ...languages.map((language) => loadLanguage(i18n, language)),
    ]);

/**
 * Loads the screens that the user may open next, and the languages that a roadside check may
 * need, so that they open at once, and offline.
 */
export function usePreload(screens, isSignedIn) {
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!isOnline) return;
        const timer = setTimeout(
            () => preload(screens, isSignedIn ? LANGUAGES : []),
            PRELOAD_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [screens, isSignedIn, isOnline]);
}
