import { routes } from '@tachomira/contract';
import { anyone, signedIn } from '../policies/roles.js';
import {
    confirmReset,
    requestReset,
} from '../services/accounts/password-reset.js';
import { changePassword, signIn } from '../services/accounts/passwords.js';
import { endSession } from '../services/accounts/sessions.js';
import {
    deleteAccount,
    getMe,
    register,
    updateMe,
} from '../services/accounts/users.js';

export default [
    {
        route: routes.register,
        policy: anyone,
        handler: (context, { body }) => register(context, body),
    },
    {
        route: routes.login,
        policy: anyone,
        handler: (context, { body }) => signIn(context, body),
    },
    {
        route: routes.logout,
        policy: signedIn,
        handler: (context, { caller }) => endSession(context, caller),
    },
    {
        route: routes.requestReset,
        policy: anyone,
        handler: (context, { body, ip }) => requestReset(context, body, ip),
    },
    {
        route: routes.confirmReset,
        policy: anyone,
        handler: (context, { body }) => confirmReset(context, body),
    },
    {
        route: routes.getMe,
        policy: signedIn,
        handler: (context, { caller }) => getMe(context, caller),
    },
    {
        route: routes.updateMe,
        policy: signedIn,
        handler: (context, { caller, body }) => updateMe(context, caller, body),
    },
    {
        route: routes.changePassword,
        policy: signedIn,
        handler: (context, { caller, body }) =>
            changePassword(context, caller, body),
    },
    {
        route: routes.deleteAccount,
        policy: signedIn,
        handler: (context, { caller }) => deleteAccount(context, caller),
    },
];
