import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { seedDemo } from '../dev/demo/index.js';

const app = await setUpApp();

test('a manager accounts for what a lorry of the demo fleet did', async (t) => {
    const { manager } = await seedDemo(app.server);
    const page = await app.open(t, {
        as: manager,
        path: '/vehicles',
        width: 1280,
    });
    const button = (name) => page.getByRole('button', { name });
    const tab = (name) => page.getByRole('tab', { name, exact: true });
    const sheet = page.getByRole('dialog');

    async function closeSheet() {
        await sheet.getByRole('button', { name: 'Close' }).click();
        await sheet.waitFor({ state: 'detached' });
    }

    await button(/9072 LFC/).click();
    await tab('Drivers').click();
    await button(/Jürgen Köhler.* h .*km$/s).waitFor();
    await page.getByText('Not in the fleet').waitFor();
    await assertAccessible(page);

    await tab('To explain 2').click();
    await button(/^18\smin.*Out of scope/s).waitFor();
    const yardMove = button(/^2\smin/);
    assert.equal(await yardMove.count(), 0);
    await button(/2 short yard moves/).click();
    await yardMove.waitFor();
    await assertAccessible(page);

    await button(/^47\smin.*No reason yet/s).click();
    await button('Note the reason').click();
    await sheet.getByRole('button', { name: /^Reason/ }).click();
    await page.getByRole('radio', { name: 'Workshop or road test' }).click();
    await page
        .getByLabel('Details (optional)')
        .fill('Brake test, invoice 5512');
    await button('Save').click();
    await button('Delete note').waitFor();
    await sheet.getByText('Brake test, invoice 5512').waitFor();
    await closeSheet();
    await button(/^47\smin.*Workshop or road test/s).waitFor();

    await button('Add driver: Samuel Ortega').click();
    await tab('To explain').waitFor();

    await tab(/^Events/).click();
    const groups = page.getByRole('heading', {
        name: /tampering|overspeeding|events|faults/i,
    });
    await groups.first().waitFor();
    assert.deepEqual(await groups.allTextContents(), [
        'Possible tampering',
        'Overspeeding',
        'Other events',
        'Faults',
    ]);
    await button(/^Power cut/).click();
    await sheet.getByText('No card inserted').waitFor();
    await assertAccessible(page);
    await closeSheet();

    // This event is on the driver's card and in the lorry's file.
    await tab('Drivers').click();
    await button(/^Jürgen Köhler/).click();
    await tab(/^Infractions/).waitFor();
    await tab(/^Events/).click();
    await button(/^Motion signals disagreed.*9072 LFC/s).waitFor();
    assert.equal(await button(/^Power cut/).count(), 0);
});
