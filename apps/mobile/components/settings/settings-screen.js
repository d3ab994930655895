import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../lib/config';
import { signOut, useMembership } from '../../lib/session';
import {
    ConfirmSheet,
    ListRow,
    RowCard,
    Screen,
    SplitView,
    Text,
    useIsWide,
} from '../design-system';
import { SectionView } from './section-screen';
import { findSection, sectionsFor } from './sections';

export default function SettingsScreen({ route, navigation }) {
    const { t, i18n } = useTranslation();
    const membership = useMembership();
    const isWide = useIsWide();
    const [isSigningOut, setIsSigningOut] = useState(false);
    const openId = isWide && findSection(membership, route.params?.section).id;

    const open = (section) =>
        isWide
            ? navigation.setParams({ section })
            : navigation.navigate('SettingsSection', { section });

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
                    onPress={() => open(id)}
                />
            ));

    const list = (
        <Screen
            eyebrow={membership.company.name}
            title={t('common.tabs.settings')}
        >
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
            />
        </Screen>
    );

    return (
        <SplitView
            list={list}
            detail={isWide ? <SectionView id={openId} /> : null}
        />
    );
}
