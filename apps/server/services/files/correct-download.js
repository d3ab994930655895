import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { ApiError, fieldError, notFound } from '../../errors.js';
import { visibleFile } from '../../policies/files.js';
import { changeRecords } from './changes.js';
import { refile } from './filing.js';
import { lockFile, shareFleet } from './locks.js';
import { decodeOriginal } from './read-original.js';

const refuse = (code) => fieldError(400, 'downloadedAt', code);

/** The later download wins where files overlap, so this merges the file's days again. */
export async function correctDownload(context, caller, id, { downloadedAt }) {
    await visibleFile(context, caller, id);
    const correctedDownload = new Date(downloadedAt);

    await changeRecords(
        context,
        caller.companyId,
        shareFleet,
        async (context) => {
            const file = await lockFile(context, id);
            if (!file) throw notFound();
            if (file.status !== 'parsed')
                throw new ApiError(400, 'file_not_parsed');
            if (isAfter(correctedDownload, context.clock.now()))
                throw refuse('download_in_future');
            if (isBefore(correctedDownload, file.newestRecordAt ?? 0)) {
                throw refuse('download_before_record');
            }
            await refile(
                context,
                file,
                { correctedDownload },
                await decodeOriginal(context, file),
            );
        },
    );
}
