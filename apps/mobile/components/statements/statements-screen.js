import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { useSearch } from '../../lib/use-search';
import { rangeProblem } from '../analysis/ranges';
import {
    CardList,
    EmptyState,
    joinFacts,
    QueryState,
    Screen,
    SearchField,
    SegmentedControl,
    useFormat,
} from '../design-system';
import { DownloadButton } from '../exports/download-button';
import { useSubjectName } from '../exports/use-inspection';
import { StatementRow } from './statement-row';

/** The `waiting` that each filter asks the server for. */
const FILTERS = { all: undefined, waiting: true, answered: false };

function NoStatements({ isSearched, filter }) {
    const { t } = useTranslation();
    if (isSearched)
        return (
            <EmptyState
                icon="search"
                title={t('common.noMatches')}
                tone="neutral"
            />
        );

    return (
        <EmptyState
            icon="signature"
            message={filter === 'all' && t('statements.empty.message')}
            title={t(`statements.empty.${filter}`)}
            tone="neutral"
        />
    );
}

/** A driver's own statements, or those of a period on Inspection, which can be searched and printed. */
export default function StatementsScreen({
    route: { params = {} },
    navigation,
}) {
    const { t } = useTranslation();
    const format = useFormat();
    const { isManager, driverId: ownId } = useMembership();
    const { search, setSearch, q } = useSearch();

    const driverId = isManager ? params.driverId : ownId;
    const filter = Object.hasOwn(FILTERS, params.filter)
        ? params.filter
        : 'all';
    const period = rangeProblem(params)
        ? null
        : { from: params.from, to: params.to };
    const query = { driverId, ...period, waiting: FILTERS[filter], q };
    const list = useApiList(routes.listStatements, { query });
    const name = useSubjectName({ driverId });

    const download = period && list.items.length > 0 && (
        <DownloadButton request={{ kind: 'statements', ...query }}>
            {t('statements.download')}
        </DownloadButton>
    );
    const filters = !driverId && (
        <>
            <SearchField
                onChangeText={setSearch}
                placeholder={t('statements.search')}
                value={search}
            />
            <SegmentedControl
                kind="choice"
                label={t('common.show')}
                onChange={(chosen) => navigation.setParams({ filter: chosen })}
                options={Object.keys(FILTERS).map((value) => ({
                    value,
                    label: t(`statements.filters.${value}`),
                }))}
                value={filter}
            />
        </>
    );

    return (
        <Screen
            eyebrow={joinFacts(
                name,
                period && format.range(period.from, period.to),
            )}
            footer={download}
            onBack={navigation.goBack}
            scroll={false}
            title={t('statements.list')}
        >
            {filters}
            <QueryState query={list}>
                {() => (
                    <CardList
                        empty={
                            <NoStatements
                                filter={filter}
                                isSearched={Boolean(q)}
                            />
                        }
                        items={list.items}
                        query={list}
                        renderItem={(statement) => (
                            <StatementRow
                                namesDriver={!driverId}
                                statement={statement}
                            />
                        )}
                    />
                )}
            </QueryState>
        </Screen>
    );
}
