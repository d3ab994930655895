import {
    CommonActions,
    StackActions,
    useNavigation,
} from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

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

export function openAction(name, params, { replace = false } = {}) {
    if (isTab(name)) {
        return CommonActions.navigate(
            TABS,
            { screen: name, params },
            { pop: true },
        );
    }
    return replace
        ? StackActions.replace(name, params)
        : CommonActions.navigate(name, params);
}

/** Returns `open(name, params, { replace })`, which reaches a tab or a pushed screen from anywhere. */
export function useOpenScreen() {
    const navigation = useNavigation();
    return useCallback(
        (...target) => navigation.dispatch(openAction(...target)),
        [navigation],
    );
}
