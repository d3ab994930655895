import { useRef } from 'react';
import { View } from 'react-native';

const ROW = '[data-row]';
const CONTROL = '[tabindex="0"]';

function Cell({ index, ...props }) {
    return <View dataSet={{ row: index }} {...props} />;
}

/** A virtual list reuses a row without moving it in the page, whose order Tab and screen readers follow. */
function putInOrder(rows) {
    rows.sort((a, b) => a.dataset.row - b.dataset.row);
    const focused = document.activeElement;
    // From the middle outwards, only the reused rows at either end have to move.
    const middle = Math.floor(rows.length / 2);

    for (let at = middle; at > 0; at--) {
        if (rows[at].previousSibling !== rows[at - 1])
            rows[at].before(rows[at - 1]);
    }
    for (let at = middle; at < rows.length - 1; at++) {
        if (rows[at].nextSibling !== rows[at + 1]) rows[at].after(rows[at + 1]);
    }
    if (focused !== document.activeElement)
        focused.focus({ preventScroll: true });
}

/** The props that let Tab, the arrows, Home and End move through the `count` rows of a FlashList. */
export function useRowKeys(list, count) {
    const find = (selector) => [
        ...(list.current?.getScrollableNode()?.querySelectorAll(selector) ??
            []),
    ];
    const awaited = useRef(null);

    function step(by) {
        const all = find(`${ROW} ${CONTROL}`);
        all[all.indexOf(document.activeElement) + by]?.focus();
    }

    // A far row only exists once the list has scrolled there.
    function focusAwaited() {
        const [row] = find(`[data-row="${awaited.current}"]`);
        if (!row) return;
        awaited.current = null;
        row.querySelector(CONTROL)?.focus();
    }

    function jump(index) {
        awaited.current = index;
        focusAwaited();
        list.current.scrollToIndex({ index, viewPosition: 0.5 });
    }

    const moves = {
        ArrowUp: () => step(-1),
        ArrowDown: () => step(1),
        Home: () => jump(0),
        End: () => jump(count - 1),
    };

    function onKeyDown(event) {
        if (!moves[event.key] || !event.target.closest(ROW)) return;
        event.preventDefault();
        moves[event.key]();
    }

    return {
        CellRendererComponent: Cell,
        onCommitLayoutEffect() {
            // Moving rows would slow a scroll by finger or wheel, which has no use for their order.
            if (find(':focus-visible').length > 0) putInOrder(find(ROW));
            if (awaited.current !== null) focusAwaited();
        },
        onFocus: ({ target }) =>
            target.matches(':focus-visible') && putInOrder(find(ROW)),
        onKeyDown,
    };
}
