// A strict driver card at APDU level (Appendix 2), over an image from
// dev/writer. It knows nothing of the downloader.
import { fromHex, toHex } from '@exodus/bytes/hex.js';

const APPLICATIONS = { ff544143484f: 1, ff534d524454: 2 };
const CARD_DOWNLOAD = 0x050e;
const VU_CONFIGURATION = 0x0540;
const SMART_CARD_ATR = '3b9f96c00a31fe45435431690b010001000000000000000d';

const answer = (status, data = []) =>
    Uint8Array.of(...data, status >> 8, status & 0xff);

/** How cards in the field answer a read past the end, given what is left. */
export const END_OF_FILE_STYLES = {
    noHint: (left) => answer(left.length > 0 ? 0x6700 : 0x6b00),
    alwaysWrongLength: () => answer(0x6700),
    alwaysPastEnd: () => answer(0x6b00),
    exactLength: (left) => answer(0x6c00 + left.length),
    shortData: (left) => answer(0x6282, left),
    wrongParameters: (left) => answer(left.length > 0 ? 0x6700 : 0x6a86),
};

/** With `responseChunk`, data comes only through GET RESPONSE, that much at a time. */
export function createSimulatedCard(
    image,
    { atr = SMART_CARD_ATR, endOfFile = 'noHint', responseChunk } = {},
) {
    const commands = [];
    const writes = [];
    let application, fileId, hashed, unsent;

    const files = () => application?.files ?? image.master;

    function select({ p1, p2, p3, data }) {
        if (p2 !== 0x0c || data.length !== p3) {
            return answer(p2 === 0x0c ? 0x6700 : 0x6a86);
        }
        if (p1 === 0x04) {
            const found = image.applications.find(
                (each) => each.application === APPLICATIONS[toHex(data)],
            );

            if (found) {
                [application, fileId, hashed] = [found, null, null];
            }

            return answer(found ? 0x9000 : 0x6a82);
        }

        const id = (data[0] << 8) | data[1];

        if (p1 !== 0x02 || !files().has(id)) {
            return answer(p1 === 0x02 ? 0x6a82 : 0x6a86);
        }
        fileId = id;

        return answer(0x9000);
    }

    function readBinary({ p1, p2, p3 }) {
        if (!fileId || fileId === VU_CONFIGURATION) {
            return answer(fileId ? 0x6982 : 0x6986);
        }
        if (p1 >= 0x80) {
            return answer(0x6a82);
        }

        const offset = (p1 << 8) | p2;
        const data = files()
            .get(fileId)
            .subarray(offset, offset + (p3 || 256));

        return data.length < (p3 || 256)
            ? END_OF_FILE_STYLES[endOfFile](data)
            : offer(data);
    }

    function updateBinary({ p1, p2, data }) {
        if (fileId !== CARD_DOWNLOAD || p1 || p2 || data.length !== 4) {
            return answer(0x6982);
        }
        writes.push({
            application: application.application,
            date: new Date(parseInt(toHex(data), 16) * 1000),
        });

        return answer(0x9000);
    }

    function hashFile({ p1, p2 }) {
        if (p1 !== 0x90 || p2 !== 0x00) {
            return answer(0x6a86);
        }
        hashed = application && files().get(fileId);

        return answer(hashed ? 0x9000 : 0x6986);
    }

    function computeSignature({ p1, p2, p3 }) {
        if (p1 !== 0x9e || p2 !== 0x9a || !hashed) {
            return answer(hashed ? 0x6a86 : 0x6985);
        }

        const signature = application.sign(hashed);

        return p3 === signature.length ? offer(signature) : answer(0x6700);
    }

    function offer(data) {
        if (!responseChunk) {
            return answer(0x9000, data);
        }
        unsent = data;

        return getResponse({ p3: 0 });
    }

    function getResponse({ p3 }) {
        const data = unsent.subarray(0, p3);

        unsent = unsent.subarray(p3);
        const next = Math.min(unsent.length, responseChunk);

        return answer(next > 0 ? 0x6100 + next : 0x9000, data);
    }

    const instructions = {
        '00a4': select,
        '00b0': readBinary,
        '00d6': updateBinary,
        '802a': hashFile,
        '002a': computeSignature,
        '00c0': getResponse,
    };

    return {
        atr: fromHex(atr),
        commands,
        writes,

        reset() {
            application = fileId = hashed = null;
        },

        transmit(apdu) {
            const [, , p1, p2, p3] = apdu;
            const run = instructions[toHex(apdu.subarray(0, 2))];

            commands.push(toHex(apdu));

            return (
                run?.({ p1, p2, p3, data: apdu.subarray(5) }) ?? answer(0x6d00)
            );
        },
    };
}
