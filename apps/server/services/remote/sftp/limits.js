const MEGABYTE = 1024 * 1024;

/** For one server process. Failed logins are counted across processes, in guess-limits.js. */
export const LIMITS = {
    connections: 500,
    connectionsPerAddress: 100,
    connectionsPerSource: 32,
    channelsPerConnection: 10,
    /** A client may offer each of its keys before it tries the password. */
    loginRequestsPerConnection: 20,
    passwordsPerConnection: 3,
    openFilesPerConnection: 128,
    waitingRequestsPerConnection: 2000,
    /** A file stays in memory from its first byte until it is committed. */
    bufferedBytes: 128 * MEGABYTE,
    bufferedBytesPerSource: 48 * MEGABYTE,
    /** Leaves most database connections to the people who use the app. */
    deliveriesAtOnce: 4,
    loginMs: 30_000,
    idleMs: 5 * 60_000,
    /** At shutdown: how long transfers may go on, and how long a rename may take to follow. */
    shutdownMs: 5000,
    shutdownIdleMs: 500,
};
