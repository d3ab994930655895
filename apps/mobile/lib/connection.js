import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

/** Makes data refresh when the connection or the app comes back. */
export function watchConnection() {
    // By default NetInfo polls a third party. Our own requests tell whether the server answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    // In a browser, React Query listens for both by itself.
    if (Platform.OS === 'web') return;

    onlineManager.setEventListener((setOnline) =>
        NetInfo.addEventListener(({ isConnected }) =>
            setOnline(isConnected !== false),
        ),
    );
    focusManager.setEventListener((setFocused) => {
        const listener = AppState.addEventListener('change', (state) =>
            setFocused(state === 'active'),
        );
        return () => listener.remove();
    });
}

export const useIsOnline = () =>
    useSyncExternalStore(onlineManager.subscribe, () =>
        onlineManager.isOnline(),
    );
