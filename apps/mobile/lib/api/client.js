import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { SERVER_URL } from '../config';
import { reportError } from '../crash-reports';
import { expireSession, useSession } from '../session/store';
import { ApiError, toApiError } from './errors';

export const TIMEOUT_MS = 20_000;

export const http = axios.create({
    baseURL: `${SERVER_URL}/api`,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
});

const fillPath = (path, params) =>
    path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));

function checkReply(route, { status, data }) {
    if (!route.reply) return data;

    const checked = route.reply.safeParse(data);
    if (checked.success) return checked.data;

    reportError(checked.error);
    throw new ApiError('bad_reply', { status });
}

/**
 * Calls a route of the contract as the signed-in user. Resolves to the checked reply, or throws
 * an ApiError. Other options, such as `signal` and `timeout`, go to axios.
 */
export async function callApi(route, request = {}) {
    if (SERVER_URL === null) throw new ApiError('no_server');

    const session = useSession.getState();
    const {
        params,
        query,
        body,
        headers,
        token = session.token,
        companyId = session.companyId,
        ...options
    } = request;

    const response = await http
        .request({
            ...options,
            method: route.method,
            url: fillPath(route.path, params),
            params: query,
            data: body,
            // Axios leaves out a header that is null.
            headers: {
                Authorization: token && `Bearer ${token}`,
                'X-Company-Id': companyId,
                ...headers,
            },
        })
        .catch((cause) => {
            if (axios.isCancel(cause)) throw new ApiError('cancelled');
            if (!axios.isAxiosError(cause)) throw cause;

            const error = toApiError(cause);
            if (error.code === 'unauthorized') expireSession(token);
            throw error;
        });

    // A reply is better proof of a connection than the system's own guess.
    onlineManager.setOnline(true);
    return checkReply(route, response);
}
