import { useEffect } from 'react';
import { create } from 'zustand';
import { reportError } from '../crash-reports';
import { onSignOut, useSession } from '../session';
import { readJson, removeJson, writeJson } from '../storage';

/** Logs by user, since drivers often share the lorry's phone. */
const useLogs = create(() => ({}));

const keyOf = (userId) => `own-log/${userId}`;

async function restore(userId) {
    const saved = await readJson(keyOf(userId)).catch(reportError);
    useLogs.setState((logs) => ({
        [userId]: logs[userId] ?? (Array.isArray(saved) ? saved : []),
    }));
}

onSignOut(({ id }) => {
    useLogs.setState({ [id]: [] });
    removeJson(keyOf(id)).catch(reportError);
});

/** The user's log, undefined until it has been read, and `save(entries)`, which replaces it. */
export function useSavedLog() {
    const userId = useSession((session) => session.user?.id);
    const saved = useLogs((logs) => logs[userId]);

    useEffect(() => {
        if (userId && !saved) restore(userId);
    }, [userId, saved]);

    function save(entries) {
        useLogs.setState({ [userId]: entries });
        return writeJson(keyOf(userId), entries);
    }

    return { saved, save };
}
