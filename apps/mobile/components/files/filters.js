import { FILE_KINDS, FILE_SOURCES } from '@tachomira/contract';

const STATUS_QUERIES = {
    unassigned: { unassigned: true },
    failed: { status: 'failed' },
    untrusted: { notValid: true },
};

/** The values that each of the Files tab's address parameters can take. */
export const filterChoices = (isManager) => ({
    filter: [...Object.keys(STATUS_QUERIES), ...(isManager ? ['deleted'] : [])],
    kind: FILE_KINDS,
    source: FILE_SOURCES,
});

/** An address can say anything, so unknown values are left out. */
export const readFilters = (params, choices) =>
    Object.fromEntries(
        Object.entries(choices).map(([name, values]) => [
            name,
            values.find((value) => value === params?.[name]),
        ]),
    );

export const isFiltered = (filters) => Object.values(filters).some(Boolean);

export const toFileQuery = ({ filter, ...others }) => ({
    ...STATUS_QUERIES[filter],
    ...others,
});
