import {
  createElement,
  createFenced,
  createFunctionName,
  createIdentifier,
  createNumeral,
  createOperator,
  createParenthesized,
  createRow,
  createUprightIdentifier,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  buildOperandList,
  defineBinary,
  defineUnary,
  isKeyword,
  isTuple,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

/** `head(a, b, …)`. */
export function applyToArguments(head: MathmlNode, args: readonly Operand[]): Notation {
  const mathml = createRow(head, createParenthesized(buildOperandList(args)));
  return { mathml, precedence: Precedence.atom };
}

function defineRenamed(head: MathmlNode): CallNotationBuilder {
  return ({ children }) => applyToArguments(head, children);
}

/** A family whose first argument is written as a subscript: Jₙ(x). */
function defineFamily(letter: string): CallNotationBuilder {
  return defineBinary((order, argument) =>
    applyToArguments(
      createElement('msub', [createUprightIdentifier(letter), buildOperand(order)]),
      [argument],
    ),
  );
}

/** `LaplaceTransform(f, t, s)` is ℒₜ{f}(s). */
function defineIntegralTransform(letter: string, isInverse: boolean): CallNotationBuilder {
  return ({ children }) => {
    const [body, variable, point, extra] = children;
    if (!body || !variable || !point || extra || children.some(isKeyword)) return null;
    const scripts = [createIdentifier(letter), buildOperand(variable)];
    const head = isInverse
      ? createElement('msubsup', [
          ...scripts,
          createRow(createOperator('−', 'ORD'), createNumeral('1')),
        ])
      : createElement('msub', scripts);
    const argument = createFenced('{', buildOperand(body), '}');
    return applyToArguments(createRow(head, argument), [point]);
  };
}

/** `RootOf(p, k)` is the root of p with index k. */
const buildRootOf = defineBinary((polynomial, index) =>
  applyToArguments(createElement('msub', [createFunctionName('RootOf'), buildOperand(index)]), [
    polynomial,
  ]),
);

/** `Order(x**2, (x, oo))` is O(x²; x → ∞). */
function buildOrder({ children }: Operand): Notation | null {
  const [term, ...limits] = children;
  const hasValidLimits = limits.every((limit) => isTuple(limit, 2));
  if (!term || isKeyword(term) || !hasValidLimits) return null;

  const limitRows = limits.flatMap((limit) =>
    limit.children.flatMap((part, index) => [
      index === 0 ? createOperator(';', 'PUNCT') : createOperator('→', 'REL'),
      buildOperand(part, Precedence.sum),
    ]),
  );
  const content = createParenthesized(createRow(buildOperand(term), ...limitRows));
  return { mathml: createRow(createIdentifier('O'), content), precedence: Precedence.atom };
}

export const SPECIAL_FUNCTION_NOTATIONS: CallNotations = {
  gamma: defineRenamed(createUprightIdentifier('Γ')),
  zeta: defineRenamed(createIdentifier('ζ')),
  Max: defineRenamed(createFunctionName('max')),
  Min: defineRenamed(createFunctionName('min')),
  RootOf: buildRootOf,
  CRootOf: buildRootOf,
  Order: buildOrder,
  O: buildOrder,
};

/** Functions whose conventional letter could also be a name of the user's. */
export const LETTER_FUNCTION_NOTATIONS: CallNotations = {
  uppergamma: defineRenamed(createUprightIdentifier('Γ')),
  lowergamma: defineRenamed(createIdentifier('γ')),
  LambertW: defineRenamed(createUprightIdentifier('W')),
  DiracDelta: defineUnary((argument) => applyToArguments(createIdentifier('δ'), [argument])),
  Heaviside: defineUnary((argument) => applyToArguments(createUprightIdentifier('u'), [argument])),
  LaplaceTransform: defineIntegralTransform('ℒ', false),
  laplace_transform: defineIntegralTransform('ℒ', false),
  inverse_laplace_transform: defineIntegralTransform('ℒ', true),
  fourier_transform: defineIntegralTransform('ℱ', false),
  inverse_fourier_transform: defineIntegralTransform('ℱ', true),
  KroneckerDelta: defineBinary((first, second) => ({
    mathml: createElement('msub', [createIdentifier('δ'), buildOperandList([first, second])]),
    precedence: Precedence.atom,
  })),
  besselj: defineFamily('J'),
  bessely: defineFamily('Y'),
  besseli: defineFamily('I'),
  besselk: defineFamily('K'),
  legendre: defineFamily('P'),
  hermite: defineFamily('H'),
  laguerre: defineFamily('L'),
  chebyshevt: defineFamily('T'),
  chebyshevu: defineFamily('U'),
};
