export {
    answerGap,
    correctEntry,
    earliestStart,
    removeEntry,
    switchActivity,
} from './entries';
export { buildOutlook } from './outlook';
export { useSavedLog } from './store';
export { useOwnLogAlerts } from './use-alerts';
export { useOutlook } from './use-outlook';
