export const READER_ERRORS = {
    noReader: 'NoReader',
    permissionDenied: 'PermissionDenied',
    cardRemoved: 'CardRemoved',
    unreadable: 'Unreadable',
    cancelled: 'Cancelled',
};

/** `reason` narrows the code where the user can be given better advice. */
export class CardReaderError extends Error {
    constructor(code, message, { reason = null, cause } = {}) {
        super(message, { cause });
        this.name = 'CardReaderError';
        this.code = code;
        this.reason = reason;
    }
}

export const isReaderError = (error) =>
    Object.values(READER_ERRORS).includes(error?.code);

export const unreadable = (message, reason) =>
    new CardReaderError(READER_ERRORS.unreadable, message, { reason });

export const cardRemoved = (options) =>
    new CardReaderError(
        READER_ERRORS.cardRemoved,
        'The card is not in the reader.',
        options,
    );
