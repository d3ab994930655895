import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TAB_ICONS, useTabs } from '../../lib/navigation';
import { Icon, Text, useIsWide } from '../design-system';
import { TabLink } from './tab-link';

function Tabs({ current, insets }) {
    const { t } = useTranslation();

    return (
        <View
            role="navigation"
            aria-label={t('common.mainMenu')}
            className="border-line bg-card flex-row border-t"
            style={{
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
            }}
        >
            {useTabs().map(({ name, path, title }) => (
                // A tab starts from its label's width, so six long labels fit a small phone.
                <TabLink
                    key={name}
                    name={name}
                    path={path}
                    selected={name === current}
                    accessibilityShowsLargeContentViewer
                    accessibilityLargeContentTitle={t(title)}
                    className="active:bg-alt min-h-[60px] min-w-11 shrink grow items-center justify-center gap-0.5 px-px"
                >
                    <Icon
                        name={TAB_ICONS[name]}
                        size={22}
                        color={name === current ? 'brand' : 'muted'}
                    />
                    <Text
                        numberOfLines={1}
                        tone={name === current ? 'brand' : 'muted'}
                        variant="tab"
                    >
                        {t(title)}
                    </Text>
                </TabLink>
            ))}
        </View>
    );
}

/** Gives way to the sidebar on a wide screen. Screens use its height to keep clear of the home bar. */
export function TabBar(props) {
    const reportHeight = useContext(BottomTabBarHeightCallbackContext);
    const isWide = useIsWide();

    return (
        <View
            onLayout={({ nativeEvent }) =>
                reportHeight(nativeEvent.layout.height)
            }
        >
            {!isWide && <Tabs {...props} />}
        </View>
    );
}
