import { createPower, createProduct, createQuotient, PLACEHOLDER } from '../expression/builders';
import type { Expression, RelationNode, Sign } from '../expression/expression';
import { getChildren, getNode, type Path } from '../expression/path';
import { createSumOfTerms, getFactors, getSignedTerms } from './operands';
import type { OperatorPosition } from './operators';
import { getOperandSpan, replaceSelection } from './selection';

type ArithmeticOperator = Sign | '*' | '/' | '^';

/** A term with its factors listed, so that an operator can bind to a single factor. */
interface FactoredTerm {
  readonly sign: Sign;
  readonly factors: readonly Expression[];
}

const EMPTY_TERM: FactoredTerm = { sign: '+', factors: [PLACEHOLDER] };

/**
 * Puts `operator` between the operands at `position`, whose index is at least 1, and regroups the
 * line that they stand in by precedence. Brackets, fractions and exponents keep their contents.
 */
export function joinOperands(
  root: Expression,
  { path, index }: OperatorPosition,
  operator: ArithmeticOperator,
): Expression {
  const node = getNode(root, path);
  if (node.kind === 'sum' || node.kind === 'relation') {
    const terms = getFactoredTerms(node);
    const joined =
      node.kind === 'sum'
        ? joinTerms(terms.slice(0, index), operator, terms.slice(index))
        : joinSides(node, index, operator);
    return replaceSelection(root, { path }, joined).expression;
  }
  const left = getChildren(node).slice(0, index);
  const right = getChildren(node).slice(index);
  if (node.kind === 'product') return joinFactors(root, path, left, operator, right);

  // The two parts of a fraction or power become factors of the product that it stands in.
  if (operator !== '/' && operator !== '^') {
    left.splice(0, 1, ...left.flatMap(getFactors));
    right.splice(0, 1, ...right.flatMap(getFactors));
  }
  const span = getOperandSpan(root, { path });
  const parent = span && getNode(root, span.path);
  if (!span || parent?.kind !== 'product') return joinFactors(root, path, left, operator, right);
  left.unshift(...parent.children.slice(0, span.start));
  right.push(...parent.children.slice(span.end));
  return joinFactors(root, span.path, left, operator, right);
}

/** Replaces the term at `path`. Its sign stays with the `left` factors. */
function joinFactors(
  root: Expression,
  path: Path,
  left: readonly Expression[],
  operator: ArithmeticOperator,
  right: readonly Expression[],
): Expression {
  const span = getOperandSpan(root, { path });
  const parent = span && getNode(root, span.path);
  const sign = span && parent?.kind === 'sum' ? parent.signs[span.start] : undefined;
  const joined = joinTerms([{ sign: sign ?? '+', factors: left }], operator, [
    { sign: '+', factors: right },
  ]);
  const selection =
    span && sign ? { path: span.path, range: { start: span.start, end: span.end } } : { path };
  return replaceSelection(root, selection, joined).expression;
}

function joinSides(
  relation: RelationNode,
  index: number,
  operator: ArithmeticOperator,
): Expression {
  const [left = PLACEHOLDER, right = PLACEHOLDER] = relation.children.slice(index - 1);
  // The right side's leading sign is not the replaced operator, so it stays with its term.
  const rightTerms = getFactoredTerms(right).map((term, termIndex): FactoredTerm => {
    if (termIndex > 0 || term.sign === '+') return term;
    return { sign: '+', factors: [createSumOfFactoredTerms([term])] };
  });
  const joined = joinTerms(getFactoredTerms(left), operator, rightTerms);
  if (relation.children.length === 2) return joined;
  return {
    kind: 'relation',
    operators: relation.operators.filter((_, operatorIndex) => operatorIndex !== index - 1),
    children: [
      ...relation.children.slice(0, index - 1),
      joined,
      ...relation.children.slice(index + 1),
    ],
  };
}

/** `operator` takes the position of the sign of the first term in `right`. */
function joinTerms(
  left: readonly FactoredTerm[],
  operator: ArithmeticOperator,
  right: readonly FactoredTerm[],
): Expression {
  const lastTerm = left.at(-1) ?? EMPTY_TERM;
  const [firstTerm = EMPTY_TERM, ...followingTerms] = right;
  const middleTerms: FactoredTerm[] =
    operator === '*' || operator === '/' || operator === '^'
      ? [{ ...lastTerm, factors: bindFactors(lastTerm.factors, operator, firstTerm.factors) }]
      : [lastTerm, { ...firstTerm, sign: operator }];
  return createSumOfFactoredTerms([...left.slice(0, -1), ...middleTerms, ...followingTerms]);
}

function bindFactors(
  left: readonly Expression[],
  operator: '*' | '/' | '^',
  right: readonly Expression[],
): Expression[] {
  const [firstFactor = PLACEHOLDER, ...followingFactors] = right;
  switch (operator) {
    case '*':
      return [...left, ...right];
    case '/':
      return [createQuotient(createProduct(left), firstFactor), ...followingFactors];
    case '^':
      return [
        ...left.slice(0, -1),
        raiseToPower(left.at(-1) ?? PLACEHOLDER, firstFactor),
        ...followingFactors,
      ];
  }
}

/** Powers group from the right: `x**2` raised to `y` reads `x**2**y`. */
function raiseToPower(base: Expression, exponent: Expression): Expression {
  if (base.kind !== 'power') return createPower(base, exponent);
  return createPower(base.children[0], raiseToPower(base.children[1], exponent));
}

function getFactoredTerms(expression: Expression): FactoredTerm[] {
  return getSignedTerms(expression).map(({ sign, term }) => ({ sign, factors: getFactors(term) }));
}

function createSumOfFactoredTerms(terms: readonly FactoredTerm[]): Expression {
  return createSumOfTerms(
    terms.map(({ sign, factors }) => ({ sign, term: createProduct(factors) })),
  );
}
