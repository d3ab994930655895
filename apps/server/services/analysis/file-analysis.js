import {
    describeRange,
    tidyCode,
    withInfractionIds,
} from '@tachomira/contract';
import { findInfractions, rangeBounds, toIso } from '@tachomira/hours';
import { isSameCard } from '@tachomira/tachograph';
import { notFound } from '../../errors.js';
import { isManager } from '../../policies/roles.js';
import { findCardHolder, findDriver } from '../files/matching.js';
import { decodeOriginal } from '../files/read-original.js';
import {
    cardRecord,
    EMPTY_RECORD,
    vehicleRecord,
    vehicleRecordOfCard,
} from './file-record.js';
import { withGapNotes } from './gap-notes.js';
import { loadInfractions } from './infractions.js';
import { fileRange } from './range.js';
import { ruleOptions } from './rule-options.js';
import { fromFile } from './timeline.js';
import { withVehicles } from './vehicles-used.js';

/** A typed card number as the file has it, where it may hold a space. */
const asInFile = ({ drivers }, typed) =>
    drivers.find(({ cardNumber }) => tidyCode(cardNumber) === tidyCode(typed))
        ?.cardNumber ?? tidyCode(typed);

/** The timeline that was asked for. A driver is only ever given their own. */
async function chooseRecord(context, caller, file, typedCard) {
    if (file.status !== 'parsed') return EMPTY_RECORD;

    const decoded = await decodeOriginal(context, file);
    if (file.kind === 'card') {
        const maySee = isManager(caller) || file.driverId === caller.driverId;
        return maySee ? cardRecord(decoded) : EMPTY_RECORD;
    }

    const cardNumber = typedCard && asInFile(decoded, typedCard);
    if (!isManager(caller)) {
        const own = await findDriver(context, caller.driverId);
        if (cardNumber && !isSameCard(own, { cardNumber })) throw notFound();
        return vehicleRecordOfCard(file, decoded, own) ?? EMPTY_RECORD;
    }
    if (!cardNumber)
        return vehicleRecord(file, { activities: decoded.slots.driver });

    const record = vehicleRecordOfCard(file, decoded, { cardNumber });
    if (!record) throw notFound();
    return record;
}

/** The driver for whom a record counts. An unassigned file counts for nobody. */
function findOwner(context, file, record) {
    if (!record.cardNumber) return undefined;
    return file.vehicleId
        ? findCardHolder(context, file.companyId, record)
        : findDriver(context, file.driverId);
}

/** A finding that the driver's merged record has too shares its id, review and comments. */
async function toInfractions(context, findings, { file, driver, bounds }) {
    const stored = driver
        ? await loadInfractions(context, driver.id, bounds)
        : [];
    const onRecord = new Map(
        stored.map((infraction) => [infraction.id, infraction]),
    );

    const ownerId = driver?.id ?? `file${file.id}`;
    return withInfractionIds(ownerId, findings).map((finding) => {
        const {
            reviewedAt = null,
            reviewerName = null,
            commentCount = 0,
        } = onRecord.get(finding.id) ?? {};
        return {
            ...finding,
            driverId: driver?.id ?? null,
            fileId: file.id,
            onRecord: onRecord.has(finding.id),
            reviewedAt,
            reviewerName,
            commentCount,
        };
    });
}

/** One file alone, straight from its original. */
export async function analyseFile(context, caller, file, query) {
    const { company } = caller;
    const range = fileRange(context, company, file, query);
    const bounds = rangeBounds(range.from, range.to, range.timeZone);

    const record = await chooseRecord(context, caller, file, query.cardNumber);
    const driver = await findOwner(context, file, record);
    const options = ruleOptions(company, driver);
    // The rules judge a person, and a vehicle's slot holds one after another.
    const isOnePerson = Boolean(record.cardNumber);
    const findings = isOnePerson
        ? findInfractions(record.activities, options)
        : [];

    const { activities, vehicles } = await withVehicles(
        context,
        company.id,
        {
            ...record,
            activities: record.activities.map((activity) =>
                fromFile(activity, file.id),
            ),
        },
        bounds,
    );
    const described = describeRange(
        activities,
        await toInfractions(context, findings, { file, driver, bounds }),
        range,
    );

    const isEmpty = activities.length === 0;
    return {
        ...described,
        weeks: isOnePerson ? described.weeks : [],
        driverId: driver?.id ?? null,
        name: driver?.fullName ?? record.holderName ?? file.plate,
        options,
        recordedFrom: isEmpty ? null : toIso(activities[0].start),
        recordedUntil: isEmpty ? null : toIso(activities.at(-1).end),
        vehicles,
        gaps: driver
            ? await withGapNotes(context, driver.id, described.gaps)
            : described.gaps,
        unverifiedFiles: isEmpty || file.signature === 'valid' ? [] : [file],
    };
}
