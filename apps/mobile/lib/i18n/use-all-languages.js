import { LANGUAGES, loadLanguage } from '@tachomira/locales';
import { useEffect } from 'react';
import { useIsOnline } from '../connection';
import { i18n } from './index';

/** Lets the first screen fetch its data before these compete with it. */
const DELAY_MS = 1000;

// A language that fails here says so when it is chosen.
const loadAll = () =>
    Promise.allSettled(
        LANGUAGES.map((language) => loadLanguage(i18n, language)),
    );

/** Has a browser fetch the other languages, so that a roadside check can switch with no connection. */
export function useAllLanguages() {
    const isOnline = useIsOnline();

    useEffect(() => {
        const timer = setTimeout(loadAll, DELAY_MS);
        return () => clearTimeout(timer);
    }, [isOnline]);
}
