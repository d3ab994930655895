import { MAX_FILE_BYTES } from '@tachomira/contract';
import { ApiError } from '../../errors.js';

/** The parser cuts a file short at its limit, so that lies one byte past ours. */
const LIMITS = {
    fileSize: MAX_FILE_BYTES + 1,
    files: 1,
    fields: 20,
    fieldSize: 1000,
};

/** Room for the fields and boundaries around the largest file. */
const MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024;

const tooLarge = () => new ApiError(413, 'file_too_large');

/** The parser's limits only cut parts short: it would skip what follows for ever. */
const failWhenTooLarge = ({ raw, headers }) =>
    new Promise((resolve, reject) => {
        if (headers['content-length'] > MAX_BODY_BYTES) reject(tooLarge());
        let size = 0;
        raw.on('data', (chunk) => {
            size += chunk.length;
            if (size > MAX_BODY_BYTES) reject(tooLarge());
        });
    });

async function readWhole(stream) {
    const chunks = [];
    let size = 0;
    for await (const chunk of stream) {
        size += chunk.length;
        if (size > MAX_FILE_BYTES) throw tooLarge();
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}

async function readParts(request) {
    const form = { fields: {} };
    for await (const part of request.parts({ limits: LIMITS })) {
        if (part.type === 'field') {
            form.fields[part.fieldname] = part.value;
        } else if (part.fieldname === 'file') {
            form.name = part.filename;
            form.bytes = await readWhole(part.file);
        } else {
            break;
        }
    }
    if (!form.bytes) throw new ApiError(400, 'invalid_upload');
    return form;
}

const readRaw = async ({ raw }) => ({
    bytes: await readWhole(raw.iterator({ destroyOnReturn: false })),
});

async function receive(request, read) {
    try {
        return await Promise.race([read(request), failWhenTooLarge(request)]);
    } catch (error) {
        // Drops the rest, so that the client gets to read the answer.
        request.raw.unpipe().resume();
        throw error instanceof ApiError
            ? error
            : new ApiError(400, 'invalid_upload');
    }
}

/** Reads a form with one part named `file`, as `{ bytes, name, fields }`. */
export const receiveMultipart = (request) => receive(request, readParts);

/** Reads a body that is the file itself, as `{ bytes }`. */
export const receiveRaw = (request) => receive(request, readRaw);
