import { refreshQueries } from '../../lib/api';
import { sendFiles } from '../../lib/upload-queue';
import { addRun } from './bulk-runs';
import { isUnrelated, loadFile } from './load-file';
import { openArchives } from './open-archives';
import { stayOpen } from './stay-open';

/** A repeat of a file that could not be read is no success. */
const judge = (outcome) =>
    outcome.file?.status === 'failed'
        ? { ...outcome, result: 'refused', code: outcome.file.error }
        : outcome;

/** Sends the tachograph files among the chosen ones, and in their ZIPs. A bad one stops nothing. */
export async function startBulkUpload(membershipId, chosen) {
    const stopper = new AbortController();
    const update = addRun(membershipId, {
        total: chosen.length,
        stop() {
            stopper.abort();
            update({ isStopping: true });
        },
    });
    const release = stayOpen(`upload/${membershipId}`);
    const names = [];
    const outcomes = new Map();

    function report(id, outcome) {
        outcomes.set(id, { name: names[id], ...judge(outcome) });
        update({ done: outcomes.size, outcomes: [...outcomes.values()] });
    }

    async function* filesToSend() {
        const files = await openArchives(chosen);
        update({ total: files.length });

        for (const [id, unread] of files.entries()) {
            const file = await loadFile(unread);
            names[id] = file.name;

            if (isUnrelated(file)) {
                report(id, { result: 'skipped' });
            } else if (file.problem) {
                report(id, { result: 'refused', code: file.problem });
            } else {
                yield { ...file, id };
            }
        }
    }

    await sendFiles(filesToSend(), {
        onOutcome: report,
        signal: stopper.signal,
    }).finally(release);
    await refreshQueries();
    update({ phase: 'finished' });
}
