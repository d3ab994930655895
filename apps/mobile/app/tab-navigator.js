import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '../components/navigation/tab-bar';
import { useTabs } from '../lib/navigation';
import { sceneLayout } from './scenes';
import { ScreenHost } from './screen-host';

const Tab = createBottomTabNavigator();

/** Long enough for the first screen to have drawn its data. */
const SETTLE_MS = 1000;

/** The first tab is drawn alone. The others follow out of sight, so that they open at once. */
function useIsLazy() {
    const [isLazy, setIsLazy] = useState(true);

    useEffect(() => {
        const drawOthers = () => startTransition(() => setIsLazy(false));
        const timer = setTimeout(drawOthers, SETTLE_MS);
        return () => clearTimeout(timer);
    }, []);

    return isLazy;
}

export function TabNavigator() {
    const { t } = useTranslation();
    const lazy = useIsLazy();

    return (
        <Tab.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false, lazy }}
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
