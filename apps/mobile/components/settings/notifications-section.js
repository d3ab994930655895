import { DEADLINE_KINDS } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../lib/notifications/use-permission';
import { useMembership } from '../../lib/session';
import { Banner, RowCard, SwitchRow } from '../design-system';
import { Note } from './parts';
import { useUserSetting } from './use-setting';

const IS_WEB = Platform.OS === 'web';
const KIND_ICONS = {
    card_download: 'id-card',
    vu_download: 'truck',
    calibration: 'wrench',
};

function PermissionBanner() {
    const { t } = useTranslation();
    const { permission, ask } = useNotificationPermission();

    if (permission === 'undetermined') {
        return (
            <Banner
                tone="brand"
                icon="bell"
                action={{
                    label: t('settings.notifications.allow'),
                    onPress: ask,
                }}
            >
                {t('settings.notifications.notAllowedYet')}
            </Banner>
        );
    }
    if (permission !== 'denied') return null;
    if (IS_WEB)
        return (
            <Banner tone="soon" icon="bell">
                {globalThis.isSecureContext
                    ? t('settings.notifications.blockedInBrowser')
                    : t('settings.notifications.needsHttps')}
            </Banner>
        );

    return (
        <Banner
            tone="soon"
            icon="bell"
            action={{
                label: t('settings.notifications.openSettings'),
                onPress: () => Linking.openSettings(),
            }}
        >
            {t('settings.notifications.blocked')}
        </Banner>
    );
}

export function NotificationsSection() {
    const { t } = useTranslation();
    const { memberships } = useMembership();
    const [{ notifications }, change] = useUserSetting();

    // The toggles hold in all of the user's companies.
    const manages = memberships.some(({ role }) => role === 'manager');
    const drives = memberships.some(({ driverId }) => driverId);

    const toggle = (name) => ({
        value: notifications[name],
        onChange: (value) =>
            change({ notifications: { ...notifications, [name]: value } }),
    });

    return (
        <>
            {(notifications.device || (drives && notifications.breaks)) && (
                <PermissionBanner />
            )}
            <RowCard title={t('settings.notifications.deadlines')}>
                <SwitchRow
                    icon="mail"
                    title={t('settings.notifications.email')}
                    subtitle={t('settings.notifications.emailNote')}
                    {...toggle('email')}
                />
                <SwitchRow
                    icon="bell"
                    title={t('settings.notifications.device')}
                    subtitle={
                        IS_WEB
                            ? t('settings.notifications.browserNote')
                            : t('settings.notifications.deviceNote')
                    }
                    {...toggle('device')}
                />
            </RowCard>
            <Note>{t('settings.notifications.schedule')}</Note>
            <RowCard title={t('settings.notifications.remindOf')}>
                {(manages ? DEADLINE_KINDS : ['card_download']).map((kind) => (
                    <SwitchRow
                        key={kind}
                        icon={KIND_ICONS[kind]}
                        title={t(`settings.notifications.kinds.${kind}`)}
                        subtitle={t(`settings.notifications.intervals.${kind}`)}
                        {...toggle(kind)}
                    />
                ))}
            </RowCard>
            {drives && (
                <RowCard title={t('settings.notifications.onTheRoad')}>
                    <SwitchRow
                        icon="timer"
                        title={t('settings.notifications.breaks')}
                        subtitle={t('settings.notifications.breaksNote')}
                        {...toggle('breaks')}
                    />
                </RowCard>
            )}
        </>
    );
}
