import { ApiError } from '../../../errors.js';
import { logInWithPassword } from '../logins.js';

const METHODS = ['password'];

/**
 * Answers one connection's login requests. A portal may never retry a refused
 * login, so trouble that will pass ends the connection instead.
 */
export function authenticate(context, { address, limits, admit, hangUp }) {
    let requests = 0;
    let wrongPasswords = 0;

    return async (login) => {
        if (++requests > limits.loginRequestsPerConnection) return hangUp();
        // Other methods have no password, and a request to change it has two.
        if (typeof login.password !== 'string') return login.reject(METHODS);

        try {
            const sender = await logInWithPassword(context, login, address);
            if (admit(sender)) return login.accept();
        } catch (error) {
            if (error.status === 401) {
                login.reject(METHODS);
                if (++wrongPasswords < limits.passwordsPerConnection) return;
            } else if (!(error instanceof ApiError)) {
                context.log.error({ err: error }, 'SFTP login failed');
            }
        }
        hangUp();
    };
}
