import { useTranslation } from 'react-i18next';
import { Button } from './button';

/** Fetches the next page of a list that sits inside something else that scrolls. */
export function ShowMore({ list }) {
    const { t } = useTranslation();
    if (!list.hasNextPage) return null;

    return (
        <Button
            loading={list.isFetchingNextPage}
            onPress={list.loadMore}
            variant="secondary"
        >
            {t('common.showMore')}
        </Button>
    );
}
