export { useEventsTab } from './use-events-tab';
