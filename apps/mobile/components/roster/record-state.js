import { QueryState, Screen } from '../design-system';

/** Stands in for a detail screen, with its way back, until the record is there. */
export function RecordState({ query, title, onBack }) {
    return (
        <Screen onBack={onBack} title={query.error && title}>
            <QueryState query={query} />
        </Screen>
    );
}
