export { describeInfraction } from './describe-infraction.js';
export { createFormat } from './format.js';
export { LANGUAGES, LANGUAGE_NAMES, createI18n } from './languages.js';
export { describeDeadline } from './describe-deadline.js';
