import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../lib/connection';
import { useMembership } from '../../lib/session';
import { Banner, hasLargeText, Screen } from '../design-system';
import { findSection } from './sections';

export function SectionView({ id, onBack }) {
    const { t } = useTranslation();
    const membership = useMembership();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { group, title, hasList, Content } = findSection(membership, id);
    const owner =
        group === 'company'
            ? membership.company.name
            : membership.user.displayName;

    useEffect(() => {
        navigation.setOptions({ title: t(title) });
        return () =>
            navigation.setOptions({ title: t('common.tabs.settings') });
    }, [navigation, t, title]);

    return (
        <Screen
            key={title}
            eyebrow={!hasLargeText() && owner}
            title={t(title)}
            onBack={onBack}
        >
            {!isOnline && !hasList && (
                <Banner tone="soon" icon="wifi-off">
                    {t('settings.offline')}
                </Banner>
            )}
            <Content />
        </Screen>
    );
}
