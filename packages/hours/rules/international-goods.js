// Article 8(6), third subparagraph: in international goods transport two reduced
// weekly rests may follow each other, if any four adjacent weeks hold four weekly
// rests, two of them regular. That both began abroad is assumed.
import { LIMITS } from '../limits.js';
import { clip, touching } from '../spans.js';
import { WEEK, weekSpan, weeksTouching } from '../time.js';
import { countableMinutes, liesInsideData } from './weekly-rest-two-weeks.js';

const WEEKS = 4;
const RESTS_NEEDED = 4;
const REGULAR_NEEDED = 2;
const WEEKS_BEFORE_PAIR = [0, 1, 2];

/** A long rest can stand for one in each week that it touches. */
function restsHeld(rest, span) {
    const minutes = countableMinutes(rest);
    const weeks = weeksTouching(clip(rest, span)).length;
    const regular = Math.floor(minutes / LIMITS.weeklyRest);
    const all = Math.max(regular, minutes >= LIMITS.twoWeeklyRests ? 2 : 1);
    return { all: Math.min(all, weeks), regular: Math.min(regular, weeks) };
}

function holdsEnoughRests(span, timeline) {
    const held = touching(timeline.weeklyRests, span).map((rest) =>
        restsHeld(rest, span),
    );
    const count = (kind) => held.reduce((sum, rests) => sum + rests[kind], 0);
    return count('all') >= RESTS_NEEDED && count('regular') >= REGULAR_NEEDED;
}

/** Whether this pair of weeks may do with two reduced rests. */
export const allowsTwoReduced = (pair, timeline) =>
    WEEKS_BEFORE_PAIR.map((weeks) => weekSpan(pair.start - weeks * WEEK, WEEKS))
        .filter((span) => liesInsideData(span, timeline))
        .every((span) => holdsEnoughRests(span, timeline));
