import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { ApiError, uploadFile } from '../../api';
import { useSession } from '../../session';
import {
    discardUpload,
    onDelivery,
    queueRead,
    resendUpload,
    retryUploads,
    sendFile,
    sendFiles,
} from '../index';
import { passOnOwnCard } from '../pass-on';
import { restoreUploads, useUploadStore } from '../store';

jest.mock('../../api/transfer', () => ({ uploadFile: jest.fn() }));
jest.mock('../../notifications', () => ({}));
jest.mock('expo-crypto', () => ({
    getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));

const FILE = { id: '5' };
const WAITING = { result: 'waiting' };
const picked = (name) => ({ name, bytes: Uint8Array.of(1, 2, 3) });
const queued = () => useUploadStore.getState().uploads;
const isOnDisk = ({ localPath }) => new File(Paths.document, localPath).exists;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const signIn = (id, companyId) =>
    useSession.setState({ token: `token ${id}`, user: { id }, companyId });
const refusal = (status, code, extra) =>
    new ApiError(code, { status, reply: { error: { code }, ...extra } });

/** Keeps only what is on disk, and starts again with a connection. */
async function restart() {
    useUploadStore.setState({ uploads: [] });
    onlineManager.setOnline(true);
    await restoreUploads();
    retryUploads();
    await pass();
}

beforeEach(async () => {
    jest.useFakeTimers();
    await Promise.all(queued().map(discardUpload));
    onlineManager.setOnline(true);
    signIn('1', '10');
    uploadFile.mockReset().mockResolvedValue(FILE);
    // A success ends the backoff that an earlier test has built up.
    await sendFile(picked('first'));
    uploadFile.mockClear();
});

test('a read waits on disk through a restart, and is sent with its time and company', async () => {
    const readAt = new Date('2026-04-10T14:05:00Z');

    onlineManager.setOnline(false);
    const { upload, outcome } = await queueRead({
        ...picked('a'),
        readAt,
        userId: '1',
        companyId: '10',
    });

    expect([await outcome, isOnDisk(upload)]).toEqual([WAITING, true]);
    expect(uploadFile).not.toHaveBeenCalled();

    signIn('1', '20');
    await restart();

    expect(uploadFile.mock.calls).toEqual([
        [
            picked('a'),
            {
                kind: 'card',
                source: 'reader',
                readAt: readAt.toISOString(),
                companyId: '10',
                token: 'token 1',
            },
        ],
    ]);
    expect([
        queued(),
        isOnDisk(upload),
        await AsyncStorage.getAllKeys(),
    ]).toEqual([[], false, []]);
});

test('a file outlives its session, and is never sent under another account', async () => {
    uploadFile.mockRejectedValueOnce(refusal(401, 'unauthorized'));
    expect(await sendFile(picked('a'))).toEqual(WAITING);

    signIn('2', '10');
    await restart();
    await pass(3_600_000);
    expect(uploadFile).toHaveBeenCalledTimes(1);

    signIn('1', '10');
    await restart();
    expect(queued()).toEqual([]);
});

test.each([
    ['no reply', new ApiError('timeout')],
    ['a failing server', refusal(500, 'server_error')],
    ['a damaged transfer', refusal(400, 'checksum_mismatch')],
    [
        'a hotspot’s login page',
        new ApiError('not_allowed', { status: 403, reply: '<html>' }),
    ],
])(
    'after %s, the wait doubles from 5 seconds to 15 minutes',
    async (_, error) => {
        const times = [];

        uploadFile.mockImplementation(async () => {
            times.push(Date.now() / 1000);
            throw error;
        });
        await sendFile(picked('a'));
        await pass(3_600_000);

        expect(
            times.slice(1).map((time, index) => time - times[index]),
        ).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
        expect(queued()).toMatchObject([{ attempts: 11, refusal: null }]);
    },
);

test('after a lost reply, "already uploaded" empties the queue', async () => {
    uploadFile
        .mockRejectedValueOnce(new ApiError('offline'))
        .mockRejectedValue(refusal(409, 'already_uploaded'));

    expect(await sendFile(picked('a'))).toEqual(WAITING);
    await pass(5000);
    expect(queued()).toEqual([]);
});

test('a refused file stays with its reason, blocks no other, and can be sent again', async () => {
    uploadFile.mockRejectedValueOnce(refusal(403, 'card_mismatch'));

    expect(await sendFile(picked('a'))).toMatchObject({
        result: 'refused',
        code: 'card_mismatch',
    });
    expect(await sendFile(picked('b'))).toEqual({
        result: 'added',
        file: FILE,
    });

    await restart();
    expect(queued()).toMatchObject([{ name: 'a', refusal: 'card_mismatch' }]);

    await resendUpload(queued()[0]);
    await pass();
    expect(queued()).toEqual([]);
});

test('whoever sent a file that had to wait hears how it ended', async () => {
    const onLater = jest.fn();
    uploadFile
        .mockRejectedValueOnce(new ApiError('timeout'))
        .mockRejectedValueOnce(new ApiError('timeout'))
        .mockRejectedValue(refusal(403, 'card_mismatch'));

    expect(await sendFile(picked('a'), onLater)).toEqual(WAITING);
    await pass(60_000);
    expect(onLater.mock.calls).toEqual([
        [{ result: 'refused', code: 'card_mismatch', file: null }],
    ]);
});

test('a file that the server keeps as failed leaves the queue', async () => {
    uploadFile.mockRejectedValue(refusal(422, 'no_identity', { file: FILE }));

    expect(await sendFile(picked('a'))).toEqual({
        result: 'refused',
        code: 'no_identity',
        file: FILE,
    });
    expect(queued()).toEqual([]);
});

test('a file discarded while it is being sent does not come back', async () => {
    uploadFile.mockImplementation(async () => {
        await discardUpload(queued()[0]);
        throw new ApiError('timeout');
    });
    await sendFile(picked('a'));
    await restart();

    expect([queued(), uploadFile.mock.calls.length]).toEqual([[], 1]);
});

test('a file that is too large, or does not fit on the disk, is refused and not queued', async () => {
    const large = { name: 'a', bytes: new Uint8Array(5 * 1024 * 1024 + 1) };

    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    expect(await sendFile(large)).toMatchObject({ code: 'file_too_large' });
    expect(await sendFile(picked('b'))).toMatchObject({ code: 'storage_full' });
    expect(queued()).toEqual([]);
});

test('1,000 files go four at a time, and one that fails holds up no other', async () => {
    const results = { added: 0, waiting: 0 };
    const files = Array.from({ length: 1000 }, (_, index) =>
        picked(`${index}`),
    );
    let longestQueue = 0;

    uploadFile.mockImplementation(async ({ name }) => {
        longestQueue = Math.max(longestQueue, queued().length);

        return name === '7'
            ? Promise.reject(refusal(500, 'server_error'))
            : FILE;
    });
    await sendFiles(files, { onOutcome: (_, { result }) => results[result]++ });

    expect(results).toEqual({ added: 999, waiting: 1 });
    expect(longestQueue).toBeLessThanOrEqual(4 + results.waiting);
});

test('while the server cannot be reached, a long queue backs off as one', async () => {
    uploadFile.mockRejectedValue(new ApiError('offline'));
    await sendFiles(
        Array.from({ length: 50 }, (_, index) => picked(`${index}`)),
    );
    expect([queued().length, uploadFile.mock.calls.length]).toEqual([50, 4]);

    uploadFile.mockResolvedValue(FILE);
    await pass(5000);
    expect(queued()).toEqual([]);
});

test('a picked card goes on to each other company that its holder drives for, and only their own does', async () => {
    const stop = onDelivery(passOnOwnCard);
    const companiesReached = () =>
        uploadFile.mock.calls.map(([, { companyId }]) => companyId);
    useSession.setState({
        memberships: [
            { companyId: '10', driverId: 'own at 10' },
            { companyId: '20', driverId: 'own at 20' },
            { companyId: '30', driverId: null },
        ],
    });

    for (const driverId of ['a colleague', null]) {
        uploadFile.mockResolvedValueOnce({ ...FILE, driverId });
        await sendFile(picked('not their card'));
    }
    await pass();
    expect(companiesReached()).toEqual(['10', '10']);

    uploadFile.mockReset().mockImplementation(async (_, { companyId }) => ({
        ...FILE,
        driverId: `own at ${companyId}`,
    }));
    await sendFile(picked('their card'));
    await pass();
    expect(companiesReached()).toEqual(['10', '20']);
    expect(uploadFile.mock.lastCall[0]).toEqual(picked('their card'));

    const file = { ...FILE, driverId: 'own at 10' };
    uploadFile
        .mockClear()
        .mockRejectedValueOnce(refusal(409, 'already_uploaded', { file }));
    await sendFile(picked('their card, after a lost reply'));
    await pass();
    stop();

    expect(companiesReached()).toEqual(['10', '20']);
    expect(queued()).toEqual([]);
});
