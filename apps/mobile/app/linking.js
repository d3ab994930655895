import { TABS, isTab } from '../lib/navigation';
import { SCREENS } from './screens';

const pathsOf = (screens) =>
    Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
    prefixes: ['tachomira://'],
    config: {
        // Puts the tabs under a screen that is opened by its address, so that Back leads somewhere.
        initialRouteName: TABS,
        screens: {
            [TABS]: {
                screens: pathsOf(SCREENS.filter(({ name }) => isTab(name))),
            },
            ...pathsOf(SCREENS.filter(({ name }) => !isTab(name))),
        },
    },
};
