import {
    companyRecord,
    driverRecord,
    membershipRecord,
    notificationSettings,
    userRecord,
} from '@tachomira/contract';
import { findOne, insert, refuse, where } from './records.js';

const NOTIFICATIONS = Object.fromEntries(
    Object.keys(notificationSettings.shape).map((name) => [name, false]),
);

function startSession({ sessions }, user) {
    const token = crypto.randomUUID();

    sessions.set(token, user);

    return { token, user };
}

const join = ({ memberships }, { user, company, role, driver }) => ({
    company,
    membership: insert(memberships, membershipRecord, {
        userId: user.id,
        companyId: company.id,
        role,
        driverId: driver?.id,
    }),
});

export function register(tables, { body }) {
    if (where(tables.users, { email: body.email }).length > 0) {
        refuse(409, 'email_taken');
    }

    const user = insert(tables.users, userRecord, {
        ...body,
        displayName: body.displayName ?? body.email.split('@')[0],
        notifications: NOTIFICATIONS,
    });

    return startSession(tables, user);
}

export const login = (tables, { body }) =>
    startSession(
        tables,
        where(tables.users, body)[0] ?? refuse(401, 'wrong_credentials'),
    );

export const logout = ({ sessions }, { token }) => sessions.delete(token);

/** The reply never tells whether an address has an account. */
export const requestReset = () => ({});

export const getMe = ({ memberships, companies }, { user }) => ({
    user,
    memberships: where(memberships, { userId: user.id }).map((membership) => ({
        ...membership,
        company: findOne(companies, { id: membership.companyId }),
        soleManager: membership.role === 'manager',
    })),
});

export function deleteAccount(tables, { user }) {
    tables.users = tables.users.filter((each) => each !== user);
    tables.sessions = new Map(
        [...tables.sessions].filter(([, each]) => each !== user),
    );
}

export function createCompany(tables, { user, body }) {
    const company = insert(tables.companies, companyRecord, {
        ...body,
        ownerId: user.id,
    });
    const driver = body.solo
        ? insert(tables.drivers, driverRecord, {
              companyId: company.id,
              userId: user.id,
              fullName: user.displayName,
          })
        : null;

    return join(tables, { user, company, role: 'manager', driver });
}

export function redeemInvite(tables, { user, body }) {
    const driver =
        where(tables.drivers, { inviteCode: body.code })[0] ??
        refuse(404, 'invite_not_found');
    const company = findOne(tables.companies, { id: driver.companyId });

    Object.assign(driver, { userId: user.id, inviteCode: null });

    return join(tables, { user, company, role: 'driver', driver });
}
