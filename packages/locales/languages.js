import { createInstance } from 'i18next';
import * as english from './en/index.js';

/** Each language under its own name, as a language switch lists it. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    de: 'Deutsch',
    fr: 'Français',
    pl: 'Polski',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** An i18next instance that is ready at once. A key starts with its file's name: `home.title`. */
export function createI18n(language = 'en') {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: 'en',
        supportedLngs: LANGUAGES,
        resources: { en: { translation: { ...english } } },
        initAsync: false,
        showSupportNotice: false,
        interpolation: { escapeValue: false },
    });
    return i18n;
}
