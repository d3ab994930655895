import { toHex } from '@exodus/bytes/hex.js';
import { fileRecord } from '@tachomira/contract';
import { toIso } from '@tachomira/hours';
import { decodeFile, isSameCard } from '@tachomira/tachograph';
import { findOne, insert, listOf, refuse, where } from './records.js';

const isoOrNull = (minute) => (minute ? toIso(minute) : null);

function decode(bytes) {
    try {
        return decodeFile(bytes);
    } catch ({ code }) {
        return { error: code };
    }
}

/** A sender with no card number takes a card that nobody holds, if it can only be theirs. */
function matchDriver(drivers, card, { role, driverId }) {
    const [own] = where(drivers, { id: driverId, cardNumber: null });
    const mayClaim = role === 'driver' || drivers.length === 1;
    const holder =
        drivers.find((driver) => isSameCard(driver, card)) ??
        (mayClaim ? own : null);

    if (role === 'driver' && holder?.id !== driverId) {
        refuse(403, 'card_mismatch');
    }

    return holder && Object.assign(holder, { cardNumber: card.cardNumber });
}

const visibleFiles = ({ files }, { role, companyId, userId, driverId }) =>
    where(files, { companyId })
        .map((file) => ({
            ...file,
            canDelete: role === 'manager' || file.uploadedBy === userId,
        }))
        .filter((file) => file.canDelete || file.driverId === driverId);

export async function uploadFile(tables, { member, request }) {
    const { companyId, userId } = member;
    const {
        file: part,
        source = 'manual',
        readAt,
    } = Object.fromEntries(await request.formData());
    const bytes = new Uint8Array(await part.arrayBuffer());
    const sha256 = toHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    );

    if (sha256 !== request.headers.get('x-file-sha256')) {
        refuse(400, 'checksum_mismatch');
    }

    const decoded = decode(bytes);
    const driver =
        decoded.kind === 'card'
            ? matchDriver(where(tables.drivers, { companyId }), decoded, member)
            : null;
    const [vehicle] = where(tables.vehicles, { companyId, vin: decoded.vin });
    const [same] = where(tables.files, { companyId, sha256 });

    if (same) {
        refuse(409, 'already_uploaded', { file: fileRecord.parse(same) });
    }

    const file = insert(tables.files, fileRecord, {
        ...decoded,
        companyId,
        driverId: driver?.id,
        driverName: driver?.fullName,
        vehicleId: vehicle?.id,
        vehiclePlate: vehicle?.plate,
        name: part.name,
        source,
        sha256,
        storageId: sha256,
        sizeBytes: bytes.length,
        status: decoded.error ? 'failed' : 'parsed',
        uploadedBy: userId,
        uploadedAt: new Date().toISOString(),
        downloadedAt:
            readAt ?? isoOrNull(decoded.downloadedAt ?? decoded.recordedUntil),
        periodStart: isoOrNull(decoded.periodStart),
        periodEnd: isoOrNull(decoded.periodEnd),
        canDelete: true,
    });

    return file.error ? refuse(422, file.error, { file }) : file;
}

export const listFiles = (tables, { member }) =>
    listOf(visibleFiles(tables, member).reverse());

export const getFile = (tables, { member, id }) =>
    findOne(visibleFiles(tables, member), { id });

export function deleteFile(tables, request) {
    if (!getFile(tables, request).canDelete) {
        refuse(403, 'not_allowed');
    }
    tables.files = tables.files.filter((file) => file.id !== request.id);
}
