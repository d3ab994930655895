import { BUNDLED } from '../texts.js';

export const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

const flatten = (branch, path) =>
    typeof branch === 'object'
        ? Object.entries(branch).flatMap(([name, child]) =>
              flatten(child, [...path, name]),
          )
        : [[path.join('.'), branch]];

/** A language's texts by their whole keys, such as `home.title`. */
export const textsOf = (language) => new Map(flatten(BUNDLED[language], []));
