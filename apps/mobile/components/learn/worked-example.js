import {
    clipActivities,
    explainInfraction,
    findInfractions,
} from '@tachomira/hours';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../design-system';
import { Timeline } from '../timeline';
import { EXAMPLES, layOutExample } from './examples';
import { Prose } from './prose';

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
            <View className="items-start gap-1.5">
                <Badge {...VERDICTS[example.verdict]}>
                    {t(`learn.verdicts.${example.verdict}`)}
                </Badge>
                <Prose variant="caption">{t(`learn.examples.${id}`)}</Prose>
            </View>
            <Timeline {...drawing} timeZone="UTC" />
        </View>
    );
}
