import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { errorMessage, useApiMutation } from '../../lib/api';
import { Banner, Button, ButtonRow } from '../design-system';

/** What a manager does with an infraction: comment on it, and mark it as reviewed or open it again. */
export function ReviewButtons({ infraction: { id, reviewedAt }, onComment }) {
    const { t } = useTranslation();
    const review = useApiMutation(routes.reviewInfractions);

    return (
        <>
            {review.error && (
                <Banner tone="bad">{errorMessage(review.error, t)}</Banner>
            )}
            <ButtonRow>
                <Button onPress={onComment} variant="secondary">
                    {t('analysis.comments.add')}
                </Button>
                <Button
                    loading={review.isPending}
                    onPress={() =>
                        review.mutate({
                            body: { ids: [id], reviewed: !reviewedAt },
                        })
                    }
                    variant={reviewedAt ? 'secondary' : 'primary'}
                >
                    {reviewedAt
                        ? t('analysis.review.reopen')
                        : t('analysis.review.mark')}
                </Button>
            </ButtonRow>
        </>
    );
}
