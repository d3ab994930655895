import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import {
    Button,
    IconButton,
    Screen,
    SplitView,
    useIsCramped,
    useIsWide,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { useFirstRow } from '../navigation/use-first-row';
import { useSelection } from '../navigation/use-selection';
import { RosterList } from './roster-list';
import { useRoster } from './use-roster';

function AddButton({ label, onPress }) {
    return useIsCramped() ? (
        <IconButton
            icon="plus"
            label={label}
            onPress={onPress}
            variant="primary"
        />
    ) : (
        <Button icon="plus" onPress={onPress} size="sm">
            {label}
        </Button>
    );
}

/**
 * The Fleet and Vehicles tabs: a list, with the chosen record beside it where there is room.
 * `kind` says what is listed, and `footer` stays under the list.
 */
export function Roster({ kind, footer, route: { params = {} }, navigation }) {
    const { area, screen, idParam, paramsFor, AddSheet, Detail } = kind;
    const { t } = useTranslation();
    const { company } = useMembership();
    const { id: selectedId, select, onBack } = useSelection(screen, idParam);
    const isWide = useIsWide();
    const format = useCompanyFormat();
    const roster = useRoster(kind.listRoute, params.filter, {
        enabled: isWide || !selectedId,
    });

    function show({ id }, detailParams) {
        const { tab, from, to } = params;
        select(id, { tab, from, to, ...detailParams });
    }

    const onOpen = (record) =>
        show(record, paramsFor?.[roster.filter]?.(record, format));
    useFirstRow({ list: roster.list, selectedId, onOpen });

    const list = (
        <Screen
            action={
                <AddButton
                    label={t(`${area}.add`)}
                    onPress={() => navigation.setParams({ sheet: 'add' })}
                />
            }
            eyebrow={company.name}
            footer={footer}
            scroll={false}
            title={t(`common.tabs.${area}`)}
        >
            <RosterList
                kind={kind}
                onFilter={(filter) => navigation.setParams({ filter })}
                onOpen={onOpen}
                roster={roster}
                selectedId={selectedId}
            />
        </Screen>
    );

    const detail = selectedId ? (
        <Detail
            key={selectedId}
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
