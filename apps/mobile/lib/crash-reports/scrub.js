// A report is rebuilt from fields that only the program writes. Messages are left out, since any
// of them may quote a name, a card number or a file; so are breadcrumbs, requests and user details.

const ERROR_TYPE = /^[A-Za-z]*Error$/;
const ERROR_CODE = /^[a-z]+(_[a-z]+)+$/;

const pick = (source, keys) =>
    source &&
    Object.fromEntries(
        keys.filter((key) => key in source).map((key) => [key, source[key]]),
    );

const matching = (pattern, value) =>
    pattern.test(value) ? String(value) : undefined;

/** A message's lines can be mistaken for frames, so keep only positions in a bundle. Source maps name them. */
const isInBundle = ({ filename, lineno }) =>
    Number.isInteger(lineno) &&
    /^[\w:/.@-]+\.(js|bundle|jsbundle|hbc)$/.test(filename);

const scrubException = ({ type, mechanism, stacktrace }) => ({
    type: matching(ERROR_TYPE, type) ?? 'Error',
    mechanism: pick(mechanism, ['type', 'handled']),
    stacktrace: {
        frames: (stacktrace?.frames ?? [])
            .filter(isInBundle)
            .map((frame) =>
                pick(frame, ['filename', 'lineno', 'colno', 'in_app']),
            ),
    },
});

/** What may leave the device: the kind of error, its code, where in the program, and versions. */
export function scrubEvent(event, hint = {}) {
    if (!event.exception?.values) return null;

    hint.attachments = [];
    return {
        ...pick(event, [
            'event_id',
            'timestamp',
            'level',
            'platform',
            'environment',
            'release',
            'dist',
            'sdk',
            'debug_meta',
        ]),
        exception: { values: event.exception.values.map(scrubException) },
        tags: { code: matching(ERROR_CODE, hint.originalException?.code) },
        contexts: {
            os: pick(event.contexts?.os, ['name', 'version']),
            device: pick(event.contexts?.device, ['manufacturer', 'model']),
        },
    };
}
