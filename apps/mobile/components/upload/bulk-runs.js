import { create } from 'zustand';
import { useSession } from '../../lib/session';

/**
 * Uploads of many files by membership, each `{ phase, total, done, stop, isStopping, outcomes }`.
 * They live outside the screen, so they carry on while the user looks at something else.
 */
const useRuns = create(() => ({}));

const openMembershipId = ({ memberships, companyId }) =>
    memberships.find((each) => each.companyId === companyId)?.id;

// A run stops with its session but is kept, so that its owner learns what was not sent.
useSession.subscribe(({ user }, earlier) => {
    if (user?.id === earlier.user?.id) return;
    for (const run of Object.values(useRuns.getState())) run?.stop();
});

/** The user's run in the open company, or the part of it that `select` picks. */
export function useBulkRun(select = (run) => run) {
    const membershipId = useSession(openMembershipId);

    return useRuns((runs) => select(runs[membershipId]));
}

/** 'sending', 'finished' or undefined. Unlike the whole run, it does not change with each file. */
export const useBulkPhase = () => useBulkRun((run) => run?.phase);

/** Returns the function that updates the new run. */
export function addRun(membershipId, { total, stop }) {
    useRuns.setState({
        [membershipId]: { phase: 'sending', done: 0, total, stop },
    });

    return (changes) => {
        const run = useRuns.getState()[membershipId];
        // A file that had to wait may come back after its run is forgotten.
        if (run?.stop !== stop) return;
        useRuns.setState({ [membershipId]: { ...run, ...changes } });
    };
}

/** For a summary that has been seen, which one that ended with its session has not. */
export function forgetFinishedRun(membershipId) {
    const isOpen = membershipId === openMembershipId(useSession.getState());

    if (isOpen && useRuns.getState()[membershipId]?.phase === 'finished') {
        useRuns.setState({ [membershipId]: undefined });
    }
}
