import { fileRecord, routes } from '@tachomira/contract';
import { ApiError, notFound } from '../../errors.js';
import { checkDigest } from '../files/digest.js';
import { describeFile } from '../files/list.js';
import { receiveMultipart, receiveRaw } from '../files/receive.js';
import { deliverFile } from './deliveries.js';
import { notingRefusal, transferBroken } from './failures.js';

const isForm = ({ headers }) =>
    /^multipart\/form-data/i.test(headers['content-type']);

export const uploadUrl = ({ publicUrl }) =>
    new URL(`/api${routes.deliverFile.path}`, publicUrl).href;

/** Scripts label a raw body in many ways. curl's default is that of a web form. */
export async function treatAsRawUnlessForm(request) {
    if (!isForm(request))
        request.headers['content-type'] = 'application/octet-stream';
}

async function readUpload(request) {
    const receive = isForm(request) ? receiveMultipart : receiveRaw;
    const { bytes, name } = await receive(request).catch((error) => {
        throw request.raw.readableAborted ? transferBroken() : error;
    });
    const digest = request.headers['x-file-sha256'];
    if (digest) checkDigest(bytes, digest);
    return { bytes, name: request.query.name || name };
}

export async function receiveDelivery(context, sender, request) {
    const upload = await notingRefusal(
        context,
        sender,
        request.query.name,
        () => readUpload(request),
    );
    const {
        file: { id, sha256 },
        repeat,
    } = await deliverFile(context, sender, upload);

    const file = await describeFile(context, sender, id);
    if (repeat) return { file: file ?? { sha256 }, repeat };
    if (!file) throw notFound();
    if (file.status === 'failed') {
        throw new ApiError(422, file.error, {
            extra: { file: fileRecord.parse(file) },
        });
    }
    return { file, repeat };
}
