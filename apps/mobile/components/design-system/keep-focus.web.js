const isShown = (element) =>
    element.getClientRects().length > 0 &&
    getComputedStyle(element).visibility === 'visible';
const canHoldFocus = (element) => isShown(element) && !element.disabled;

/** An element and what lies around it, up to its layer: the app itself, or a sheet. */
const pathOf = (element) =>
    element && element !== document.body
        ? [element, ...pathOf(element.parentElement)]
        : [];

/** A box takes the focus for this once, with no ring, so that Tab goes on from there. */
function moveFocusTo(element) {
    if (element.tabIndex < 0 && !element.hasAttribute('tabindex')) {
        element.tabIndex = -1;
        element.style.outline = 'none';
        element.addEventListener(
            'blur',
            () => element.removeAttribute('tabindex'),
            { once: true },
        );
    }
    element.focus({ preventScroll: true });
}

/**
 * A browser drops the focus when its holder is removed, covered or disabled, and a keyboard user
 * starts again from the top. This keeps it nearby, and hands it back to a control that returns.
 * Returns the function that stops it.
 */
export function keepFocus() {
    /** The last holder's path in each layer, newest last. */
    let paths = [];
    /** Controls that lost the focus to a save under way, or to a screen above theirs. */
    let waiting = [];
    let standIn;
    let frame;

    function remember({ target }) {
        const path = pathOf(target);
        if (path.length === 0) return;
        paths = [...paths.filter((old) => old.at(-1) !== path.at(-1)), path];
    }

    function repair() {
        const active = document.activeElement;
        const isLost = active === document.body || !canHoldFocus(active);
        const returned = waiting.findLast(canHoldFocus);
        waiting = waiting.filter((it) => it.isConnected && !canHoldFocus(it));
        if (returned && (isLost || active === standIn))
            return moveFocusTo(returned);

        const holder = paths.at(-1)?.[0];
        // A holder that could still have the focus was left on purpose.
        if (!isLost || !holder || canHoldFocus(holder)) return;
        if (!waiting.includes(holder)) waiting.push(holder);
        if (isShown(holder)) return;

        paths = paths.filter((path) => path.some(isShown));
        standIn = paths.at(-1)?.find(isShown);
        if (standIn) moveFocusTo(standIn);
    }

    const observer = new MutationObserver(() => {
        cancelAnimationFrame(frame);
        frame = requestAnimationFrame(repair);
    });
    observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['disabled', 'aria-hidden'],
    });
    document.addEventListener('focusin', remember);

    return () => {
        observer.disconnect();
        cancelAnimationFrame(frame);
        document.removeEventListener('focusin', remember);
    };
}
