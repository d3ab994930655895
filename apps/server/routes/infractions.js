import { routes } from '@tachomira/contract';
import { managers, members } from '../policies/roles.js';
import { createComment, listComments } from '../services/analysis/comments.js';
import { listInfractions } from '../services/analysis/infractions.js';
import {
    countOldInfractions,
    reviewInfractions,
    reviewOldInfractions,
} from '../services/analysis/reviews.js';

export default [
    {
        route: routes.listInfractions,
        policy: members,
        handler: (context, { caller, query }) =>
            listInfractions(context, caller, query),
    },
    {
        route: routes.reviewInfractions,
        policy: managers,
        handler: (context, { caller, body }) =>
            reviewInfractions(context, caller, body),
    },
    {
        route: routes.countOldInfractions,
        policy: managers,
        handler: (context, { caller }) => countOldInfractions(context, caller),
    },
    {
        route: routes.reviewOldInfractions,
        policy: managers,
        handler: (context, { caller }) => reviewOldInfractions(context, caller),
    },
    {
        route: routes.listComments,
        policy: members,
        handler: (context, { caller, params, query }) =>
            listComments(context, caller, params.id, query),
    },
    {
        route: routes.createComment,
        policy: members,
        handler: (context, { caller, params, body }) =>
            createComment(context, caller, params.id, body),
    },
];
