// Article 9(1): a rest on a ferry or train may be interrupted twice, for an
// hour in all. A chain is the run of `count` pieces from index `first`.
import { LIMITS } from '../limits.js';
import { lengthOf } from '../spans.js';
import { isDailyRest, piecesOf } from './rests.js';

const MAX_INTERRUPTIONS = 2;
const PIECE_COUNTS = [1, 2, 3];

const SECOND_PART_WITHIN = LIMITS.restWindow - LIMITS.reducedDailyRest;
const CREW_SECOND_PART_WITHIN = LIMITS.crewRestWindow - LIMITS.reducedDailyRest;

const interruptionsOf = (rest) => piecesOf(rest).length - 1;
const interruptedFor = (rest) => lengthOf(rest) - rest.minutes;

/** The chain if it is lawful and lasts `minimum`, else null. One piece will do. */
function chainAt(pieces, first, count, minimum) {
    if (first + count > pieces.length) return null;
    let minutes = 0;
    let ferryMinutes = 0;
    for (let index = first; index < first + count; index += 1) {
        minutes += pieces[index].minutes;
        ferryMinutes += pieces[index].ferryMinutes;
    }
    if (minutes < minimum) return null;
    if (count === 1) return { first, count, rest: pieces[first] };
    if (ferryMinutes === 0) return null;

    const rest = {
        start: pieces[first].start,
        end: pieces[first + count - 1].end,
        minutes,
        ferryMinutes,
        pieces: [].concat(...pieces.slice(first, first + count).map(piecesOf)),
    };
    const isLawful =
        interruptionsOf(rest) <= MAX_INTERRUPTIONS &&
        interruptedFor(rest) <= LIMITS.ferryInterruptions;
    return isLawful ? { first, count, rest } : null;
}

/** Puts each chain's rest in the place of all the rests that it spans. */
function withChains(rests, chains) {
    if (chains.length === 0) return rests;
    const result = [];
    let next = 0;
    let reached = -Infinity;
    for (const rest of rests) {
        if (rest.start < reached) continue;
        const startsChain = chains[next]?.rest.start === rest.start;
        result.push(startsChain ? chains[next++].rest : rest);
        reached = result[result.length - 1].end;
    }
    return result;
}

const weeklyLength = ({ rest }) =>
    rest.minutes >= LIMITS.reducedWeeklyRest ? rest.minutes : 0;

const byPrecedence = (a, b) =>
    weeklyLength(b) - weeklyLength(a) || a.first - b.first || b.count - a.count;

/** Chains that make a regular daily rest, or more, by themselves. */
function wholeRestChains(pieces) {
    const candidates = [];
    for (let first = 0; first < pieces.length; first += 1) {
        for (let count = 2; count <= MAX_INTERRUPTIONS + 1; count += 1) {
            const chain = chainAt(pieces, first, count, LIMITS.dailyRest);
            if (chain) candidates.push(chain);
        }
    }
    const taken = new Uint8Array(pieces.length);
    const chains = [];
    for (const chain of candidates.sort(byPrecedence)) {
        // A chain is too short to hold another between its two ends.
        const last = chain.first + chain.count - 1;
        if (taken[chain.first] || taken[last]) continue;
        taken.fill(1, chain.first, last + 1);
        chains.push(chain);
    }
    return chains.sort((a, b) => a.first - b.first);
}

const shareAllowance = (a, b) =>
    interruptionsOf(a) + interruptionsOf(b) <= MAX_INTERRUPTIONS &&
    interruptedFor(a) + interruptedFor(b) <= LIMITS.ferryInterruptions;

function findFirstPart(pieces, from, second) {
    for (let first = from; first < second.first; first += 1) {
        for (const count of PIECE_COUNTS) {
            if (first + count > second.first) break;
            const part = chainAt(pieces, first, count, LIMITS.firstRestPart);
            if (part && shareAllowance(part.rest, second.rest)) return part;
        }
    }
    return null;
}

/** Both parts of a split rest after piece `last`, the second from `index`. */
function findSplit(pieces, last, index, crew) {
    const waited = { start: pieces[last].end, end: pieces[index].start };
    if (lengthOf(waited) > CREW_SECOND_PART_WITHIN) return null;
    for (const count of PIECE_COUNTS) {
        const second = chainAt(pieces, index, count, LIMITS.reducedDailyRest);
        if (!second) continue;
        if (lengthOf(waited) > SECOND_PART_WITHIN && !crew.anyIn(waited)) break;
        const first = findFirstPart(pieces, last + 1, second);
        if (first) return [first, second];
    }
    return null;
}

/** Chains that complete a split daily rest of three hours and nine. */
function splitRestChains(pieces, crew) {
    const chains = [];
    let last = 0;
    for (let index = 1; index < pieces.length; index += 1) {
        const split = findSplit(pieces, last, index, crew);
        if (split) {
            chains.push(...split);
            index += split[1].count - 1;
        }
        if (split || isDailyRest(pieces[index])) last = index;
    }
    return chains;
}

/**
 * `crew` is the set of minutes with a second driver aboard. A brief stop in the
 * boarding queue is not among `rests`, and so is part of the interruption.
 */
export function joinFerryRests(rests, crew) {
    if (!rests.some(({ ferryMinutes }) => ferryMinutes > 0)) return rests;
    const joined = withChains(rests, wholeRestChains(rests));
    return withChains(joined, splitRestChains(joined, crew));
}
