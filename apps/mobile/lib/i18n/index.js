import './plural-rules';
import {
    LANGUAGES,
    LANGUAGE_NAMES,
    createI18n,
    hasLanguage,
    loadLanguage,
} from '@tachomira/locales';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../session/store';

const RETRY_MS = 3000;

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

let wanted = i18n.language;

async function speakWanted() {
    const language = wanted;
    try {
        await loadLanguage(i18n, language);
        if (language === wanted) i18n.changeLanguage(language);
    } catch {
        setTimeout(speakWanted, RETRY_MS);
    }
}

/** A browser keeps to the old language until the new one's texts have arrived. */
export function changeLanguage(language) {
    wanted = language;
    if (hasLanguage(i18n, language)) i18n.changeLanguage(language);
    else speakWanted();
}

/** The app speaks the device's language until an account says otherwise. */
export function followLanguage() {
    useSession.subscribe(({ user, isRestored }, before) => {
        if (!isRestored) return;
        if (before.isRestored && user?.locale === before.user?.locale) return;
        changeLanguage(firstSpoken([user?.locale]) ?? wanted);
    });

    if (Platform.OS === 'web') {
        // Screen readers choose their voice by it.
        i18n.on('languageChanged', (language) => {
            globalThis.document.documentElement.lang = language;
        });
    }
}

function onLanguageChange(listener) {
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
}

export const useHasTexts = () =>
    useSyncExternalStore(onLanguageChange, () =>
        hasLanguage(i18n, i18n.language),
    );
