import AsyncStorage from '@react-native-async-storage/async-storage';
import { routes } from '@tachomira/contract';
import {
    MAX_ENTRY_LENGTH,
    MAX_TOTAL_LENGTH,
    createOfflineCache,
} from '../offline-cache';

jest.mock('../../config', () => ({ APP_VERSION: '1' }));

const query = (
    name,
    { length = 10, at = 1, pinned = false, ...state } = {},
) => ({
    queryHash: name,
    meta: { pinned },
    state: { data: 'x'.repeat(length), dataUpdatedAt: at, ...state },
});

const save = (cache, ...queries) =>
    cache.persistClient({ buster: '1', clientState: { queries } });

async function afterRestart() {
    const restored = await createOfflineCache().restoreClient();
    return restored?.clientState.queries ?? [];
}

const namesAfterRestart = async () =>
    (await afterRestart()).map(({ queryHash }) => queryHash).sort();

beforeEach(() => AsyncStorage.clear());

test('within its budget it keeps what is pinned, then the newest', async () => {
    const length = MAX_TOTAL_LENGTH * 0.4;
    const cache = createOfflineCache();
    const early = [
        query('pinned', { length, pinned: true }),
        query('old', { length, at: 2 }),
    ];
    await save(cache, ...early);
    await save(cache, ...early, query('new', { length, at: 3 }));

    expect(await namesAfterRestart()).toEqual(['new', 'pinned']);
});

test('a value that Android could not read back is left out', async () => {
    await save(
        createOfflineCache(),
        query('huge', { length: MAX_ENTRY_LENGTH }),
        query('small'),
    );
    expect(await namesAfterRestart()).toEqual(['small']);
});

test('only what changed is written again', async () => {
    const cache = createOfflineCache();
    await save(cache, query('same'), query('changing'));
    await save(cache, query('same'), query('changing', { at: 2 }));

    expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
        ['cache/changing', expect.any(String)],
    ]);
});

test('data that could not be refreshed comes back with the time of its last sync', async () => {
    await save(
        createOfflineCache(),
        query('offline', { at: 5, status: 'error', error: {} }),
    );
    const [{ state }] = await afterRestart();
    expect(state).toMatchObject({
        status: 'success',
        error: null,
        dataUpdatedAt: 5,
    });
});

test('an update keeps the replies that the new version understands', async () => {
    const timeline = {
        driver: {
            id: '1',
            fullName: 'Test Driver',
            cardNumber: null,
            issuingState: null,
            cardExpiry: null,
        },
        isOnlyDriver: true,
        lastCardDownload: null,
        recordedUntil: null,
        options: { timeZone: 'UTC', internationalGoods: false },
        activities: [],
    };
    const saved = (name, path, data, paged = false) => ({
        ...query(name, { data }),
        queryKey: [path, { paged }],
    });
    const queries = [
        saved('record', routes.getDriverTimeline.path, timeline),
        saved(
            'list',
            routes.listFiles.path,
            { pages: [{ items: [], nextCursor: null }] },
            true,
        ),
        saved('outdated', routes.getDriverTimeline.path, {
            ...timeline,
            activities: 'D4:30',
        }),
        saved('withdrawn', '/no-such-route', {}),
    ];
    await createOfflineCache().persistClient({
        buster: '0',
        clientState: { queries },
    });

    expect(await namesAfterRestart()).toEqual(['list', 'record']);
});

test('clearing also drops a write that was on its way, and spares other keys', async () => {
    const cache = createOfflineCache();
    await AsyncStorage.setItem('upload-queue/1', '{}');
    await save(cache, query('stored'));
    await Promise.all([save(cache, query('late')), cache.removeClient()]);

    expect(await AsyncStorage.getAllKeys()).toEqual(['upload-queue/1']);
});

test('after a full disk, the next change is saved', async () => {
    const cache = createOfflineCache();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
    await save(cache, query('a'));
    await save(cache, query('a'));

    expect(await namesAfterRestart()).toEqual(['a']);
});
