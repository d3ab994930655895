import { createContext, useContext } from 'react';

/** Holds the CardReader that the entry point hands to <App>. */
export const CardReaderContext = createContext(null);

export const useCardReader = () => useContext(CardReaderContext);
