import { useTranslation } from 'react-i18next';
import { errorMessage, useApiMutation } from '../../lib/api';
import { Banner, toast } from '../design-system';

/** Marks a driver who left or a deleted vehicle, and brings it back through `route`. */
export function RetiredBanner({ route, id, name, title }) {
    const { t } = useTranslation();
    const restore = useApiMutation(route, {
        onSuccess: () => toast(t('fleet.restore.done', { name })),
    });
    const action = {
        label: t('fleet.restore.action'),
        loading: restore.isPending,
        onPress: () => restore.mutate({ params: { id } }),
    };

    return (
        <Banner
            action={action}
            icon="archive"
            title={title}
            tone={restore.error ? 'bad' : 'neutral'}
        >
            {restore.error
                ? errorMessage(restore.error, t)
                : t('fleet.restore.text')}
        </Banner>
    );
}
