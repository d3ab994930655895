import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';

const POLL_INTERVAL_MS = 1000;
const TAKE_TURNS = sql`select pg_advisory_xact_lock(hashtextextended('jobs', 0))`;

/**
 * Background work, stored by pg-boss so that it survives a restart and runs in one process only.
 * We fetch jobs ourselves: `boss.work()` takes one batch a poll, and does not await its
 * bookkeeping, so a connection cut at that moment would end the process.
 */
export function createJobQueue(context, jobs) {
    const { database, log } = context;
    const boss = new PgBoss({
        db: { executeSql: (text, values) => database.pool.query(text, values) },
    });
    const logFault = (err) => log.error({ err }, 'Job queue failed');
    boss.on('error', logFault);

    const running = new Map();
    let poller = null;

    /** Runs a queue's jobs until none is left or one fails, and gives how many succeeded. */
    async function workOff({ name, run }, fetchOptions) {
        let done = 0;
        while (poller) {
            const [job] = await boss.fetch(name, { ...fetchOptions });
            if (!job) break;
            try {
                await run(context, job.data ?? {});
            } catch (err) {
                log.warn({ err, job: name }, 'Job failed');
                await boss.fail(name, job.id, { code: err.code });
                break;
            }
            // Deleted and not archived, since mail holds personal data.
            await boss.deleteJob(name, job.id);
            done += 1;
        }
        return done;
    }

    function wake(job, fetchOptions) {
        if (!running.has(job)) {
            const work = workOff(job, fetchOptions).catch(logFault);
            running.set(
                job,
                work.finally(() => running.delete(job)),
            );
        }
        return running.get(job);
    }

    const wakeAll = (fetchOptions) =>
        Promise.all(jobs.map((job) => wake(job, fetchOptions)));

    async function install() {
        await boss.start();
        for (const { name, queue, cron, atStart } of jobs) {
            await boss.createQueue(name, queue);
            await boss.updateQueue(name, queue);
            if (cron) await boss.schedule(name, cron);
            if (atStart) await boss.send(name, {});
        }
    }

    return {
        async start() {
            // pg-boss can fail when two processes install it at the same moment.
            await database.transaction().execute(async (transaction) => {
                await TAKE_TURNS.execute(transaction);
                await install();
            });
            poller = setInterval(wakeAll, POLL_INTERVAL_MS);
        },

        /** With `transaction`, the job exists only if that transaction commits. */
        async send(name, data = {}, { transaction, ...options } = {}) {
            const db = transaction && {
                executeSql: (text, values) =>
                    transaction.executeQuery(CompiledQuery.raw(text, values)),
            };
            await boss.send(name, data, { ...options, db });
            if (!transaction) wake(jobs.find((job) => job.name === name));
        },

        /** Runs every waiting job now, retries included, and those that they queue. */
        async drain() {
            let done;
            do {
                await Promise.all(running.values());
                done = await wakeAll({ ignoreStartAfter: true });
            } while (done.some(Boolean));
        },

        async stop() {
            clearInterval(poller);
            poller = null;
            await Promise.all(running.values());
            await boss.stop();
        },
    };
}
