import { routes } from '@tachomira/contract';
import { managers } from '../policies/roles.js';
import { getAttention } from '../services/attention/attention.js';
import { countUnseen, retireUnseen } from '../services/fleet/unseen.js';

export default [
    {
        route: routes.getAttention,
        policy: managers,
        handler: (context, { caller }) => getAttention(context, caller),
    },
    {
        route: routes.getUnseen,
        policy: managers,
        handler: (context, { caller }) => countUnseen(context, caller),
    },
    {
        route: routes.retireUnseen,
        policy: managers,
        handler: (context, { caller }) => retireUnseen(context, caller),
    },
];
