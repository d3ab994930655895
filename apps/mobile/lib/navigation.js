import {
    NavigationContainerRefContext,
    StackActions,
    useNavigation,
} from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { Platform } from 'react-native';

/** The screen that holds the tabs. Every other screen is pushed over it. */
export const TABS = 'Tabs';

/** The screens that are tabs, in their order, each with its icon. */
export const TAB_ICONS = {
    Home: 'house',
    Fleet: 'users',
    Vehicles: 'truck',
    Files: 'folder',
    Learn: 'book-open',
    Settings: 'settings',
};

export const isTab = (name) => name in TAB_ICONS;

/** The entries of app/screens.js that this user may open. */
export const ScreensContext = createContext([]);

export function useTabs() {
    const screens = useContext(ScreensContext);
    return Object.keys(TAB_ICONS).flatMap((name) =>
        screens.filter((screen) => screen.name === name),
    );
}

export function useCanOpen() {
    const screens = useContext(ScreensContext);
    return (name) => screens.some((screen) => screen.name === name);
}

function openTab(root, screen, params) {
    const jump = () => root.navigate(TABS, { screen, params }, { pop: true });
    if (Platform.OS !== 'web' || root.getRootState().index === 0) return jump();

    // In one step, the tab underneath would drop out of the browser's history.
    const stopListening = root.addListener('state', () => {
        stopListening();
        setTimeout(jump);
    });
    root.dispatch(StackActions.popToTop());
}

/** Returns `open(name, params, { replace, merge })`, which reaches a tab or a pushed screen from anywhere. */
export function useOpenScreen() {
    const root = useContext(NavigationContainerRefContext);
    const navigation = useNavigation();

    return useCallback(
        (name, params, { replace = false, merge = false } = {}) => {
            if (isTab(name)) openTab(root, name, params);
            else if (replace)
                navigation.dispatch(StackActions.replace(name, params));
            else navigation.navigate(name, params, { merge });
        },
        [root, navigation],
    );
}
