export const DEFAULT_HOLDER = {
    cardNumber: 'TEST000000000100',
    issuingState: 'DE',
    cardType: 'driver',
    cardExpiry: '2060-12-31',
    surname: 'DRIVER',
    firstNames: 'TEST',
};

export const DEFAULT_VEHICLE = {
    vin: 'TESTVEH0000000100',
    plate: 'TEST 100',
    nation: 'DE',
};

export const DEFAULT_SIGNING = {
    generation: '1',
    curve: 'brainpoolP256r1',
    linked: false,
    signed: true,
};

/** Like spreading, except that an undefined option keeps its default. */
export const withDefaults = (defaults, options = {}) => ({
    ...defaults,
    ...Object.fromEntries(
        Object.entries(options).filter(([, value]) => value !== undefined),
    ),
});
