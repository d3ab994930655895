import { test } from 'node:test';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { planTours, visitEach } from '../dev/browser/tour.js';

const now = '2027-01-07T12:00:00Z';
const app = await setUpApp({ now });

for (const { who, as, addresses } of await planTours(app.server)) {
    test(`every screen of a ${who} passes axe-core in both themes`, async (t) => {
        const page = await app.open(t, { as, now, height: 1200 });

        for await (const address of visitEach(page, addresses)) {
            await t.test(address, () => assertAccessible(page));
        }
    });
}
