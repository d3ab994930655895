import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../lib/connection';
import { reportError } from '../../lib/crash-reports';
import { Spinner } from '../design-system';
import { ErrorBoundary } from './error-boundary';
import { FailureView } from './failure-view';

const loaded = new Map();

export async function preloadScreen(load) {
    if (!loaded.has(load)) loaded.set(load, (await load()).default);
}

/** Unlike React.lazy, this draws a preloaded screen in the same frame, and can try again after a failure. */
export function LazyScreen({ load, navigation, route }) {
    const Loaded = loaded.get(load);
    const isOnline = useIsOnline();
    const [status, setStatus] = useState(Loaded ? 'ready' : 'loading');
    const onBack = navigation.canGoBack() ? navigation.goBack : undefined;

    useEffect(() => {
        if (status !== 'loading') return;
        preloadScreen(load).then(
            () => setStatus('ready'),
            (error) => {
                if (isOnline) reportError(error);
                setStatus('failed');
            },
        );
    }, [load, status, isOnline]);

    if (Loaded) {
        return (
            <ErrorBoundary onBack={onBack}>
                <Loaded navigation={navigation} route={route} />
            </ErrorBoundary>
        );
    }
    if (status === 'failed') {
        return (
            <FailureView
                cause={isOnline ? 'screen_not_loaded' : 'offline'}
                onRetry={() => setStatus('loading')}
                onBack={onBack}
            />
        );
    }
    return (
        <View className="bg-page flex-1 justify-center">
            <Spinner />
        </View>
    );
}
