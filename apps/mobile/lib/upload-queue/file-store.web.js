// A browser has no document folder, so files wait in IndexedDB.
export {
    get as readBytes,
    del as removeBytes,
    set as writeBytes,
} from 'idb-keyval';
