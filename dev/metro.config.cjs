const createMetroConfig = require('@tachomira/mobile/create-metro-config.cjs');

module.exports = createMetroConfig(__dirname);
