import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES, routes } from '@tachomira/contract';
import { assertAccessible, pickFiles, setUpApp } from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const OWN_NUMBER = 'TEST000000000100';
const activities = parseTimeline(
    'D4:00 R1:00 D3:10 R15:50 D2:05',
    '2026-03-02T06:00:00Z',
);
const OWN_CARD = writeCardFile({ cardNumber: OWN_NUMBER, activities });
const OTHER_CARD = writeCardFile({
    cardNumber: 'TEST000000000200',
    activities,
});

const app = await setUpApp();

const button = (page, name) => page.getByRole('button', { name });
const choose = (page, name, bytes) =>
    pickFiles(page, button(page, 'Choose files'), [{ name, bytes }]);

async function storedFiles(client) {
    const { items } = await client.call(routes.listFiles);
    return items.map(({ name, kind, status }) => [name, kind, status]);
}

test('a driver uploads one file', async (t) => {
    const manager = await signUpManager(app.server);
    const driver = await signUpDriver(manager, { cardNumber: OWN_NUMBER });
    const page = await app.open(t, { as: driver, path: '/files' });
    const heading = (name) => page.getByRole('heading', { name, exact: true });

    await t.test(
        'acceptance check 5: a valid file opens the timeline of its period',
        async () => {
            await heading('No files yet').waitFor();
            await button(page, 'Upload file').click();
            await button(page, 'Choose files').waitFor();
            await assertAccessible(page);
            await choose(page, 'Józef 03.DDD', OWN_CARD);

            await button(page, /^Mon.* 2 Mar/)
                .getByText('7:10 driving')
                .waitFor();
            await button(page, /^Tue.* 3 Mar/)
                .getByText('2:05 driving')
                .waitFor();
        },
    );

    await t.test(
        'acceptance check 6: the same file again is "Already uploaded"',
        async () => {
            await button(page, 'Back').click();
            await button(page, 'Upload file').click();
            await choose(page, 'copy.ddd', OWN_CARD);

            await heading('Already uploaded').waitFor();
            assert.deepEqual(await storedFiles(manager), [
                ['Józef 03.DDD', 'card', 'parsed'],
            ]);
        },
    );

    await t.test(
        'another card, or a file over 5 MB, is refused with the reason',
        async () => {
            await choose(page, 'colleague.ddd', OTHER_CARD);
            await heading('Not allowed').waitFor();
            await page
                .getByRole('alert')
                .getByText('This card is not yours')
                .waitFor();
            await assertAccessible(page);

            await choose(page, 'huge.ddd', new Uint8Array(MAX_FILE_BYTES + 1));
            await page.getByText('This file is over 5 MB').waitFor();
            assert.equal((await storedFiles(manager)).length, 1);
        },
    );

    await t.test(
        'the type is asked for when the bytes do not tell',
        async () => {
            await choose(page, 'page.ddd', Buffer.from('<html>Sign in</html>'));
            await button(
                page.getByRole('dialog'),
                'Vehicle tachograph',
            ).click();

            await page.getByText('This is not a tachograph file').waitFor();
            assert.deepEqual((await storedFiles(manager))[0], [
                'page.ddd',
                'vehicle',
                'failed',
            ]);
        },
    );

    await t.test(
        'a file chosen offline opens its Analysis once it has been sent',
        async () => {
            const later = parseTimeline('D1:11', '2026-04-06T06:00:00Z');
            await page.context().setOffline(true);
            await choose(
                page,
                'april.ddd',
                writeCardFile({ cardNumber: OWN_NUMBER, activities: later }),
            );
            await heading('Saved on this device').waitFor();

            await page.context().setOffline(false);
            await page.getByText('1:11 driving').waitFor();
        },
    );

    await t.test(
        'the Analysis of a damaged file says what is missing',
        async () => {
            await button(page, 'Back').click();
            await button(page, 'Upload file').click();
            await choose(page, 'short.ddd', OWN_CARD.subarray(0, -100));
            await page.getByText('The download stopped early').waitFor();
            await page.getByText('7:10 driving').waitFor();
        },
    );
});
