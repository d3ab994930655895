export * from './errors.js';
export * from './fields.js';
export * as records from './records.js';
export * as routes from './routes/index.js';
