/** Leaves out what is falsy, so a caller can write `count > 0 && text`. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const joinLines = (...lines) => lines.filter(Boolean).join('\n');

/** Text that moves to the next line whole. */
export const inOnePiece = (text) => text.replaceAll(' ', '\u00a0');
