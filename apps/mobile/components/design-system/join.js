// Both leave out what is falsy, so a caller can write `count > 0 && text`.

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const joinLines = (...lines) => lines.filter(Boolean).join('\n');
