export { generateWork } from './generate.js';
export * from './notation.js';
export { createRandom } from './random.js';
