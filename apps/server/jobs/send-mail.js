import { deliverMail, retryFor } from '../services/mail/deliver-mail.js';

export default {
    name: 'send-mail',
    queue: retryFor({ hours: 7 * 24, everySeconds: 60 }),
    run: deliverMail,
};
