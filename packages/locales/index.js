export { bindUnits, describeInfraction } from './describe-infraction.js';
export { createFormat } from './format.js';
export { createI18n, hasLanguage, loadLanguage } from './i18n.js';
export { LANGUAGES, LANGUAGE_NAMES } from './languages.js';
export { describeDeadline } from './describe-deadline.js';
export { describeAcknowledgement } from './describe-acknowledgement.js';
