import { View } from 'react-native';
import { ProgressBar } from './progress';
import { roomFor } from './room';
import { Text } from './text';

export function StatRow({ children }) {
    return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** A `compact` tile is as wide as its content, so that four fit across a phone. `figure` is a Text variant. */
export function StatTile({
    label,
    value,
    progress,
    tone = 'brand',
    muted = false,
    compact = false,
    figure = compact ? 'smallFigure' : 'figure',
    ...props
}) {
    const alarm = tone === 'bad' || tone === 'soon' ? tone : 'text';

    return (
        <View
            accessible
            className={`border-line bg-card justify-between rounded-lg border py-3 pr-1.5 ${compact ? 'web:min-w-fit web:basis-0 max-xs:!basis-2/5 max-xs:pl-3 min-w-[22%] grow pl-2' : 'web:min-w-min pl-3'}`}
            style={compact ? undefined : roomFor(88)}
            {...props}
        >
            <Text variant="eyebrow">{label}</Text>
            <View>
                <Text
                    adjustsFontSizeToFit
                    numberOfLines={1}
                    tone={muted ? 'muted' : alarm}
                    variant={figure}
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
