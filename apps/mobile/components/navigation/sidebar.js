import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_ICONS, useTabs } from '../../lib/navigation';
import { Icon, Logo, Text } from '../design-system';
import { TabLink } from './tab-link';

export function Sidebar({ current }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();

    return (
        <View
            role="navigation"
            aria-label={t('common.mainMenu')}
            className="border-line bg-card border-r"
            style={{ paddingTop: insets.top, paddingLeft: insets.left }}
        >
            <ScrollView className="w-[211px]" contentContainerClassName="p-3">
                <View className="px-2.5 pb-5 pt-2">
                    <Logo />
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
                            className={`min-h-11 flex-row items-center gap-2.5 rounded-sm px-3 ${selected ? 'bg-brand/10' : 'bg-card hover:bg-alt'} active:opacity-70`}
                        >
                            <Icon name={TAB_ICONS[name]} color={tone} />
                            <Text
                                variant="strong"
                                tone={tone}
                                className="flex-1"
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
