import { Children } from 'react';
import { Text as NativeText } from 'react-native';

// Cards from Greece, Cyprus and Bulgaria hold names that our typefaces have only a few letters
// for. Left to itself, a device fills in the rest at regular weight, letter by letter.
const GREEK_OR_CYRILLIC = /([\u0370-\u052f\u1f00-\u1fff]+)/;

// Greek capitals carry no accents, and a browser drops them only when told the language.
const GREEK = /[\u0370-\u03ff]/;

export const needsSystemFont = (text) =>
    typeof text === 'string' && GREEK_OR_CYRILLIC.test(text);

function splitWords(text, className) {
    return text.split(GREEK_OR_CYRILLIC).map((part, index) =>
        index % 2 === 0 ? (
            part
        ) : (
            <NativeText
                className={className}
                key={index}
                lang={GREEK.test(part) ? 'el' : undefined}
            >
                {part}
            </NativeText>
        ),
    );
}

/** Sets each Greek or Cyrillic word wholly in the device's own typeface, at the weight of `type`. */
export function withSystemFont(children, type) {
    // JetBrains Mono has both alphabets.
    if (
        ![children].flat().some(needsSystemFont) ||
        type.includes('font-mono')
    ) {
        return children;
    }
    const weight = type.includes('font-body') ? 'font-normal' : 'font-semibold';
    return Children.map(children, (child) =>
        needsSystemFont(child)
            ? splitWords(child, `font-system ${weight}`)
            : child,
    );
}
