import { LANGUAGE_NAMES } from '@tachomira/locales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../lib/i18n';
import { Button } from './button';
import { OptionSheet } from './select';

export function LanguageSwitch({ title, value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const code = value.toUpperCase();

    return (
        <>
            <Button
                aria-label={t('common.language', {
                    language: LANGUAGE_NAMES[value],
                    code,
                })}
                icon="languages"
                onPress={() => setIsOpen(true)}
                size="sm"
                variant="secondary"
            >
                {code}
            </Button>
            <OptionSheet
                onChange={onChange}
                onClose={() => setIsOpen(false)}
                open={isOpen}
                options={LANGUAGE_OPTIONS}
                title={title}
                value={value}
            />
        </>
    );
}
