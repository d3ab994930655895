import { isUnavailable } from '../database/errors.js';

/**
 * For jobs: one record's fault must not keep the others waiting. An outage
 * fails the job, so that it is tried again. Resolves to how many were done.
 */
export async function tryEach({ log }, records, work) {
    let done = 0;
    for (const record of records) {
        try {
            await work(record);
            done += 1;
        } catch (err) {
            if (isUnavailable(err)) throw err;
            log.error({ err, id: record.id }, 'A job skipped a record');
        }
    }
    return done;
}
