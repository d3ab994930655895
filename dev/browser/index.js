export { assertAccessible } from './accessibility.js';
export { pickFiles, signIn } from './actions.js';
export { setUpApp, startApp } from './app.js';
