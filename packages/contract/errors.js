import { z } from 'zod';

const ERROR_CODE = /^[a-z_]+$/;

export const errorReply = z.looseObject({
    error: z.object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
    }),
});

/** The first error code of each field at fault: `{ email: 'invalid_email' }`. */
export function fieldErrors(issues) {
    return Object.fromEntries(
        [...issues]
            .reverse()
            .map(({ path, message }) => [
                path.join('.'),
                ERROR_CODE.test(message) ? message : 'invalid',
            ]),
    );
}
