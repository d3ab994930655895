import { z } from 'zod';

// Typed values are tidied here, once, for forms and server alike.
// Each issue's message is an error code, which the app translates.

export const MIN_PASSWORD_LENGTH = 8;
export const INVITE_CODE_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** Control characters other than tab and line breaks, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const typed = z
    .string({ error: ({ input }) => (input == null ? 'required' : 'invalid') })
    .refine((value) => !UNSTORABLE.test(value), 'invalid_characters')
    .normalize();

const oneLine = typed.overwrite((value) => value.replace(/\s+/g, ' ').trim());

/** People copy a code in any case, and grouped by spaces or dashes. */
export const tidyCode = (value) =>
    value.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase();

/** Such characters come along with text that is copied from a page. */
const dropInvisible = (value) => value.replace(/\p{Cf}/gu, '');

const code = (length, error) =>
    typed
        .overwrite(tidyCode)
        .min(1, 'required')
        .regex(new RegExp(`^[A-Z0-9]{${length}}$`), error);

function isTimeZone(name) {
    try {
        new Intl.DateTimeFormat('en', { timeZone: name });
        return true;
    } catch {
        return false;
    }
}

export const text = (max) => oneLine.min(1, 'required').max(max, 'too_long');

export const longText = (max) =>
    typed.trim().min(1, 'required').max(max, 'too_long');

/** A field that may be left empty. */
export const orNull = (schema) =>
    z.preprocess(
        (value) => (typeof value === 'string' && !value.trim() ? null : value),
        schema.nullable(),
    );

export const id = z.string('invalid').regex(/^[1-9]\d{0,17}$/, 'invalid');

export const idParams = z.object({ id });

export const instant = z.iso.datetime({ offset: true, error: 'invalid_date' });

export const date = z.iso
    .date('invalid_date')
    .refine((value) => value >= '1970' && value < '2200', 'invalid_date');

export const count = z.int().min(0);

export const flag = z.union([z.boolean(), z.stringbool()], 'invalid');

export const email = typed
    .overwrite(dropInvisible)
    .trim()
    .toLowerCase()
    .min(1, 'required')
    .max(254, { error: 'too_long', abort: true })
    .regex(z.regexes.html5Email, 'invalid_email')
    .regex(/@.+\./, 'invalid_email');

/** A password that is being checked, not chosen. */
export const givenPassword = typed.min(1, 'required').max(1024, 'too_long');

export const password = givenPassword.min(
    MIN_PASSWORD_LENGTH,
    'password_too_short',
);

export const cardNumber = code(16, 'invalid_card_number');

export const vin = code(17, 'invalid_vin');

export const inviteCode = code(INVITE_CODE_LENGTH, 'invalid_code');

export const resetCode = code(RESET_CODE_LENGTH, 'invalid_code');

export const country = code(2, 'invalid_country').regex(
    /^\D*$/,
    'invalid_country',
);

export const timeZone = text(64).refine(isTimeZone, 'invalid_time_zone');

export const locale = text(35)
    .overwrite((value) => value.replaceAll('_', '-'))
    .regex(/^[a-z]{2,3}(-[a-z0-9]+)*$/i, 'invalid');

export const search = oneLine
    .overwrite(dropInvisible)
    .max(200, 'too_long')
    .optional();

export const span = z.object({ start: instant, end: instant });

/** Both days are included. */
export const period = z.object({ from: date, to: date });

/** The days of an analysis. */
export const dateRange = period.extend({ tz: timeZone }).partial();

/** Spread into the query of every list. */
export const page = {
    cursor: z.string('invalid').max(2000, 'invalid').optional(),
    limit: z.coerce
        .number('invalid')
        .int('invalid')
        .min(1, 'out_of_range')
        .max(MAX_PAGE_SIZE, 'out_of_range')
        .default(DEFAULT_PAGE_SIZE),
};

export const listOf = (item) =>
    z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Spread into a route that lists the fleet: searched, sorted, and counted under each filter. */
export const filteredList = (item, filter) => ({
    query: z.object({
        q: search,
        filter: filter.default('all'),
        sort: z.enum(['due', 'name']).default('due'),
        ...page,
    }),
    status: 200,
    reply: listOf(item).extend({ counts: z.record(filter, count) }),
});
