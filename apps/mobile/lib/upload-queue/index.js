export {
    discardUploadsOf,
    queueRead,
    resendUpload,
    sendFile,
    sendFiles,
} from './actions';
export { readBytes } from './file-store';
export {
    useIsQueueRestored,
    useIsSending,
    useUploadQueue,
    useUploads,
} from './hooks';
export { onDelivery, retryUploads } from './sender';
export { removeUpload as discardUpload } from './store';
