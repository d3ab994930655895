/** NationNumeric (2.101): the ISO 3166 code at each number. */
// prettier-ignore
export const NATIONS = [
    null, 'AT', 'AL', 'AD', 'AM', 'AZ', 'BE', 'BG', 'BA', 'BY',
    'CH', 'CY', 'CZ', 'DE', 'DK', 'ES', 'EE', 'FR', 'FI', 'LI',
    'FO', 'GB', 'GE', 'GR', 'HU', 'HR', 'IT', 'IE', 'IS', 'KZ',
    'LU', 'LT', 'LV', 'MT', 'MC', 'MD', 'MK', 'NO', 'NL', 'PT',
    'PL', 'RO', 'SM', 'RU', 'SE', 'SK', 'SI', 'TM', 'TR', 'UA',
    'VA', null, null, 'RS',
];

/** Null for "rest of the world" and any other number that names no country. */
export const readNation = (bytes, at) => NATIONS[bytes[at]] ?? null;
