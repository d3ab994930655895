import { create } from 'zustand';
import { useSession } from '../../lib/session';

const useStore = create(() => ({ source: null }));

const setSource = (source) => useStore.setState({ source });

useSession.subscribe(({ companyId }, before) => {
    if (companyId !== before.companyId) setSource(null);
});

/**
 * The source whose secret is still to be saved. It outlasts a look at another screen, in memory
 * only, and goes with signing out or a change of company.
 */
export const useNewSource = () => [useStore().source, setSource];
