import { routes } from '@tachomira/contract';
import { managers, members } from '../policies/roles.js';
import {
    createInvite,
    deleteManagerInvite,
    listManagerInvites,
} from '../services/accounts/invites.js';
import {
    listMembers,
    removeMember,
    setRole,
} from '../services/accounts/members.js';

export default [
    {
        route: routes.listMembers,
        policy: managers,
        handler: (context, { caller, query }) =>
            listMembers(context, caller, query),
    },
    {
        route: routes.updateMember,
        policy: managers,
        handler: (context, { caller, params, body }) =>
            setRole(context, caller, params.id, body),
    },
    {
        route: routes.removeMember,
        policy: members,
        handler: (context, { caller, params }) =>
            removeMember(context, caller, params.id),
    },
    {
        route: routes.listManagerInvites,
        policy: managers,
        handler: (context, { caller, query }) =>
            listManagerInvites(context, caller, query),
    },
    {
        route: routes.createManagerInvite,
        policy: managers,
        handler: (context, { caller }) =>
            createInvite(context, { companyId: caller.companyId }),
    },
    {
        route: routes.deleteManagerInvite,
        policy: managers,
        handler: (context, { caller, params }) =>
            deleteManagerInvite(context, caller, params.id),
    },
];
