import type { DerivativeMark } from '../expression/expression';
import { GREEK_VARIANT_NAMES, isGreekLetterName, splitName } from '../expression/names';

/** By order, from 1. */
const ORDER_WORDS = ['', 'double ', 'triple '];

function speakNamePart(part: string): string {
  if (GREEK_VARIANT_NAMES.includes(part)) return part.replace('var', 'variant ');
  return isGreekLetterName(part) && /^[A-Z]/.test(part) ? `capital ${part.toLowerCase()}` : part;
}

/** "y hat sub i", "f inverse". */
export function speakName(name: string): string {
  const { stem, modifiers, subscripts } = splitName(name);
  const modifierWords = modifiers.map((modifier) =>
    modifier === 'inv' ? 'inverse' : modifier === 'vec' ? 'vector' : modifier,
  );
  const subscriptWords = subscripts.length > 0 ? ['sub', ...subscripts.map(speakNamePart)] : [];
  return [speakNamePart(stem), ...modifierWords, ...subscriptWords].join(' ');
}

/** The words that follow a differentiated name, with a leading space: " double prime". */
export function speakMark(mark: DerivativeMark | null): string {
  if (!mark) return '';
  const orderWord = ORDER_WORDS[mark.order - 1];
  return orderWord === undefined
    ? ` with ${mark.order} ${mark.style}s`
    : ` ${orderWord}${mark.style}`;
}
