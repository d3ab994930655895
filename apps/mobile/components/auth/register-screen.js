import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../lib/api';
import { Form, FormError, useForm } from '../../lib/form';
import { startFirstSession } from '../../lib/session';
import { SubmitButton, TextField } from '../design-system';
import { AuthPage } from './auth-page';
import { EmailField, NewPasswordField } from './fields';
import { typedEmail } from './typed-email';

export default function RegisterScreen({ navigation }) {
    const { t, i18n } = useTranslation();
    const form = useForm({
        schema: routes.register.body,
        initialValues: {
            displayName: '',
            email: typedEmail.current,
            password: '',
        },
        toInput: (values) => ({ ...values, locale: i18n.language }),
        errorFields: { email_taken: 'email' },
        onSubmit: async (body) =>
            startFirstSession(await callApi(routes.register, { body })),
    });

    return (
        <AuthPage
            title={t('auth.register.title')}
            message={t('auth.register.message')}
            onBack={() => navigation.popTo('SignIn')}
        >
            <Form form={form}>
                <TextField
                    name="displayName"
                    label={t('auth.name')}
                    autoComplete="name"
                    autoCapitalize="words"
                />
                <EmailField />
                <NewPasswordField label={t('auth.password')} />
                <FormError />
                <SubmitButton size="lg" className="mt-1">
                    {t('auth.register.submit')}
                </SubmitButton>
            </Form>
        </AuthPage>
    );
}
