import { createHash } from 'node:crypto';
import { routes } from '@tachomira/contract';
import { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { i18n } from '../../i18n';
import { useSession } from '../../session/store';
import { callApi, http } from '../client';
import { errorMessage } from '../errors';
import { uploadFile } from '../transfer';

jest.mock('../../config', () => ({ SERVER_URL: 'https://tachomira.test' }));
jest.mock('expo-crypto', () => {
    const { randomUUID, createHash } = jest.requireActual('node:crypto');
    return {
        randomUUID,
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        digest: async (algorithm, bytes) =>
            createHash(algorithm).update(bytes).digest(),
    };
});

/** Answers in place of the network, and returns the requests that came. */
function answer(status, data, whileWaiting) {
    const requests = [];
    http.defaults.adapter = async (config) => {
        requests.push(config);
        await whileWaiting?.(config);
        const response = { status, data, config };
        if (status < 300) return response;
        throw new AxiosError(
            'Refused',
            'ERR_BAD_REQUEST',
            config,
            null,
            response,
        );
    };
    return requests;
}

const refusal = (code, extra) => ({
    error: { code, message: 'In English' },
    ...extra,
});
const failureOf = (call) =>
    call.then(
        () => null,
        (error) => error,
    );

beforeEach(() =>
    useSession.setState({
        token: 'first',
        user: { email: 'a@example.test' },
        companyId: '7',
    }),
);

test('a call names the session and the company, and waits 20 seconds', async () => {
    const requests = answer(204);
    await callApi(routes.deleteFile, { params: { id: '1/2' } });

    expect(http.getUri(requests[0])).toBe(
        'https://tachomira.test/api/files/1%2F2',
    );
    expect(requests[0].timeout).toBe(20_000);
    expect(requests[0].headers).toMatchObject({
        Authorization: 'Bearer first',
        'X-Company-Id': '7',
    });
});

test('a reply that breaks the contract is refused', async () => {
    answer(200, '<html>Sign in to this Wi-Fi</html>');
    await expect(callApi(routes.getMe)).rejects.toMatchObject({
        code: 'bad_reply',
    });
});

test.each([
    [403, refusal('not_allowed'), /^Not allowed/],
    [403, refusal('code_from_a_newer_server'), /^Not allowed/],
    [409, refusal('already_uploaded'), /^Already uploaded/],
    [422, refusal('not_a_tachograph_file'), /not a tachograph file/],
    [502, '<html>Bad gateway</html>', /went wrong on the server/],
])('%i with %j is put into words', async (status, reply, words) => {
    answer(status, reply);
    expect(
        errorMessage(await failureOf(callApi(routes.getMe)), i18n.t),
    ).toMatch(words);
    expect(useSession.getState().token).toBe('first');
});

test.each([
    ['ETIMEDOUT', 'timeout'],
    ['ERR_NETWORK', 'offline'],
])('%s leaves the server unreachable', async (cause, code) => {
    http.defaults.adapter = () =>
        Promise.reject(new AxiosError('No reply', cause));
    const error = await failureOf(callApi(routes.getMe));
    expect([error.code, error.isUnreachable]).toEqual([code, true]);
});

test('a 401 ends the session', async () => {
    answer(401, refusal('unauthorized'));
    await failureOf(callApi(routes.getMe));
    expect(useSession.getState()).toMatchObject({
        token: null,
        expiredEmail: 'a@example.test',
    });
});

test('a late 401 spares the session that followed', async () => {
    answer(401, refusal('unauthorized'), () =>
        useSession.setState({ token: 'second' }),
    );
    await failureOf(callApi(routes.getMe));
    expect(useSession.getState().token).toBe('second');
});

test('a refused download says why, though its reply comes as bytes', async () => {
    answer(
        400,
        new TextEncoder().encode(JSON.stringify(refusal('range_too_long')))
            .buffer,
    );
    const error = await failureOf(
        callApi(routes.getMe, { responseType: 'arraybuffer' }),
    );
    expect(error.code).toBe('range_too_long');
});

/** Like React Native's FormData, and unlike Node's, this keeps a `{ uri }` part as it is. */
class PhoneFormData extends FormData {
    parts = {};
    append(name, value) {
        this.parts[name] = value;
    }
}

test('a phone uploads from a copy on disk, and removes it even after a refusal', async () => {
    jest.spyOn(globalThis, 'FormData').mockReturnValueOnce(new PhoneFormData());
    const bytes = Uint8Array.of(0, 2, 255, 7);
    let copy;
    let sent;
    const requests = answer(
        409,
        refusal('already_uploaded', { file: { id: '3' } }),
        async ({ data }) => {
            copy = new File(data.parts.file.uri);
            sent = await copy.bytes();
        },
    );

    const error = await failureOf(
        uploadFile(
            { name: 'Größe 1.ddd', bytes },
            { source: 'reader', companyId: '9' },
        ),
    );

    expect([...sent]).toEqual([...bytes]);
    expect(requests[0].data.parts.name).toBe('Größe 1.ddd');
    expect(requests[0].headers).toMatchObject({
        'X-Company-Id': '9',
        'X-File-Sha256': createHash('sha256').update(bytes).digest('hex'),
    });
    expect(requests[0].headers['Content-Type']).toBe('multipart/form-data');
    expect(error.reply.file).toEqual({ id: '3' });
    expect(copy.exists).toBe(false);
});
