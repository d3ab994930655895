import { promisify } from 'node:util';
import ssh2 from 'ssh2';

const METHODS =
    `appendFile close fsetstat fstat mkdir open read readFile readdir realpath rename
    rmdir setstat stat symlink unlink write writeFile`.split(/\s+/);

/** Logs in to a test server's drop. The client's `closed` resolves when the connection ends. */
export function connectSsh({ sftpPort }, { username, secret }, options) {
    const client = new ssh2.Client();
    client.closed = new Promise((resolve) => client.once('close', resolve));
    return new Promise((resolve, reject) => {
        client
            .on('ready', () => resolve(client))
            .on('error', reject)
            .on('close', () => reject(new Error('The server hung up')))
            .connect({
                host: '127.0.0.1',
                port: sftpPort,
                username,
                password: secret,
                ...options,
            })
            .setNoDelay(true);
    });
}

/** One SFTP channel, with ssh2's methods as promises. */
export async function openSftp(client) {
    const sftp = await promisify(client.sftp).call(client);
    const methods = METHODS.map((name) => [
        name,
        promisify(sftp[name]).bind(sftp),
    ]);
    return {
        ...Object.fromEntries(methods),
        client,
        end: () => client.end().closed,
    };
}

export const connectSftp = async (...login) =>
    openSftp(await connectSsh(...login));
