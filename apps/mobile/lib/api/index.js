export { ApiProvider } from './api-provider';
export { callApi } from './client';
export { ApiError, errorMessage } from './errors';
export { fetchQuery, useApiList, useApiMutation, useApiQuery } from './hooks';
export {
    refreshAfterDeleting,
    refreshQueries,
    refreshStaleSession,
} from './query-client';
export { downloadFile, uploadFile } from './transfer';
