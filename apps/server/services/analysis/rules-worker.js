import { findInfractionsByDay } from '@tachomira/hours';
import { unpackDays } from './day-content.js';

/** Yields each day's activities, and adds to `runs` each unbroken span of one file. */
function* readDays(days, runs) {
    for (const versions of unpackDays(days)) {
        for (const { fileId, shown } of versions) {
            let run;
            for (const { start, end } of shown) {
                if (run?.end !== start) {
                    run = { start, end, fileId };
                    runs.push(run);
                }
                run.end = end;
            }
        }
        yield [].concat(...versions.map(({ shown }) => shown));
    }
}

/** The file that recorded a minute, or else the last minute known before it. */
function fileIdAt(runs, minute) {
    let [low, high] = [0, runs.length - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (runs[middle].start <= minute) low = middle;
        else high = middle - 1;
    }
    return runs[low].fileId;
}

/** A whole record is megabytes of objects, so only its packed days cross threads. */
export default function applyRules({ days, options }) {
    const runs = [];
    const findings = findInfractionsByDay(readDays(days, runs), options);
    runs.sort((a, b) => a.start - b.start);
    return {
        start: runs[0]?.start,
        end: runs.at(-1)?.end,
        findings: findings.map((finding) => ({
            fileId: fileIdAt(runs, finding.occurredAt),
            ...finding,
        })),
    };
}
