export const countOf = (groups) =>
    groups.reduce((sum, { count }) => sum + count, 0);
