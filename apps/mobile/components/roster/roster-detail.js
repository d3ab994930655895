import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { QueryState, Screen } from '../design-system';

/** Loads the chosen record for its `Detail`. Until it is there, an empty screen offers the way back. */
export function RosterDetail({
    kind: { recordRoute, noun, Detail },
    id,
    list,
    ...detail
}) {
    const { t } = useTranslation();
    // Its row holds enough to open it at once, and offline.
    const query = useApiQuery(
        recordRoute,
        { params: { id } },
        {
            initialData: () => list.items.find((record) => record.id === id),
            initialDataUpdatedAt: list.dataUpdatedAt,
            refetchOnMount: 'always',
        },
    );
    if (query.data) return <Detail record={query.data} {...detail} />;

    return (
        <Screen onBack={detail.onBack} title={query.error && t(noun)}>
            <QueryState query={query} />
        </Screen>
    );
}
