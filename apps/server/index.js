import { runUnderHeapLimit } from './heap-limit.js';

const server = runUnderHeapLimit(new URL('serve.js', import.meta.url));

// Signals reach only the main thread.
for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.postMessage('stop'));
}
