// What `npm run build` does after `expo export`.
const path = require('node:path');
const compress = require('./compress.cjs');
const writeServiceWorker = require('./service-worker.cjs');

const folder = path.join(__dirname, '../dist');

writeServiceWorker(folder).then(() => compress(folder));
