import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../lib/api';
import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';
import { useFormat } from './use-format';

/** Dates the saved data that shows while the server cannot be reached, in the screen's `timeZone`. */
export function AsOfBanner({ query, timeZone }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    if (!query.asOf) return null;
    const time = format.dateTime(new Date(query.asOf));
    const isOffline = query.error?.isUnreachable ?? true;

    return (
        <Banner icon={isOffline ? 'wifi-off' : undefined} tone="soon">
            {isOffline
                ? t('common.asOf', { time })
                : t('common.notRefreshed', { time })}
        </Banner>
    );
}

function LoadFailure({ query: { error, isFetching, refetch } }) {
    const { t } = useTranslation();
    if (error.isRefusal) {
        return (
            <EmptyState
                icon="search"
                message={errorMessage(error, t)}
                title={t('common.notAvailable')}
                tone="neutral"
            />
        );
    }

    return (
        <EmptyState
            icon={error.isUnreachable ? 'wifi-off' : 'circle-alert'}
            message={errorMessage(error, t)}
            title={t('common.loadFailed')}
            tone={error.isUnreachable ? 'soon' : 'bad'}
        >
            <Button
                icon="refresh-cw"
                loading={isFetching}
                onPress={refetch}
                variant="secondary"
            >
                {t('common.retry')}
            </Button>
        </EmptyState>
    );
}

/** The loading, error and offline states of a query. `children(data)` draws the rest. */
export function QueryState({ query, timeZone, children }) {
    if (query.data === undefined) {
        return query.error ? <LoadFailure query={query} /> : <Spinner />;
    }
    return (
        <>
            <AsOfBanner query={query} timeZone={timeZone} />
            {children(query.data)}
        </>
    );
}
