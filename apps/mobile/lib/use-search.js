import { useEffect, useState } from 'react';

const PAUSE_MS = 150;

/** What is typed in a search field, and the `q` to ask the server for once the typing pauses. */
export function useSearch(initial = '') {
    const [search, setSearch] = useState(initial);
    const [settled, setSettled] = useState();
    const typed = search?.trim() || undefined;

    useEffect(() => {
        const timer = setTimeout(() => setSettled(typed), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [typed]);

    return { search, setSearch, q: typed && settled };
}
