import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ICONS, useTabs } from '../../lib/navigation';
import { Icon, Logo, Text, useIsRoomy } from '../design-system';
import { TabLink } from './tab-link';

/** In a narrower window it is a rail, so that a list and its detail are each as wide as a phone. */
export function Sidebar({ current }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isRail = !useIsRoomy();
    const layout = isRail
        ? 'min-h-[60px] justify-center gap-0.5 px-2'
        : 'min-h-11 flex-row gap-2.5 px-3';

    return (
        <View
            role="navigation"
            aria-label={t('common.mainMenu')}
            className="border-line bg-card border-r"
            style={{ paddingTop: insets.top, paddingLeft: insets.left }}
        >
            <ScrollView
                className={isRail ? '' : 'min-w-[211px]'}
                contentContainerClassName={isRail ? 'px-1 py-3' : 'p-3'}
            >
                <View
                    className={`px-2.5 pb-5 pt-2 ${isRail ? 'items-center' : ''}`}
                >
                    <Logo markOnly={isRail} />
                </View>
                {useTabs().map(({ name, path, title }) => {
                    const selected = name === current;
                    const tone = selected ? 'brand' : 'muted';
                    return (
                        <TabLink
                            key={name}
                            name={name}
                            path={path}
                            selected={selected}
                            className={`items-center rounded-sm ${layout} ${selected ? 'bg-brand/10' : 'bg-card hover:bg-alt'} active:opacity-70`}
                        >
                            <Icon name={TAB_ICONS[name]} color={tone} />
                            <Text
                                variant={isRail ? 'badge' : 'strong'}
                                tone={tone}
                                className="shrink"
                            >
                                {t(title)}
                            </Text>
                        </TabLink>
                    );
                })}
            </ScrollView>
        </View>
    );
}
