import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors } from './theme';

const DELAY_MS = 400;

/** Shows only when the wait is long enough to notice, so quick replies do not flicker. */
export function Spinner() {
    const { t } = useTranslation();
    const colors = useColors();
    const [isDue, setIsDue] = useState(false);

    useEffect(() => {
        const timer = setTimeout(() => setIsDue(true), DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View className="min-h-24 grow items-center justify-center">
            {isDue && (
                <ActivityIndicator
                    aria-label={t('common.loading')}
                    color={colors.brand}
                    size="large"
                />
            )}
        </View>
    );
}
