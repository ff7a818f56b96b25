import type { MixedNumberNode, RepeatingDecimalNode } from '../../expression/expression';
import {
  createElement,
  createJoinedRow,
  createNumeral,
  createOperator,
  createOverline,
  createRow,
  withPath,
  type MathmlNode,
} from '../mathml';
import { Precedence, type CallNotations, type Notation } from '../notation';

/** Longer numerals can wrap, after each group of DIGIT_GROUP_PATTERN. */
const MAX_UNBROKEN_LENGTH = 40;
const DIGIT_GROUP_PATTERN = /.{1,5}/g;

const FLOAT_PATTERN = /^(-?)([\d.]+(?:e[+-]?\d+)?)$/i;

function createDigits(text: string): MathmlNode {
  if (text.length <= MAX_UNBROKEN_LENGTH) return createNumeral(text);
  const groups = (text.match(DIGIT_GROUP_PATTERN) ?? []).map(createNumeral);
  return createJoinedRow(groups, createOperator('', 'NONE'));
}

function negateNumeral(numeral: MathmlNode): MathmlNode {
  return createRow(createOperator('−', 'ORD'), numeral);
}

/** `1.5e-3` is 1.5 × 10⁻³. */
export function buildNumber(text: string): Notation {
  const [mantissa = '', exponent] = text.split(/e/i);
  if (exponent === undefined) return { mathml: createDigits(text), precedence: Precedence.atom };

  const exponentDigits = createNumeral(exponent.replace(/^[+-]?0*(?=\d)/, ''));
  const powerOfTen = createElement('msup', [
    createNumeral('10'),
    exponent.startsWith('-') ? negateNumeral(exponentDigits) : exponentDigits,
  ]);
  const times = createOperator('×', 'BIN', { linebreak: 'nobreak' });
  return {
    mathml: createRow(createDigits(mantissa), times, powerOfTen),
    precedence: Precedence.product,
  };
}

export function buildMixedNumber({ whole, numerator, denominator }: MixedNumberNode): Notation {
  const fraction = createElement('mfrac', [createDigits(numerator), createDigits(denominator)]);
  return { mathml: createRow(createDigits(whole), fraction), precedence: Precedence.factor };
}

export function buildRepeatingDecimal({ prefix, period }: RepeatingDecimalNode): Notation {
  const mathml = createRow(createDigits(prefix), createOverline(createNumeral(period)));
  return { mathml, precedence: Precedence.atom };
}

export const NUMBER_NOTATIONS: CallNotations = {
  Float: ({ children: [digits, ...options] }) => {
    if (digits?.expression.kind !== 'string') return null;
    const [, sign, magnitude] = FLOAT_PATTERN.exec(digits.expression.value) ?? [];
    const hasOnlyPrecision = options.every(({ expression }) => expression.kind === 'number');
    if (magnitude === undefined || !hasOnlyPrecision) return null;

    const { mathml, precedence } = buildNumber(magnitude);
    return sign
      ? { mathml: withPath(negateNumeral(mathml), digits.path), precedence: Precedence.sum }
      : { mathml: withPath(mathml, digits.path), precedence };
  },
};
