import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/navigation/tab-bar';
import { useTabs } from '../lib/navigation';
import { sceneLayout } from './scenes';
import { ScreenHost } from './screen-host';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
    const { t } = useTranslation();

    return (
        <Tab.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false }}
            screenLayout={sceneLayout}
            tabBar={({ state, insets }) => (
                <TabBar
                    current={state.routeNames[state.index]}
                    insets={insets}
                />
            )}
        >
            {useTabs().map(({ name, title }) => (
                <Tab.Screen
                    key={name}
                    name={name}
                    options={{ title: t(title) }}
                    component={ScreenHost}
                />
            ))}
        </Tab.Navigator>
    );
}
