// A browser fetches each language by itself, and waits only for the one in use.
export const BUNDLED = {};

export const LOADERS = {
    en: () => import('./en/index.js'),
    es: () => import('./es/index.js'),
    de: () => import('./de/index.js'),
    fr: () => import('./fr/index.js'),
    pl: () => import('./pl/index.js'),
};
