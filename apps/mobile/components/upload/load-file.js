import { MAX_FILE_BYTES } from '@tachomira/contract';
import { detectKind } from '@tachomira/tachograph';
import { isTachographName } from './limits';

/** macOS puts a "._" file of its own beside each file in a ZIP or on a USB stick. */
const isMacMetadata = (name) => name.startsWith('._');

/** Reads a chosen file: `{ name, bytes, kind }`, or `{ name, problem }`. */
export async function loadFile({
    name,
    size,
    read,
    problem,
    readProblem = 'cannot_open',
}) {
    if (problem) return { name, problem };
    if (size > MAX_FILE_BYTES) return { name, problem: 'file_too_large' };

    try {
        const bytes = await read();

        return { name, bytes, kind: detectKind(bytes) };
    } catch {
        return { name, problem: readProblem };
    }
}

/** Among many files: one that neither its bytes nor its name mark as worth sending. */
export function isUnrelated({ name, kind, problem }) {
    if (isMacMetadata(name)) return true;
    if (kind || isTachographName(name)) return false;

    return !problem || problem === 'file_too_large';
}
