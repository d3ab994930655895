import { TYPE_SIZES } from '@tachomira/theme';
import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { withSystemFont } from './alphabets';
import { withSoftHyphens } from './long-words';
import { hasLargeText } from './room';

const VARIANTS = {
    display: 'text-display font-title tracking-[-1px]',
    title: 'text-title font-title tracking-[-0.5px]',
    heading: 'text-heading font-title tracking-[-0.3px]',
    subheading: 'text-subheading font-title tracking-[-0.3px]',
    body: 'text-body font-body',
    strong: 'text-body font-strong',
    action: 'text-large font-strong',
    caption: 'text-caption font-body',
    label: 'text-caption font-strong',
    note: 'text-note font-body',
    badge: 'text-note font-strong',
    eyebrow: 'text-eyebrow font-strong uppercase tracking-[0.7px]',
    tab: 'text-tab font-strong',
    figure: 'text-heading font-mono',
    smallFigure: 'text-large font-mono py-0.5',
    code: 'text-body font-mono web:[font-variant-ligatures:none]',
    mono: 'text-caption font-mono',
    tick: 'text-tick font-mono',
};

const sizeOf = (type) => TYPE_SIZES[/^text-(\w+)/.exec(type)?.[1]];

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
    // What can be copied stays exactly as it is.
    const hyphenates = hasLargeText() && !props.selectable;

    return (
        <NativeText
            android_hyphenationFrequency={hyphenates ? 'normal' : undefined}
            aria-level={level}
            className={`${type} ${ink} ${className}`}
            maxFontSizeMultiplier={sizeOf(type)?.mostGrowth}
            role={level ? 'heading' : undefined}
            {...props}
        >
            <OuterType value={shownType}>
                {withSystemFont(
                    hyphenates ? withSoftHyphens(children) : children,
                    shownType,
                )}
            </OuterType>
        </NativeText>
    );
}
