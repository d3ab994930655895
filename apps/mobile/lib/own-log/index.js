export {
    answerGap,
    correctEntry,
    earliestStart,
    removeEntry,
    switchActivity,
} from './entries';
export { useSavedLog } from './store';
export { useOwnLogAlerts } from './use-alerts';
export { useOutlook } from './use-outlook';
