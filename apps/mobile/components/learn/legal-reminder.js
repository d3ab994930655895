import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, hasLargeText, Icon, roomFor, Text } from '../design-system';
import { Prose } from './prose';

function Duty({ icon, subject, period }) {
    return (
        <View accessible style={roomFor(144)}>
            <Text variant="heading">{period}</Text>
            <View className="flex-row items-center gap-1.5">
                <Icon name={icon} size={16} />
                <Text variant="caption" className="flex-1">
                    {subject}
                </Text>
            </View>
        </View>
    );
}

export function LegalReminder() {
    const { t } = useTranslation();

    return (
        <Card title={t('learn.reminder.title')}>
            <View className="flex-row flex-wrap gap-2.5">
                <Duty
                    icon="id-card"
                    subject={t('files.kind.card')}
                    period={t('learn.reminder.cardPeriod')}
                />
                <Duty
                    icon="truck"
                    subject={t('files.kind.vehicle')}
                    period={t('learn.reminder.vehiclePeriod')}
                />
            </View>
            <View className="bg-soon/10 flex-row items-center gap-2.5 rounded-sm px-3 py-2">
                {!hasLargeText() && (
                    <Icon name="triangle-alert" size={18} color="soon" />
                )}
                <Prose variant="label" tone="soon" className="flex-1">
                    {t('learn.reminder.penalty')}
                </Prose>
            </View>
        </Card>
    );
}
