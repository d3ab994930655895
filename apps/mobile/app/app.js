import * as SplashScreen from 'expo-splash-screen';
import { watchConnection } from '../lib/connection';
import { startCrashReports } from '../lib/crash-reports';
import { followLanguage, useHasTexts } from '../lib/i18n';
import { watchReleases } from '../lib/releases';
import { restoreSession, useSession } from '../lib/session';
import { Providers } from './providers';
import { RootNavigator } from './root-navigator';
import { SignedInWork } from './signed-in-code';

SplashScreen.preventAutoHideAsync();
startCrashReports();
watchConnection();
watchReleases();
followLanguage();
restoreSession();

/** An entry point hands in the card reader. Its `children` are drawn over the screens. */
export function App({ cardReader, children }) {
    const isRestored = useSession((session) => session.isRestored);
    const hasTexts = useHasTexts();
    const userId = useSession((session) => session.user?.id);

    return (
        <Providers cardReader={cardReader}>
            {isRestored && hasTexts && <RootNavigator />}
            {userId && <SignedInWork key={userId} />}
            {children}
        </Providers>
    );
}
