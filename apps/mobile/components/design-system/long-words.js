import { Children } from 'react';

/** Parts at which a German compound may break. iOS and some browsers hyphenate only where told. */
// prettier-ignore
const LATER_PARTS = [
    'bescheinigung', 'betrieb', 'bewegung', 'code', 'dateien', 'einstellung', 'empfänger',
    'kontrolle', 'leitung', 'lenkzeit', 'nummer', 'pflicht', 'position', 'rechnung',
    'schreiber', 'sicherheit', 'steckplatz', 'überschreit', 'unterbrechung', 'verkehr',
    'verletzung', 'versorgung', 'versuch',
];

const JOINT = new RegExp(`([a-zäöüß]{4})(?=${LATER_PARTS.join('|')})`, 'g');

/** Lets a word that large text cannot fit on a line break with a hyphen, and not at any letter. */
export const withSoftHyphens = (children) =>
    Children.map(children, (child) =>
        typeof child === 'string' ? child.replace(JOINT, '$1\u00ad') : child,
    );
