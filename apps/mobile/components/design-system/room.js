import { WIDE_SCREEN } from '@tachomira/theme';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { textScale } from './text-scale';

const CRAMPED_BELOW = 360;
const ROOMY_FROM = 1200;
const PINS_FROM_HEIGHT = 650;
const LARGE_TEXT_ABOVE = 1.3;

/** With text this large, decoration gives its room to the words. */
export const hasLargeText = () => textScale() > LARGE_TEXT_ABOVE;

/**
 * The style of a block of text in a row that wraps. It asks for `width` at the usual text size,
 * and for more as the user's text grows, so that its neighbours move down before its words break.
 */
export const roomFor = (width) => ({
    flexBasis: width * textScale(),
    flexGrow: 1,
    flexShrink: 1,
});

/** The window as its text finds it: with text of twice the size, it is half as wide and high. */
export function useRoom() {
    const { width, height } = useWindowDimensions();
    const scale = textScale();
    return { width: width / scale, height: height / scale, scale };
}

/** True on the smallest phones, and on any phone with large text. */
export const useIsCramped = () => useRoom().width < CRAMPED_BELOW;

/** True where the tabs become a sidebar, and a list has its detail beside it. */
export const useIsWide = () => useRoom().width >= WIDE_SCREEN;

/** True where a detail is clearly wider than a phone, even beside its list. */
export const useIsRoomy = () => useRoom().width >= ROOMY_FROM;

/**
 * Whether a search and its filters can stay above a list and leave room for its rows. Decided once,
 * since a browser's keyboard shortens the window and must not move the field that opened it.
 */
export function useHasRoomToPin() {
    const [hasRoom] = useState(useRoom().height >= PINS_FROM_HEIGHT);
    return hasRoom;
}
