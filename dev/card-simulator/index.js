export { createSimulatedCard, END_OF_FILE_STYLES } from './card.js';
export { createSimulatedReader } from './reader.js';
export { READER_MODELS } from './reader-models.js';
export { fewestCommands } from './fewest-commands.js';
export { imageFromDownload } from './image-from-download.js';
