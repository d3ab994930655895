import { routes } from '@tachomira/contract';
import { useApiList, useApiQuery } from '../../lib/api';

const NEWEST_STATEMENTS = 3;

const useRecord = (route, id) =>
    useApiQuery(route, { params: { id } }, { enabled: Boolean(id) }).data;

/** The name of the driver or vehicle that the screen is narrowed to. */
export function useSubjectName({ driverId, vehicleId }) {
    const driver = useRecord(routes.getDriver, driverId);
    const vehicle = useRecord(routes.getVehicle, vehicleId);
    return driver?.fullName ?? vehicle?.plate;
}

/** All that the screen shows, in the form of one query, so that it loads and fails as one. */
export function useInspection(scope) {
    const { vehicleId, ...ofDrivers } = scope;
    const preview = useApiQuery(routes.previewOriginals, { query: scope });
    const missing = useApiList(
        routes.listMissingDays,
        { query: scope },
        { keepPrevious: false },
    );
    const counts = useApiQuery(
        routes.countStatements,
        { query: ofDrivers },
        { enabled: !vehicleId },
    );
    const newest = useApiQuery(
        routes.listStatements,
        { query: { ...ofDrivers, limit: NEWEST_STATEMENTS } },
        { enabled: !vehicleId },
    );

    const parts = vehicleId
        ? [preview, missing]
        : [preview, missing, counts, newest];
    const firstOf = (field) => parts.find((part) => part[field])?.[field];

    return {
        data: parts.every(({ data }) => data)
            ? {
                  preview: preview.data,
                  missing,
                  counts: counts.data,
                  newest: newest.data?.items,
              }
            : undefined,
        error: firstOf('error'),
        asOf: firstOf('asOf'),
        isFetching: firstOf('isFetching'),
        refetch: () => parts.forEach((part) => part.refetch()),
    };
}
