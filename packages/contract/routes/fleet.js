import { z } from 'zod';
import { count } from '../fields.js';

const unseen = z.object({ drivers: count, vehicles: count });

export const getUnseen = {
    method: 'GET',
    path: '/fleet/unseen',
    summary: 'Count the drivers and vehicles whose files end six months ago',
    status: 200,
    reply: unseen,
};

export const retireUnseen = {
    method: 'POST',
    path: '/fleet/unseen/retire',
    summary: 'Mark those drivers as left, and delete those vehicles',
    status: 200,
    reply: unseen,
};
