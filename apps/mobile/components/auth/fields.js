import { MIN_PASSWORD_LENGTH } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { TextField } from '../design-system';

export function EmailField() {
    const { t } = useTranslation();
    return (
        <TextField
            name="email"
            label={t('auth.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}

export function NewPasswordField({ label }) {
    const { t } = useTranslation();
    return (
        <TextField
            name="password"
            label={label ?? t('auth.newPassword')}
            hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            secure
        />
    );
}

export function CodeField(props) {
    return (
        <TextField
            name="code"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            {...props}
        />
    );
}
