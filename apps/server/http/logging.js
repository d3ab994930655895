import { LogController } from 'fastify';
import { isBadValue } from '../database/errors.js';

// Logs hold no secret and no personal data: no header, body, query string or address.

const EMAIL_ADDRESS = /[^\s<]+@[^\s>]+/g;

/** A browser that leaves before it has the whole reply is no fault. */
const CLIENT_LEFT = /^premature close$/i;

/** Database errors quote the value at fault, and mail errors the recipient. */
const describeError = (error) => ({
    type: error.name,
    code: error.code,
    message: isBadValue(error)
        ? 'The database refused a value'
        : error.message?.slice(0, 1000).replace(EMAIL_ADDRESS, '[address]'),
    cause:
        error.cause instanceof Error ? describeError(error.cause) : undefined,
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
});

/** Plugins log bare errors, whose message Pino would write out unfiltered. */
function logMethod(values, write) {
    const [err, message = 'Failed'] = values;
    if (!(err instanceof Error)) write.apply(this, values);
    else if (!CLIENT_LEFT.test(err.message)) write.call(this, { err }, message);
}

export const loggerOptions = (level, stream) => ({
    level,
    stream,
    hooks: { logMethod },
    serializers: {
        err: describeError,
        req: ({ method }) => ({ method }),
    },
});

/** One line for each request, with its route's pattern in place of its URL. */
export class RequestLog extends LogController {
    incomingRequest() {}

    routeNotFound() {}

    headersAlreadySent(error, { log, routeOptions }) {
        log.warn({ route: routeOptions.url }, 'Reply was already sent');
    }

    requestCompleted(error, request, reply) {
        const line = {
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
            err: error ?? undefined,
        };
        request.log.info(line, 'Request');
    }
}
