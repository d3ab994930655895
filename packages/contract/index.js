export * from './errors.js';
export * from './fields.js';
export * as records from './records.js';
export * as routes from './routes/index.js';
export * from './analysis-records.js';
export * from './file-records.js';
export * from './findings.js';
export * from './limits.js';
export * from './packed-activities.js';
