import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { Banner, Button, Icon, Text, useFormat } from '../design-system';

/** Who reviewed an infraction. A manager can mark it, or open it again. */
export function ReviewStatus({
    infraction: { id, reviewedAt, reviewerName },
    timeZone,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const { isManager } = useMembership();
    const review = useApiMutation(routes.reviewInfractions);
    if (!isManager && !reviewedAt) return null;

    const look = reviewedAt
        ? { variant: 'ghost', size: 'sm' }
        : { variant: 'secondary', icon: 'check', className: 'grow' };

    return (
        <>
            {review.error && (
                <Banner tone="bad">{errorMessage(review.error, t)}</Banner>
            )}
            <View className="flex-row items-center gap-2">
                {reviewedAt && (
                    <>
                        <Icon color="ok" name="circle-check" size={18} />
                        <Text className="flex-1" tone="ok" variant="caption">
                            {t('analysis.review.by', {
                                name:
                                    reviewerName || t('analysis.formerMember'),
                                date: format.date(reviewedAt),
                            })}
                        </Text>
                    </>
                )}
                {isManager && (
                    <Button
                        {...look}
                        loading={review.isPending}
                        onPress={() =>
                            review.mutate({
                                body: { ids: [id], reviewed: !reviewedAt },
                            })
                        }
                    >
                        {reviewedAt
                            ? t('analysis.review.reopen')
                            : t('analysis.review.mark')}
                    </Button>
                )}
            </View>
        </>
    );
}
