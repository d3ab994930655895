import { View } from 'react-native';
import { ProgressBar } from './progress';
import { Text } from './text';

export function StatRow({ children }) {
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function StatTile({
    label,
    value,
    progress,
    tone = 'brand',
    muted = false,
    ...props
}) {
    const alarm = tone === 'bad' || tone === 'soon' ? tone : 'text';

    return (
        <View
            accessible
            className="border-line bg-card min-w-[92px] flex-1 justify-between rounded-lg border py-3 pl-3 pr-1"
            {...props}
        >
            <Text variant="eyebrow">{label}</Text>
            <View>
                <Text
                    adjustsFontSizeToFit
                    numberOfLines={1}
                    tone={muted ? 'muted' : alarm}
                    variant="figure"
                >
                    {value}
                </Text>
                {progress != null && (
                    <ProgressBar
                        className="mr-2 mt-2"
                        tone={muted ? 'neutral' : tone}
                        value={progress}
                    />
                )}
            </View>
        </View>
    );
}
