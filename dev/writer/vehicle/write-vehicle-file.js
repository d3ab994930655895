import { join, uint } from '../fields.js';
import { eccChain, rsaChain } from '../keys/index.js';
import { describeVehicle } from './describe-vehicle.js';
import {
    certificateParts,
    dailyParts,
    eventParts,
    overviewParts,
    speedParts,
    technicalParts,
} from './parts.js';

const BLOCK_START = 0x76;
const SIGNATURE = 0x08;
const VERSION_BLOCK = join(BLOCK_START, 0x00, 1, 1);

/** The TREPs of the overview, a day, events, speed and technical data. */
const TREPS = {
    1: [0x01, 0x02, 0x03, 0x04, 0x05],
    '2v1': [0x21, 0x22, 0x23, 0x24, 0x25],
    '2v2': [0x31, 0x32, 0x33, 0x24, 0x35],
};

function writePart({ type, countSize, size, data }, isSmart) {
    const count = data.length / size;
    if (isSmart) return [type, uint(2, size), uint(2, count), data];
    return countSize ? [uint(countSize, count), data] : data;
}

/** The bytes of each block of a vehicle unit download, in the usual order. */
export function listVehicleBlocks(options) {
    const vehicle = describeVehicle(options);
    const { generation, isSmart, role, curve, signed } = vehicle;
    // A block cannot do without a signature, so an unknown root stands for none.
    const chain = isSmart
        ? eccChain(role, curve, !signed)
        : rsaChain(role, !signed);
    const write = (parts) =>
        join(parts.map((part) => writePart(part, isSmart)));

    function block(trep, parts, certificates = []) {
        const content = write(parts);
        const data = chain.sign(content);
        const signature = { type: SIGNATURE, size: data.length, data };
        return join(
            BLOCK_START,
            trep,
            write(certificates),
            content,
            write([signature]),
        );
    }

    const [overview, day, events, speed, technical] = TREPS[generation];
    return [
        ...(generation === '2v2' ? [VERSION_BLOCK] : []),
        block(overview, overviewParts(vehicle), certificateParts(chain)),
        ...dailyParts(vehicle).map((parts) => block(day, parts)),
        block(events, eventParts(vehicle)),
        block(speed, speedParts(vehicle)),
        block(technical, technicalParts(vehicle)),
    ];
}

/**
 * A vehicle unit download. `drivers` are card holders with their `activities`
 * and `slot`, and `withoutCard` is what happened with the driver slot empty.
 * The other options have the shapes that decodeFile gives.
 */
export const writeVehicleFile = (options) =>
    new Uint8Array(join(listVehicleBlocks(options)));
