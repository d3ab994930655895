import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useFormat } from '../design-system';

export function ReviewStatus({
    infraction: { reviewedAt, reviewerName },
    timeZone,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    if (!reviewedAt) return null;

    return (
        <View className="flex-row items-center gap-2 pb-1" role="status">
            <Icon color="ok" name="circle-check" size={18} />
            <Text className="flex-1" tone="ok" variant="caption">
                {t('analysis.review.by', {
                    name: reviewerName || t('analysis.formerMember'),
                    date: format.date(reviewedAt),
                })}
            </Text>
        </View>
    );
}
