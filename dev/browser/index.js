export { assertAccessible } from './accessibility.js';
export {
    declineReload,
    dropFiles,
    pickFiles,
    pressBrowserBack,
    signIn,
} from './actions.js';
export { setUpApp, startApp } from './app.js';
export { findClipping } from './clipping.js';
