export { savedDrivers, useKeepDeliveredReads } from './saved-timelines';
export { useOwnTimeline } from './use-own-timeline';
export { useLocalAnalysis } from './use-local-analysis';
