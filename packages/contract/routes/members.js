import { z } from 'zod';
import { membershipRecord } from '../account-records.js';
import { id, idParams, instant, listOf, page, search } from '../fields.js';

const member = membershipRecord.extend({
    displayName: z.string(),
    email: z.string(),
});

const managerInvite = z.object({ id, code: z.string(), expiresAt: instant });

export const listMembers = {
    method: 'GET',
    path: '/members',
    summary: 'The people with an account in the company, managers first',
    query: z.object({ q: search, ...page }),
    status: 200,
    reply: listOf(member),
};

export const updateMember = {
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change a role. The last manager gets 409',
    params: idParams,
    body: membershipRecord.pick({ role: true }),
    status: 200,
    reply: member,
};

export const removeMember = {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Remove a member, or leave. The last manager gets 409',
    params: idParams,
    status: 204,
};

export const listManagerInvites = {
    method: 'GET',
    path: '/invites',
    summary: 'The unused codes that invite a manager',
    query: z.object(page),
    status: 200,
    reply: listOf(managerInvite),
};

export const createManagerInvite = {
    method: 'POST',
    path: '/invites',
    summary: 'Make a code that invites a manager',
    status: 201,
    reply: managerInvite,
};

export const deleteManagerInvite = {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Withdraw a code that invites a manager',
    params: idParams,
    status: 204,
};
