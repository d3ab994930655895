import { setTimeout } from 'node:timers/promises';
import { routes } from '@tachomira/contract';
import {
    addRemoteSource,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';

/** A company with one remote source, and what its manager sees. */
export async function setUpSource(server) {
    const manager = await signUpManager(server);
    const source = await addRemoteSource(manager);

    const files = async () => (await manager.call(routes.listFiles)).items;
    const names = async () => (await files()).map(({ name }) => name).sort();
    const record = async () =>
        (await manager.call(routes.listRemoteSources)).items[0];
    const failures = async () =>
        (await record()).failures.map(({ code, fileName }) => [code, fileName]);

    /** For a failure that the server notes after the sender has gone. */
    async function awaitFailures() {
        for (
            let tries = 0;
            tries < 500 && (await failures()).length === 0;
            tries++
        ) {
            await setTimeout(20);
        }
        return failures();
    }

    return { manager, source, files, names, record, failures, awaitFailures };
}

/** Another server on the same database, which ends with the test. */
export async function startSecondServer(
    t,
    { databaseUrl, mail, clock },
    sftp = true,
) {
    const second = await startTestServer({
        databaseUrl,
        mail,
        clock,
        sftp,
        poolSize: 2,
    });
    let stopping;
    const stop = () => (stopping ??= second.stop());
    t.after(stop);
    return { ...second, stop };
}

export const writeAt = (sftp, handle, bytes, start = 0, end = bytes.length) =>
    sftp.write(handle, Buffer.from(bytes), start, end - start, start);
