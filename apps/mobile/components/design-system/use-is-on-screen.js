import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** False while another screen covers the caller's. Unlike useIsFocused, it works outside a navigator. */
export function useIsOnScreen() {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        (notify) => {
            const stops = ['focus', 'blur'].map((event) =>
                navigation?.addListener(event, notify),
            );
            return () => stops.forEach((stop) => stop?.());
        },
        [navigation],
    );

    return useSyncExternalStore(
        subscribe,
        () => navigation?.isFocused() ?? true,
    );
}
