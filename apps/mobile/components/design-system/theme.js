import { COLORS, WIDE_SCREEN } from '@tachomira/theme';
import { useColorScheme, useWindowDimensions } from 'react-native';

/** A tone's ink, its tint and the icon that says the same without colour. */
export const TONES = {
    neutral: {
        color: 'muted',
        tint: 'bg-muted/10',
        border: 'border-line',
        icon: 'info',
    },
    brand: {
        color: 'brand',
        tint: 'bg-brand/10',
        border: 'border-brand/30',
        icon: 'info',
    },
    ok: {
        color: 'ok',
        tint: 'bg-ok/10',
        border: 'border-ok/30',
        icon: 'check',
    },
    soon: {
        color: 'soon',
        tint: 'bg-soon/10',
        border: 'border-soon/30',
        icon: 'triangle-alert',
    },
    bad: {
        color: 'bad',
        tint: 'bg-bad/10',
        border: 'border-bad/30',
        icon: 'circle-alert',
    },
};

/** The current theme's colours, for what a class cannot reach: SVG, icons and navigators. */
export function useColors() {
    return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}

export function useIsWide() {
    return useWindowDimensions().width >= WIDE_SCREEN;
}
