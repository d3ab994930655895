/** A phone moves the focus of its screen reader by itself. */
export function keepFocus() {}
