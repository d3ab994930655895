import { rebuildOutdated } from '../services/files/rebuild.js';

const name = 'rebuild-outdated';

export default {
    name,
    atStart: true,
    // During an upgrade, a process on the old version may still take files in.
    cron: '17 * * * *',
    queue: { retryDelay: 5, retryLimit: 20, expireInSeconds: 120 },
    async run(context) {
        if ((await rebuildOutdated(context)) > 0)
            await context.jobs.send(name, {});
    },
};
