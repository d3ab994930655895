import { useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

/** Everything inside speaks `language`, while the rest of the app keeps the user's. */
export function InLanguage({ language, children }) {
    const { i18n } = useTranslation();
    const translated = useMemo(
        () => i18n.cloneInstance({ lng: language }),
        [i18n, language],
    );

    return <I18nextProvider i18n={translated}>{children}</I18nextProvider>;
}
