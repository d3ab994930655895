/** Runs in the page, so it can use nothing from outside itself. */
function inspectText() {
    const SLACK = 1.5;
    const sticksOut = (inner, outer) =>
        inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
    const hangsOut = (inner, outer) => {
        const quarter = inner.height / 4;
        return (
            inner.top + quarter < outer.top ||
            inner.bottom - quarter > outer.bottom
        );
    };

    function linesOf(node, start = 0, end = node.length) {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    /** Up to the nearest box that scrolls, each box holds the word. Beyond it, only across. */
    function leavesItsBoxes(word, element) {
        let scrolls = false;
        for (let box = element; box; box = box.parentElement) {
            const { display, overflowY, position } = getComputedStyle(box);
            if (display === 'inline' || display === 'contents') continue;
            const outline = box.getBoundingClientRect();
            scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
            if (
                sticksOut(word, outline) ||
                (!scrolls && hangsOut(word, outline))
            )
                return true;
            if (position === 'absolute' || position === 'fixed') break;
        }
        return sticksOut(word, document.body.getBoundingClientRect());
    }

    function faultOf(node) {
        for (const { 0: word, index } of node.data.matchAll(
            /[\p{L}\p{N}\u00ad]+(?:[@._][\p{L}\p{N}]+)*/gu,
        )) {
            const lines = linesOf(node, index, index + word.length);
            if (lines.some((line) => leavesItsBoxes(line, node.parentElement)))
                return `cut at "${word}"`;
            // A code or an address may break anywhere, and a word at its soft hyphen.
            const mayBreak = /[\p{N}@._\u00ad]/u.test(word);
            if (
                !mayBreak &&
                lines.some(({ top }) => top > lines[0].top + SLACK)
            )
                return `broken in "${word}"`;
        }
    }

    const front = [...document.querySelectorAll('[aria-modal]')].at(-1);
    const texts = document.createNodeIterator(
        front ?? document.body,
        NodeFilter.SHOW_TEXT,
    );
    const faults = new Set();
    for (let node; (node = texts.nextNode());) {
        if (
            !node.parentElement.checkVisibility({
                visibilityProperty: true,
                opacityProperty: true,
            })
        )
            continue;
        const fault = faultOf(node);
        if (fault) faults.add(`${fault}: ${node.parentElement.textContent}`);
    }
    return [...faults];
}

/** The texts of the front screen or sheet that are cut off, leave their box or break within a word. */
export const findClipping = (page) => page.evaluate(inspectText);
