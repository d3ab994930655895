import {
    createCardImage,
    listCardBlocks,
    timeline,
} from '@tachomira/dev/writer/index.js';
import { joinCardFiles } from '../index.js';

export const GENERATIONS = ['1', '2v1', '2v2'];
export const MONDAY = '2024-03-04T00:00Z';

const WORKING_DAY = [
    ['rest', 360],
    ['driving', 270],
    ['work', 90],
    ['rest', 720],
];

/** Whole days from MONDAY on. Each takes 20 bytes of a card's ring. */
export const workingDays = (count) =>
    timeline(MONDAY, Array(count).fill(WORKING_DAY).flat());

/** A card file signed after `edit(files)` changed each application's Map of files. */
export function writeEditedCard(options, edit) {
    const image = createCardImage(options);
    image.applications.forEach(({ files }) => edit(files));
    return joinCardFiles(listCardBlocks(image));
}

export const cardBlocks = (options) => listCardBlocks(createCardImage(options));

/** A Buffer over the same memory, for its reading and writing methods. */
export const view = (bytes) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export function flip(bytes, at, mask = 0x01) {
    const copy = new Uint8Array(bytes);
    copy[at] ^= mask;
    return copy;
}

export const toIso = (time) => new Date(time * 60000).toISOString();

export const datesOf = ({ days }) =>
    days.map(({ start }) => toIso(start).slice(0, 10));
