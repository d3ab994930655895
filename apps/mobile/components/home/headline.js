import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    Badge,
    Card,
    hasLargeText,
    Icon,
    RingGauge,
    Text,
    TONES,
    useFormat,
    useRoom,
} from '../design-system';
import { describeHeadline } from './describe-headline';
import { useMoment } from './use-moment';

const SPACING = 44;
const CHARACTER_WIDTH = 21;
const USUAL_CHARACTERS = '4 h 30 min'.length;
const SIZES = [
    { ring: 96, icon: 28, text: 'display' },
    { ring: 64, icon: 20, text: 'display' },
];
const SMALLEST = { ring: 72, icon: 22, text: 'title' };

/** Keeps the figure on one line: first the ring gives way, then the type. */
function sizesFor(cardWidth, figure, scale) {
    if (hasLargeText()) return { text: 'display' };
    const needed =
        scale * CHARACTER_WIDTH * Math.max(figure.length, USUAL_CHARACTERS);
    return (
        SIZES.find(({ ring }) => ring + SPACING + needed <= cardWidth) ??
        SMALLEST
    );
}

export function Headline({ outlook }) {
    const { t } = useTranslation();
    const format = useFormat();
    const moment = useMoment();
    const { scale } = useRoom();
    const [width, setWidth] = useState(Infinity);
    const { label, minutes, share, tone, icon, note } = describeHeadline(
        outlook,
        { t, format, moment },
    );
    const figure = format.duration(minutes);
    const sizes = sizesFor(width, figure, scale);
    const alarm = tone === 'bad' || tone === 'soon' ? tone : undefined;

    return (
        <Card
            accessible
            className="flex-row items-center gap-x-4"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            role="timer"
        >
            {sizes.ring && (
                <RingGauge size={sizes.ring} tone={tone} value={share}>
                    {icon && (
                        <Icon
                            color={TONES[tone].color}
                            name={icon}
                            size={sizes.icon}
                        />
                    )}
                </RingGauge>
            )}
            <View className="flex-1 items-start">
                <Text variant="eyebrow">{label}</Text>
                <Text
                    tone={outlook.freshness === 'stale' ? 'muted' : alarm}
                    variant={sizes.text}
                >
                    {figure}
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
