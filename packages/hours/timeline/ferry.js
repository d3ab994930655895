// Article 9(1): a rest on a ferry or train may be interrupted twice, for an
// hour in all. A chain is the run of `count` pieces from index `first`.
import { LIMITS } from '../limits.js';
import { lengthOf } from '../spans.js';
import { isDailyRest, piecesOf } from './rests.js';

const MAX_INTERRUPTED_MINUTES = 60;
const MAX_INTERRUPTIONS = 2;
const PIECE_COUNTS = [1, 2, 3];
/** A shorter rest off the ferry is a stop in the boarding queue. */
const SHORTEST_PIECE = 15;

const SECOND_PART_WITHIN = LIMITS.restWindow - LIMITS.reducedDailyRest;
const CREW_SECOND_PART_WITHIN = LIMITS.crewRestWindow - LIMITS.reducedDailyRest;

const interruptionsOf = (rest) => piecesOf(rest).length - 1;
const interruptedFor = (rest) => lengthOf(rest) - rest.minutes;

/** The chain if it is lawful and lasts `minimum`, else null. One piece will do. */
function chainAt(pieces, first, count, minimum, ferry) {
    if (first + count > pieces.length) return null;
    let minutes = 0;
    for (let index = first; index < first + count; index += 1) {
        minutes += pieces[index].minutes;
    }
    if (minutes < minimum) return null;
    if (count === 1) return { first, count, rest: pieces[first] };

    const rest = {
        start: pieces[first].start,
        end: pieces[first + count - 1].end,
        minutes,
        pieces: pieces.slice(first, first + count).flatMap(piecesOf),
    };
    const isLawful =
        interruptionsOf(rest) <= MAX_INTERRUPTIONS &&
        interruptedFor(rest) <= MAX_INTERRUPTED_MINUTES &&
        ferry.anyIn(rest);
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
function wholeRestChains(pieces, { ferry }) {
    const candidates = [];
    for (let first = 0; first < pieces.length; first += 1) {
        for (let count = 2; count <= MAX_INTERRUPTIONS + 1; count += 1) {
            const chain = chainAt(
                pieces,
                first,
                count,
                LIMITS.dailyRest,
                ferry,
            );
            if (chain) candidates.push(chain);
        }
    }
    const taken = new Set();
    const chains = [];
    for (const chain of candidates.sort(byPrecedence)) {
        if (chain.rest.pieces.some((piece) => taken.has(piece))) continue;
        chain.rest.pieces.forEach((piece) => taken.add(piece));
        chains.push(chain);
    }
    return chains.sort((a, b) => a.first - b.first);
}

const shareAllowance = (a, b) =>
    interruptionsOf(a) + interruptionsOf(b) <= MAX_INTERRUPTIONS &&
    interruptedFor(a) + interruptedFor(b) <= MAX_INTERRUPTED_MINUTES;

function findFirstPart(pieces, from, second, ferry) {
    for (let first = from; first < second.first; first += 1) {
        for (const count of PIECE_COUNTS) {
            if (first + count > second.first) break;
            const part = chainAt(
                pieces,
                first,
                count,
                LIMITS.firstRestPart,
                ferry,
            );
            if (part && shareAllowance(part.rest, second.rest)) return part;
        }
    }
    return null;
}

/** Both parts of a split rest after piece `last`, the second from `index`. */
function findSplit(pieces, last, index, { ferry, crew }) {
    const waited = { start: pieces[last].end, end: pieces[index].start };
    if (lengthOf(waited) > CREW_SECOND_PART_WITHIN) return null;
    for (const count of PIECE_COUNTS) {
        const second = chainAt(
            pieces,
            index,
            count,
            LIMITS.reducedDailyRest,
            ferry,
        );
        if (!second) continue;
        if (lengthOf(waited) > SECOND_PART_WITHIN && !crew.anyIn(waited)) break;
        const first = findFirstPart(pieces, last + 1, second, ferry);
        if (first) return [first, second];
    }
    return null;
}

/** Chains that complete a split daily rest of three hours and nine. */
function splitRestChains(pieces, sets) {
    const chains = [];
    let last = 0;
    for (let index = 1; index < pieces.length; index += 1) {
        const split = findSplit(pieces, last, index, sets);
        if (split) {
            chains.push(...split);
            index += split[1].count - 1;
        }
        if (split || isDailyRest(pieces[index])) last = index;
    }
    return chains;
}

/** `sets` holds the minutes of rest with `ferry`, and all those with `crew`. */
export function joinFerryRests(rests, sets) {
    if (sets.ferry.isEmpty) return rests;
    const pieces = rests.filter(
        (rest) => rest.minutes >= SHORTEST_PIECE || sets.ferry.anyIn(rest),
    );
    const whole = wholeRestChains(pieces, sets);
    const parts = splitRestChains(withChains(pieces, whole), sets);
    return withChains(withChains(rests, whole), parts);
}
