import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toMinutes } from '@tachomira/hours';
import { cardFile } from './files.js';
import { workUnderWay } from './work.js';

const FOLDER = join(import.meta.dirname, '../output/cards');

const DRIVERS = [
    { name: 'Alba Navarro', generation: '1' },
    {
        name: 'Bruno Keller',
        generation: '2v1',
        habits: { infractionRate: 0.15 },
    },
    {
        name: 'Celina Wójcik',
        generation: '2v2',
        habits: { ferryRate: 0.1, gapRate: 0.1 },
    },
].map((driver, index) => ({
    ...driver,
    seed: 30 + index,
    cardNumber: `DEMO000000003${index}00`,
}));

/** Writes a card of each generation, read this minute, and gives their folder. */
export async function writeFilesToTry() {
    const now = toMinutes(new Date());
    await mkdir(FOLDER, { recursive: true });
    for (const driver of DRIVERS) {
        const { bytes } = cardFile(driver, workUnderWay(driver, now), now);
        await writeFile(
            join(FOLDER, `card-generation-${driver.generation}.ddd`),
            bytes,
        );
    }
    return FOLDER;
}
