import { bindUnits } from '@tachomira/locales';
import { Text } from '../design-system';

/** Polish lets no line end in a word of one letter, and the other languages read better so too. */
const bindLetters = (text) => text.replace(/( [aiouwyzà]) /gi, '$1\u00a0');

/** A lesson's running text, with a paragraph for each of its lines. */
export function Prose({ children, ...props }) {
    return children.split('\n').map((paragraph) => (
        <Text key={paragraph} {...props}>
            {bindLetters(bindUnits(paragraph))}
        </Text>
    ));
}
