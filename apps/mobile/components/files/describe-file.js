import { toMinutes } from '@tachomira/hours';
import { hasLargeText } from '../design-system';

const KIND_ICONS = { card: 'id-card', vehicle: 'truck' };

/** Room for the names that download tools give. */
const NAME_LENGTH = 48;

/** Lets a file's name wrap at its underscores. */
export const wrappingName = (name) => name.replace(/[_…]/g, '$&\u200b');

/** A file's name as a title, in which a very long one loses its middle. */
export function shortName(name) {
    const letters = [...name];
    const most = hasLargeText() ? NAME_LENGTH / 2 : NAME_LENGTH;
    if (letters.length > most) {
        letters.splice(most / 2, letters.length - most, '…');
    }

    return wrappingName(letters.join(''));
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
