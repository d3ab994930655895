import { toMinutes } from '@tachomira/hours';

const KIND_ICONS = { card: 'id-card', vehicle: 'truck' };

/** Room for the names that download tools give. */
const NAME_LENGTH = 48;

/** A file's name as a title: it may wrap at its underscores, and a very long one loses its middle. */
export function shortName(name) {
    const letters = [...name];
    if (letters.length > NAME_LENGTH) {
        letters.splice(NAME_LENGTH / 2, letters.length - NAME_LENGTH, '…');
    }

    return letters.join('').replace(/[_…]/g, '$&\u200b');
}

export const iconOf = ({ kind }) => KIND_ICONS[kind] ?? 'file-text';

export const isUnassigned = ({ status, driverId, vehicleId }) =>
    status === 'parsed' && !driverId && !vehicleId;

/** Who or what a file is from, as well as that is known. */
export const subjectOf = (file) =>
    file.driverName ||
    file.vehiclePlate ||
    file.holderName ||
    file.plate ||
    file.vin ||
    shortName(file.name);

/** The one thing that most needs saying about a file. */
export function statusOf(file) {
    if (file.status === 'failed') return 'failed';
    if (file.status !== 'parsed') return 'processing';
    if (file.signature === 'invalid') return 'invalid';
    if (isUnassigned(file)) return 'unassigned';
    if (file.signature === 'unverifiable') return 'unverifiable';
    return file.warnings.length > 0 ? 'warning' : 'parsed';
}

/** A period that ends at midnight does not include the day that starts then. */
export const periodOf = ({ periodStart, periodEnd }, format) =>
    periodStart && format.range(periodStart, toMinutes(periodEnd) - 1);
