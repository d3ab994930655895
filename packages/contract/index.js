export * from './fields.js';
export * as routes from './routes/index.js';
