// All that needs an account, with each screen under its name in screens.js. A browser fetches it
// after sign-in, and in one piece: Expo would load whatever two pieces share with the first page.
export { BackgroundWork } from './background-work';

export { default as Onboarding } from '../components/onboarding/onboarding-screen';
export { default as Home } from '../components/home/home-screen';
export { default as Roadside } from '../components/roadside/roadside-screen';
export { default as Analysis } from '../components/analysis/analysis-screen';
export { default as ReadCard } from '../components/read-card/read-card-screen';
export { default as Fleet } from '../components/fleet/fleet-screen';
export { default as Driver } from '../components/fleet/driver-screen';
export { default as Vehicles } from '../components/vehicles/vehicles-screen';
export { default as Vehicle } from '../components/vehicles/vehicle-screen';
export { default as Inspection } from '../components/exports/inspection-screen';
export { default as Statements } from '../components/statements/statements-screen';
export { default as Statement } from '../components/statements/statement-screen';
export { default as Files } from '../components/files/files-screen';
export { default as File } from '../components/files/file-screen';
export { default as Upload } from '../components/upload/upload-screen';
export { default as Learn } from '../components/learn/learn-screen';
export { default as Lesson } from '../components/learn/lesson-screen';
export { default as Settings } from '../components/settings/settings-screen';
export { default as SettingsSection } from '../components/settings/section-screen';
