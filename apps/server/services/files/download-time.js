import { fromUnixTime } from 'date-fns/fromUnixTime';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';

/**
 * A vehicle file states when it was downloaded. A card file does not, so it
 * has the sender's `readAt`, or else its newest record. A manager's correction
 * comes before all of these. The time is never before the newest record, and
 * the file's own word never puts it after the upload.
 */
export function downloadTime(file, decoded) {
    const untilUpload = (time) => time && min([time, file.uploadedAt]);
    const stated =
        decoded.kind === 'card'
            ? file.readAt
            : untilUpload(
                  decoded.downloadedAtSeconds &&
                      fromUnixTime(decoded.downloadedAtSeconds),
              );

    const bounds = [
        file.correctedDownload ?? stated,
        untilUpload(file.newestRecordAt),
    ].filter(Boolean);
    return bounds.length > 0 ? max(bounds) : null;
}
