import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors, useIsDark } from '../components/design-system';
import { refreshStaleSession } from '../lib/api';
import { ScreensContext, TABS, isTab } from '../lib/navigation';
import { useMembership } from '../lib/session';
import { AppFrame } from './app-frame';
import { linking } from './linking';
import { STACK_PRESENTATION, sceneLayout } from './scenes';
import { ScreenHost } from './screen-host';
import { screensFor } from './screens';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator();

const documentTitle = {
    formatter: (options) =>
        [options?.title, 'Tachomira'].filter(Boolean).join(' · '),
};

function useNavigationTheme() {
    const { page, card } = useColors();
    const dark = useIsDark();
    return useMemo(
        () => ({
            ...DefaultTheme,
            dark,
            colors: { ...DefaultTheme.colors, background: page, card },
        }),
        [dark, page, card],
    );
}

/** Holds only the screens that the user may open, so signing in or out moves them on by itself. */
export function RootNavigator() {
    const { t } = useTranslation();
    const membership = useMembership();
    const screens = useMemo(() => screensFor(membership), [membership]);

    return (
        <ScreensContext value={screens}>
            <NavigationContainer
                linking={linking}
                theme={useNavigationTheme()}
                documentTitle={documentTitle}
                onReady={SplashScreen.hide}
                onStateChange={refreshStaleSession}
            >
                <Stack.Navigator
                    // Opens the address that was asked for once the user has signed in.
                    UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                    screenOptions={{
                        headerShown: false,
                        presentation: STACK_PRESENTATION,
                    }}
                    screenLayout={sceneLayout}
                    layout={(props) => <AppFrame {...props} />}
                >
                    {/* Another company starts with none of this one's screens open. */}
                    <Stack.Group navigationKey={membership.company?.id}>
                        {membership.company && (
                            <Stack.Screen
                                name={TABS}
                                component={TabNavigator}
                            />
                        )}
                        {screens
                            .filter(({ name }) => !isTab(name))
                            .map(({ name, title }) => (
                                <Stack.Screen
                                    key={name}
                                    name={name}
                                    options={{ title: t(title) }}
                                    component={ScreenHost}
                                />
                            ))}
                    </Stack.Group>
                </Stack.Navigator>
            </NavigationContainer>
        </ScreensContext>
    );
}
