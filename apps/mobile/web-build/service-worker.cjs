const path = require('node:path');
const { generateSW } = require('workbox-build');

/** Writes sw.js, which keeps an export's files in the browser. It caches nothing else. */
module.exports = async function writeServiceWorker(folder) {
    const { warnings } = await generateSW({
        swDest: path.join(folder, 'sw.js'),
        globDirectory: folder,
        globPatterns: ['**/*.{html,css,js,ttf,png,ico}'],
        // A crash report needs a connection anyway.
        globIgnores: ['**/sentry-*.js'],
        maximumFileSizeToCacheInBytes: 8 * 1024 ** 2,
        // A name with a hash never changes, so the copy that the page has just fetched will do.
        dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
        navigateFallback: '/index.html',
        navigateFallbackDenylist: [/^\/api\//],
        skipWaiting: true,
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
    });
    // Workbox only warns of a file that it left out, and the app would not start offline.
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
};
