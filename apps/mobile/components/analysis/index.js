export { AnalysisView } from './analysis-view';
export { GapRow } from './gap-row';
export { RangePicker } from './range-picker';
