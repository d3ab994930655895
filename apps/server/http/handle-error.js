import { STATUS_CODES } from 'node:http';
import { isBadValue, isGone, isUnavailable } from '../database/errors.js';
import { ApiError, invalidInput, notFound } from '../errors.js';

const CLIENT_ERRORS = {
    ERR_HTTP_REQUEST_TIMEOUT: [408, 'bad_request'],
    HPE_HEADER_OVERFLOW: [431, 'request_too_large'],
};

/** Gives every failure the contract's shape, and logs those that are not the caller's doing. */
export function handleError(error, request, reply) {
    const { status, code, message, fields, extra, headers } = toApiError(
        error,
        request,
    );
    if (status >= 500 || isBadValue(error)) {
        request.log.error({ err: error }, 'Request failed');
    }
    // Fastify would hang up at once, and a client that is still sending would miss the answer.
    if (status === 413) reply.removeHeader('connection');
    return reply
        .code(status)
        .type('application/json')
        .headers(headers ?? {})
        .send({ error: { code, message, fields }, ...extra });
}

/** Answers what Node's own parser refuses, for which there is only a socket. */
export function handleClientError(error, socket) {
    const refusal = CLIENT_ERRORS[error.code] ?? [400, 'bad_request'];
    const { status, code, message } = new ApiError(...refusal);
    const body = JSON.stringify({ error: { code, message } });
    const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    if (socket.writable) socket.write([...head, '', body].join('\r\n'));
    socket.destroy();
}

function toApiError(error, request) {
    if (error instanceof ApiError) return error;
    if (error.statusCode === 413) return new ApiError(413, 'request_too_large');
    if (error.statusCode < 500 || request.raw.readableAborted) {
        return new ApiError(400, 'bad_request');
    }
    if (isBadValue(error)) return invalidInput();
    if (isGone(error)) return notFound();
    if (isUnavailable(error)) return new ApiError(503, 'unavailable');
    return new ApiError(500, 'server_error');
}
