export { VehicleAnalysisView } from './vehicle-analysis-view';
