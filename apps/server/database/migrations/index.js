// They run in the order of their names. Never change one that has been released.
export * as '001-accounts' from './001-accounts.js';
export * as '002-fleet' from './002-fleet.js';
export * as '003-remote' from './003-remote.js';
export * as '004-files' from './004-files.js';
export * as '005-analysis' from './005-analysis.js';
export * as '006-inspection' from './006-inspection.js';
