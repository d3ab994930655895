import { hasLanguage, loadLanguage } from '@tachomira/locales';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { toast } from './toast';

/** Everything inside speaks `language`, while the rest of the app keeps the user's. */
export function InLanguage({ language, children }) {
    const { i18n } = useTranslation();
    const [lastLoaded, setLastLoaded] = useState(i18n.language);
    const spoken = hasLanguage(i18n, language) ? language : lastLoaded;

    useEffect(() => {
        if (language === spoken) return;
        loadLanguage(i18n, language).then(
            () => setLastLoaded(language),
            () => toast(i18n.t('errors.offline'), { tone: 'bad' }),
        );
    }, [i18n, language, spoken]);

    const translated = useMemo(
        () => i18n.cloneInstance({ lng: spoken }),
        [i18n, spoken],
    );

    return <I18nextProvider i18n={translated}>{children}</I18nextProvider>;
}
