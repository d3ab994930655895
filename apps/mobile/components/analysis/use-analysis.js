import { routes } from '@tachomira/contract';
import { useMemo } from 'react';
import { useApiQuery } from '../../lib/api';
import { useLocalAnalysis } from '../../lib/own-timeline';
import { buildReport } from './report';
import { useView } from './use-view';

/** The query for a driver's or a file's analysis, with the screen's report as its data. */
export function useAnalysis({ driverId, fileId, uploadId }, params) {
    const { view, days, timeZone } = useView(params);
    const fromServer = useApiQuery(
        fileId ? routes.getFileAnalysis : routes.getDriverAnalysis,
        {
            params: { id: fileId ?? driverId },
            query: { ...days, cardNumber: view.cardNumber },
        },
        { keepPrevious: true, enabled: !uploadId },
    );
    const query = useLocalAnalysis(fromServer, {
        driverId,
        uploadId,
        from: view.from,
        to: view.to,
        timeZone,
    });
    const analysis = query.data;
    const report = useMemo(() => analysis && buildReport(analysis), [analysis]);

    return { ...query, data: report };
}
