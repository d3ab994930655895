import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '../design-system';

/** Stands in for a screen that crashed, or whose code could not be fetched. */
export function FailureView({ cause, onRetry, onBack }) {
    const { t } = useTranslation();

    return (
        <View role="alert" className="bg-page flex-1 justify-center p-4">
            <EmptyState
                icon={cause === 'offline' ? 'wifi-off' : 'triangle-alert'}
                title={t('common.screenFailed')}
                message={t(`errors.${cause}`)}
            >
                <Button onPress={onRetry}>{t('common.retry')}</Button>
                {onBack && (
                    <Button variant="secondary" onPress={onBack}>
                        {t('common.back')}
                    </Button>
                )}
            </EmptyState>
        </View>
    );
}
