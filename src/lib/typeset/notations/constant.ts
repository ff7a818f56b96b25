import type { ConstantName } from '../../expression/expression';
import {
  createAccented,
  createElement,
  createIdentifier,
  createNumeral,
  createText,
  createUprightIdentifier,
  type MathmlNode,
} from '../mathml';
import { Precedence, type Notation } from '../notation';

export const PLACEHOLDER_CHARACTER = '□';

const CONSTANTS: Readonly<Record<ConstantName, MathmlNode>> = {
  pi: createIdentifier('π'),
  e: createIdentifier('e'),
  i: createIdentifier('i'),
  oo: createUprightIdentifier('∞'),
  zoo: createAccented(createUprightIdentifier('∞'), '~'),
  nan: createText('undefined'),
  EulerGamma: createIdentifier('γ'),
  GoldenRatio: createIdentifier('φ'),
  TribonacciConstant: createUprightIdentifier('TribonacciConstant'),
  Catalan: createUprightIdentifier('G'),
  True: createText('True'),
  False: createText('False'),
  None: createText('None'),
  EmptySet: createUprightIdentifier('∅'),
  UniversalSet: createUprightIdentifier('𝕌'),
  Naturals: createUprightIdentifier('ℕ'),
  Naturals0: createElement('msub', [createUprightIdentifier('ℕ'), createNumeral('0')]),
  Integers: createUprightIdentifier('ℤ'),
  Rationals: createUprightIdentifier('ℚ'),
  Reals: createUprightIdentifier('ℝ'),
  Complexes: createUprightIdentifier('ℂ'),
};

export function buildConstant(name: ConstantName): Notation {
  return { mathml: CONSTANTS[name], precedence: Precedence.atom };
}

export function buildPlaceholder(): Notation {
  return { mathml: createUprightIdentifier(PLACEHOLDER_CHARACTER), precedence: Precedence.atom };
}

export function buildString(value: string): Notation {
  return { mathml: createText(`“${value}”`), precedence: Precedence.atom };
}
