import { create } from 'zustand';

/** What the dev panel has chosen. A reload goes back to these. */
export const useDevSettings = create(() => ({
    scenario: 'ready',
    generation: '2v2',
    model: 'tpduWithPps',
    backend: 'real',
    network: 'normal',
    /** `{ cardNumber, issuingState?, name }` of whoever is signed in. */
    holder: null,
}));
