import { randomBytes } from 'node:crypto';
import { routes } from '@tachomira/contract';
import { createClient } from './api-client.js';

/** A signed-in client for a new user with no company. */
export async function signUp({ url }, account = {}) {
    const {
        email = `user-${randomBytes(5).toString('hex')}@example.test`,
        password = 'a long test password',
        displayName,
        locale,
    } = account;
    const session = await createClient(url).call(routes.register, {
        body: { email, password, displayName, locale },
    });
    return createClient(url, { ...session, email, password });
}

const asMember = (client, { membership }) =>
    Object.assign(client, {
        membershipId: membership.id,
        companyId: membership.companyId,
        driverId: membership.driverId,
    });

/** The manager of a new company. With `solo`, they drive too. */
export async function signUpManager(server, options = {}) {
    const { name = 'Test Haulage', country = 'ES', timeZone, solo } = options;
    const client = await signUp(server, options);
    const body = { name, country, timeZone, solo };
    return asMember(client, await client.call(routes.createCompany, { body }));
}

/** A driver whom the manager has invited, and who has joined. */
export async function signUpDriver(manager, options = {}) {
    const { fullName = 'Test Driver', cardNumber } = options;
    const { inviteCode } = await manager.call(routes.createDriver, {
        body: { fullName, cardNumber },
    });
    const client = await signUp(manager, { displayName: fullName, ...options });
    const body = { code: inviteCode };
    return asMember(client, await client.call(routes.redeemInvite, { body }));
}
