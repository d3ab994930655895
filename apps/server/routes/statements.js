import { routes } from '@tachomira/contract';
import { managers, members } from '../policies/roles.js';
import {
    acknowledgeStatement,
    markStatementSigned,
    withdrawStatement,
} from '../services/statements/answer.js';
import { countStatements } from '../services/statements/counts.js';
import { issueStatements } from '../services/statements/issue.js';
import { getStatement, listStatements } from '../services/statements/list.js';

export default [
    {
        route: routes.issueStatements,
        policy: managers,
        handler: (context, { caller, body }) =>
            issueStatements(context, caller, body),
    },
    {
        route: routes.listStatements,
        policy: members,
        handler: (context, { caller, query }) =>
            listStatements(context, caller, query),
    },
    {
        route: routes.countStatements,
        policy: managers,
        handler: (context, { caller, query }) =>
            countStatements(context, caller, query),
    },
    {
        route: routes.getStatement,
        policy: members,
        handler: (context, { caller, params }) =>
            getStatement(context, caller, params.id),
    },
    {
        route: routes.acknowledgeStatement,
        policy: members,
        handler: (context, { caller, params, body }) =>
            acknowledgeStatement(context, caller, params.id, body),
    },
    {
        route: routes.markStatementSigned,
        policy: managers,
        handler: (context, { caller, params }) =>
            markStatementSigned(context, caller, params.id),
    },
    {
        route: routes.withdrawStatement,
        policy: managers,
        handler: (context, { caller, params }) =>
            withdrawStatement(context, caller, params.id),
    },
];
