import { ActivityIndicator, View } from 'react-native';
import { Card, hasLargeText, Icon, Text, useColors } from '../design-system';

/** One of the things that an inspector asks for. */
export function StepCard({ icon, title, text, children }) {
    return (
        <Card aria-label={title} role="region">
            <View className="flex-row gap-3">
                {!hasLargeText() && (
                    <View className="bg-brand/10 size-10 items-center justify-center rounded-full">
                        <Icon color="brand" name={icon} />
                    </View>
                )}
                <View className="flex-1 gap-0.5">
                    <Text level={2} variant="strong">
                        {title}
                    </Text>
                    <Text variant="caption">{text}</Text>
                </View>
            </View>
            {children}
        </Card>
    );
}

/** Whether a step is ready, in one line. */
export function StepStatus({ isReady, isBusy, children }) {
    const colors = useColors();
    const [icon, verdict] = isReady
        ? ['circle-check', 'ok']
        : ['circle-alert', 'soon'];
    const color = isBusy ? 'muted' : verdict;

    return (
        <View aria-live="polite" className="flex-row items-center gap-2 pt-1">
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors.brand} size={18} />
            ) : (
                <Icon color={color} name={icon} size={18} />
            )}
            <Text className="flex-1" tone={color} variant="label">
                {children}
            </Text>
        </View>
    );
}
