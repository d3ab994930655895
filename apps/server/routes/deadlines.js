import { routes } from '@tachomira/contract';
import { members, signedIn } from '../policies/roles.js';
import { listReminders } from '../services/deadlines/device-reminders.js';
import { listDeadlines } from '../services/deadlines/list-deadlines.js';

export default [
    {
        route: routes.listDeadlines,
        policy: members,
        handler: (context, { caller, query }) =>
            listDeadlines(context, caller, query),
    },
    {
        route: routes.listReminders,
        policy: signedIn,
        handler: (context, { caller }) => listReminders(context, caller),
    },
];
