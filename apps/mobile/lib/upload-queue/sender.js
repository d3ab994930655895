import { onlineManager } from '@tanstack/react-query';
import { reportError } from '../crash-reports';
import { useSession } from '../session';
import { attemptUpload, isOnServer } from './attempt';
import { connectTabs } from './other-tabs';
import { isStored, removeUpload, updateUpload, useUploadStore } from './store';

export const MAX_IN_FLIGHT = 4;
const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 15 * 60_000;
const WAITING = { result: 'waiting' };

const inFlight = new Set();
/** By upload id: when it may be tried again, who awaits its first outcome, and who its last. */
const retryTimes = new Map();
const watchers = new Map();
const followers = new Map();
const deliveryListeners = new Set();

/** While the server cannot be reached, the whole queue backs off as one. */
let outages = 0;
let pausedUntil = 0;
let timer;

const backOff = (failures) =>
    Date.now() + Math.min(FIRST_DELAY_MS * 2 ** failures, MAX_DELAY_MS);

async function record(upload, outcome) {
    if (outcome.result === 'waiting') {
        retryTimes.set(upload.id, backOff(upload.attempts));
        if (outcome.isUnreachable && pausedUntil <= Date.now()) {
            pausedUntil = backOff(outages++);
        }

        return updateUpload(upload, { attempts: upload.attempts + 1 });
    }

    outages = 0;
    retryTimes.delete(upload.id);

    if (isOnServer(outcome)) {
        await Promise.allSettled(
            [...deliveryListeners].map(async (listener) =>
                listener(upload, outcome),
            ),
        );

        return removeUpload(upload);
    }

    await updateUpload(upload, { refusal: outcome.code });

    return (await isStored(upload)) || removeUpload(upload);
}

function report(id, outcome) {
    const audiences = outcome === WAITING ? [watchers] : [watchers, followers];

    for (const audience of audiences) {
        audience.get(id)?.(outcome);
        audience.delete(id);
    }
}

/** Tabs share the queue, so a file may be sent by another than the one that awaits it. */
const tellOtherTabs = connectTabs(({ id, outcome }) => report(id, outcome));

async function send(upload, token) {
    inFlight.add(upload.id);

    const outcome = await attemptUpload(upload, token).catch((error) => {
        reportError(error);

        return WAITING;
    });

    if (isOnServer(outcome)) tellOtherTabs({ id: upload.id, outcome });
    await record(upload, outcome).catch(reportError);
    inFlight.delete(upload.id);
    report(upload.id, outcome.result === 'waiting' ? WAITING : outcome);
    sendDue();
}

/** Starts what is due for the signed-in user, and sets a timer for the rest. */
function sendDue() {
    const { token, user } = useSession.getState();
    const now = Date.now();
    const timeOf = ({ id }) => Math.max(retryTimes.get(id) ?? 0, pausedUntil);

    const ready = useUploadStore
        .getState()
        .uploads.filter(
            ({ id, userId, refusal }) =>
                onlineManager.isOnline() &&
                userId === user?.id &&
                !refusal &&
                !inFlight.has(id),
        );
    // A file that somebody is waiting for goes first, and one that keeps failing last.
    const rankOf = ({ id, attempts }) => (watchers.has(id) ? -1 : attempts);
    const due = ready
        .filter((upload) => timeOf(upload) <= now)
        .sort((a, b) => rankOf(a) - rankOf(b));
    const later = ready.map(timeOf).filter((time) => time > now);

    for (const upload of due.slice(0, MAX_IN_FLIGHT - inFlight.size)) {
        send(upload, token);
    }
    for (const id of watchers.keys()) {
        if (!inFlight.has(id) && !due.some((upload) => upload.id === id)) {
            report(id, WAITING);
        }
    }

    useUploadStore.setState({ isSending: inFlight.size > 0 });
    clearTimeout(timer);
    if (later.length > 0) {
        timer = setTimeout(sendDue, Math.min(...later) - now);
    }
}

/** Resolves to a newly queued upload's first outcome. If that is `waiting`, `onLater` gets its last. */
export async function awaitOutcome({ id }, onLater) {
    const outcome = await new Promise((resolve) => {
        watchers.set(id, resolve);
        sendDue();
    });

    if (outcome === WAITING) {
        followers.set(id, onLater);
    }

    return outcome;
}

/** Ends every wait, as when the connection comes back. */
export function retryUploads() {
    retryTimes.clear();
    pausedUntil = 0;
    sendDue();
}

/** `listener(upload, outcome)` runs once the server has a file, before it leaves the queue. */
export function onDelivery(listener) {
    deliveryListeners.add(listener);

    return () => deliveryListeners.delete(listener);
}
