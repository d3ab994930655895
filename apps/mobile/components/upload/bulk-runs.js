import { create } from 'zustand';
import { useSession } from '../../lib/session';

/**
 * Uploads of many files by company, each `{ phase, total, done, stop, isStopping, outcomes }`.
 * They live outside the screen, so they carry on while the user looks at something else.
 */
const useRuns = create(() => ({}));

useSession.subscribe(({ user }, earlier) => {
    if (user?.id === earlier.user?.id) return;
    for (const run of Object.values(useRuns.getState())) run?.stop();
    useRuns.setState({}, true);
});

/** The open company's run, or the part of it that `select` picks. */
export function useBulkRun(select = (run) => run) {
    const companyId = useSession((session) => session.companyId);

    return useRuns((runs) => select(runs[companyId]));
}

/** 'sending', 'finished' or undefined. Unlike the whole run, it does not change with each file. */
export const useBulkPhase = () => useBulkRun((run) => run?.phase);

/** Returns the function that updates the new run. */
export function addRun(companyId, { total, stop }) {
    useRuns.setState({
        [companyId]: { phase: 'sending', done: 0, total, stop },
    });

    return (changes) => {
        const run = useRuns.getState()[companyId];
        // Signing out drops a run before its last files have come back.
        if (run?.stop !== stop) return;
        useRuns.setState({ [companyId]: { ...run, ...changes } });
    };
}

export function forgetFinishedRun(companyId) {
    if (useRuns.getState()[companyId]?.phase === 'finished') {
        useRuns.setState({ [companyId]: undefined });
    }
}
