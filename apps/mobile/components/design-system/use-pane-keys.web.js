import { useRef } from 'react';

const CHOSEN_ROW = '[aria-current]';

/** The props of a list's pane and its detail's: Enter on a row goes on to the detail, and Escape comes back. */
export function usePaneKeys() {
    const list = useRef(null);
    const detail = useRef(null);

    function enterDetail({ key, target }) {
        if (key !== 'Enter') return;
        // The row is only chosen once the key has had its usual effect.
        setTimeout(() => target.matches(CHOSEN_ROW) && detail.current?.focus());
    }

    function returnToList({ key, target }) {
        const isInSheet = !detail.current.contains(target);
        if (key !== 'Escape' || isInSheet || !list.current) return;
        (list.current.querySelector(CHOSEN_ROW) ?? list.current).focus();
    }

    return {
        list: { ref: list, tabIndex: -1, onKeyDownCapture: enterDetail },
        detail: { ref: detail, tabIndex: -1, onKeyDown: returnToList },
    };
}
