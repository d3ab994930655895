import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
    onDelivery,
    useIsQueueRestored,
    useUploads,
} from '../../lib/upload-queue';

/**
 * For a screen whose `uploadId` param names a queued read: swaps it for the
 * `fileId` once the server has the file. Returns the id while it is queued.
 */
export function useFollowUpload(uploadId) {
    const navigation = useNavigation();
    const isRestored = useIsQueueRestored();
    const [upload] = useUploads(({ id }) => id === uploadId);

    useEffect(
        () =>
            onDelivery(({ id }, { file }) => {
                if (id === uploadId) {
                    navigation.setParams({
                        uploadId: undefined,
                        fileId: file?.id,
                    });
                }
            }),
        [navigation, uploadId],
    );

    return isRestored ? upload?.id : uploadId;
}
