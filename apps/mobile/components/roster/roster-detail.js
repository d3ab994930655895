import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { QueryState, Screen } from '../design-system';

/** Loads the chosen record for its `Detail`. Until it is there, an empty screen offers the way back. */
export function RosterDetail({
    kind: { recordRoute, noun, Detail },
    id,
    ...detail
}) {
    const { t } = useTranslation();
    const query = useApiQuery(recordRoute, { params: { id } });
    if (query.data) return <Detail record={query.data} {...detail} />;

    return (
        <Screen onBack={detail.onBack} title={query.error && t(noun)}>
            <QueryState query={query} />
        </Screen>
    );
}
