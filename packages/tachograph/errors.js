const MESSAGES = {
    empty_file: 'The file is empty.',
    not_a_tachograph_file: 'This is not a driver card or vehicle unit file.',
    file_cut_short: 'The file ends before the download was complete.',
    no_identity: 'The file does not say which card or vehicle it is from.',
    no_activity_data: 'The card was downloaded without its activities.',
    company_card: 'This file is from a company card, not a driver card.',
    workshop_card: 'This file is from a workshop card, not a driver card.',
    control_card: 'This file is from a control card, not a driver card.',
    too_many_records: 'The file holds more than a card or tachograph stores.',
};

export const ERROR_CODES = Object.keys(MESSAGES);

/** What can be wrong with a file that still gives a result. */
export const WARNING_CODES = [
    'cut_short',
    'stray_bytes',
    'missing_blocks',
    'damaged_blocks',
    'damaged_days',
    'impossible_dates',
    'mixed_cards',
];

/** A file that gives no result. `file` holds what it still says of itself. */
export class DecodeError extends Error {
    constructor(code, file = {}) {
        super(MESSAGES[code]);
        this.name = 'DecodeError';
        this.code = code;
        this.file = file;
    }
}
