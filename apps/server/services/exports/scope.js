import { rangeBounds } from '@tachomira/hours';
import { fieldError } from '../../errors.js';
import { visibleSubjects } from '../../policies/exports.js';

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
