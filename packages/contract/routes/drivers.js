import { z } from 'zod';
import { cardNumber, filteredList, idParams, orNull, text } from '../fields.js';
import { driverRecord } from '../fleet-records.js';

const filter = z.enum([
    'all',
    'overdue',
    'due_soon',
    'infractions',
    'expiring',
    'left',
]);

const details = z.object({
    fullName: text(100),
    cardNumber: orNull(cardNumber).optional(),
    internationalGoods: z.boolean().optional(),
});

export const listDrivers = {
    method: 'GET',
    path: '/drivers',
    summary: 'Drivers, and how many of them each filter holds',
    ...filteredList(driverRecord, filter),
};

export const createDriver = {
    method: 'POST',
    path: '/drivers',
    summary: 'Add a driver, with an invite code',
    body: details,
    status: 201,
    reply: driverRecord,
};

export const getDriver = {
    method: 'GET',
    path: '/drivers/:id',
    summary: 'A driver, for a manager or that driver',
    params: idParams,
    status: 200,
    reply: driverRecord,
};

export const updateDriver = {
    method: 'PATCH',
    path: '/drivers/:id',
    summary: 'Change a driver',
    params: idParams,
    body: details.partial(),
    status: 200,
    reply: driverRecord,
};

export const markDriverLeft = {
    method: 'POST',
    path: '/drivers/:id/leave',
    summary: 'End the deadlines and access of a driver. Their files stay',
    params: idParams,
    status: 200,
    reply: driverRecord,
};

export const restoreDriver = {
    method: 'POST',
    path: '/drivers/:id/restore',
    summary: 'Bring back a driver who left, with their access',
    params: idParams,
    status: 200,
    reply: driverRecord,
};

export const renewDriverInvite = {
    method: 'POST',
    path: '/drivers/:id/invite',
    summary: 'Replace the invite code of a driver who has no account',
    params: idParams,
    status: 200,
    reply: driverRecord,
};
