import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './theme';

const VISIBLE_MS = 4000;

const useToast = create(() => ({ message: null }));
let timer;

/** Confirms for a moment that something was done. What needs an answer belongs in a Banner. */
export function toast(text, { tone = 'ok' } = {}) {
    clearTimeout(timer);
    useToast.setState({ message: { text, tone } });
    AccessibilityInfo.announceForAccessibility(text);
    timer = setTimeout(() => useToast.setState({ message: null }), VISIBLE_MS);
}

export function ToastHost() {
    const { message } = useToast();
    const insets = useSafeAreaInsets();

    return (
        <View
            className="pointer-events-none absolute inset-x-4 bottom-20 items-center"
            role="status"
            style={{ marginBottom: insets.bottom }}
        >
            {message && (
                <View className="bg-text max-w-full flex-row items-center gap-2 rounded-xl px-4 py-3">
                    <Icon
                        color="inverse"
                        name={TONES[message.tone].icon}
                        size={18}
                    />
                    <Text className="shrink" tone="inverse" variant="strong">
                        {message.text}
                    </Text>
                </View>
            )}
        </View>
    );
}
