import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile, saveFromLink, shareText } from '..';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test('text is shared as a file, which the next share removes', async () => {
    await shareText({
        name: 'summary.txt',
        title: 'Summary',
        text: 'Keine Verstöße',
    });
    const summary = lastShared();
    expect(await summary.text()).toBe('Keine Verstöße');

    await saveFile({ name: 'card.ddd', bytes: Uint8Array.of(1, 2) });
    expect([...(await lastShared().bytes())]).toEqual([1, 2]);
    expect(summary.exists).toBe(false);
});

test('a name cannot lead out of the folder', async () => {
    await saveFile({ name: '../B/AB:12.ddd', bytes: Uint8Array.of(1) });
    expect(lastShared().uri).toBe(
        new File(Paths.cache, 'shared', '__B_AB_12.ddd').uri,
    );
});

test('a download reports its progress, and outlasts a share made meanwhile', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(
        async (url, file, { onProgress }) => {
            file.create();
            file.write(url);
            onProgress({ bytesWritten: 1, totalBytes: -1 });
            onProgress({ bytesWritten: 1, totalBytes: 4 });
            await saveFile({ name: 'card.ddd', bytes: Uint8Array.of(1) });
        },
    );
    const onProgress = jest.fn();
    await saveFromLink({ url: 'the link', name: 'all.zip', onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
    expect(await lastShared().text()).toBe('the link');
});
