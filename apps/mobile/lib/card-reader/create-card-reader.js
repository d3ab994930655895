import {
    CardReaderError,
    downloadCard,
    markDownloaded,
    READER_ERRORS,
} from '@tachomira/card-reader';

/** What stands between a detected state and a read, if anything does. */
function obstacleIn(state, cause) {
    if (!state) {
        return new CardReaderError(READER_ERRORS.noReader, 'No reader.', {
            cause,
        });
    }
    if (!state.hasPermission) {
        return new CardReaderError(
            READER_ERRORS.permissionDenied,
            'The reader may not be used.',
        );
    }
    if (state.hasCard === false) {
        return new CardReaderError(READER_ERRORS.cardRemoved, 'No card.', {
            reason: cause ? null : 'no_card',
            cause,
        });
    }

    return null;
}

/**
 * The app's CardReader, over the port of a platform. With no port, as in a
 * browser, it never finds a reader.
 */
export function createCardReader(port) {
    let lastTurn = Promise.resolve();

    /** A reader takes one conversation at a time. */
    function inTurn(work) {
        const turn = lastTurn.then(work);

        lastTurn = turn.catch(() => {});

        return turn;
    }

    async function look() {
        const reader = await port?.findReader();

        if (!reader) {
            return null;
        }

        const { name, hasPermission } = reader;
        // A reader that cannot tell says why when a read is tried.
        const hasCard = hasPermission
            ? await port.hasCard().catch(() => null)
            : null;

        return { name, hasPermission, hasCard };
    }

    /** The platforms report every mishap alike, so look at what is left. */
    const explain = async (cause) =>
        cause instanceof CardReaderError
            ? cause
            : (obstacleIn(await look(), cause) ??
              new CardReaderError(READER_ERRORS.unreadable, cause.message, {
                  cause,
              }));

    async function download(transmit, onBlock, signal) {
        const warnings = new Set();
        const bytes = await downloadCard(
            async (apdu) => {
                if (signal?.aborted) {
                    throw new CardReaderError(
                        READER_ERRORS.cancelled,
                        'The read was cancelled.',
                    );
                }

                return transmit(apdu).catch(async (error) => {
                    throw await explain(error);
                });
            },
            onBlock,
            { onCorruptData: () => warnings.add('corrupt_data') },
        );

        return { bytes, readAt: new Date(), warnings: [...warnings] };
    }

    async function readCard(onBlock, { store, signal } = {}) {
        const obstacle = obstacleIn(await look());
        let hasConnected = false;

        if (obstacle) {
            throw obstacle;
        }

        try {
            return await port.withCard(async (transmit) => {
                hasConnected = true;
                const read = await download(transmit, onBlock, signal);

                if (store) {
                    await store(read);
                    await markDownloaded(transmit, read.readAt).catch(() =>
                        read.warnings.push('not_marked'),
                    );
                }

                return read;
            });
        } catch (error) {
            throw hasConnected ? error : await explain(error);
        }
    }

    return {
        /** False where no reader can ever be found. */
        isSupported: Boolean(port),

        /** `{ name, hasPermission, hasCard }`, or null with no reader. */
        detect: () => inTurn(look),

        /** Resolves to whether the reader may be used. */
        requestPermission: async () => Boolean(await port?.requestPermission()),

        /**
         * Resolves to `{ bytes, readAt, warnings }`. The card is marked as
         * downloaded only once `store(read)` has resolved.
         */
        readCard: (onBlock, options) =>
            inTurn(() => readCard(onBlock, options)),
    };
}
