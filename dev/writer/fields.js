import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { CARD_TYPES, NATIONS, eventType } from '@tachomira/tachograph';
import { toMinutes } from './timeline.js';

// The data types of Appendix 1 to Annex IC, as bytes.

const CODE_PAGES = [1, 2, 5, 7, 9, 13, 16, 3, 15].map((page) => ({
    page,
    encode: createSinglebyteEncoder(`iso-8859-${page}`),
}));
const EVENT_CODES = Array.from({ length: 256 }, (_, code) => eventType(code));
const UNKNOWN_COORDINATE = 0x7fffff;

/** Joins byte arrays and single bytes, in lists of any depth. */
export const join = (...fields) =>
    Buffer.concat(
        fields
            .flat(Infinity)
            .map((field) =>
                typeof field === 'number' ? Buffer.of(field) : field,
            ),
    );

export const zeros = (size) => Buffer.alloc(size);

export function uint(size, value) {
    const bytes = zeros(size);
    bytes.writeUIntBE(value, 0, size);
    return bytes;
}

export const time = (value) =>
    uint(4, value == null ? 0 : Math.round(toMinutes(value) * 60));

export const ascii = (size, text) =>
    Buffer.from((text ?? '').padEnd(size).slice(0, size), 'latin1');

/** A code page that has all the letters, then the text in it. */
export function codedText(size, text) {
    const padded = text.padEnd(size).slice(0, size);
    for (const { page, encode } of CODE_PAGES) {
        try {
            return join(page, encode(padded));
        } catch {
            continue;
        }
    }
    throw new Error(`No tachograph code page holds "${text}".`);
}

export const name = (text) => codedText(35, text);

export const nation = (code) => Math.max(NATIONS.indexOf(code), 0);

export const odometer = (km) => uint(3, km ?? 0xffffff);

export const registration = (vehicle) =>
    join(nation(vehicle.nation), codedText(13, vehicle.plate));

/** A card's type, state and number, or FF for an empty slot. */
export const fullCardNumber = (card) =>
    card.cardNumber
        ? join(
              CARD_TYPES.indexOf(card.cardType),
              nation(card.issuingState),
              ascii(16, card.cardNumber),
          )
        : Buffer.alloc(18, 0xff);

function coordinate(degrees) {
    if (degrees === undefined) return uint(3, UNKNOWN_COORDINATE);
    const tenths = Math.round(degrees * 600);
    return uint(
        3,
        (Math.trunc(tenths / 600) * 1000 + (tenths % 600)) & 0xffffff,
    );
}

export const gnssPlace = (record) =>
    join(
        time(record.time),
        1,
        coordinate(record.position?.latitude),
        coordinate(record.position?.longitude),
    );

export function eventCode({ code, type }) {
    const found = code ?? EVENT_CODES.indexOf(type);
    if (found < 0) throw new Error(`"${type}" is no type of event.`);
    return found;
}

export function eventTimes({ start, end, durationSeconds }) {
    const exactEnd = toMinutes(start) + durationSeconds / 60;
    return join(time(start), time(durationSeconds == null ? end : exactEnd));
}
