const CLOSE_GRACE_MS = 15_000;
const LINGER_MS = 5000;

/** Lets open requests finish, but waits for no idle or stalled client. */
export function releaseConnections(http) {
    const idle = setInterval(() => http.closeIdleConnections(), 100).unref();
    const stalled = setTimeout(
        () => http.closeAllConnections(),
        CLOSE_GRACE_MS,
    ).unref();
    http.once('close', () => {
        clearInterval(idle);
        clearTimeout(stalled);
    });
}

/**
 * Many clients read no answer until they have sent their whole body, so the
 * rest of an answered request is still read and dropped, but not for long.
 */
export async function hangUpOnEndlessBody({ raw }) {
    if (raw.complete) return;
    setTimeout(() => {
        if (!raw.complete) raw.socket?.destroy();
    }, LINGER_MS).unref();
}
