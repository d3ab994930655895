import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { LazyScreen } from '../components/navigation/lazy-screen';
import { TabBar } from '../components/navigation/tab-bar';
import { useTabs } from '../lib/navigation';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
    const { t } = useTranslation();

    return (
        <Tab.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            tabBar={({ state, insets }) => (
                <TabBar
                    current={state.routeNames[state.index]}
                    insets={insets}
                />
            )}
        >
            {useTabs().map(({ name, title, load }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    options={{ title: t(title) }}
                >
                    {(props) => <LazyScreen load={load} {...props} />}
                </Tab.Screen>
            ))}
        </Tab.Navigator>
    );
}
