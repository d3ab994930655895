const path = require('node:path');
const app = require('@tachomira/mobile/tailwind.config.js');

module.exports = {
    ...app,
    content: [...app.content, path.join(__dirname, 'app/**/*.js')],
};
