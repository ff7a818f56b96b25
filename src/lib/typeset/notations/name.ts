import { GREEK_LETTERS } from '../greekLetters';
import {
  createElement,
  createIdentifier,
  createNumeral,
  createUprightIdentifier,
  type MathmlNode,
} from '../mathml';
import { Precedence, type Notation } from '../notation';

const UNDERSCORE_SUBSCRIPT_PATTERN = /^([^_]+)_(.+)$/;
const DIGIT_SUBSCRIPT_PATTERN = /^([^\d_]+)(\d+)$/;
const GREEK_CAPITAL_PATTERN = /^[Α-Ω]$/;

function createNamePart(part: string): MathmlNode {
  if (/^\d+$/.test(part)) return createNumeral(part);
  const text = GREEK_LETTERS.get(part) ?? part;
  return GREEK_CAPITAL_PATTERN.test(text) ? createUprightIdentifier(text) : createIdentifier(text);
}

/** `theta` is θ, and `x1` and `x_1` are x₁. */
export function createName(name: string): MathmlNode {
  const match = UNDERSCORE_SUBSCRIPT_PATTERN.exec(name) ?? DIGIT_SUBSCRIPT_PATTERN.exec(name);
  const [, base, subscript] = match ?? [];
  if (base === undefined || subscript === undefined) return createNamePart(name);
  return createElement('msub', [createNamePart(base), createNamePart(subscript)]);
}

export function buildSymbol(name: string): Notation {
  return { mathml: createName(name), precedence: Precedence.atom };
}
