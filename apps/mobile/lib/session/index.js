export * from './actions';
export { restoreSession } from './persistence';
export { useMembership, useSession } from './store';
