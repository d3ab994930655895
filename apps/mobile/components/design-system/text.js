import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { withSystemFont } from './alphabets';

const VARIANTS = {
    display: 'font-title text-[40px] leading-[46px] tracking-[-1px]',
    title: 'font-title text-[26px] leading-[32px] tracking-[-0.5px]',
    heading: 'font-title text-[20px] leading-[26px] tracking-[-0.3px]',
    body: 'font-body text-[15px] leading-[21px]',
    strong: 'font-strong text-[15px] leading-[21px]',
    action: 'font-strong text-[17px] leading-[22px]',
    caption: 'font-body text-[13px] leading-[18px]',
    label: 'font-strong text-[13px] leading-[18px]',
    note: 'font-body text-[12px] leading-[16px]',
    badge: 'font-strong text-[12px] leading-[16px]',
    eyebrow:
        'font-strong text-[11px] uppercase leading-[15px] tracking-[0.7px]',
    figure: 'font-mono text-[20px] leading-[26px]',
    smallFigure: 'font-mono text-[17px] leading-[26px]',
    code: 'font-mono text-[15px] leading-[21px] web:[font-variant-ligatures:none]',
    mono: 'font-mono text-[13px] leading-[18px]',
    tick: 'font-mono text-[10px] leading-[14px]',
};

/** With the phone's text size, type that is already large grows less, as the system's own does. */
const MOST_GROWTH = {
    display: 1.3,
    title: 1.4,
    heading: 1.6,
    figure: 1.6,
    tick: 1.2,
};

const MUTED_VARIANTS = new Set(['caption', 'note', 'eyebrow', 'mono', 'tick']);

const INKS = {
    text: 'text-text',
    muted: 'text-muted',
    neutral: 'text-muted',
    inverse: 'text-inverse',
    brand: 'text-brand',
    ok: 'text-ok',
    soon: 'text-soon',
    bad: 'text-bad',
};

/** The classes of the variant that a nested Text inherits. */
const OuterType = createContext('');

/** Nested in another Text, it inherits whatever it does not set. `level` makes it a heading. */
export function Text({
    variant,
    tone,
    level,
    className = '',
    children,
    ...props
}) {
    const outerType = useContext(OuterType);
    const isNested = Boolean(outerType);
    const usualTone = MUTED_VARIANTS.has(variant) ? 'muted' : 'text';
    const type = VARIANTS[variant] ?? (isNested ? '' : VARIANTS.body);
    const ink = INKS[tone] ?? (isNested ? '' : INKS[usualTone]);
    const shownType = type || outerType;

    return (
        <NativeText
            aria-level={level}
            className={`${type} ${ink} ${className}`}
            maxFontSizeMultiplier={MOST_GROWTH[variant]}
            role={level ? 'heading' : undefined}
            {...props}
        >
            <OuterType value={shownType}>
                {withSystemFont(children, shownType)}
            </OuterType>
        </NativeText>
    );
}
