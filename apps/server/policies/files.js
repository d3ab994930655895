import { notFound } from '../errors.js';
import { isManager } from './roles.js';

/** Managers see every file, drivers their own cards, and all senders what they sent. */
export function visibleFiles({ database }, caller) {
    const files = database
        .selectFrom('files')
        .where('files.companyId', '=', caller.companyId);
    switch (caller.role) {
        case 'manager':
            return files;
        case 'remote':
            return files.where(
                'files.remoteSourceId',
                '=',
                caller.remoteSourceId,
            );
        default:
            return files.where((where) =>
                where.or([
                    where('files.driverId', '=', caller.driverId),
                    where('files.uploadedBy', '=', caller.userId),
                ]),
            );
    }
}

export const visibleFile = (context, caller, id) =>
    visibleFiles(context, caller)
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);

export const mayDeleteFile = (caller, file) =>
    isManager(caller) || file.uploadedBy === caller.userId;
