import { z } from 'zod';
import { count, listOf, page } from '../fields.js';
import { deadlineRecord } from '../fleet-records.js';

export const listDeadlines = {
    method: 'GET',
    path: '/deadlines',
    summary: "A driver's own deadlines or the company's, most urgent first",
    query: z.object(page),
    status: 200,
    reply: listOf(deadlineRecord),
};

export const listReminders = {
    method: 'GET',
    path: '/me/reminders',
    summary: 'The next 30 reminder days, over all companies, for the device',
    status: 200,
    reply: z.object({
        days: z.array(
            z.object({
                date: z.iso.date(),
                count,
                first: deadlineRecord.describe(
                    'The most urgent, as of that date',
                ),
            }),
        ),
    }),
};
