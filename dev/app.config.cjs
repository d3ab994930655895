const app = require('@tachomira/mobile/app.config.js');

// This project is only ever bundled, so it takes none of the app's native settings.
module.exports = {
    name: app.name,
    slug: app.slug,
    scheme: app.scheme,
    version: app.version,
    platforms: app.platforms,
    userInterfaceStyle: app.userInterfaceStyle,
    web: { ...app.web, favicon: `../apps/mobile/${app.web.favicon}` },
    extra: { ...app.extra, environment: 'development' },
};
