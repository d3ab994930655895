import { fieldErrors, fileRecord, routes } from '@tachomira/contract';
import { ApiError, invalidInput, notFound } from '../../errors.js';
import { checkDigest } from './digest.js';
import { ingestFile } from './ingest.js';
import { describeFile } from './list.js';
import { receiveMultipart } from './receive.js';

function readFields(fields) {
    const { data, error } = routes.uploadFile.parts.safeParse(fields);
    if (error) throw invalidInput(fieldErrors(error.issues));
    return { ...data, source: data.source ?? 'manual' };
}

/** A member's upload, from the picker or the card reader. */
export async function uploadFile(context, caller, request) {
    const { bytes, name, fields } = await receiveMultipart(request);
    checkDigest(bytes, request.headers['x-file-sha256']);

    const outcome = await ingestFile(context, caller, {
        bytes,
        name,
        ...readFields(fields),
    });
    // A refusal passes through no reply schema, which would drop the private columns.
    const file = fileRecord
        .optional()
        .parse(await describeFile(context, caller, outcome.file.id));

    if (outcome.repeat) {
        const { downloadMoved } = outcome;
        throw new ApiError(409, 'already_uploaded', {
            extra: { file, downloadMoved },
        });
    }
    if (!file) throw notFound();
    if (file.status === 'failed')
        throw new ApiError(422, file.error, { extra: { file } });
    return file;
}
