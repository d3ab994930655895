import { COLORS } from '@tachomira/theme';
import { Appearance } from 'react-native';
import { create } from 'zustand';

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

// useColorScheme asks the browser at every render, and so can miss a change of theme.
const useScheme = create((set) => {
    Appearance.addChangeListener(({ colorScheme }) => set({ colorScheme }));
    return { colorScheme: Appearance.getColorScheme() };
});

export const useIsDark = () =>
    useScheme(({ colorScheme }) => colorScheme === 'dark');

/** The current theme's colours, for what a class cannot reach: SVG, icons and navigators. */
export function useColors() {
    return useIsDark() ? COLORS.dark : COLORS.light;
}
