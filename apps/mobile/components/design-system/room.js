import { PixelRatio, useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 360;
const ROOMY_FROM = 1200;

/**
 * The style of a block of text in a row that wraps. It asks for `width` at the usual text size,
 * and for more as the user's text grows, so that its neighbours move down before its words break.
 */
export const roomFor = (width) => ({
    flexBasis: width * PixelRatio.getFontScale(),
    flexGrow: 1,
    flexShrink: 1,
});

/** True on the smallest phones, and on any phone with large text. */
export function useIsCramped() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < CRAMPED_BELOW;
}

/** True where a detail is clearly wider than a phone, even beside its list. */
export function useIsRoomy() {
    return useWindowDimensions().width >= ROOMY_FROM;
}
