import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../lib/session';
import { QueryState, Screen, Spinner, useFormat } from '../design-system';
import { AnalysisBody } from './analysis-body';
import { FileHeader } from './file-header';
import { RangePicker } from './range-picker';
import { useAnalysis } from './use-analysis';
import { paramsFromView, viewFromParams } from './view-params';

function Analysis({
    driverId,
    fileId,
    uploadId,
    title,
    eyebrow,
    onBack,
    action,
    header,
    extraTabs = [],
    params,
    setParams,
}) {
    const { t } = useTranslation();
    const { company, driverId: ownId } = useMembership();
    const view = viewFromParams(params);
    const timeZone = view.isUtc ? 'UTC' : company.timeZone;
    const format = useFormat(timeZone);
    const query = useAnalysis({ driverId, fileId, uploadId }, view);
    const { from, to } = view.from ? view : (query.data ?? {});
    const colleague =
        (uploadId || (driverId && driverId !== ownId)) && query.data?.name;

    const change = (changes) =>
        setParams(paramsFromView({ ...view, ...changes }));

    const actions = (
        <>
            {from && (
                <RangePicker
                    isUtc={view.isUtc}
                    onChange={change}
                    range={{ from, to }}
                    report={query.data}
                    timeZone={timeZone}
                />
            )}
            {action}
        </>
    );
    const headers = (
        <>
            {header}
            {fileId && (
                <FileHeader
                    cardNumber={view.cardNumber}
                    fileId={fileId}
                    onChange={change}
                />
            )}
        </>
    );

    return (
        <Screen
            action={actions}
            eyebrow={eyebrow ?? format.zoneName()}
            onBack={onBack}
            scroll={false}
            title={title || colleague || t('analysis.title')}
            width="full"
        >
            <QueryState query={query}>
                {() => (
                    <AnalysisBody
                        extraTabs={extraTabs}
                        header={headers}
                        isFile={Boolean(fileId)}
                        namesZone={eyebrow != null}
                        onChange={change}
                        query={query}
                        tab={view.tab}
                    />
                )}
            </QueryState>
            {query.isPlaceholderData && (
                <View className="bg-page/60 absolute inset-0">
                    <Spinner />
                </View>
            )}
        </Screen>
    );
}

/**
 * A whole screen with the analysis of a driver or of one file. `header` shows above the totals,
 * and `extraTabs` are `{ value, label, count, render({ range, timeZone }) }`. What the user has
 * chosen is kept in the screen's `params`: `{ tab, from, to, tz, cardNumber }`.
 */
export function AnalysisView(props) {
    // Nothing of one driver may stay on screen under another's name.
    return (
        <Analysis
            key={`${props.driverId} ${props.fileId} ${props.uploadId}`}
            {...props}
        />
    );
}
