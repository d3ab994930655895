import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsWide } from '../components/design-system';
import { Sidebar } from '../components/navigation/sidebar';
import { UpdateBanner } from '../components/navigation/update-banner';
import { useTabs } from '../lib/navigation';

/** Surrounds the whole stack, so that the sidebar stays beside a pushed screen. */
export function AppFrame({ state, children }) {
    const [firstTab] = useTabs();
    const isWide = useIsWide();

    return (
        <View className="bg-page flex-1 flex-row">
            {isWide && firstTab && (
                <Sidebar
                    current={
                        getFocusedRouteNameFromRoute(state.routes[0]) ??
                        firstTab.name
                    }
                />
            )}
            <View className="flex-1">
                <UpdateBanner />
                {children}
            </View>
        </View>
    );
}
