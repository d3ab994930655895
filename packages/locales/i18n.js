import { createInstance } from 'i18next';
import { LANGUAGES } from './languages.js';
import { BUNDLED, LOADERS } from '#texts';

const NAMESPACE = 'translation';

const resources = () =>
    Object.fromEntries(
        Object.entries(BUNDLED).map(([language, areas]) => [
            language,
            { [NAMESPACE]: { ...areas } },
        ]),
    );

/**
 * An i18next instance. A key starts with its file's name: `home.title`.
 * It is ready at once, except in a browser, where `loadLanguage` comes first.
 */
export function createI18n(language = 'en') {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: 'en',
        supportedLngs: LANGUAGES,
        resources: resources(),
        initAsync: false,
        showSupportNotice: false,
        interpolation: { escapeValue: false },
    });
    return i18n;
}

export const hasLanguage = (i18n, language) =>
    i18n.hasResourceBundle(language, NAMESPACE);

export async function loadLanguage(i18n, language) {
    if (hasLanguage(i18n, language)) return;
    const areas = await LOADERS[language]();
    i18n.addResourceBundle(language, NAMESPACE, { ...areas });
}
