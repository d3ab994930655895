import { routes } from '@tachomira/contract';
import { useMemo } from 'react';
import { useApiQuery } from '../../lib/api';
import { useLocalAnalysis } from '../../lib/own-timeline';
import { buildReport } from './report';

/** The query for a driver's or a file's analysis, with the screen's report as its data. */
export function useAnalysis(
    { driverId, fileId, uploadId },
    { from, to, isUtc, cardNumber },
) {
    const fromServer = useApiQuery(
        fileId ? routes.getFileAnalysis : routes.getDriverAnalysis,
        {
            params: { id: fileId ?? driverId },
            query: { from, to, cardNumber, tz: isUtc ? 'UTC' : undefined },
        },
        { keepPrevious: true, enabled: !uploadId },
    );
    const query = useLocalAnalysis(fromServer, {
        driverId,
        uploadId,
        from,
        to,
        isUtc,
    });
    const analysis = query.data;
    const report = useMemo(() => analysis && buildReport(analysis), [analysis]);

    return { ...query, data: report };
}
