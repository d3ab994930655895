import { rangeBounds } from '@tachomira/hours';
import anyAscii from 'any-ascii';
import { fieldError } from '../../errors.js';
import { visibleSubjects } from '../../policies/exports.js';

const MAX_WORDS_LENGTH = 40;

/** Whose records a request is about, and over which days: `span` is those days in minutes. */
export async function resolveScope(context, caller, { from, to, ...ids }) {
    if (from > to) throw fieldError(400, 'to', 'range_reversed');
    const { company } = caller;
    return {
        company,
        ...(await visibleSubjects(context, caller, ids)),
        from,
        to,
        timeZone: company.timeZone,
        span: rangeBounds(from, to, company.timeZone),
    };
}

/** Any script as Latin letters and digits, which every file system and importer takes. */
export const plainWords = (text, separator) =>
    (anyAscii(text ?? '').match(/[a-z0-9]+/gi) ?? [])
        .join(separator)
        .slice(0, MAX_WORDS_LENGTH);

/** "Hours_Northline-Haulage_2026-03-01_2026-03-31" */
export function downloadName(title, { company, driver, vehicle, from, to }) {
    const owner = driver?.fullName ?? vehicle?.plate ?? company.name;
    return [plainWords(title, '-'), plainWords(owner, '-'), from, to].join('_');
}
