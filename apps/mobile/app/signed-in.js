// All that needs an account, with each screen under its name in screens.js. A browser fetches it
// after sign-in, and in one piece: Expo would load whatever two pieces share with the first page.
export { BackgroundWork } from './background-work';

export { default as Onboarding } from '../components/onboarding/onboarding-screen';
export { default as Home } from '../components/home/home-screen';
export { default as Roadside } from '../components/roadside/roadside-screen';
export { default as Analysis } from '../components/analysis/analysis-screen';
export { default as ReadCard } from '../components/read-card/read-card-screen';
export {
    default as Fleet,
    default as Driver,
} from '../components/fleet/fleet-screen';
export {
    default as Vehicles,
    default as Vehicle,
} from '../components/vehicles/vehicles-screen';
export { default as Inspection } from '../components/exports/inspection-screen';
export { default as Statements } from '../components/statements/statements-screen';
export { default as Statement } from '../components/statements/statement-screen';
export {
    default as Files,
    default as File,
} from '../components/files/files-screen';
export { default as Upload } from '../components/upload/upload-screen';
export {
    default as Learn,
    default as Lesson,
} from '../components/learn/learn-screen';
export {
    default as Settings,
    default as SettingsSection,
} from '../components/settings/settings-screen';
