import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../lib/config';
import { signOut, useMembership } from '../../lib/session';
import {
    ConfirmSheet,
    hasLargeText,
    ListRow,
    RowCard,
    Screen,
    SplitView,
    Text,
    useIsWide,
} from '../design-system';
import { useSelection } from '../navigation/use-selection';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { SectionView } from './section-screen';
import { findSection, sectionsFor } from './sections';
import { UnsentFiles } from './unsent-files';

export default function SettingsScreen() {
    const { t, i18n } = useTranslation();
    const membership = useMembership();
    const isWide = useIsWide();
    const [isSigningOut, setIsSigningOut] = useState(false);
    const selection = useSelection('SettingsSection', 'section');
    const openId =
        (isWide || selection.id) && findSection(membership, selection.id).id;

    const rows = (group) =>
        sectionsFor(membership)
            .filter((section) => section.group === group)
            .map(({ id, icon, tone, title, summary, value }) => (
                <ListRow
                    key={id}
                    icon={icon}
                    tone={tone}
                    title={t(title)}
                    subtitle={
                        summary
                            ? t(summary)
                            : value?.({
                                  ...membership,
                                  language: i18n.language,
                              })
                    }
                    selected={id === openId}
                    onPress={() => selection.select(id)}
                />
            ));

    const list = (
        <Screen
            eyebrow={!hasLargeText() && membership.company.name}
            title={t('common.tabs.settings')}
        >
            <UploadQueueBanner />
            <RowCard title={t('settings.groups.account')}>
                {rows('account')}
            </RowCard>
            <RowCard title={t('settings.groups.company')}>
                {rows('company')}
            </RowCard>
            <RowCard>
                <ListRow
                    icon="log-out"
                    title={t('settings.signOut.title')}
                    chevron={false}
                    onPress={() => setIsSigningOut(true)}
                />
                {rows('leaving')}
            </RowCard>
            <Text variant="caption" className="py-1 text-center">
                {t('settings.version', { version: APP_VERSION })}
            </Text>
            <ConfirmSheet
                open={isSigningOut}
                title={t('settings.signOut.question')}
                message={t('settings.signOut.message')}
                confirmLabel={t('settings.signOut.title')}
                destructive={false}
                onConfirm={signOut}
                onClose={() => setIsSigningOut(false)}
            >
                <UnsentFiles fate="settings.signOut.unsent" />
            </ConfirmSheet>
        </Screen>
    );

    return (
        <SplitView
            list={list}
            detail={
                openId && <SectionView id={openId} onBack={selection.onBack} />
            }
        />
    );
}
