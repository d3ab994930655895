// They run in the order of their names. Never change one that has been released.
export * as '001-accounts' from './001-accounts.js';
export * as '002-fleet' from './002-fleet.js';
export * as '003-files' from './003-files.js';
export * as '004-remote' from './004-remote.js';
export * as '005-vehicle-records' from './005-vehicle-records.js';
export * as '006-inspection' from './006-inspection.js';
