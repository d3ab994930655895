import { offlineCache } from '../api/offline-cache';
import { queryClient } from '../api/query-client';
import { reportError } from '../crash-reports';
import { clearNotifications } from '../notifications';
import { readJson, removeJson, writeJson } from '../storage';
import { useSession } from './store';
import { readToken, removeToken, writeToken } from './token-store';

const PROFILE_KEY = 'session';

/** The upload queue stays: its files wait for their own account to sign in again. */
function forgetSession() {
    queryClient.clear();
    return Promise.all([
        removeToken(),
        removeJson(PROFILE_KEY),
        offlineCache.removeClient(),
        clearNotifications(),
    ]);
}

function forgetLeftCompanies(memberships) {
    const isLeft = (id) =>
        id && !memberships.some((each) => each.companyId === id);
    queryClient.removeQueries({
        predicate: ({ meta }) => Boolean(isLeft(meta?.scope?.companyId)),
    });
}

async function saveChange({ token, user, memberships, companyId }, before) {
    if (!token) return before.token && forgetSession();

    forgetLeftCompanies(memberships);
    return Promise.all([
        token !== before.token && writeToken(token),
        writeJson(PROFILE_KEY, { user, memberships, companyId }),
    ]);
}

/** Starts from what the device holds, so that the app opens signed in with no connection. */
export async function restoreSession() {
    try {
        const [token, profile] = await Promise.all([
            readToken(),
            readJson(PROFILE_KEY),
        ]);
        // An iPhone's keychain outlives the app, so a token alone is left from an earlier install.
        if (token && profile) useSession.setState({ token, ...profile });
    } catch (error) {
        reportError(error);
    }
    useSession.setState({ isRestored: true });
    useSession.subscribe((state, before) =>
        saveChange(state, before).catch(reportError),
    );
}
