export { readCardType, smartGeneration } from './card/application-id.js';
export { joinCardFiles, readCardBlocks } from './card/blocks.js';
export { FILE_IDS, MASTER_FILES, listCardFiles } from './card/files.js';
export { DECODER_VERSION, decodeFile } from './decode-file.js';
export { detectKind } from './detect-kind.js';
export { DecodeError, ERROR_CODES, WARNING_CODES } from './errors.js';
export { cardKey, isSameCard } from './same-card.js';
export { concatBytes } from './types/bytes.js';
export {
    CURVES,
    eccCertificateSize,
    readEccCertificate,
} from './types/ecc-certificate.js';
export { EVENT_TYPES, eventType } from './types/event.js';
export { CARD_TYPES } from './types/full-card-number.js';
export { NATIONS } from './types/nation.js';
