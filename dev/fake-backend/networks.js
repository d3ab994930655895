const wait = (ms, signal) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, ms);

        signal.addEventListener('abort', () => {
            clearTimeout(timer);
            reject(signal.reason);
        });
    });

const delayed = (ms) => async (request, answer) => {
    await wait(ms, request.signal);

    return answer(request);
};

const dropConnection = () => Promise.reject(new TypeError('Failed to fetch'));

/** Each carries a Request to `answer`, which is the fake backend or `fetch`. */
export const NETWORKS = {
    normal: { label: 'Normal', carry: (request, answer) => answer(request) },
    slow: { label: 'Slow (2 seconds)', carry: delayed(2000) },
    timeout: { label: 'Times out', carry: delayed(10 * 60_000) },
    offline: { label: 'Offline', carry: dropConnection },
    lostReply: {
        label: 'Replies are lost',
        carry: (request, answer) => answer(request).then(dropConnection),
    },
    error: {
        label: 'The server fails',
        carry: async () => new Response(null, { status: 500 }),
    },
};
