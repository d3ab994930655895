import {
    clipActivities,
    explainInfraction,
    findInfractions,
} from '@tachomira/hours';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '../design-system';
import { Timeline } from '../timeline';
import { EXAMPLES, layOutExample } from './examples';

const VERDICTS = {
    lawful: { tone: 'ok', icon: 'check' },
    infraction: { tone: 'bad', icon: 'triangle-alert' },
    gap: { tone: 'soon', icon: 'circle-dashed' },
};

/** The minutes in red come from the same rules that judge a driver's files. */
function drawExample(example) {
    const { activities, ...span } = layOutExample(example);
    const excess = findInfractions(activities)
        .filter(({ confirmed }) => confirmed)
        .flatMap((finding) => explainInfraction(finding, activities).excess);

    return { ...span, activities: clipActivities(activities, span), excess };
}

export function WorkedExample({ id }) {
    const { t } = useTranslation();
    const example = EXAMPLES[id];
    const drawing = useMemo(() => drawExample(example), [example]);

    return (
        <View className="border-line gap-2 border-t pt-3">
            <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1.5">
                <Badge {...VERDICTS[example.verdict]}>
                    {t(`learn.verdicts.${example.verdict}`)}
                </Badge>
                <Text variant="caption" className="shrink">
                    {t(`learn.examples.${id}`)}
                </Text>
            </View>
            <Timeline {...drawing} timeZone="UTC" />
        </View>
    );
}
