import { View } from 'react-native';
import { OptionList, RowCard, Text } from '../design-system';

/** Small print under a card. */
export function Note({ children }) {
    return (
        <Text variant="caption" className="px-3.5 pb-1.5">
            {children}
        </Text>
    );
}

export function OptionCard({ title, label = title, ...list }) {
    return (
        <RowCard title={title}>
            <View className="px-3.5">
                <OptionList label={label} {...list} />
            </View>
        </RowCard>
    );
}
