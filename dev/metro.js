import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import getPort from 'get-port';
import { runExpo } from './expo.js';

/** Starts Expo's development server. `bundle` settles once the web app is ready to load. */
export async function startMetro() {
    const port = await getPort({ host: '127.0.0.1' });
    const url = `http://127.0.0.1:${port}`;
    const expo = runExpo('start', '--localhost', '--port', String(port));
    const ended = once(expo, 'exit');

    async function bundle() {
        let page;
        while (!page) {
            if (expo.exitCode !== null)
                throw new Error('Expo stopped before the app was ready.');
            page = await fetch(url).catch(() => setTimeout(250));
        }
        const [, script] = (await page.text()).match(/<script src="(.+?)"/);
        await (await fetch(url + script)).arrayBuffer();
    }

    return {
        url,
        bundle,
        async stop() {
            expo.kill();
            await ended;
        },
    };
}
