import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { APP_VERSION } from '../config';
import { offlineCache } from './offline-cache';
import { queryClient } from './query-client';

const persistOptions = {
    persister: offlineCache,
    // Replies were checked against the contract of the version that saved them.
    buster: APP_VERSION,
    dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
            Boolean(meta?.scope) &&
            state.data !== undefined &&
            !state.error?.isRefusal,
    },
};

export function ApiProvider({ children }) {
    return (
        <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
        >
            {children}
        </PersistQueryClientProvider>
    );
}
