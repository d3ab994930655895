import { finishUploads } from '../services/files/rebuild.js';

export default {
    name: 'finish-uploads',
    cron: '* * * * *',
    atStart: true,
    run: finishUploads,
};
