import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../design-system';

function Duty({ period, subject }) {
    return (
        <View accessible className="min-w-32 flex-1">
            <Text variant="heading">{period}</Text>
            <Text variant="caption">{subject}</Text>
        </View>
    );
}

export function LegalReminder() {
    const { t } = useTranslation();

    return (
        <Card tone="soon" title={t('learn.reminder.title')}>
            <View className="flex-row flex-wrap gap-2.5">
                <Duty
                    period={t('learn.reminder.cardPeriod')}
                    subject={t('learn.reminder.card')}
                />
                <Duty
                    period={t('learn.reminder.vehiclePeriod')}
                    subject={t('learn.reminder.vehicle')}
                />
            </View>
            <View className="flex-row items-center gap-2">
                <Icon name="triangle-alert" size={16} color="soon" />
                <Text variant="label" tone="soon" className="flex-1">
                    {t('learn.reminder.penalty')}
                </Text>
            </View>
        </Card>
    );
}
