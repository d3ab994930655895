import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '../lib/connection';
import { reportError } from '../lib/crash-reports';
import { useHasTexts } from '../lib/i18n';

/** `code` holds the exports of signed-in.js, once they have loaded. */
export const useSignedInCode = create(() => ({ code: null, hasFailed: false }));

export async function loadSignedInCode() {
    useSignedInCode.setState({ hasFailed: false });
    try {
        useSignedInCode.setState({ code: await import('./signed-in') });
    } catch (error) {
        reportError(error);
        useSignedInCode.setState({ hasFailed: true });
    }
}

/** Loads the code, once more if the connection comes back first, and runs its background work. */
export function SignedInWork() {
    const code = useSignedInCode((state) => state.code);
    const hasTexts = useHasTexts();
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!code) loadSignedInCode();
    }, [code, isOnline]);

    return code && hasTexts && <code.BackgroundWork />;
}
