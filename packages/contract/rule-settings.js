import { DAY, DEFAULT_NIGHT, RULE_CODES, WEEK } from '@tachomira/hours';
import { z } from 'zod';

const minutes = (max) =>
    z.int('invalid').min(0, 'out_of_range').max(max, 'out_of_range');

/** The most minutes off a limit that are still minor, and still serious. */
export const severityBand = z
    .object({ minor: minutes(WEEK), serious: minutes(WEEK) })
    .refine(({ minor, serious }) => minor <= serious, {
        path: ['serious'],
        error: 'bands_out_of_order',
    });

/** In minutes of the company's day. It may run past midnight. */
const night = z
    .object({ start: minutes(DAY - 1), end: minutes(DAY - 1) })
    .refine(({ start, end }) => start !== end, {
        path: ['end'],
        error: 'night_is_empty',
    });

/** A company's part of the options of `@tachomira/hours`. */
export const ruleSettings = z.object({
    severityPreset: z.enum(['bands', 'eu']).default('bands'),
    bands: z.partialRecord(z.enum(RULE_CODES), severityBand).default({}),
    workingTime: z.boolean().default(false),
    night: night.default(DEFAULT_NIGHT),
});
