import { createI18n } from '@tachomira/locales';

const english = createI18n('en');

/** A refusal that the caller can act on. The app translates its code. */
export class ApiError extends Error {
    constructor(status, code, { fields, extra, headers } = {}) {
        super(english.t(`errors.${code}`));
        Object.assign(this, { status, code, fields, extra, headers });
    }
}

export const notFound = () => new ApiError(404, 'not_found');

export const notAllowed = () => new ApiError(403, 'not_allowed');

export const invalidInput = (fields) =>
    new ApiError(400, 'invalid_input', { fields });

/** A refusal that a form shows beside one field. */
export const fieldError = (status, field, code) =>
    new ApiError(status, code, { fields: { [field]: code } });
