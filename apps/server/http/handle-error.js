import { isBadValue, isGone, isUnavailable } from '../database/errors.js';
import { ApiError, invalidInput, notFound } from '../errors.js';

/** Gives every failure the contract's shape, and logs those that are not the caller's doing. */
export function handleError(error, request, reply) {
    const { status, code, message, fields, extra, headers } = toApiError(
        error,
        request,
    );
    if (status >= 500 || isBadValue(error)) {
        request.log.error({ err: error }, 'Request failed');
    }
    return reply
        .code(status)
        .type('application/json')
        .headers(headers ?? {})
        .send({ error: { code, message, fields }, ...extra });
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
