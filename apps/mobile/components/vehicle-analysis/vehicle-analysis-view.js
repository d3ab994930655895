import { routes } from '@tachomira/contract';
import { useApiQuery } from '../../lib/api';
import { AnalysisFrame, useView } from '../analysis';
import { useEventsTab } from '../events';
import { VehicleBody } from './vehicle-body';
import { buildVehicleReport } from './vehicle-report';

/** A whole screen with a vehicle's analysis. It takes the props of AnalysisView, and needs the vehicle's id as `key`. */
export function VehicleAnalysisView({ vehicleId, extraTabs, ...frame }) {
    const { days } = useView(frame.params);
    const eventsTab = useEventsTab({ vehicleId }, frame.params);
    const query = useApiQuery(
        routes.getVehicleAnalysis,
        { params: { id: vehicleId }, query: days },
        { keepPrevious: true, select: buildVehicleReport },
    );

    return (
        <AnalysisFrame query={query} {...frame}>
            {(body) => (
                <VehicleBody
                    extraTabs={[eventsTab, ...extraTabs]}
                    vehicleId={vehicleId}
                    {...body}
                />
            )}
        </AnalysisFrame>
    );
}
