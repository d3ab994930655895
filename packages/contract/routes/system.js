import { z } from 'zod';

export const health = {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 while the database does, otherwise 503',
    status: 200,
    reply: z.object({ status: z.literal('ok') }),
};

export const getOpenApi = {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    status: 200,
    reply: z.looseObject({ openapi: z.string() }),
};
