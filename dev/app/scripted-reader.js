import { createCardReader } from '@tachomira/mobile/lib/card-reader/create-card-reader.js';
import { createUsbPort } from '@tachomira/mobile/lib/card-reader/usb-port.js';
import { SERVER_URL } from '@tachomira/mobile/lib/config.js';
import {
    createSimulatedCard,
    createSimulatedReader,
    imageFromDownload,
    READER_MODELS,
} from '../card-simulator/index.js';
import { useDevSettings } from './settings.js';

/** Each sets up the simulated hardware. The app's real code does the rest. */
export const SCENARIOS = {
    ready: { label: 'Your card is in the reader' },
    noReader: { label: 'No reader', device: { isPlugged: false } },
    noCard: { label: 'No card', device: { hasCard: false } },
    permissionDenied: {
        label: 'USB permission is denied once',
        device: { hasPermission: false, refusals: 1 },
    },
    cardRemoved: { label: 'The card is pulled out once', pulledAtCommand: 100 },
    unreadable: { label: 'The card is mute', quirks: { isMute: true } },
    colleague: {
        label: 'A colleague’s card',
        card: { cardNumber: 'DEMO000000009900', name: 'Test Colleague' },
    },
    companyCard: { label: 'A company card', card: { cardType: 'company' } },
};

/** Makes a read last a few seconds. */
const COMMANDS_PER_PAUSE = 10;
const PAUSE_MS = 40;
const PULLED_MS = 1000;

const lastFiles = new Map();

/** Fetches the card's contents, or with no connection gives the last ones. */
export async function loadCard() {
    const { holder, generation, scenario } = useDevSettings.getState();
    const card = { ...holder, generation, ...SCENARIOS[scenario].card };
    const key = [card.cardNumber, generation, card.cardType].join();
    const response = await fetch(
        `${SERVER_URL}/dev/card?${new URLSearchParams(card)}`,
    ).catch(() => null);

    if (response?.ok) {
        lastFiles.set(key, new Uint8Array(await response.arrayBuffer()));
    }

    return lastFiles.get(key) ?? new Uint8Array();
}

function plugIn({ scenario, model }) {
    const { device: state, quirks, pulledAtCommand } = SCENARIOS[scenario];
    const image = {};
    const card = createSimulatedCard(image);
    const device = createSimulatedReader(READER_MODELS[model], card, quirks);
    const port = createUsbPort(Object.assign(device, state));
    let commandCount = 0;

    const paced = (transmit) => async (apdu) => {
        commandCount += 1;
        if (commandCount % COMMANDS_PER_PAUSE === 0) {
            await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        }
        if (commandCount === pulledAtCommand) {
            device.hasCard = false;
            setTimeout(() => (device.hasCard = true), PULLED_MS);
        }

        return transmit(apdu);
    };

    return {
        ...port,
        async withCard(work) {
            Object.assign(image, imageFromDownload(await loadCard()));

            return port.withCard((transmit) => work(paced(transmit)));
        },
    };
}

const port = plugIn(useDevSettings.getState());

useDevSettings.subscribe((settings, before) => {
    if (
        settings.scenario !== before.scenario ||
        settings.model !== before.model
    ) {
        Object.assign(port, plugIn(settings));
    }
});

export const scriptedReader = createCardReader(port);
