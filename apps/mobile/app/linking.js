import { getStateFromPath } from '@react-navigation/native';
import { TABS, isTab } from '../lib/navigation';
import { SCREENS } from './screens';

const tabs = SCREENS.filter(({ name }) => isTab(name));

const pathsOf = (screens) =>
    Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** An address such as /files/12 opens over the tab that it starts with, so Back leads there. */
function stateOverItsTab(address, config) {
    const state = getStateFromPath(address, config);
    const [start] = address.split('/').filter(Boolean);
    const tab = tabs.find(({ path }) => path === start);
    const pushed = state?.routes.slice(1) ?? [];
    if (!tab || !pushed.length) return state;

    return {
        ...state,
        routes: [
            { name: TABS, state: { routes: [{ name: tab.name }] } },
            ...pushed,
        ],
    };
}

export const linking = {
    getStateFromPath: stateOverItsTab,
    prefixes: ['tachomira://'],
    config: {
        // Puts the tabs under a screen that is opened by its address, so that Back leads somewhere.
        initialRouteName: TABS,
        screens: {
            [TABS]: {
                screens: pathsOf(tabs),
            },
            ...pathsOf(SCREENS.filter(({ name }) => !isTab(name))),
        },
    },
};
