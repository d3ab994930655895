module.exports = require('@tachomira/mobile/babel.config.js');
