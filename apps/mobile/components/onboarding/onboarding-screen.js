import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { errorMessage, useApiMutation } from '../../lib/api';
import {
    enterCompany,
    signOut,
    useMembership,
    useSession,
} from '../../lib/session';
import { AuthPage } from '../auth/auth-page';
import {
    Banner,
    Button,
    hasLargeText,
    Icon,
    Text,
    Touchable,
    useColors,
} from '../design-system';
import { DeleteAccountSheet } from '../settings/delete-account-sheet';
import { CreateCompanySheet } from './create-company-sheet';
import { JoinCompanySheet } from './join-company-sheet';
import { useDevicePlace } from './places';

function Choice({ name, icon, busy = false, ...props }) {
    const { t } = useTranslation();
    const colors = useColors();

    return (
        <Touchable
            aria-busy={busy}
            className="border-line bg-card hover:border-brand flex-row items-center gap-3.5 rounded-lg border p-4"
            {...props}
        >
            {!hasLargeText() && (
                <View className="bg-brand/10 size-12 items-center justify-center rounded-md">
                    <Icon name={icon} color="brand" size={24} />
                </View>
            )}
            <View className="flex-1 gap-0.5">
                <Text variant="strong">{t(`auth.${name}.title`)}</Text>
                <Text variant="caption">{t(`auth.${name}.summary`)}</Text>
            </View>
            {busy ? (
                <ActivityIndicator aria-hidden color={colors.brand} />
            ) : (
                <Icon name="chevron-right" />
            )}
        </Touchable>
    );
}

export default function OnboardingScreen() {
    const { t } = useTranslation();
    const { user } = useMembership();
    const lostCompany = useSession((session) => session.lostCompany);
    const [sheet, setSheet] = useState(null);
    const create = useApiMutation(routes.createCompany, {
        onSuccess: enterCompany,
    });
    const solo = { name: user.displayName, ...useDevicePlace(), solo: true };
    const close = () => setSheet(null);

    // One tap, unless the device does not tell its country.
    const goSolo = () =>
        solo.country ? create.mutate({ body: solo }) : setSheet('solo');

    return (
        <AuthPage
            title={t('auth.onboarding.title')}
            message={t('auth.onboarding.message')}
            action={
                <Button variant="secondary" size="sm" onPress={signOut}>
                    {t('settings.signOut.title')}
                </Button>
            }
        >
            {lostCompany && (
                <Banner tone="soon">
                    {t('auth.onboarding.lostCompany', { company: lostCompany })}
                </Banner>
            )}
            <View className="gap-2.5">
                <Choice
                    name="solo"
                    icon="id-card"
                    busy={create.isPending}
                    disabled={create.isPending}
                    onPress={goSolo}
                />
                {create.error && (
                    <Banner tone="bad">{errorMessage(create.error, t)}</Banner>
                )}
                <Choice
                    name="join"
                    icon="key-round"
                    disabled={create.isPending}
                    onPress={() => setSheet('join')}
                />
                <Choice
                    name="create"
                    icon="building-2"
                    disabled={create.isPending}
                    onPress={() => setSheet('create')}
                />
            </View>
            <View className="items-center pt-2">
                <Text variant="caption" className="max-w-full text-center">
                    {t('auth.onboarding.signedInAs', { email: user.email })}
                </Text>
                <Button
                    variant="ghost"
                    size="sm"
                    onPress={() => setSheet('delete')}
                >
                    {t('settings.deleteAccount.title')}
                </Button>
            </View>

            {sheet === 'solo' && (
                <CreateCompanySheet initialValues={solo} onClose={close} />
            )}
            {sheet === 'join' && <JoinCompanySheet onClose={close} />}
            {sheet === 'create' && <CreateCompanySheet onClose={close} />}
            {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
        </AuthPage>
    );
}
