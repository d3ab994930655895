import { mailResetCode } from '../services/accounts/password-reset.js';
import { retryFor } from '../services/mail/deliver-mail.js';

export default {
    name: 'send-reset-code',
    queue: retryFor({ hours: 24, everySeconds: 10 }),
    run: mailResetCode,
};
