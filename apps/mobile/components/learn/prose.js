import { bindUnits } from '@tachomira/locales';
import { hasLargeText, Text } from '../design-system';

/** Polish lets no line end in a word of one letter, and the other languages read better so too. */
const bindLetters = (text) => text.replace(/( [aiouwyzà]) /gi, '$1\u00a0');

/** A lesson's words, with a paragraph for each line. Large text needs every place to wrap. */
export function Prose({ children, ...props }) {
    const text = hasLargeText() ? children : bindLetters(bindUnits(children));

    return text.split('\n').map((paragraph) => (
        <Text key={paragraph} {...props}>
            {paragraph}
        </Text>
    ));
}
