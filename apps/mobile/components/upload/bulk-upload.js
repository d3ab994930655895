import { create } from 'zustand';
import { refreshQueries } from '../../lib/api';
import { useSession } from '../../lib/session';
import { sendFiles } from '../../lib/upload-queue';
import { isUnrelated, loadFile } from './load-file';
import { openArchives } from './open-archives';

/**
 * The upload of many files: `{ total, outcomes, isFinished }`, or null. It lives outside the
 * screen, so it carries on while the user looks at something else.
 */
export const useBulkUpload = create(() => null);

let running = null;

export const stopBulkUpload = () => running?.abort();

export function clearBulkUpload() {
    stopBulkUpload();
    running = null;
    useBulkUpload.setState(null, true);
}

useSession.subscribe((session, earlier) => {
    if (session.companyId !== earlier.companyId) clearBulkUpload();
});

/** Gives the files that are worth sending, and reports the rest. */
async function* loadEach(files, report) {
    for (const chosen of files) {
        const file = await loadFile(chosen);

        if (isUnrelated(file)) report(file, { result: 'skipped' });
        else if (file.problem)
            report(file, { result: 'refused', code: file.problem });
        else yield file;
    }
}

export async function startBulkUpload(chosen) {
    const run = new AbortController();
    const update = (change) =>
        run === running && useBulkUpload.setState(change);
    const report = ({ name }, outcome) =>
        update(({ outcomes }) => ({
            outcomes: [...outcomes, { name, ...outcome }],
        }));

    running = run;
    update({ total: chosen.length, outcomes: [], isFinished: false });

    const files = await openArchives(chosen);
    update({ total: files.length });

    await sendFiles(loadEach(files, report), {
        onOutcome: report,
        signal: run.signal,
    });
    refreshQueries();
    update({ isFinished: true });
}
