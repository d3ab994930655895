import './plural-rules';
import { LANGUAGES, LANGUAGE_NAMES, createI18n } from '@tachomira/locales';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { useSession } from '../session/store';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
    value,
    label: LANGUAGE_NAMES[value],
}));

/** The first of these tags, such as 'de-AT', whose language the app speaks. */
const firstSpoken = (tags) =>
    tags
        .map((tag) => tag?.split('-')[0].toLowerCase())
        .find((language) => LANGUAGES.includes(language));

const deviceLanguage = () =>
    firstSpoken(getLocales().map(({ languageTag }) => languageTag));

export const i18n = createI18n(deviceLanguage());

/** The app speaks the device's language until an account says otherwise. */
export function followLanguage() {
    useSession.subscribe(({ user }, before) => {
        if (user?.locale === before.user?.locale) return;
        const language = firstSpoken([user?.locale]);
        if (language) i18n.changeLanguage(language);
    });

    if (Platform.OS === 'web') {
        const tellScreenReaders = (language) => {
            globalThis.document.documentElement.lang = language;
        };
        tellScreenReaders(i18n.language);
        i18n.on('languageChanged', tellScreenReaders);
    }
}
