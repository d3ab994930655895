/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Used when a reply has no code, or one that is newer than this app. */
const STATUS_CODES = {
    400: 'invalid_input',
    401: 'unauthorized',
    403: 'not_allowed',
    404: 'not_found',
    413: 'file_too_large',
    429: 'too_many_tries',
};

export class ApiError extends Error {
    /** `status` is 0 when no reply came. `reply` is the whole body, which may hold more than the error. */
    constructor(code, { status = 0, reply } = {}) {
        super(code);
        this.name = 'ApiError';
        this.code = code;
        this.status = status;
        this.reply = reply;
        this.fields = reply?.error?.fields;
    }

    get isUnreachable() {
        return this.status === 0 || GATEWAY_STATUSES.includes(this.status);
    }

    /** The record is gone, or no longer the user's to see, so a saved copy must not show either. */
    get isRefusal() {
        return this.status === 403 || this.status === 404;
    }
}

/** A download asks for bytes, so its refusal comes as bytes too. */
function readReply({ config, data }) {
    if (config.responseType !== 'arraybuffer') return data;
    try {
        return JSON.parse(new TextDecoder().decode(new Uint8Array(data)));
    } catch {
        return undefined;
    }
}

/** Leaves axios's own error behind, since it carries the token and the request's body. */
export function toApiError({ code, response }) {
    if (!response)
        return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'offline');

    const { status } = response;
    const reply = readReply(response);
    return new ApiError(
        reply?.error?.code ?? STATUS_CODES[status] ?? 'server_error',
        { status, reply },
    );
}

/** A calm sentence for any error, saying what to do next. */
export const errorMessage = ({ code, status }, t) =>
    t([`errors.${code}`, `errors.${STATUS_CODES[status] ?? 'unexpected'}`]);
