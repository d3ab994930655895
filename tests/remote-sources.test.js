import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { connectSftp } from '../dev/testing/sftp-client.js';
import { writeCardFile } from '../dev/writer/index.js';

const app = await setUpApp({ sftp: true });

test('a manager connects a portal, sees its files arrive and revokes it', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, {
        as: manager,
        path: '/settings/remote',
        width: 1280,
    });
    const button = (name) => page.getByRole('button', { name, exact: true });
    const shown = (pattern) => page.getByText(pattern).textContent();
    const goTo = (name) => page.getByRole('link', { name }).click();

    async function saveName(name) {
        await page.getByLabel('Name', { exact: true }).fill(name);
        await button('Save').click();
    }

    await page.getByText('No remote sources yet').waitFor();
    await button('Add source').click();
    await saveName('Portal');

    const secret = await shown(/^[a-z2-9]{32}$/);
    assert.ok((await shown(/^curl /)).includes(`Bearer ${secret}"`));
    const portal = await connectSftp(
        { sftpPort: Number(await shown(/^\d{4,5}$/)) },
        { username: await shown(/^tm\w{10}$/), secret },
    );
    await assertAccessible(page);
    await button(/^Rules/).click();
    await button(/^Remote sources/).click();
    assert.equal(await shown(/^[a-z2-9]{32}$/), secret);
    await button('I have saved the secret').click();
    await page.getByText('Nothing delivered yet').waitFor();

    await goTo('Files');
    await page.getByText('No files yet').waitFor();
    const card = writeCardFile({ firstNames: 'REMOTE', surname: 'HOLDER' });
    await portal.writeFile('card.ddd', Buffer.from(card));
    await portal.writeFile('probe.txt', '');
    app.server.clock.advance({ days: 7 });
    await page.waitForRequest('/api/attention');
    await button(/^REMOTE HOLDER/).waitFor();

    await goTo('Home');
    await button(/^Portal.*has sent nothing since/).click();
    await button(/^Portal.*Last delivery/).click();
    await page.getByText('Nothing has arrived for a week').waitFor();
    await page.getByText('probe.txt').waitFor();
    assert.match(await shown(/^curl /), /Bearer SECRET"/);
    assert.ok(!(await page.content()).includes(secret));
    await assertAccessible(page);

    await button('Rename').click();
    await saveName('Old portal');
    await button('Revoke').click();
    await page.getByText('Revoke Old portal?').waitFor();
    await button('Revoke source').click();
    await page.getByText('No remote sources yet').waitFor();
    await assert.rejects(portal.writeFile('late.ddd', 'late'), /revoked/);
    await button('Add source').click();
    await page.getByLabel('Name', { exact: true }).waitFor();
});
