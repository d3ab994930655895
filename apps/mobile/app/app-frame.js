import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useIsWide } from '../components/design-system';
import { Sidebar } from '../components/navigation/sidebar';
import { UpdateBanner } from '../components/navigation/update-banner';
import { tabOf, useTabs } from '../lib/navigation';
import { SCREENS } from './screens';

/** A pushed detail brings its tab's list along, so the sidebar marks that tab. */
const shownTab = ({ routes }) =>
    routes.map(({ name }) => tabOf(name, SCREENS)).findLast(Boolean) ??
    getFocusedRouteNameFromRoute(routes[0]);

/** Surrounds the whole stack, so that the sidebar stays beside a pushed screen. */
export function AppFrame({ state, children }) {
    const [firstTab] = useTabs();
    const isWide = useIsWide();

    return (
        <View className="bg-page flex-1 flex-row">
            {isWide && firstTab && (
                <Sidebar current={shownTab(state) ?? firstTab.name} />
            )}
            <View className="flex-1" role="main">
                <UpdateBanner />
                {children}
            </View>
        </View>
    );
}
