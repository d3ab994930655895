import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    Badge,
    Card,
    Icon,
    RingGauge,
    Text,
    TONES,
    useFormat,
} from '../design-system';
import { describeHeadline } from './describe-headline';
import { useMoment } from './use-moment';

/** In a narrower card the ring shrinks, so that "10 h 20 min" stays on one line. */
const FULL_RING_FROM = 356;

export function Headline({ outlook }) {
    const { t } = useTranslation();
    const format = useFormat();
    const moment = useMoment();
    const [isNarrow, setIsNarrow] = useState(false);
    const { label, minutes, share, tone, icon, note } = describeHeadline(
        outlook,
        { t, format, moment },
    );
    const alarm = tone === 'bad' || tone === 'soon' ? tone : undefined;

    return (
        <Card
            accessible
            className="flex-row items-center gap-x-4"
            onLayout={({ nativeEvent }) =>
                setIsNarrow(nativeEvent.layout.width < FULL_RING_FROM)
            }
            role="timer"
        >
            <RingGauge size={isNarrow ? 64 : 96} tone={tone} value={share}>
                {icon && (
                    <Icon
                        color={TONES[tone].color}
                        name={icon}
                        size={isNarrow ? 20 : 28}
                    />
                )}
            </RingGauge>
            <View className="flex-1 items-start">
                <Text variant="eyebrow">{label}</Text>
                <Text
                    tone={outlook.freshness === 'stale' ? 'muted' : alarm}
                    variant="display"
                >
                    {format.duration(minutes)}
                </Text>
                <Text tone={alarm} variant={alarm ? 'label' : 'caption'}>
                    {note}
                </Text>
                {outlook.usesLog && (
                    <Badge className="mt-1.5" icon="pencil">
                        {t('home.headline.ownLog')}
                    </Badge>
                )}
            </View>
        </Card>
    );
}
