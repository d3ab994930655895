import { cardRemoved, unreadable } from '../errors.js';
import { parseDescriptors, unsupportedReader } from './descriptor.js';
import { MESSAGE, request } from './messages.js';
import { chooseRate, DEFAULT_RATE, parseAtr, waitingTimeMs } from './timing.js';

const PROTOCOL_T0 = 0x00;
const PPS_START = 0xff;
const PPS_WITH_RATE = 0x10;
const APDU_HEADER_SIZE = 4;

/**
 * Ways to set the rate, tried in turn while the card stays mute: the fastest,
 * the default, and none at all.
 */
const RATE_PLANS = [
    (card, reader) => chooseRate(card.rate, reader),
    () => DEFAULT_RATE,
    () => null,
];

/**
 * Speaks USB CCID, at TPDU or APDU level, to a card under protocol T=0.
 *
 * `pipe.descriptors` holds the device's raw USB descriptors. `pipe.write(bytes)`
 * and `pipe.read(timeoutMs)` are its bulk endpoints; a read that times out
 * resolves to null.
 */
export function createCcidReader(pipe) {
    const reader = parseDescriptors(pipe.descriptors);
    let cardTimeMs = 0;
    let hasAnswered = false;

    /** Resolves to the reply, or to null if the reader reports a failure. */
    async function send(message) {
        const reply = await request(pipe, message, cardTimeMs);

        if (!reply.hasCard) {
            throw cardRemoved();
        }

        return reply.hasFailed ? null : reply;
    }

    const transfer = (data) => send({ type: MESSAGE.transferBlock, data });

    const hasCard = async () =>
        (await request(pipe, { type: MESSAGE.getSlotStatus })).hasCard;

    async function powerOff() {
        hasAnswered = false;
        await request(pipe, { type: MESSAGE.powerOff });
    }

    /** Resolves to the card's timing, or to null if it is mute. */
    async function reset() {
        for (const parameter of reader.voltages) {
            await powerOff();
            const reply = await send({ type: MESSAGE.powerOn, parameter });

            if (reply) {
                return parseAtr(reply.data);
            }
        }

        return null;
    }

    /** An echo accepts the rate, and a reply without it declines (TCS_21). */
    async function offerRate(rate) {
        const checksum = PPS_START ^ PPS_WITH_RATE ^ rate;
        const reply = await transfer([
            PPS_START,
            PPS_WITH_RATE,
            rate,
            checksum,
        ]);

        return reply && (reply.data[1] & PPS_WITH_RATE ? rate : DEFAULT_RATE);
    }

    async function setRate(wanted, { guardTime, waitingInteger }) {
        const needsPps = !reader.sendsPps && wanted !== DEFAULT_RATE;
        const rate = needsPps ? await offerRate(wanted) : wanted;

        return (
            rate &&
            send({
                type: MESSAGE.setParameters,
                parameter: PROTOCOL_T0,
                data: [rate, 0x00, guardTime, waitingInteger, 0x00],
            })
        );
    }

    /** A TPDU reader that chose T=1 would leave that protocol's blocks to us. */
    async function assertProtocolT0() {
        const reply = await send({ type: MESSAGE.getParameters });

        if (reply && reply.protocol !== PROTOCOL_T0) {
            throw unsupportedReader();
        }
    }

    /** Resets the card and resolves to whether it is ready for a command. */
    async function activate(plan) {
        const card = await reset();

        if (!card) {
            return false;
        }
        cardTimeMs = waitingTimeMs(card, reader);

        if (reader.negotiates) {
            if (reader.isTpdu) {
                await assertProtocolT0();
            }
            return true;
        }

        const rate = plan(card, reader);

        return rate === null || Boolean(await setRate(rate, card));
    }

    /** A wrong rate may show only now, when nothing is lost by a new reset. */
    async function transferFirst(command) {
        for (const plan of RATE_PLANS) {
            const reply = (await activate(plan)) && (await transfer(command));

            if (reply) {
                return reply;
            }
        }

        return null;
    }

    /** The first command powers the card up. */
    async function transmit(apdu) {
        // A T=0 header always has a fifth byte.
        const command =
            reader.isTpdu && apdu.length === APDU_HEADER_SIZE
                ? [...apdu, 0x00]
                : apdu;
        const reply = await (hasAnswered ? transfer : transferFirst)(command);

        if (!reply) {
            // A card on its way out loses contact before the slot notices.
            throw (await hasCard())
                ? unreadable('The card does not answer.', 'mute_card')
                : cardRemoved();
        }
        hasAnswered = true;

        return reply.data;
    }

    return { hasCard, transmit, powerOff };
}
