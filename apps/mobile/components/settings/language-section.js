import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../lib/i18n';
import { Note, OptionCard } from './parts';
import { useUserSetting } from './use-setting';

export function LanguageSection() {
    const { t, i18n } = useTranslation();
    const [, change] = useUserSetting();

    return (
        <>
            <OptionCard
                label={t('settings.language.title')}
                options={LANGUAGE_OPTIONS}
                value={i18n.language}
                onChange={(locale) => change({ locale })}
            />
            <Note>{t('settings.language.note')}</Note>
        </>
    );
}
