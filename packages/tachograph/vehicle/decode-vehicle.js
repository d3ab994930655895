import { DecodeError } from '../errors.js';
import { DAY, isPossible, toMinute } from '../types/time.js';
import { readVehicleBlocks } from './blocks.js';
import { readDay } from './day.js';
import { collectDrivers } from './drivers.js';
import { readEventBlocks } from './events.js';
import { collectInsertions, presentInsertion } from './insertions.js';
import { readOverview } from './overview.js';
import { readSlots } from './slots.js';
import { readTechnicalBlock } from './technical.js';

/** Why a vehicle download gives no result, or null if it gives one. */
function findRefusal(overview, flaws) {
    if (flaws.has('too_many_records')) return 'too_many_records';
    if (!overview && flaws.has('cut_short')) return 'file_cut_short';
    return overview?.vin ? null : 'no_identity';
}

/** The days in date order. Of a day that was sent twice, the later copy counts. */
function readDays(blocks, latest, warnings) {
    const days = new Map();
    for (const day of blocks.map(readDay)) {
        if (isPossible(day.start, latest)) days.set(day.start, day);
        else warnings.add('impossible_dates');
    }
    return [...days.values()].sort((a, b) => a.start - b.start);
}

function findPeriod(slots) {
    const used = Object.values(slots).filter((slot) => slot.length > 0);
    if (used.length === 0) return { periodStart: null, periodEnd: null };
    return {
        periodStart: Math.min(...used.map((slot) => slot[0].start)),
        periodEnd: Math.max(...used.map((slot) => slot.at(-1).end)),
    };
}

export function decodeVehicle(bytes, { latest, warnings }) {
    const { blocks, flaws } = readVehicleBlocks(bytes);
    const named = (name) => blocks.filter((block) => block.name === name);

    const overview = named('overview').map(readOverview).at(-1);
    const refusal = findRefusal(overview, flaws);
    if (refusal) throw new DecodeError(refusal, { kind: 'vehicle' });
    flaws.forEach((flaw) => warnings.add(flaw));

    const statedTime = toMinute(overview.downloadedAtSeconds);
    const isDated = isPossible(statedTime, latest);
    if (!isDated) warnings.add('impossible_dates');
    const until = isDated ? statedTime : Infinity;
    // The overview is sent first, so a later block may hold a later event.
    const latestRecord = Math.min(until + DAY, latest);

    const days = readDays(named('activity'), Math.min(until, latest), warnings);
    const insertions = collectInsertions(days);
    const { isSmart } = blocks[0];
    const slots = readSlots({ days, insertions, until, isSmart, warnings });
    const period = findPeriod(slots);
    const downloadedAtSeconds = isDated
        ? overview.downloadedAtSeconds
        : period.periodEnd && period.periodEnd * 60;
    return {
        ...overview,
        ...period,
        downloadedAt: toMinute(downloadedAtSeconds),
        downloadedAtSeconds,
        days: days.map(({ start, odometerKm }) => ({ start, odometerKm })),
        slots,
        drivers: collectDrivers(insertions, slots),
        insertions: insertions.map(presentInsertion),
        ...readEventBlocks(named('events'), latestRecord),
        ...readTechnicalBlock(named('technical').at(-1), latestRecord),
    };
}
