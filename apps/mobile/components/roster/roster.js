import { useState } from 'react';
import { SplitView, useIsWide } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { useFirstRow } from '../navigation/use-first-row';
import { useSelection } from '../navigation/use-selection';
import { RosterDetail } from './roster-detail';
import { RosterList } from './roster-list';
import { RosterScreen } from './roster-screen';
import { useRoster } from './use-roster';

/** The Fleet and Vehicles tabs: a list of one `kind`, with the chosen record beside it where there is room. */
export function Roster({
    kind,
    sideAction,
    route: { params = {} },
    navigation,
}) {
    const { area, screen, idParam, paramsFor, AddSheet } = kind;
    const { id: selectedId, select, onBack } = useSelection(screen, idParam);
    const isWide = useIsWide();
    const format = useCompanyFormat();
    const roster = useRoster(kind.listRoute, params.filter, {
        enabled: isWide || !selectedId,
    });
    const [chosenUnder, setChosenUnder] = useState(roster.filter);

    function show({ id }, detailParams) {
        const { tab, from, to } = params;
        setChosenUnder(roster.filter);
        select(id, { tab, from, to, ...detailParams });
    }

    const onOpen = (record) =>
        show(record, paramsFor?.[roster.filter]?.(record, format));

    // Another filter is another pile of work, which starts at its first row.
    useFirstRow({
        list: roster.list,
        selectedId: chosenUnder === roster.filter && selectedId,
        onOpen,
    });

    const list = (
        <RosterScreen
            area={area}
            onAdd={() => navigation.setParams({ sheet: 'add' })}
            sideAction={roster.hasRecords && sideAction}
        >
            <RosterList
                kind={kind}
                onFilter={(filter) => navigation.setParams({ filter })}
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
            setParams={navigation.setParams}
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
                    onClose={() => navigation.setParams({ sheet: undefined })}
                />
            )}
        </>
    );
}
