import { keepNewest } from '../keep-newest.js';

// Folders hold nothing. They are remembered because a sender that made one
// expects to find it again, on any connection.

const KEPT_FOLDERS = 5000;

const isWithin =
    ({ remoteSourceId }, path) =>
    (where) =>
        where('remoteSourceId', '=', remoteSourceId).and(
            where('path', '=', path).or('path', '^@', `${path}/`),
        );

export async function isFolder({ database }, sender, path) {
    if (path === '/') return true;
    const found = await database
        .selectFrom('sftpFolders')
        .select('id')
        .where(isWithin(sender, path))
        .limit(1)
        .executeTakeFirst();
    return Boolean(found);
}

export async function addFolder(context, { remoteSourceId }, path) {
    await context.database
        .insertInto('sftpFolders')
        .values({ remoteSourceId, path, lastAt: context.clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await keepNewest(context, 'sftpFolders', remoteSourceId, KEPT_FOLDERS);
}

export async function removeFolder({ database }, sender, path) {
    await database
        .deleteFrom('sftpFolders')
        .where(isWithin(sender, path))
        .execute();
}
