import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { refreshQueries } from '../api';
import { useSession } from '../session';
import { passOnOwnCard } from './pass-on';
import { onDelivery, retryUploads } from './sender';
import { restoreUploads, useUploadStore } from './store';

const REFRESH_INTERVAL_MS = 2000;

/** Screens show the first upload at once, and a long run every few seconds. */
function refreshAfterDeliveries() {
    let refreshedAt = 0;
    let isScheduled = false;

    function refresh() {
        isScheduled = false;
        refreshedAt = Date.now();
        refreshQueries();
    }

    return onDelivery(() => {
        const delay = refreshedAt + REFRESH_INTERVAL_MS - Date.now();

        if (delay <= 0) {
            refresh();
        } else if (!isScheduled) {
            isScheduled = true;
            setTimeout(refresh, delay);
        }
    });
}

/** Reads the disk again, since a browser tab that is now closed may have left files there. */
const resume = () => restoreUploads().then(retryUploads);

/** Runs the queue: at each sign-in, and whenever the connection or the app comes back. */
export function useUploadQueue() {
    const token = useSession((session) => session.token);

    useEffect(() => {
        resume();
    }, [token]);
    useEffect(() => onlineManager.subscribe(resume), []);
    useEffect(() => focusManager.subscribe((isBack) => isBack && resume()), []);
    useEffect(() => refreshAfterDeliveries(), []);
    useEffect(() => onDelivery(passOnOwnCard), []);
}

/** The signed-in user's pending uploads, oldest first. */
export function useUploads(isWanted = () => true) {
    const userId = useSession((session) => session.user?.id);

    return useUploadStore(
        useShallow(({ uploads }) =>
            uploads.filter(
                (upload) => upload.userId === userId && isWanted(upload),
            ),
        ),
    );
}

export const useIsQueueRestored = () =>
    useUploadStore((store) => store.isRestored);

export const useIsSending = () => useUploadStore((store) => store.isSending);
