import { useEffect, useRef } from 'react';

/** The list's props that start each filter and search at the top, and find a row that a link chose. */
export function useListPosition({ list, filters, selectedId }) {
    const shown = JSON.stringify(filters);
    const ref = useRef(null);

    useEffect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: false });
    }, [shown]);

    function onLoad() {
        const index = list.items.findIndex(({ id }) => id === selectedId);
        if (index > 0) ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }

    return { ref, onLoad };
}
