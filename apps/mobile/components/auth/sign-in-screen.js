import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callApi } from '../../lib/api';
import { Form, FormError, useForm } from '../../lib/form';
import { startSession, useSession } from '../../lib/session';
import {
    Banner,
    Button,
    Divider,
    SubmitButton,
    Text,
    TextField,
    useRoom,
} from '../design-system';
import { AuthPage } from './auth-page';
import { DayDisc } from './day-disc';
import { EmailField } from './fields';
import { typedEmail } from './typed-email';

/** On a shorter screen the picture would push the way to an account out of sight. */
const PICTURE_FROM = 820;

export default function SignInScreen({ navigation }) {
    const { t } = useTranslation();
    const { height } = useRoom();
    const expiredEmail = useSession((session) => session.expiredEmail);
    const form = useForm({
        schema: routes.login.body,
        initialValues: { email: expiredEmail ?? '', password: '' },
        onSubmit: async (body) =>
            startSession(await callApi(routes.login, { body })),
    });

    function open(name) {
        typedEmail.current = form.values.email;
        navigation.navigate(name);
    }

    return (
        <AuthPage
            title={t('auth.signIn.title')}
            message={t('auth.signIn.message')}
            picture={height >= PICTURE_FROM && <DayDisc on="page" size={120} />}
        >
            {expiredEmail && (
                <Banner tone="soon">{t('auth.signIn.expired')}</Banner>
            )}
            <Form form={form}>
                <EmailField />
                <TextField
                    name="password"
                    label={t('auth.password')}
                    autoComplete="current-password"
                    secure
                />
                <FormError />
                <View className="gap-1 pt-1">
                    <SubmitButton size="lg">
                        {t('auth.signIn.submit')}
                    </SubmitButton>
                    <Button
                        variant="ghost"
                        onPress={() => open('ResetPassword')}
                    >
                        {t('auth.signIn.forgot')}
                    </Button>
                </View>
            </Form>
            <View className="flex-row items-center gap-3">
                <Divider className="flex-1" />
                <Text variant="caption" className="shrink">
                    {t('auth.signIn.newHere')}
                </Text>
                <Divider className="flex-1" />
            </View>
            <Button
                variant="secondary"
                size="lg"
                onPress={() => open('Register')}
            >
                {t('auth.register.title')}
            </Button>
        </AuthPage>
    );
}
