import { View } from 'react-native';
import { Spinner } from '../components/design-system';
import { ErrorBoundary } from '../components/navigation/error-boundary';
import { FailureView } from '../components/navigation/failure-view';
import { useIsOnline } from '../lib/connection';
import { loadSignedInCode, useSignedInCode } from './signed-in-code';
import * as signedOut from './signed-out';

function AwaitingCode({ onBack }) {
    const hasFailed = useSignedInCode((state) => state.hasFailed);
    const isOnline = useIsOnline();

    return hasFailed ? (
        <FailureView
            cause={isOnline ? 'screen_not_loaded' : 'offline'}
            onRetry={loadSignedInCode}
            onBack={onBack}
        />
    ) : (
        <View className="bg-page flex-1 justify-center">
            <Spinner />
        </View>
    );
}

/** Draws the screen that a route names. Unlike React.lazy, it can try again after a failed load. */
export function ScreenHost({ navigation, route }) {
    const Screen = useSignedInCode(
        ({ code }) => signedOut[route.name] ?? code?.[route.name],
    );
    const onBack = navigation.canGoBack() ? navigation.goBack : undefined;

    if (!Screen) return <AwaitingCode onBack={onBack} />;
    return (
        <ErrorBoundary onBack={onBack}>
            <Screen navigation={navigation} route={route} />
        </ErrorBoundary>
    );
}
