import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { AnalysisBody } from './analysis-body';
import { AnalysisFrame } from './analysis-frame';
import { FileHeader } from './file-header';
import { useAnalysis } from './use-analysis';

function Analysis({
    driverId,
    fileId,
    uploadId,
    title,
    extraTabs = [],
    infractionsNotice,
    ...frame
}) {
    const { t } = useTranslation();
    const { driverId: ownId } = useMembership();
    const query = useAnalysis({ driverId, fileId, uploadId }, frame.params);
    const colleague =
        (uploadId || (driverId && driverId !== ownId)) && query.data?.name;

    return (
        <AnalysisFrame
            query={query}
            title={title || colleague || t('analysis.title')}
            {...frame}
        >
            {({ header, ...body }) => (
                <AnalysisBody
                    extraTabs={extraTabs}
                    header={
                        <>
                            {header}
                            {fileId && (
                                <FileHeader
                                    cardNumber={frame.params.cardNumber}
                                    fileId={fileId}
                                    onChange={body.onChange}
                                />
                            )}
                        </>
                    }
                    infractionsNotice={infractionsNotice}
                    isFile={Boolean(fileId)}
                    {...body}
                />
            )}
        </AnalysisFrame>
    );
}

/**
 * A whole screen with the analysis of a driver or of one file. `header` shows above the totals,
 * `infractionsNotice` above the infractions, and `extraTabs` are TabbedList's. What the user has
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
