import { z } from 'zod';
import { companyRecord, membershipRecord } from '../account-records.js';
import { country, id, inviteCode, text, timeZone } from '../fields.js';
import { ruleSettings } from '../rule-settings.js';

const name = text(200);
const joined = z.object({
    company: companyRecord,
    membership: membershipRecord,
});

export const createCompany = {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and become its manager. With solo, drive too',
    body: z.object({
        name,
        country,
        timeZone: timeZone.default('UTC'),
        solo: z.boolean().default(false),
    }),
    status: 201,
    reply: joined,
};

export const redeemInvite = {
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Join a company with an invite code',
    body: z.object({ code: inviteCode }),
    status: 200,
    reply: joined,
};

export const updateCompany = {
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company. New rule settings apply in the background',
    body: z.object({ name, country, timeZone, ruleSettings }).partial(),
    status: 200,
    reply: companyRecord,
};

export const deleteCompany = {
    method: 'DELETE',
    path: '/company',
    summary: 'Delete the company with all its drivers, vehicles and files',
    status: 204,
};

export const startDriving = {
    method: 'POST',
    path: '/me/driver',
    summary: 'Give a manager a driver record: a new one, or an unclaimed one',
    body: z.object({ driverId: id.optional() }),
    status: 200,
    reply: membershipRecord,
};

export const handOverCompany = {
    method: 'POST',
    path: '/company/hand-over',
    summary: 'Make a member a manager and the owner',
    body: z.object({ membershipId: id }),
    status: 200,
    reply: companyRecord,
};
