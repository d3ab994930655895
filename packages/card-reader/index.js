export { downloadCard } from './card/download-card.js';
export { markDownloaded } from './card/mark-downloaded.js';
export { createCcidReader } from './ccid/reader.js';
export { CardReaderError, READER_ERRORS } from './errors.js';
