import { create } from 'zustand';
import { useMembership, useSession } from '../../lib/session';

const useSources = create(() => ({}));

useSession.subscribe(({ user }) => {
    if (!user) useSources.setState({}, true);
});

/**
 * The source whose secret is still to be saved, kept for the membership that added it. It outlasts
 * a look at another screen, in memory only, and goes with signing out.
 */
export function useNewSource() {
    const id = useMembership().membership?.id;

    return [
        useSources((sources) => sources[id]),
        (source) => useSources.setState({ [id]: source }),
    ];
}
