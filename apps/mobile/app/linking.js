import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { TABS, isTab, sectionOf } from '../lib/navigation';
import { SCREENS } from './screens';

const tabs = SCREENS.filter(({ name }) => isTab(name));
const pushed = SCREENS.filter(({ name }) => !isTab(name));

const forVisitors = SCREENS.filter(({ access }) => access === 'visitor');

const pathsOf = (screens) =>
    Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const configWith = (screens) => ({
    // Puts the tabs under a screen that is opened by its address, so that Back leads somewhere.
    initialRouteName: TABS,
    screens: { [TABS]: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
});

/** A detail shares its address with its tab, and the address opens the tab. */
const INCOMING = configWith(pushed.filter(({ detailOf }) => !detailOf));

/** A visitor has no tabs, and goes back to the first of their screens. */
const FOR_VISITORS = {
    initialRouteName: forVisitors[0].name,
    screens: pathsOf(forVisitors),
};

/** An address such as /fleet/inspection opens over the tab that it starts with, so Back leads there. */
function stateOverItsTab(address) {
    const state = getStateFromPath(address, INCOMING);
    const tab = tabs.find(({ path }) => sectionOf(path) === sectionOf(address));
    const above = state?.routes.slice(1) ?? [];
    if (!tab || !above.length) return state;

    return {
        ...state,
        routes: [
            { name: TABS, state: { routes: [{ name: tab.name }] } },
            ...above,
        ],
    };
}

/** A tab whose row is no longer chosen would be left with a slash at its end. */
const tidyPath = (state, config) =>
    getPathFromState(state, config).replace(/^(\/\w+)\/(?=\?|$)/, '$1');

export const linking = {
    getPathFromState: tidyPath,
    getStateFromPath: (address) =>
        getStateFromPath(address, FOR_VISITORS) ?? stateOverItsTab(address),
    prefixes: ['tachomira://'],
    config: configWith(pushed),
};
