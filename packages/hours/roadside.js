// Regulation 165/2014, Article 36: an officer may check today and the 56 days
// before. The last 28 of them and the 28 before those each get a verdict.
import { knownActivities, recordedUntil } from './activities.js';
import { addDays, dateOf, rangeBounds } from './calendar.js';
import { findInfractions } from './find-infractions.js';
import { findGaps } from './gaps.js';
import { holds, lengthOf, touching } from './spans.js';
import { DAY } from './time.js';
import { splitIntoDays } from './totals.js';

const PERIOD_DAYS = 28;
const STALE_AFTER = DAY;

const occurringIn = (span, findings) =>
    findings.filter(({ occurredAt }) => holds(span, occurredAt));

const isBlank = (day) => day.totals.unknown === lengthOf(day);

function stateOf(day, infractions, gaps) {
    if (occurringIn(day, infractions).length > 0) return 'infraction';
    if (isBlank(day)) return 'no_record';
    return touching(gaps, day).length > 0 ? 'gap' : 'ok';
}

function verdictOf(infractions, causes) {
    if (infractions.length > 0) return 'infractions';
    return causes.length > 0 ? 'cannot_tell' : 'pass';
}

function checkPeriod(from, to, check) {
    const { known, lastRecord, now, today, timeZone } = check;
    const span = rangeBounds(from, to, timeZone);
    const days = splitIntoDays(known, { from, to, timeZone });
    const findings = occurringIn(span, check.findings);
    const infractions = findings.filter(({ confirmed }) => confirmed);
    const gaps = touching(check.gaps, span);

    const causes = [
        findings.length > infractions.length && 'unconfirmed',
        // Today may simply not be recorded yet, which is for `stale` to judge.
        days.some((day) => day.date !== today && isBlank(day)) &&
            'missing_days',
        touching(known, span).some((one) => one.unverified) && 'unverified',
        lastRecord !== null &&
            lastRecord < Math.min(span.end, now - STALE_AFTER) &&
            'stale',
    ].filter(Boolean);
    const verdict = verdictOf(infractions, causes);

    return {
        from,
        to,
        verdict,
        holdsUntil: verdict === 'pass' ? Math.min(lastRecord, span.end) : null,
        causes,
        infractions,
        gaps,
        days: days.map((day) => ({
            date: day.date,
            state: stateOf(day, infractions, gaps),
            totals: day.totals,
        })),
    };
}

/**
 * Takes the options of `findInfractions`, and `dayTimeZone` where the days are not
 * the company's. Activities from a file that is not valid carry `unverified`.
 */
export function roadsideCheck(activities, now, options = {}) {
    const known = knownActivities(activities);
    const findings = findInfractions(known, options);
    const gaps = findGaps(known, findings);
    const lastRecord = recordedUntil(known);
    const timeZone = options.dayTimeZone ?? options.timeZone;
    const today = dateOf(now, timeZone);
    const check = { known, findings, gaps, lastRecord, now, today, timeZone };

    const daysAgo = (days) => addDays(today, -days);
    return {
        recordedUntil: lastRecord,
        recent: checkPeriod(daysAgo(PERIOD_DAYS), today, check),
        earlier: checkPeriod(
            daysAgo(2 * PERIOD_DAYS),
            daysAgo(PERIOD_DAYS + 1),
            check,
        ),
    };
}
