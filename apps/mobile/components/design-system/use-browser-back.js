import { useEffect } from 'react';

/**
 * Gives the browser's Back to `onBack`, as Android gives its own to a sheet. A browser lets a page
 * do so once for each time that the user has touched it, so nobody is trapped.
 */
export function useBrowserBack(onBack) {
    useEffect(() => {
        const { navigation } = globalThis;
        if (!onBack || !navigation) return;

        function takeOver(event) {
            const isBack =
                event.navigationType === 'traverse' &&
                event.destination.index < navigation.currentEntry.index;
            if (!isBack || !event.userInitiated || !event.cancelable) return;
            event.preventDefault();
            onBack();
        }

        navigation.addEventListener('navigate', takeOver);
        return () => navigation.removeEventListener('navigate', takeOver);
    }, [onBack]);
}
