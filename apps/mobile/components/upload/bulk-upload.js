import { create } from 'zustand';
import { refreshQueries } from '../../lib/api';
import { useSession } from '../../lib/session';
import { sendFiles } from '../../lib/upload-queue';
import { isUnrelated, loadFile } from './load-file';
import { openArchives } from './open-archives';

/**
 * Uploads of many files by company, each `{ total, done, stop, isFinished, outcomes }`. They live
 * outside the screen, so they carry on while the user looks at something else.
 */
const useRuns = create(() => ({}));

useSession.subscribe(({ user }, earlier) => {
    if (user?.id === earlier.user?.id) return;
    for (const run of Object.values(useRuns.getState())) run?.stop();
    useRuns.setState({}, true);
});

export const useBulkUpload = (companyId) => useRuns((runs) => runs[companyId]);

export function forgetFinishedUpload(companyId) {
    if (useRuns.getState()[companyId]?.isFinished) {
        useRuns.setState({ [companyId]: undefined });
    }
}

/** Gives the files that are worth sending, and reports the rest. */
async function* loadEach(files, report) {
    for (const chosen of files) {
        const file = await loadFile(chosen);

        if (isUnrelated(file)) {
            report(file, { result: 'skipped' });
        } else if (file.problem) {
            report(file, { result: 'refused', code: file.problem });
        } else {
            yield file;
        }
    }
}

/** A repeat of a file that could not be read is no success. */
const judge = (outcome) =>
    outcome.file?.status === 'failed'
        ? { ...outcome, result: 'refused', code: outcome.file.error }
        : outcome;

export async function startBulkUpload(companyId, chosen) {
    const stopper = new AbortController();
    const stop = () => stopper.abort();
    const outcomes = [];

    function update(changes) {
        const run = useRuns.getState()[companyId];
        // Signing out drops a run before its last files have come back.
        if (run?.stop === stop)
            useRuns.setState({ [companyId]: { ...run, ...changes } });
    }

    function report({ name }, outcome) {
        outcomes.push({ name, ...judge(outcome) });
        update({ done: outcomes.length });
    }

    async function* files() {
        const unpacked = await openArchives(chosen);
        update({ total: unpacked.length });
        yield* loadEach(unpacked, report);
    }

    useRuns.setState({
        [companyId]: { total: chosen.length, done: 0, isFinished: false, stop },
    });
    await sendFiles(files(), { onOutcome: report, signal: stopper.signal });
    await refreshQueries();
    update({ outcomes, isFinished: true });
}
