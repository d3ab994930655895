import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useIsWide } from '../design-system';

/**
 * Opens the first row of `list` where its detail has room and no row is chosen. From then on it is
 * chosen like any other, so the detail stays while the list is searched, filtered or reordered.
 */
export function useFirstRow({ list, selectedId, onOpen }) {
    const isWanted = useIsWide() && !selectedId && !list.isPlaceholderData;
    const first = isWanted && list.items[0];

    useFocusEffect(
        useCallback(() => {
            if (first) onOpen(first);
        }, [first, onOpen]),
    );
}
