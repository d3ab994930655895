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
export async function startBulkUpload(companyId, chosen) {
    const stopper = new AbortController();
    const update = addRun(companyId, {
        total: chosen.length,
        stop() {
            stopper.abort();
            update({ isStopping: true });
        },
    });
    const release = stayOpen(`upload/${companyId}`);
    const outcomes = [];

    function report({ name }, outcome) {
        outcomes.push({ name, ...judge(outcome) });
        update({ done: outcomes.length });
    }

    async function* filesToSend() {
        const files = await openArchives(chosen);
        update({ total: files.length });

        for (const unread of files) {
            const file = await loadFile(unread);

            if (isUnrelated(file)) {
                report(file, { result: 'skipped' });
            } else if (file.problem) {
                report(file, { result: 'refused', code: file.problem });
            } else {
                yield file;
            }
        }
    }

    await sendFiles(filesToSend(), {
        onOutcome: report,
        signal: stopper.signal,
    }).finally(release);
    await refreshQueries();
    update({ outcomes, phase: 'finished' });
}
