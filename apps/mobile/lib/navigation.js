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

/** The first part of a path, which names its tab. */
export const sectionOf = (path) => path.split('/').find(Boolean) ?? '';

/** The entries of app/screens.js that this user may open. */
export const ScreensContext = createContext([]);

/** The tab that lists what a pushed screen shows, if there is one. */
export const tabOf = (name, screens) =>
    screens.find((screen) => screen.name === name)?.detailOf;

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

/**
 * Returns `open(name, params, { replace, merge })`, which reaches a tab or a pushed screen from
 * anywhere. With `merge`, a screen that already shows, on its own or in its tab, only gains the params.
 */
export function useOpenScreen() {
    const root = useContext(NavigationContainerRefContext);
    const navigation = useNavigation();
    const screens = useContext(ScreensContext);

    return useCallback(
        (name, params, { replace = false, merge = false } = {}) => {
            const isShown = [name, tabOf(name, screens)].includes(
                root.getCurrentRoute().name,
            );

            if (isTab(name)) openTab(root, name, params);
            else if (merge && isShown) navigation.setParams(params);
            else if (replace)
                navigation.dispatch(StackActions.replace(name, params));
            else navigation.navigate(name, params);
        },
        [root, navigation, screens],
    );
}
