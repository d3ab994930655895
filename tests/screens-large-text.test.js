import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { findClipping, setUpApp } from '../dev/browser/index.js';
import { planTours, visitEach } from '../dev/browser/tour.js';

const now = '2027-01-07T12:00:00Z';
const app = await setUpApp({ now });

/** Tall, since a list draws only the rows in view. */
const SMALL_PHONE = { width: 320, height: 2400, textScale: 2 };

for (const { who, as, addresses } of await planTours(app.server)) {
    test(`every screen of a ${who} fits 320 px in German, with text of twice the size`, async (t) => {
        await as?.call(routes.updateMe, { body: { locale: 'de' } });
        const page = await app.open(t, {
            as,
            now,
            locale: as ? 'en-GB' : 'de',
            ...SMALL_PHONE,
        });

        for await (const address of visitEach(page, addresses)) {
            await t.test(address, async () =>
                assert.deepEqual(await findClipping(page), []),
            );
        }
    });
}

test("text follows the browser's font size, and clipping is noticed", async (t) => {
    const page = await app.open(t, SMALL_PHONE);
    const label = page.getByText('Password', { exact: true });
    assert.equal(
        await label.evaluate((text) => getComputedStyle(text).fontSize),
        '26px',
    );

    await label.evaluate(({ style }) => (style.width = '50px'));
    assert.deepEqual(await findClipping(page), [
        'broken in "Password": Password',
    ]);
    await label.evaluate(({ style }) => (style.whiteSpace = 'nowrap'));
    assert.deepEqual(await findClipping(page), ['cut at "Password": Password']);
});
