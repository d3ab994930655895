/**
 * Every screen of the app. `load` gives a module whose default export is the screen, `path` is its
 * address and `title` a text key. A name in lib/navigation's TAB_ICONS makes it a tab.
 * `access` is one of the keys of ACCESS, and 'member' when left out.
 */
// prettier-ignore
export const SCREENS = [
    { name: 'SignIn', path: 'sign-in', title: 'auth.signIn.title', access: 'visitor', load: () => import('../components/auth/sign-in-screen') },
    { name: 'Register', path: 'register', title: 'auth.register.title', access: 'visitor', load: () => import('../components/auth/register-screen') },
    { name: 'ResetPassword', path: 'reset-password', title: 'auth.reset.title', access: 'visitor', load: () => import('../components/auth/reset-password-screen') },
    { name: 'Onboarding', path: 'welcome', title: 'auth.onboarding.title', access: 'newcomer', load: () => import('../components/onboarding/onboarding-screen') },
    { name: 'Home', path: '', title: 'common.tabs.home', load: () => import('../components/home/home-screen') },
    { name: 'Roadside', path: 'roadside', title: 'roadside.title', access: 'driver', load: () => import('../components/roadside/roadside-screen') },
    { name: 'Analysis', path: 'analysis', title: 'analysis.title', load: () => import('../components/analysis/analysis-screen') },
    { name: 'ReadCard', path: 'read-card', title: 'reader.title', load: () => import('../components/read-card/read-card-screen') },
    { name: 'Fleet', path: 'fleet', title: 'common.tabs.fleet', access: 'manager', load: () => import('../components/fleet/fleet-screen') },
    { name: 'Driver', path: 'fleet/:driverId', title: 'fleet.driver', access: 'manager', load: () => import('../components/fleet/driver-screen') },
    { name: 'Vehicles', path: 'vehicles', title: 'common.tabs.vehicles', access: 'manager', load: () => import('../components/vehicles/vehicles-screen') },
    { name: 'Vehicle', path: 'vehicles/:vehicleId', title: 'vehicles.vehicle', access: 'manager', load: () => import('../components/vehicles/vehicle-screen') },
    { name: 'Files', path: 'files', title: 'common.tabs.files', load: () => import('../components/files/files-screen') },
    { name: 'File', path: 'files/:fileId', title: 'files.file', load: () => import('../components/files/file-screen') },
    { name: 'Upload', path: 'upload', title: 'files.upload.title', load: () => import('../components/upload/upload-screen') },
    { name: 'Learn', path: 'learn', title: 'common.tabs.learn', load: () => import('../components/learn/learn-screen') },
    { name: 'Lesson', path: 'learn/:lessonId', title: 'common.tabs.learn', load: () => import('../components/learn/lesson-screen') },
    { name: 'Settings', path: 'settings', title: 'common.tabs.settings', load: () => import('../components/settings/settings-screen') },
    { name: 'SettingsSection', path: 'settings/:section', title: 'common.tabs.settings', load: () => import('../components/settings/section-screen') },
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
