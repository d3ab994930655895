import { z } from 'zod';

const port = z.coerce
    .number('must be a port number')
    .int('must be a port number')
    .min(0, 'must be a port number')
    .max(65535, 'must be a port number');

const missingOr = (advice) => (issue) =>
    `${issue.input === undefined ? 'is missing' : 'is not valid'}: ${advice}`;

const schema = z.object({
    DATABASE_URL: z.string({
        error: missingOr('use postgres://user:password@host:5432/database'),
    }),
    PUBLIC_URL: z.url({
        protocol: /^https?$/,
        error: missingOr('use the address that people open, with https://'),
    }),
    SMTP_URL: z.url({
        protocol: /^smtps?$/,
        error: missingOr('use smtp://user:password@host:587 or smtps://…'),
    }),
    MAIL_FROM: z
        .string({ error: missingOr('use the address that mail comes from') })
        .includes('@', 'must hold an e-mail address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(3000),
    SFTP_HOST: z.string().optional(),
    SFTP_PORT: port.optional(),
    TRUST_PROXY: z.string().optional(),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    SENTRY_DSN: z.url('must be a URL').optional(),
});

/** Gives `{ settings }`, or `{ problems }` with a line for each setting at fault. */
export function readSettings(environment) {
    const given = Object.entries(environment)
        .map(([name, value]) => [name, value.trim()])
        .filter(([, value]) => value);
    const { data, error } = schema.safeParse(Object.fromEntries(given));
    return {
        settings: data,
        problems: error?.issues.map(
            ({ path, message }) => `${path} ${message}`,
        ),
    };
}
