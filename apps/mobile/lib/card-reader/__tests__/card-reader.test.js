import {
    createSimulatedCard,
    createSimulatedReader,
    READER_MODELS,
} from '@tachomira/dev/card-simulator/index.js';
import { createCardImage, writeCardFile } from '@tachomira/dev/writer/index.js';

const image = createCardImage();

/** The Swift module's functions, over a simulated card. */
function createSmartCardModule(card) {
    const ensureCard = () => {
        if (!native.isPlugged || !native.hasCard) {
            throw new Error('TKErrorDomain error -7');
        }
    };
    const native = {
        isPlugged: true,
        isOpen: false,
        hasCard: true,
        findReader: async () =>
            native.isPlugged
                ? {
                      name: 'ACR39U',
                      hasPermission: true,
                      hasCard: native.hasCard,
                  }
                : null,
        async open() {
            ensureCard();
            card.reset();
            native.isOpen = true;
        },
        async transmit(apdu) {
            ensureCard();

            return card.transmit(apdu);
        },
        async close() {
            native.isOpen = false;
        },
    };

    return native;
}

const MODULES = {
    android: (card) => createSimulatedReader(READER_MODELS.tpduWithPps, card),
    ios: createSmartCardModule,
};

/** The production CardReader, as it loads on a platform with this native module. */
function load(platform, native) {
    jest.resetModules();
    jest.doMock('../../../modules/card-reader', () => ({
        nativeCardReader: native,
    }));
    require('react-native').Platform.OS = platform;

    return require('..').usbCardReader;
}

function setUp(platform) {
    const card = createSimulatedCard(image);
    const native = MODULES[platform](card);

    return { card, native, reader: load(platform, native), store: jest.fn() };
}

describe.each(['android', 'ios'])('on %s', (platform) => {
    test('the reader and its card are detected', async () => {
        const { reader, native } = setUp(platform);

        expect(await reader.detect()).toEqual({
            name: 'ACR39U',
            hasPermission: true,
            hasCard: true,
        });

        native.hasCard = false;
        await expect(reader.readCard()).rejects.toMatchObject({
            code: 'CardRemoved',
            reason: 'no_card',
        });

        native.isPlugged = false;
        expect(await reader.detect()).toBeNull();
        await expect(reader.readCard()).rejects.toMatchObject({
            code: 'NoReader',
        });
    });

    test('the card is marked only after its file is stored', async () => {
        const { reader, native, card, store } = setUp(platform);

        store.mockImplementation(async () => expect(card.writes).toEqual([]));
        // A poll that falls inside the read must wait its turn.
        const read = await reader.readCard(() => reader.detect(), { store });
        await reader.detect();

        expect(Buffer.compare(read.bytes, writeCardFile())).toBe(0);
        expect(store).toHaveBeenCalledTimes(1);
        expect(card.writes).toHaveLength(1);
        expect([read.warnings, native.isOpen]).toEqual([[], false]);
    });

    test('a file that could not be stored leaves the card unmarked', async () => {
        const { reader, card, store } = setUp(platform);

        store.mockRejectedValue({ code: 'storage_full' });

        await expect(reader.readCard(undefined, { store })).rejects.toEqual({
            code: 'storage_full',
        });
        expect(card.writes).toEqual([]);
    });

    test('unplugging after the file is stored is only a warning', async () => {
        const { reader, native } = setUp(platform);
        const store = () => (native.isPlugged = false);

        expect((await reader.readCard(undefined, { store })).warnings).toEqual([
            'not_marked',
        ]);
    });

    test.each([
        ['CardRemoved', (native) => (native.hasCard = false)],
        ['NoReader', (native) => (native.isPlugged = false)],
        ['Cancelled', (_, controller) => controller.abort()],
    ])(
        '%s in the middle of a read stores and writes nothing',
        async (code, interrupt) => {
            const { reader, native, card, store } = setUp(platform);
            const controller = new AbortController();
            const onBlock = ({ index }) =>
                index === 8 && interrupt(native, controller);

            await expect(
                reader.readCard(onBlock, { store, signal: controller.signal }),
            ).rejects.toMatchObject({ code });
            expect(store).not.toHaveBeenCalled();
            expect([card.writes, native.isOpen]).toEqual([[], false]);
        },
    );
});

test('on Android, a denied USB permission can be asked for again', async () => {
    const { reader, native } = setUp('android');

    Object.assign(native, { hasPermission: false, refusals: 1 });

    expect(await reader.requestPermission()).toBe(false);
    await expect(reader.readCard()).rejects.toMatchObject({
        code: 'PermissionDenied',
    });
    expect(await reader.requestPermission()).toBe(true);
    await reader.readCard();
    expect(native.slot.isPowered).toBe(false);
});

test('a build without the module finds no reader', async () => {
    const reader = load('android', null);

    expect([reader.isSupported, await reader.detect()]).toEqual([false, null]);
    await expect(reader.readCard()).rejects.toMatchObject({ code: 'NoReader' });
});
