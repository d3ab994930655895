// Makes tachograph files for tests, benchmarks and the demo. It runs on Node only.
export {
    createCardImage,
    listCardBlocks,
    writeCardFile,
} from './card/write-card-file.js';
export { TEST_ROOTS } from './keys/index.js';
export { tamper } from './tamper.js';
export { timeline, toMinutes } from './timeline.js';
export {
    listVehicleBlocks,
    writeVehicleFile,
} from './vehicle/write-vehicle-file.js';
