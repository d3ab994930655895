import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { addDays, dateOf, DAY, toMinutes } from '@tachomira/hours';
import { assertAccessible, pickFiles, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile, writeVehicleFile } from '../dev/writer/index.js';

const MIDNIGHT = Math.floor(toMinutes(new Date()) / DAY) * DAY;
const TODAY = dateOf(MIDNIGHT, 'UTC');

const card = (letter, work, daysAgo) => ({
    cardNumber: `TEST${letter}00000000000`,
    firstNames: 'DRIVER',
    surname: letter,
    activities: parseTimeline(work, MIDNIGHT - daysAgo * DAY),
});

const app = await setUpApp();

/** An overdue card with an old infraction, an overdue calibration and an unassigned file. */
async function neglectedFleet() {
    const manager = await signUpManager(app.server);
    await manager.upload(writeCardFile(card('A', 'R6:00 D5:00 R13:00', 40)));
    await manager.upload(
        writeVehicleFile({
            plate: 'LORRY A',
            lastCalibration: addDays(TODAY, -740),
            drivers: [card('C', 'D2:00', 2)],
        }),
    );
    await manager.call(routes.assignWaitingFiles);
    await manager.upload(writeCardFile(card('B', 'R6:00 D2:00', 2)));
    return manager;
}

test('each row on a manager’s Home leads to its fix, until all is clear', async (t) => {
    const page = await app.open(t, { as: await neglectedFleet(), width: 1280 });
    const sheet = page.getByRole('dialog');
    const button = (name, scope = page) => scope.getByRole('button', { name });
    const heading = (name) => page.getByRole('heading', { name });
    const goHome = () => page.getByRole('link', { name: 'Home' }).click();

    await heading('2 deadlines overdue').waitFor();
    await page
        .getByText(
            /Card download due.*Calibration due.*1 open infraction.*not assigned/,
        )
        .waitFor();
    await assertAccessible(page);

    await button(/DRIVER A Card download due/).click();
    await button('Upload file', sheet).click();
    await pickFiles(page, button('Choose files'), [
        { name: 'new.ddd', bytes: writeCardFile(card('A', 'R6:00 D2:00', 2)) },
    ]);
    await page.waitForURL(/analysis/);
    await goHome();
    await heading('1 deadline overdue').waitFor();

    await button(/LORRY A Calibration due/).click();
    await sheet.getByLabel('Last calibration').fill(TODAY);
    await button('Save', sheet).click();
    await sheet.waitFor({ state: 'detached' });
    await heading('Vehicles').waitFor();
    await button('Back').click();
    await heading('Nothing overdue').waitFor();

    await button('DRIVER A 1 open infraction').click();
    await button('Break taken too late').click();
    await button('Mark as reviewed', sheet).click();
    await button('Reopen', sheet).waitFor();
    await button('Close', sheet).click();
    await button('Back').click();

    await button(/DRIVER B.*not assigned/).click();
    await button('Add as a new driver').click();
    await page.getByText('Assigned to DRIVER B').waitFor();
    await button('Back').click();

    await heading('All clear').waitFor();
    await page.getByText('2 drivers · 1 vehicle').waitFor();
    await button(/DRIVER B Card download due.*26 days/).waitFor();
    await assertAccessible(page);
});
