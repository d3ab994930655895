import { rangeProblem } from './ranges';

// The view lives in the address, so a reload or a shared link shows the same days.

export const viewFromParams = ({ tab, from, to, tz, cardNumber }) => ({
    tab,
    cardNumber,
    isUtc: tz === 'UTC',
    ...(!rangeProblem({ from, to }) && { from, to }),
});

export const paramsFromView = ({ isUtc, ...view }) => ({
    ...view,
    tz: isUtc ? 'UTC' : undefined,
});
