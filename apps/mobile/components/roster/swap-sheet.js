/** iOS shows one modal at a time, so one sheet must go before the next one comes. */
export function swapSheet(close, openNext) {
    close();
    setTimeout(openNext);
}
