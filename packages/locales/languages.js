/** Each language under its own name, as a language switch lists it. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    de: 'Deutsch',
    fr: 'Français',
    pl: 'Polski',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
