/** File systems allow 255 bytes, and the end of a name holds its extension. */
const MAX_NAME_LENGTH = 100;

/** Names are made from plates and people's names, so they may hold what a path may not. */
export const safeFileName = (name) =>
    name
        .replace(/[^\p{L}\p{N} ._()-]/gu, '_')
        .slice(-MAX_NAME_LENGTH)
        .replace(/^\.+/, '_');
