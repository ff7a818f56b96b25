import { splitName, type NameModifier } from '../../expression/names';
import { GREEK_LETTERS } from '../greekLetters';
import {
  createAccented,
  createElement,
  createIdentifier,
  createNumeral,
  createOperator,
  createRow,
  createSeparatedRow,
  createUprightIdentifier,
  type MathmlNode,
} from '../mathml';
import { Precedence, type Notation } from '../notation';

const GREEK_CAPITAL_PATTERN = /^[Α-Ω]$/;

export const INVERSE_SIGN = createRow(createOperator('−', 'ORD'), createNumeral('1'));

const ACCENTS: Partial<Record<NameModifier, string>> = {
  hat: '^',
  bar: '¯',
  tilde: '~',
  vec: '\u20d7',
};

const SUPERSCRIPTS: Partial<Record<NameModifier, MathmlNode>> = {
  prime: createOperator('′', 'ORD'),
  inv: INVERSE_SIGN,
};

/** What notation adds to a name: the dots of ẍ₁ and the primes of y₁″. */
export interface NameMarks {
  readonly accent?: string;
  readonly superscript?: MathmlNode;
}

function createNamePart(part: string): MathmlNode {
  if (/^\d+$/.test(part)) return createNumeral(part);
  const text = GREEK_LETTERS.get(part) ?? part;
  return GREEK_CAPITAL_PATTERN.test(text) ? createUprightIdentifier(text) : createIdentifier(text);
}

/** Single letters follow one another, as in R_μν. Numbers and words are set apart by commas. */
function createSubscript(subscripts: readonly string[]): MathmlNode | undefined {
  const parts = subscripts.map(createNamePart);
  if (parts.length <= 1) return parts[0];
  const areLetters = parts.every(({ tag, text }) => tag === 'mi' && text.length === 1);
  return createSeparatedRow(parts, (index) =>
    index === 0 || areLetters ? null : createOperator(',', 'PUNCT'),
  );
}

function attachScripts(
  base: MathmlNode,
  subscript: MathmlNode | undefined,
  superscripts: readonly MathmlNode[],
): MathmlNode {
  if (superscripts.length === 0) return subscript ? createElement('msub', [base, subscript]) : base;
  const superscript = createRow(...superscripts);
  return subscript
    ? createElement('msubsup', [base, subscript, superscript])
    : createElement('msup', [base, superscript]);
}

/** `theta` is θ, `x1` and `x_1` are x₁, `y_hat_i` is ŷᵢ, and `f_inv` is f⁻¹. */
export function createName(name: string, marks: NameMarks = {}): MathmlNode {
  const { stem, modifiers, subscripts } = splitName(name);
  const plainStem = createNamePart(stem);
  if (stem === name && !marks.accent && !marks.superscript) return plainStem;

  const styledStem = modifiers.includes('bold')
    ? { ...plainStem, attributes: { mathvariant: 'bold' } }
    : plainStem;
  const accents = [...modifiers.map((modifier) => ACCENTS[modifier]), marks.accent];
  const superscripts = [...modifiers.map((modifier) => SUPERSCRIPTS[modifier]), marks.superscript];
  return attachScripts(
    accents.filter((accent) => accent !== undefined).reduce(createAccented, styledStem),
    createSubscript(subscripts),
    superscripts.filter((superscript) => superscript !== undefined),
  );
}

/** A name with a superscript needs brackets to take an exponent: (ω′)². */
export function buildSymbol(name: string, marks?: NameMarks): Notation {
  const mathml = createName(name, marks);
  const hasSuperscript = mathml.tag === 'msup' || mathml.tag === 'msubsup';
  return { mathml, precedence: hasSuperscript ? Precedence.factor : Precedence.atom };
}
