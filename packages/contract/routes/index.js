export * from './accounts.js';
export * from './attention.js';
export * from './companies.js';
export * from './deadlines.js';
export * from './drivers.js';
export * from './fleet.js';
export * from './members.js';
export * from './vehicles.js';
