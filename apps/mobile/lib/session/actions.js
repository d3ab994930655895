import { routes } from '@tachomira/contract';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { SESSION_KEY } from '../api/query-client';
import { SIGNED_OUT, useSession } from './store';

const signOutListeners = new Set();

/** Stays in the wanted company while the user belongs to it. Unchanged records keep their identity. */
function toState(profile, wantedCompanyId) {
    const { user, memberships } = useSession.getState();
    const open =
        profile.memberships.find(
            (each) => each.companyId === wantedCompanyId,
        ) ?? profile.memberships[0];
    return {
        ...replaceEqualDeep({ user, memberships }, profile),
        companyId: open?.companyId ?? null,
    };
}

/** Takes the reply of signing in or resetting a password. */
export async function startSession({ token }) {
    const profile = await callApi(routes.getMe, { token });
    useSession.setState({ ...SIGNED_OUT, token, ...toState(profile) });
}

/** Takes the reply of registering. A new account has no company to ask about. */
export function startFirstSession({ token, user }) {
    useSession.setState({ ...SIGNED_OUT, token, user });
}

/** Takes the reply of creating or joining a company, and opens it. */
export function enterCompany({ company, membership }) {
    useSession.setState(({ memberships }) => ({
        companyId: company.id,
        lostCompany: null,
        memberships: [
            ...memberships.filter((each) => each.companyId !== company.id),
            { ...membership, company },
        ],
    }));
}

/** After leaving or deleting a company. Opens another, or else Onboarding. */
export function forgetCompany(id) {
    useSession.setState(({ user, memberships, companyId }) =>
        toState(
            {
                user,
                memberships: memberships.filter(
                    (each) => each.companyId !== id,
                ),
            },
            companyId,
        ),
    );
}

export const switchCompany = (companyId) => useSession.setState({ companyId });

export async function refreshSession({ signal } = {}) {
    const { token } = useSession.getState();
    const profile = await callApi(routes.getMe, { companyId: null, signal });

    const now = useSession.getState();
    if (now.token !== token) return profile;

    const lost = profile.memberships.length === 0 && now.memberships[0];
    useSession.setState({
        ...toState(profile, now.companyId),
        ...(lost && { lostCompany: lost.company.name }),
    });
    return profile;
}

/** Keeps roles and settings current: at the start, after each change, and on coming back. */
export function useSessionRefresh() {
    const companyId = useSession((session) => session.companyId);
    useQuery({
        queryKey: [...SESSION_KEY, companyId],
        queryFn: refreshSession,
    });
}

/** For data that should outlive an expired session, but not a user who leaves on purpose. */
export function onSignOut(listener) {
    signOutListeners.add(listener);
    return () => signOutListeners.delete(listener);
}

/** Leaves a session on this device only, as when its account is gone. */
export function endSession() {
    const { user } = useSession.getState();
    signOutListeners.forEach((listener) => listener(user));
    useSession.setState(SIGNED_OUT);
}

export function signOut() {
    // With no connection, the token is forgotten here and expires on the server.
    callApi(routes.logout).catch(() => {});
    endSession();
}
