import { View } from 'react-native';
import {
    QueryState,
    Screen,
    Spinner,
    useFormat,
    useIsCramped,
    useIsRoomy,
} from '../design-system';
import { RangePicker } from './range-picker';
import { useView } from './use-view';
import { paramsFromView } from './view-params';

/**
 * The screen around any analysis: its title, its dates and the states of its `query`.
 * `children({ query, header, tab, namesZone, onChange })` draws the list, with `header` on top.
 */
export function AnalysisFrame({
    query,
    params,
    setParams,
    title,
    eyebrow,
    onBack,
    action,
    header,
    children,
}) {
    const { view, timeZone } = useView(params);
    const format = useFormat(timeZone);
    const { from, to } = view.from ? view : (query.data ?? {});

    const onChange = (changes) =>
        setParams(paramsFromView({ ...view, ...changes }));

    const hasFailed = query.isError && !query.data;
    const fitsTwoButtons = useIsRoomy();
    const isHeaderFull = useIsCramped() || (action && !fitsTwoButtons);
    const isPickerInBody = Boolean(isHeaderFull && query.data);
    const picker = from && (
        <RangePicker
            isUtc={view.isUtc}
            onChange={onChange}
            range={{ from, to }}
            report={query.data}
            timeZone={timeZone}
        />
    );
    const actions = (
        <>
            {!isPickerInBody && picker}
            {action}
        </>
    );
    const headers = (
        <>
            {header}
            {isPickerInBody && picker}
        </>
    );

    return (
        <Screen
            action={actions}
            eyebrow={eyebrow ?? format.zoneName()}
            onBack={onBack}
            scroll={hasFailed}
            title={title}
            width="full"
        >
            {hasFailed && header}
            <QueryState query={query} timeZone={timeZone}>
                {() =>
                    children({
                        query,
                        header: headers,
                        tab: view.tab,
                        namesZone: eyebrow != null,
                        onChange,
                    })
                }
            </QueryState>
            {query.isPlaceholderData && (
                <View className="bg-page/60 absolute inset-0">
                    <Spinner />
                </View>
            )}
        </Screen>
    );
}
