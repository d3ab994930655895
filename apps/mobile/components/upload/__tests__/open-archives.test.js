import { MAX_FILE_BYTES } from '@tachomira/contract';
import { strToU8, zipSync } from 'fflate';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRIES } from '../limits';
import { isUnrelated, loadFile } from '../load-file';
import { openArchives } from '../open-archives';

const TEXT = strToU8('Not a download. '.repeat(20));
const DIRECTORY_ENTRY = Buffer.from('PK\x01\x02');
const UNPACKED_SIZE_OFFSET = 24;
const LOCAL_HEADER_BYTES = 30;

const picked = (name, bytes) => ({
    name,
    size: bytes.length,
    read: async () => bytes,
});

async function loadZip(bytes) {
    const files = await openArchives([picked('Archive.ZIP', bytes)]);
    return Promise.all(files.map(loadFile));
}

const problems = async (bytes) =>
    (await loadZip(bytes)).map(({ problem }) => problem);

test('takes tachograph files from any folder and skips the rest', async () => {
    const files = await loadZip(
        zipSync(
            {
                2024: { 'a.DDD': strToU8('first'), 'notes.txt': TEXT },
                '2025\\a.DDD': strToU8('second'),
                '__MACOSX/2024/._a.DDD': TEXT,
                'scan.pdf': new Uint8Array(MAX_FILE_BYTES + 1),
            },
            { level: 0 },
        ),
    );

    expect(files).toHaveLength(5);
    expect(files.filter((file) => !isUnrelated(file))).toMatchObject([
        { name: 'a.DDD', bytes: strToU8('first') },
        { name: 'a.DDD', bytes: strToU8('second') },
    ]);
});

test('one damaged, oversized or nested entry spoils no other', async () => {
    const zip = zipSync({
        'bad.ddd': TEXT,
        'big.ddd': [new Uint8Array(MAX_FILE_BYTES + 1), { level: 0 }],
        'inner.zip': zipSync({}),
        'good.ddd': TEXT,
    });
    zip[LOCAL_HEADER_BYTES + 'bad.ddd'.length] = 0xff;

    expect(await problems(zip)).toEqual([
        'zip_unreadable',
        'file_too_large',
        'zip_nested',
        undefined,
    ]);
});

test('refuses a ZIP with too many entries', async () => {
    const entries = Array.from({ length: MAX_ZIP_ENTRIES + 1 }, (_, index) => [
        `${index}.ddd`,
        TEXT,
    ]);

    expect(
        await problems(zipSync(Object.fromEntries(entries), { level: 0 })),
    ).toEqual(['zip_too_many_entries']);
});

test('refuses a ZIP that would unpack past the limit', async () => {
    const zip = Buffer.from(zipSync({ 'a.ddd': TEXT }, { level: 0 }));
    zip.writeUInt32LE(
        MAX_ZIP_BYTES + 1,
        zip.indexOf(DIRECTORY_ENTRY) + UNPACKED_SIZE_OFFSET,
    );

    expect(await problems(zip)).toEqual(['zip_too_large']);
});

test('refuses a ZIP that was cut short', async () => {
    expect(await problems(zipSync({ 'a.ddd': TEXT }).slice(0, 40))).toEqual([
        'zip_unreadable',
    ]);
});
