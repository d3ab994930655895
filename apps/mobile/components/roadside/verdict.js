import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text, useFormat } from '../design-system';
import { describeVerdict } from './describe-period';

const LOOKS = {
    pass: { tone: 'ok', icon: 'circle-check' },
    infractions: { tone: 'bad', icon: 'triangle-alert' },
    cannot_tell: { tone: 'soon', icon: 'circle-question-mark' },
};

export function VerdictCard({ period }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { tone, icon } = LOOKS[period.verdict];

    return (
        <View className="bg-card rounded-lg">
            <Card tone={tone}>
                <View className="flex-row items-center gap-3.5 p-1">
                    <Icon color={tone} name={icon} size={40} />
                    <View className="flex-1">
                        <Text level={2} tone={tone} variant="title">
                            {describeVerdict(period, t)}
                        </Text>
                        <Text>{t('roadside.recent')}</Text>
                        {period.holdsUntil !== null && (
                            <Text variant="caption">
                                {t('roadside.holdsUntil', {
                                    time: format.dateTime(period.holdsUntil),
                                })}
                            </Text>
                        )}
                    </View>
                </View>
            </Card>
        </View>
    );
}

export function VerdictBadge({ period }) {
    const { t } = useTranslation();

    return (
        <Badge {...LOOKS[period.verdict]}>{describeVerdict(period, t)}</Badge>
    );
}
