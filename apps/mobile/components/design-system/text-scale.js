import { PixelRatio } from 'react-native';

/** How many times larger than usual the user has asked text to be. */
export const textScale = () => PixelRatio.getFontScale();
