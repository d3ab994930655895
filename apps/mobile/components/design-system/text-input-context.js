import { createContext } from 'react';
import { TextInput } from 'react-native';

/** The input that fields draw. A bottom sheet hands in its own, which lifts it over the keyboard. */
export const TextInputContext = createContext(TextInput);
