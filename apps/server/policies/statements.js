import { isManager } from './roles.js';

/** A manager sees the company's statements, and a driver their own. */
export const visibleStatements = ({ database }, caller) =>
    database
        .selectFrom('statements')
        .where('statements.companyId', '=', caller.companyId)
        .$if(!isManager(caller), (query) =>
            query.where('statements.driverId', '=', caller.driverId),
        );

/** Nobody acknowledges in a driver's name, not even a manager. */
export const mayAcknowledge = (caller, statement) =>
    statement.driverId === caller.driverId;
