import AsyncStorage from '@react-native-async-storage/async-storage';
import { APP_VERSION } from '../config';
import { fitsContract } from './fits-contract';

const PREFIX = 'cache/';

// On Android, AsyncStorage cannot read a value over about 2 MB, and holds 6 MB in all. Safari
// holds 2.5 million characters. What is left over belongs to the upload queue and the own log.
export const MAX_ENTRY_LENGTH = 1_500_000;
export const MAX_TOTAL_LENGTH = 2_000_000;

/** Changes come in bursts, and each burst is written once. */
const WRITE_DELAY_MS = 250;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const byWorth = (a, b) =>
    Number(b.meta.pinned) - Number(a.meta.pinned) ||
    b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** A saved query comes back as good data that is due for a refresh. */
const toEntry = (query, buster) => ({
    ...query,
    buster,
    state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
    },
});

/** An update must not cost a driver with no signal their record, so what still fits is kept. */
const isUsable = (query) => query.buster === APP_VERSION || fitsContract(query);

const storedKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

/** A React Query persister that keeps one value a query, pinned then newest first, within a budget. */
export function createOfflineCache() {
    /** By key: `{ updatedAt, length, isStored }`, so that unchanged data is not serialised again. */
    let known = new Map();
    let waiting = null;
    let work = Promise.resolve();

    async function write({ buster, clientState }) {
        const next = new Map();
        const changed = [];
        let room = MAX_TOTAL_LENGTH;

        for (const query of [...clientState.queries].sort(byWorth)) {
            const key = PREFIX + query.queryHash;
            const updatedAt = query.state.dataUpdatedAt;
            const same =
                known.get(key)?.updatedAt === updatedAt && known.get(key);
            const serialise = () => JSON.stringify(toEntry(query, buster));
            const text = same ? null : serialise();
            const { length } = text ?? same;
            const isStored = length <= Math.min(room, MAX_ENTRY_LENGTH);

            next.set(key, { updatedAt, length, isStored });
            if (isStored) room -= length;
            if (isStored && !same.isStored)
                changed.push([key, text ?? serialise()]);
        }

        await remove(
            (await storedKeys()).filter((key) => !next.get(key)?.isStored),
        );
        if (changed.length) await AsyncStorage.multiSet(changed);
        known = next;
    }

    async function remove(keys) {
        if (keys.length) await AsyncStorage.multiRemove(keys);
    }

    /** One job at a time. If the disk is full, the app works on without its offline copy. */
    function inTurn(job) {
        work = work.then(job).catch(() => known.clear());
        return work;
    }

    return {
        persistClient(client) {
            const isScheduled = waiting !== null;
            waiting = client;
            if (isScheduled) return work;

            return inTurn(async () => {
                await pause(WRITE_DELAY_MS);
                const latest = waiting;
                waiting = null;
                if (latest) await write(latest);
            });
        },

        async restoreClient() {
            const pairs = await AsyncStorage.multiGet(await storedKeys());
            // Another browser tab may remove a value between the two reads.
            const found = pairs.filter(([, text]) => text);
            const queries = found.map(([key, text]) => {
                const query = JSON.parse(text);
                const updatedAt = query.state.dataUpdatedAt;
                known.set(key, {
                    updatedAt,
                    length: text.length,
                    isStored: true,
                });
                return query;
            });

            return {
                timestamp: Date.now(),
                buster: APP_VERSION,
                clientState: {
                    queries: queries.filter(isUsable),
                    mutations: [],
                },
            };
        },

        removeClient() {
            waiting = null;
            return inTurn(async () => {
                known.clear();
                await remove(await storedKeys());
            });
        },
    };
}

export const offlineCache = createOfflineCache();
