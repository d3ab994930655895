import { useState } from 'react';
import { SplitView, useIsWide } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { useFirstRow } from '../navigation/use-first-row';
import { useSelection } from '../navigation/use-selection';
import { RosterDetail } from './roster-detail';
import { RosterList } from './roster-list';
import { RosterScreen } from './roster-screen';
import { ALL, useRoster } from './use-roster';

/** The Fleet and Vehicles tabs: a list of one `kind`, with the chosen record beside it where there is room. */
export function Roster({ kind, route: { params = {} }, navigation }) {
    const { area, screen, idParam, paramsFor, AddSheet } = kind;
    const { id: selectedId, select, onBack } = useSelection(screen, idParam);
    const isWide = useIsWide();
    const format = useCompanyFormat();
    const roster = useRoster(kind.listRoute, params.filter, {
        enabled: isWide || !selectedId,
    });
    // Another filter is another pile of work: it opens on its first row, unless the manager is quicker.
    const [newFilter, setNewFilter] = useState(null);
    const startsOver = newFilter === roster.filter;

    function onFilter(filter) {
        setNewFilter(filter);
        navigation.setParams({ filter: filter === ALL ? undefined : filter });
    }

    function setParams(changes) {
        setNewFilter(null);
        navigation.setParams(changes);
    }

    function show({ id }, detailParams) {
        const { tab, from, to } = startsOver ? {} : params;
        setNewFilter(null);
        select(id, { tab, from, to, ...detailParams });
    }

    const onOpen = (record) =>
        show(record, paramsFor?.[roster.filter]?.(record, format));

    useFirstRow({
        list: roster.list,
        selectedId: !startsOver && selectedId,
        onOpen,
    });

    const list = (
        <RosterScreen
            area={area}
            hasRecords={roster.hasRecords}
            onAdd={() => setParams({ sheet: 'add' })}
        >
            <RosterList
                kind={kind}
                onFilter={onFilter}
                onOpen={onOpen}
                roster={roster}
                selectedId={selectedId}
            />
        </RosterScreen>
    );
    const detail = selectedId ? (
        <RosterDetail
            id={selectedId}
            key={selectedId}
            kind={kind}
            list={roster.list}
            onBack={onBack}
            params={params}
            setParams={setParams}
        />
    ) : null;

    return (
        <>
            {roster.isEmpty && !detail ? (
                list
            ) : (
                <SplitView detail={detail} list={list} />
            )}
            {params.sheet === 'add' && (
                <AddSheet
                    onAdded={show}
                    onClose={() => setParams({ sheet: undefined })}
                />
            )}
        </>
    );
}
