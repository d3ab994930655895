export * from './notation.js';
