export { assertAccessible } from './accessibility.js';
export { dropFiles, pickFiles, signIn } from './actions.js';
export { setUpApp, startApp } from './app.js';
export { findClipping } from './clipping.js';
