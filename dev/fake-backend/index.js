import { fieldErrors, routes } from '@tachomira/contract';
import * as accounts from './accounts.js';
import * as deadlines from './deadlines.js';
import * as files from './files.js';
import * as fleet from './fleet.js';
import { findOne, refuse, where } from './records.js';

export { NETWORKS } from './networks.js';

/** By the name of its route. Each takes the tables and the request. */
const HANDLERS = { ...accounts, ...fleet, ...deadlines, ...files };

const FOR_ANYONE = ['register', 'login', 'requestReset'];
const FOR_USERS = [
    'logout',
    'getMe',
    'deleteAccount',
    'createCompany',
    'redeemInvite',
];
const FOR_MANAGERS = [
    'listDrivers',
    'createDriver',
    'listVehicles',
    'createVehicle',
];

function identify(tables, name, headers) {
    if (FOR_ANYONE.includes(name)) {
        return {};
    }

    const token = headers.get('authorization')?.replace('Bearer ', '');
    const user = tables.sessions.get(token) ?? refuse(401, 'unauthorized');

    if (FOR_USERS.includes(name)) {
        return { token, user };
    }

    const companyId = headers.get('x-company-id');
    const member =
        where(tables.memberships, { userId: user.id, companyId })[0] ??
        refuse(403, 'not_a_member');

    if (FOR_MANAGERS.includes(name) && member.role !== 'manager') {
        refuse(403, 'not_allowed');
    }

    return { member, company: findOne(tables.companies, { id: companyId }) };
}

function validate(schema, input) {
    const { data, error } = schema.safeParse(input);

    if (error) {
        throw Object.assign(error, {
            status: 400,
            code: 'invalid_input',
            fields: fieldErrors(error.issues),
        });
    }

    return data;
}

async function handle(tables, request) {
    const { pathname, searchParams } = new URL(request.url);
    const path = pathname.replace('/api', '').replace(/\d+/, ':id');
    const name =
        Object.keys(HANDLERS).find(
            (each) =>
                routes[each].method === request.method &&
                routes[each].path === path,
        ) ?? refuse(404, 'not_found');
    const route = routes[name];

    const reply = await HANDLERS[name](tables, {
        ...identify(tables, name, request.headers),
        id: pathname.match(/\d+/)?.[0],
        query:
            route.query &&
            validate(route.query, Object.fromEntries(searchParams)),
        body: route.body && validate(route.body, await request.json()),
        request,
    });

    return route.reply
        ? Response.json(route.reply.parse(reply), { status: route.status })
        : new Response(null, { status: route.status });
}

/**
 * The main routes of the API, in memory, as a function from Request to
 * Response. It sends no mail, pages no list and checks no signature.
 */
export function createFakeBackend() {
    const tables = {
        sessions: new Map(),
        users: [],
        companies: [],
        memberships: [],
        drivers: [],
        vehicles: [],
        files: [],
    };

    return (request) =>
        handle(tables, request).catch(
            ({ status = 500, code = 'server_error', message, fields, extra }) =>
                Response.json(
                    { error: { code, message, fields }, ...extra },
                    { status },
                ),
        );
}
