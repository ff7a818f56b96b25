import { GREEK_LETTER_NAMES } from '../../lib/expression/names';
import { createOperatorKey, createTemplateKey, type KeyDefinition } from './keyDefinition';

const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** In the order of `GREEK_LETTER_NAMES`. */
const GREEK_LETTERS = [...'αβγδεζηθικλμνξοπρστυφχψω'];
/** The other capitals look like Latin ones. */
const DISTINCT_GREEK_CAPITALS = 'ΓΔΘΛΞΠΣΥΦΨΩ';
/** These have a key for each of their two forms, which types the form's name. */
const VARIED_NAMES = ['epsilon', 'phi'];

const SUBSCRIPT_KEY: KeyDefinition = {
  label: 'Subscript',
  face: { source: 'a_n' },
  command: { kind: 'text', text: '_' },
};

const DEFINITION_KEY = createOperatorKey('Is defined as', ' := ', ':=');

export function listLatinKeys(isShifted: boolean): KeyDefinition[] {
  const letterKeys = LATIN_LETTERS.map((letter) => {
    const capital = letter.toUpperCase();
    return isShifted
      ? createTemplateKey(`Capital ${capital}`, capital)
      : createTemplateKey(letter, letter);
  });
  return [...letterKeys, SUBSCRIPT_KEY, DEFINITION_KEY];
}

export function listGreekKeys(isShifted: boolean): KeyDefinition[] {
  const letterKeys = GREEK_LETTER_NAMES.flatMap((name, index) => {
    const letter = GREEK_LETTERS[index];
    if (!letter || name === 'omicron') return [];
    const capital = letter.toUpperCase();
    const capitalName = name.charAt(0).toUpperCase() + name.slice(1);
    return isShifted && DISTINCT_GREEK_CAPITALS.includes(capital)
      ? createTemplateKey(`Capital ${name}`, capital, { source: capitalName })
      : createTemplateKey(name, VARIED_NAMES.includes(name) ? name : letter, { source: name });
  });
  const variantKeys = VARIED_NAMES.map((name) =>
    createTemplateKey(`Variant ${name}`, `var${name}`),
  );
  return [...letterKeys, ...variantKeys, SUBSCRIPT_KEY];
}
