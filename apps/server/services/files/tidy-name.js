const MAX_NAME_LENGTH = 200;
const UNNAMED = 'unnamed.ddd';

/** One printable line with no folders. A long name keeps its end, and so its extension. */
export const tidyName = (name = '') =>
    name
        .split(/[/\\]/)
        .at(-1)
        .slice(-MAX_NAME_LENGTH)
        .replace(/[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/gu, '')
        .trim() || UNNAMED;
