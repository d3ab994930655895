import { z } from 'zod';
import { analysisRecord, infractionRecord } from '../analysis-records.js';
import {
    count,
    date,
    flag,
    id,
    idParams,
    instant,
    listOf,
    longText,
    orNull,
    page,
    period,
    search,
} from '../fields.js';

const selection = period.extend({ driverId: id.optional() });

const summary = z.object({
    id,
    driverId: id,
    driverName: z.string(),
    from: date,
    to: date,
    infractionCount: count,
    issuedAt: instant,
    issuerName: z.string(),
    acknowledgedAt: instant.nullable(),
    /** The driver, or the manager who recorded a signature on paper. */
    acknowledgerName: z.string().nullable(),
    onPaper: z.boolean(),
    comment: z.string().nullable(),
});

const { days, gaps } = analysisRecord.shape;

const statement = summary.extend({
    /** What the driver was shown. It never changes. */
    content: z.object({
        companyName: z.string(),
        cardNumber: z.string().nullable(),
        timeZone: z.string(),
        totals: days.element.shape.totals,
        days,
        gaps,
        infractions: z.array(
            infractionRecord.pick({
                id: true,
                ruleCode: true,
                severity: true,
                euCategory: true,
                occurredAt: true,
                measuredMinutes: true,
                limitMinutes: true,
                stretch: true,
            }),
        ),
        /** Read with `unpackActivities`. They reach past the period where an infraction does. */
        activities: z.array(count),
        /** Some of it comes from a file that is not `valid`. */
        unverified: z.boolean(),
    }),
});

export const issueStatements = {
    method: 'POST',
    path: '/statements',
    summary:
        "Issue one driver's statement, or one for each driver with an infraction that is on none yet. Call again while `remaining` is above 0",
    body: selection,
    status: 201,
    reply: z.object({ ids: z.array(id), remaining: count }),
};

export const listStatements = {
    method: 'GET',
    path: '/statements',
    summary: 'Statements that touch the range, newest first',
    query: selection
        .partial()
        .extend({ waiting: flag.optional(), q: search, ...page }),
    status: 200,
    reply: listOf(summary),
};

export const countStatements = {
    method: 'GET',
    path: '/statements/counts',
    summary: 'How far the infractions of a range have been taken up',
    query: selection,
    status: 200,
    reply: z.object({
        /** Infractions that are on no statement, and the drivers who have them. */
        unstated: z.object({ infractions: count, drivers: count }),
        issued: count,
        waiting: count,
    }),
};

export const getStatement = {
    method: 'GET',
    path: '/statements/:id',
    summary: 'A statement as it was issued',
    params: idParams,
    status: 200,
    reply: statement,
};

export const acknowledgeStatement = {
    method: 'POST',
    path: '/statements/:id/acknowledge',
    summary: 'Confirm, as its driver, having read a statement',
    params: idParams,
    body: z.object({ comment: orNull(longText(1000)).optional() }),
    status: 200,
    reply: statement,
};

export const markStatementSigned = {
    method: 'POST',
    path: '/statements/:id/signed',
    summary: 'Record that the driver signed a printed statement',
    params: idParams,
    status: 200,
    reply: statement,
};

export const withdrawStatement = {
    method: 'DELETE',
    path: '/statements/:id',
    summary: 'Withdraw a statement that has not been acknowledged',
    params: idParams,
    status: 204,
};
