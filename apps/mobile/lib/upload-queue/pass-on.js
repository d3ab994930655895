import { useSession } from '../session';
import { readBytes } from './file-store';
import { addUpload } from './store';

/**
 * A picked file that the server found to be the user's own card also goes to the other companies
 * that they drive for, even if this one had it already, as after a lost reply. A card read needs no
 * such step: it is queued for each of them at once.
 */
export async function passOnOwnCard(upload, { file }) {
    const { userId, companyId, name, source, isPassedOn } = upload;
    const { user, memberships } = useSession.getState();
    if (source !== 'manual' || isPassedOn || userId !== user?.id) return;

    const drivenFor = memberships.filter(({ driverId }) => driverId);
    if (!drivenFor.some(({ driverId }) => driverId === file?.driverId)) return;

    for (const other of drivenFor.filter(
        (each) => each.companyId !== companyId,
    )) {
        await addUpload(
            {
                userId,
                companyId: other.companyId,
                name,
                kind: 'card',
                source,
                isPassedOn: true,
            },
            await readBytes(upload.localPath),
        );
    }
}
