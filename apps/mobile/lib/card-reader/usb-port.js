import { createCcidReader } from '@tachomira/card-reader';

/** Android: the native module is a bare USB pipe, and CCID is spoken here. */
export function createUsbPort(native) {
    async function withReader(work) {
        try {
            return await work(
                createCcidReader({
                    descriptors: await native.open(),
                    write: (bytes) => native.write(bytes),
                    read: (timeoutMs) => native.read(timeoutMs),
                }),
            );
        } finally {
            await native.close();
        }
    }

    return {
        findReader: () => native.findReader(),
        requestPermission: () => native.requestPermission(),
        hasCard: () => withReader((reader) => reader.hasCard()),
        withCard: (work) =>
            withReader(async (reader) => {
                try {
                    return await work(reader.transmit);
                } finally {
                    // A reader that is already gone has cut the power itself.
                    await reader.powerOff().catch(() => {});
                }
            }),
    };
}
