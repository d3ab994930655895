import * as de from './de/index.js';
import * as en from './en/index.js';
import * as es from './es/index.js';
import * as fr from './fr/index.js';
import * as pl from './pl/index.js';

// The server and the phones carry every language. A browser takes texts.web.js instead.
export const BUNDLED = { en, es, de, fr, pl };

export const LOADERS = {};
