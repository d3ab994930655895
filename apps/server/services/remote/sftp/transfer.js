import { MAX_FILE_BYTES } from '@tachomira/contract';
import { ApiError } from '../../../errors.js';
import { deliverFile } from '../deliveries.js';
import { noteFailure, notingRefusal, transferBroken } from '../failures.js';

/** Roughly what a piece costs beside its bytes, so that tiny writes count too. */
const PIECE_OVERHEAD_BYTES = 256;

/** Pieces come in any order and may overlap, the later one winning. None may be missing. */
function joinPieces(pieces, size) {
    let covered = 0;
    for (const { offset, data } of pieces.toSorted(
        (a, b) => a.offset - b.offset,
    )) {
        if (offset > covered) break;
        covered = Math.max(covered, offset + data.length);
    }
    if (covered < size) throw transferBroken();

    const bytes = Buffer.alloc(size);
    for (const { offset, data } of pieces) bytes.set(data, offset);
    return bytes;
}

/** One file on its way in. It is in memory alone until `commit` stores the whole of it. */
export function createTransfer(
    context,
    { drop, sender },
    { path, isAppending },
) {
    let pieces = [];
    let heldBytes = 0;
    let announcedSize = 0;
    let refusal;

    /** `settled` resolves after `commit`: to the stored file, if there is one. */
    const transfer = {
        path,
        size: 0,
        isLost: false,
        settled: null,
        announce,
        write,
        commit,
        abandon,
    };

    function release() {
        drop.memory.release(sender.remoteSourceId, heldBytes);
        heldBytes = 0;
        pieces = [];
    }

    /** A client may close a file as if all were well, so a refusal holds until then. */
    function refuse(status, code) {
        release();
        refusal ??= new ApiError(status, code);
        throw refusal;
    }

    /** Some clients state the size, which tells a file that was given up from a whole one. */
    function announce({ size = announcedSize }) {
        announcedSize = size;
    }

    function write(position, data) {
        if (refusal) throw refusal;
        if (data.length === 0) return;

        const offset = isAppending
            ? Math.max(position, transfer.size)
            : position;
        const end = offset + data.length;
        if (Math.max(end, announcedSize) > MAX_FILE_BYTES)
            refuse(413, 'file_too_large');

        const cost = data.length + PIECE_OVERHEAD_BYTES;
        if (!drop.memory.take(sender.remoteSourceId, cost))
            refuse(429, 'too_many_at_once');
        heldBytes += cost;
        // A copy, since `data` is a view that keeps its whole packet alive.
        pieces.push({ offset, data: new Uint8Array(data) });
        transfer.size = Math.max(transfer.size, end);
    }

    async function store() {
        const name = transfer.path;
        const bytes = await notingRefusal(context, sender, name, () => {
            if (refusal) throw refusal;
            return joinPieces(pieces, Math.max(transfer.size, announcedSize));
        });
        // Senders create an empty file to test their access, or just before they fill it.
        if (bytes.length === 0)
            return noteFailure(context, sender, 'empty_file', name);

        const { file } = await deliverFile(context, sender, { bytes, name });
        return file;
    }

    async function commit() {
        const storing = drop.queueDelivery(store).finally(release);
        transfer.settled = storing.catch(() => {
            transfer.isLost = true;
        });
        await storing;
    }

    async function abandon() {
        release();
        transfer.isLost = true;
        const { code } = refusal ?? transferBroken();
        await drop.queueDelivery(() =>
            noteFailure(context, sender, code, transfer.path),
        );
    }

    return transfer;
}
