import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '../connection';

const CHECK_EVERY_MS = 15 * 60_000;

// Only a build has a service worker, and browsers allow one only over HTTPS and on localhost.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

const useRelease = create(() => ({ isOutdated: false }));

const reload = () => location.reload();

async function checkForRelease() {
    if (document.hidden || !navigator.onLine) return;
    const registration = await workers.ready;
    // If the server cannot be reached, the next check will do.
    await registration.update().catch(() => {});
}

/** A new release takes over by itself until the user has touched the page. After that it is offered. */
export function watchReleases() {
    if (!workers) return;

    let hasWorker = Boolean(workers.controller);
    workers.addEventListener('controllerchange', () => {
        if (!hasWorker) hasWorker = true;
        else if (navigator.userActivation?.hasBeenActive === false) reload();
        else useRelease.setState({ isOutdated: true });
    });

    checkForRelease();
    setInterval(checkForRelease, CHECK_EVERY_MS);
    document.addEventListener('visibilitychange', checkForRelease);
    window.addEventListener('online', checkForRelease);
}

/** Has the browser keep the app's files, so that it starts with no connection. */
export function useKeepAppOffline() {
    const isOnline = useIsOnline();

    useEffect(() => {
        // A private window may refuse. The app then needs a connection to start.
        if (isOnline) workers?.register('/sw.js').catch(() => {});
    }, [isOnline]);
}

/** The function that moves to a new release, or null while this one is the newest. */
export const useReloadForUpdate = () =>
    useRelease(({ isOutdated }) => (isOutdated ? reload : null));
