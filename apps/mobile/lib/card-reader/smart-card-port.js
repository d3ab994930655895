/** iOS: the system drives the reader and resets the card for each session. */
export const createSmartCardPort = (native) => ({
    findReader: () => native.findReader(),
    requestPermission: async () => true,
    hasCard: async () => Boolean((await native.findReader())?.hasCard),

    async withCard(work) {
        try {
            await native.open();

            return await work((apdu) => native.transmit(apdu));
        } finally {
            await native.close();
        }
    },
});
