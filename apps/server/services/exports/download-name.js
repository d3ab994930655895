import anyAscii from 'any-ascii';

const MAX_WORDS_LENGTH = 40;

/** Any script as Latin letters and digits, which every file system and importer takes. */
export const plainWords = (text, separator) =>
    (anyAscii(text ?? '').match(/[a-z0-9]+/gi) ?? [])
        .join(separator)
        .slice(0, MAX_WORDS_LENGTH);

/** "Hours_Northline-Haulage_2026-03-01_2026-03-31" */
export function downloadName(title, { company, driver, vehicle, from, to }) {
    const owner = driver?.fullName ?? vehicle?.plate ?? company.name;
    return [plainWords(title, '-'), plainWords(owner, '-'), from, to].join('_');
}
