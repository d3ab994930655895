import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsWide } from '../design-system';

/**
 * Opens the first row of `list` where its detail has room and no row is chosen. From then on it is
 * chosen like any other, so the detail stays while the list is searched, filtered or reordered.
 */
export function useFirstRow({ list, selectedId, onOpen }) {
    const isWide = useIsWide();
    const isFocused = useIsFocused();
    const isWanted =
        isWide && isFocused && !selectedId && !list.isPlaceholderData;
    const first = isWanted && list.items[0];

    useEffect(() => {
        if (first) onOpen(first);
    }, [first, onOpen]);
}
