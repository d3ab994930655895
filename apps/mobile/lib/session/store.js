import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const SIGNED_OUT = {
    token: null,
    user: null,
    memberships: [],
    companyId: null,
    /** Set when the server ended the session, so that Sign-in can say why and fill it in. */
    expiredEmail: null,
    /** Set when the user turns out to have lost their last company, so that Onboarding can say so. */
    lostCompany: null,
};

export const useSession = create(() => ({ ...SIGNED_OUT, isRestored: false }));

/** A late refusal of an earlier token must not end the session that followed it. */
export function expireSession(refusedToken) {
    const { token, user } = useSession.getState();
    if (token && token === refusedToken) {
        useSession.setState({ ...SIGNED_OUT, expiredEmail: user.email });
    }
}

function selectMembership({ user, memberships, companyId }) {
    const membership =
        memberships.find((each) => each.companyId === companyId) ?? null;
    return {
        user,
        memberships,
        membership,
        company: membership?.company ?? null,
        isManager: membership?.role === 'manager',
        driverId: membership?.driverId ?? null,
    };
}

/** Who is signed in, and what they are in the company that is open. */
export const useMembership = () => useSession(useShallow(selectMembership));
