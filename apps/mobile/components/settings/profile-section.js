import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { useMembership } from '../../lib/session';
import { NewPasswordField } from '../auth/fields';
import { ListRow, RowCard, TextField, toast } from '../design-system';
import { TextSetting } from './text-setting';

function PasswordSheet({ onClose }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.changePassword.body,
        initialValues: { currentPassword: '', password: '' },
        errorFields: { wrong_password: 'currentPassword' },
        async onSubmit(body) {
            await callApi(routes.changePassword, { body });
            onClose();
            toast(t('settings.profile.passwordChanged'));
        },
    });

    return (
        <SheetForm
            form={form}
            title={t('settings.profile.changePassword')}
            onClose={onClose}
        >
            <TextField
                name="currentPassword"
                label={t('settings.profile.currentPassword')}
                autoComplete="current-password"
                secure
            />
            <NewPasswordField />
        </SheetForm>
    );
}

export function ProfileSection() {
    const { t } = useTranslation();
    const { user } = useMembership();
    const [isChanging, setIsChanging] = useState(false);

    return (
        <>
            <RowCard>
                <TextSetting
                    icon="user"
                    route={routes.updateMe}
                    name="displayName"
                    label={t('auth.name')}
                    title={t('settings.profile.changeName')}
                    value={user.displayName}
                />
                <ListRow
                    icon="mail"
                    title={t('auth.email')}
                    subtitle={user.email}
                />
                <ListRow
                    icon="key-round"
                    title={t('settings.profile.changePassword')}
                    subtitle={t('settings.profile.passwordNote')}
                    onPress={() => setIsChanging(true)}
                />
            </RowCard>
            {isChanging && (
                <PasswordSheet onClose={() => setIsChanging(false)} />
            )}
        </>
    );
}
