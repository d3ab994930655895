import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, errorMessage, useApiMutation } from '../../lib/api';
import { Form, FormError, useForm } from '../../lib/form';
import { startSession } from '../../lib/session';
import { Button, SubmitButton, toast } from '../design-system';
import { AuthPage } from './auth-page';
import { CodeField, EmailField, NewPasswordField } from './fields';
import { typedEmail } from './typed-email';

function AskForCode({ onSent, onBack }) {
    const { t } = useTranslation();
    const form = useForm({
        schema: routes.requestReset.body,
        initialValues: { email: typedEmail.current },
        async onSubmit(body) {
            await callApi(routes.requestReset, { body });
            typedEmail.current = body.email;
            onSent(body.email);
        },
    });

    return (
        <AuthPage
            title={t('auth.reset.title')}
            message={t('auth.reset.message')}
            onBack={onBack}
        >
            <Form form={form}>
                <EmailField />
                <FormError />
                <SubmitButton size="lg" className="mt-1">
                    {t('auth.reset.send')}
                </SubmitButton>
            </Form>
        </AuthPage>
    );
}

function EnterCode({ email, onBack }) {
    const { t } = useTranslation();
    const resend = useApiMutation(routes.requestReset, {
        onSuccess: () => toast(t('auth.reset.sentAgain')),
        onError: (error) => toast(errorMessage(error, t), { tone: 'bad' }),
    });
    const form = useForm({
        schema: routes.confirmReset.body,
        initialValues: { email, code: '', password: '' },
        errorFields: { wrong_reset_code: 'code' },
        onSubmit: async (body) =>
            startSession(await callApi(routes.confirmReset, { body })),
    });

    return (
        <AuthPage
            title={t('auth.reset.sentTitle')}
            message={t('auth.reset.sent', { email })}
            onBack={onBack}
        >
            <Form form={form}>
                <CodeField inputMode="numeric" label={t('auth.reset.code')} />
                <NewPasswordField />
                <FormError />
                <SubmitButton size="lg" className="mt-1">
                    {t('auth.reset.submit')}
                </SubmitButton>
            </Form>
            <Button
                variant="ghost"
                loading={resend.isPending}
                onPress={() => resend.mutate({ body: { email } })}
            >
                {t('auth.reset.sendAgain')}
            </Button>
        </AuthPage>
    );
}

export default function ResetPasswordScreen({ navigation }) {
    const [email, setEmail] = useState(null);

    return email ? (
        <EnterCode email={email} onBack={() => setEmail(null)} />
    ) : (
        <AskForCode
            onSent={setEmail}
            onBack={() => navigation.popTo('SignIn')}
        />
    );
}
