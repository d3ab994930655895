import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { errorMessage, useApiList } from '../../lib/api';
import { Banner, Button, Spinner } from '../design-system';
import { Remark } from './remark';

export function Comments({ infraction, timeZone }) {
    const { t } = useTranslation();
    const comments = useApiList(routes.listComments, {
        params: { id: infraction.id },
    });

    if (!comments.data) {
        if (!infraction.commentCount) return null;
        return comments.error ? (
            <Banner tone="soon">{errorMessage(comments.error, t)}</Banner>
        ) : (
            <Spinner />
        );
    }
    return (
        <>
            {comments.items.map((comment) => (
                <Remark key={comment.id} remark={comment} timeZone={timeZone} />
            ))}
            {comments.hasNextPage && (
                <Button
                    loading={comments.isFetchingNextPage}
                    onPress={comments.loadMore}
                    size="sm"
                    variant="ghost"
                >
                    {t('analysis.comments.more')}
                </Button>
            )}
        </>
    );
}
