import { routes } from '@tachomira/contract';
import { managers, signedIn } from '../policies/roles.js';
import {
    createCompany,
    deleteCompany,
    updateCompany,
} from '../services/accounts/companies.js';
import { redeemInvite } from '../services/accounts/invites.js';
import { handOverCompany, startDriving } from '../services/accounts/members.js';

export default [
    {
        route: routes.createCompany,
        policy: signedIn,
        handler: (context, { caller, body }) =>
            createCompany(context, caller, body),
    },
    {
        route: routes.redeemInvite,
        policy: signedIn,
        handler: (context, { caller, body, ip }) =>
            redeemInvite(context, caller, body, ip),
    },
    {
        route: routes.updateCompany,
        policy: managers,
        handler: (context, { caller, body }) =>
            updateCompany(context, caller, body),
    },
    {
        route: routes.deleteCompany,
        policy: managers,
        handler: (context, { caller }) => deleteCompany(context, caller),
    },
    {
        route: routes.startDriving,
        policy: managers,
        handler: (context, { caller, body }) =>
            startDriving(context, caller, body),
    },
    {
        route: routes.handOverCompany,
        policy: managers,
        handler: (context, { caller, body }) =>
            handOverCompany(context, caller, body),
    },
];
