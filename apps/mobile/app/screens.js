/**
 * Every screen of the app. signed-in.js or signed-out.js exports its component under its `name`.
 * `path` is its address and `title` a text key. A name in lib/navigation's TAB_ICONS makes it a tab.
 * `access` is one of the keys of ACCESS, and 'member' when left out.
 * A screen with `detailOf` is that tab's own component, pushed with one row chosen.
 */
// prettier-ignore
export const SCREENS = [
    { name: 'SignIn', path: 'sign-in', title: 'auth.signIn.title', access: 'visitor' },
    { name: 'Register', path: 'register', title: 'auth.register.title', access: 'visitor' },
    { name: 'ResetPassword', path: 'reset-password', title: 'auth.reset.title', access: 'visitor' },
    { name: 'Onboarding', path: 'welcome', title: 'auth.onboarding.title', access: 'newcomer' },
    { name: 'Home', path: '', title: 'common.tabs.home' },
    { name: 'Roadside', path: 'roadside', title: 'roadside.title', access: 'driver' },
    { name: 'Analysis', path: 'analysis', title: 'analysis.title' },
    { name: 'ReadCard', path: 'read-card', title: 'reader.title' },
    { name: 'Fleet', path: 'fleet/:driverId?', title: 'common.tabs.fleet', access: 'manager' },
    { name: 'Driver', detailOf: 'Fleet', path: 'fleet/:driverId', title: 'fleet.driver', access: 'manager' },
    { name: 'Vehicles', path: 'vehicles/:vehicleId?', title: 'common.tabs.vehicles', access: 'manager' },
    { name: 'Vehicle', detailOf: 'Vehicles', path: 'vehicles/:vehicleId', title: 'vehicles.vehicle', access: 'manager' },
    { name: 'Inspection', path: 'fleet/inspection', title: 'exports.title', access: 'manager' },
    { name: 'Statements', path: 'statements', title: 'statements.list' },
    { name: 'Statement', path: 'statements/:statementId', title: 'statements.title' },
    { name: 'Files', path: 'files/:fileId?', title: 'common.tabs.files' },
    { name: 'File', detailOf: 'Files', path: 'files/:fileId', title: 'files.file' },
    { name: 'Upload', path: 'upload', title: 'files.upload.title' },
    { name: 'Learn', path: 'learn/:lessonId?', title: 'common.tabs.learn' },
    { name: 'Lesson', detailOf: 'Learn', path: 'learn/:lessonId', title: 'common.tabs.learn' },
    { name: 'Settings', path: 'settings/:section?', title: 'common.tabs.settings' },
    { name: 'SettingsSection', detailOf: 'Settings', path: 'settings/:section', title: 'common.tabs.settings' },
];

const ACCESS = {
    visitor: ({ user }) => !user,
    newcomer: ({ user, company }) => user && !company,
    member: ({ company }) => company,
    manager: ({ isManager }) => isManager,
    driver: ({ driverId }) => driverId,
};

export const screensFor = (membership) =>
    SCREENS.filter(({ access = 'member' }) => ACCESS[access](membership));
