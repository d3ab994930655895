import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useColors } from '../components/design-system';
import { LazyScreen } from '../components/navigation/lazy-screen';
import { refreshStaleQueries } from '../lib/api';
import { ScreensContext, TABS, isTab } from '../lib/navigation';
import { useMembership } from '../lib/session';
import { AppFrame } from './app-frame';
import { linking } from './linking';
import { screensFor } from './screens';
import { TabNavigator } from './tab-navigator';
import { usePreload } from './use-preload';

// Off by default on the web, where the keyboard would then reach the tabs behind the open one.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();

const documentTitle = {
    formatter: (options) =>
        [options?.title, 'Tachomira'].filter(Boolean).join(' · '),
};

function useNavigationTheme() {
    const { page, card } = useColors();
    const dark = useColorScheme() === 'dark';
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
    usePreload(screens, Boolean(membership.user));

    return (
        <ScreensContext value={screens}>
            <NavigationContainer
                linking={linking}
                theme={useNavigationTheme()}
                documentTitle={documentTitle}
                onReady={SplashScreen.hide}
                onStateChange={refreshStaleQueries}
            >
                <Stack.Navigator
                    // Opens the address that was asked for once the user has signed in.
                    UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
                    screenOptions={{ headerShown: false }}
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
                            .map(({ name, title, load }) => (
                                <Stack.Screen
                                    key={name}
                                    name={name}
                                    options={{ title: t(title) }}
                                >
                                    {(props) => (
                                        <LazyScreen load={load} {...props} />
                                    )}
                                </Stack.Screen>
                            ))}
                    </Stack.Group>
                </Stack.Navigator>
            </NavigationContainer>
        </ScreensContext>
    );
}
