import fc from 'fast-check';
import {
  createApproximation,
  createCall,
  createConstant,
  createDegrees,
  createNumber,
  createPercent,
  createPower,
  createProduct,
  createQuotient,
  createRelation,
  createSum,
  createSymbol,
  createTuple,
  PLACEHOLDER,
} from '../../src/lib/expression/builders';
import { RELATION_OPERATORS } from '../../src/lib/expression/constructors';
import type { Expression, NablaOperator } from '../../src/lib/expression/expression';
import { SIGNS } from '../../src/lib/expression/parser';
import { withChildren } from '../../src/lib/expression/path';

type ExpressionArbitrary = fc.Arbitrary<Expression>;

const MAX_OPERAND_DEPTH = 3;

const variable = fc.constantFrom('x', 'y', 'n', 'theta').map(createSymbol);

const leaf: ExpressionArbitrary = fc.oneof(
  { weight: 4, arbitrary: variable },
  { weight: 3, arbitrary: fc.constantFrom('0', '1', '2', '37', '0.5', '1e-3').map(createNumber) },
  fc
    .constantFrom('a', 'd', 'ab', 'x_1', 'x2', 'mass', 'gamma', 'lambda', 'E', 'I', 'i')
    .map(createSymbol),
  fc.constantFrom(
    createConstant('pi'),
    createConstant('e'),
    createConstant('i'),
    createConstant('oo'),
    PLACEHOLDER,
  ),
);

export function createListArbitrary<Item>(
  item: fc.Arbitrary<Item>,
  minLength: number,
  maxLength: number,
) {
  return fc.array(item, { minLength, maxLength });
}

export function createRelationArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const link = fc.record({ operator: fc.constantFrom(...RELATION_OPERATORS), side: operand });
  return fc.tuple(operand, createListArbitrary(link, 1, 2)).map(([firstSide, links]) =>
    createRelation(
      links.map(({ operator }) => operator),
      [firstSide, ...links.map(({ side }) => side)],
    ),
  );
}

export function createArithmeticArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const term = fc.record({ sign: fc.constantFrom('+', '-', ...SIGNS), child: operand });
  return fc.oneof(
    createListArbitrary(term, 1, 3).map((terms) =>
      createSum(
        terms.map(({ sign }) => sign),
        terms.map(({ child }) => child),
      ),
    ),
    createListArbitrary(operand, 2, 3).map(createProduct),
    fc.tuple(operand, operand).map((children) => createQuotient(...children)),
    fc.tuple(operand, operand).map((children) => createPower(...children)),
  );
}

function createCallArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const range = fc.tuple(variable, leaf, operand).map(createTuple);
  const direction = fc.constantFrom('+', '-').map((value): Expression => ({
    kind: 'keyword',
    name: 'dir',
    children: [{ kind: 'string', value }],
  }));
  const piece = fc.tuple(operand, createRelationArbitrary(leaf)).map(createTuple);
  const createNamedCall = (names: string[], args: fc.Arbitrary<Expression[]>) =>
    fc.tuple(fc.constantFrom(...names), args).map(([name, children]) => createCall(name, children));
  return fc.oneof(
    createNamedCall(
      ['sin', 'log', 'exp', 'sqrt', 'Abs', 'factorial', 'floor', 'factor'],
      fc.tuple(operand),
    ),
    createNamedCall(
      ['root', 'log', 'binomial', 'Interval', 'FiniteSet'],
      fc.tuple(operand, operand),
    ),
    createNamedCall(['Integral', 'Derivative'], fc.tuple(operand, variable)),
    createNamedCall(['Integral', 'Sum', 'Product'], fc.tuple(operand, range)),
    createNamedCall(
      ['Limit'],
      fc.oneof(fc.tuple(operand, variable, leaf), fc.tuple(operand, variable, leaf, direction)),
    ),
    createNamedCall(['Piecewise'], createListArbitrary(piece, 1, 2)),
    fc.record({
      kind: fc.constant('undefinedCall' as const),
      name: fc.constantFrom('f', 'y', 'gamma', 'velocity'),
      children: createListArbitrary(operand, 1, 2),
    }),
  );
}

export function createStructureArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  const createNode = (template: Expression, minLength: number, maxLength = minLength) =>
    createListArbitrary(operand, minLength, maxLength).map((children) =>
      withChildren(template, children),
    );
  return fc.oneof(
    { weight: 2, arbitrary: createNode({ kind: 'group', children: [PLACEHOLDER] }, 1) },
    createNode({ kind: 'matrix', rowCount: 2, columnCount: 2, children: [] }, 4),
    createNode({ kind: 'matrix', rowCount: 2, columnCount: 1, children: [] }, 2),
    createNode({ kind: 'array', shape: [2, 1, 2], children: [] }, 4),
    createNode({ kind: 'transpose', children: [PLACEHOLDER] }, 1),
    createNode({ kind: 'index', children: [] }, 2, 3),
  );
}

const mark = fc.record({
  style: fc.constantFrom('prime' as const, 'dot' as const),
  order: fc.constantFrom(1, 2, 3, 4),
});

function createNotationNodeArbitrary(operand: ExpressionArbitrary): ExpressionArbitrary {
  return fc.oneof(
    operand.map(createDegrees),
    operand.map(createPercent),
    fc.constantFrom<Expression>(
      { kind: 'mixedNumber', whole: '1', numerator: '1', denominator: '2' },
      { kind: 'repeatingDecimal', prefix: '0.', period: '3' },
      { kind: 'repeatingDecimal', prefix: '2.1', period: '06' },
      createApproximation('1.4142135623731', 6),
      createApproximation('6.02214076e23', 3),
    ),
    fc.record({
      kind: fc.constant('dependentVariable' as const),
      name: fc.constantFrom('u', 'phi', 'q_1'),
      variables: fc.constantFrom(['x'], ['t']),
      mark: fc.option(mark),
    }),
    fc.record({
      kind: fc.constant('primedCall' as const),
      name: fc.constantFrom('f', 'y', 'velocity'),
      mark,
      children: fc.tuple(operand),
    }),
    fc.record({
      kind: fc.constant('primedGroup' as const),
      variable: fc.constantFrom('x', 't'),
      order: fc.constantFrom(1, 2, 4),
      children: fc.tuple(operand),
    }),
    fc.record({
      kind: fc.constant('nabla' as const),
      operator: fc.constantFrom<NablaOperator>('gradient', 'divergence', 'curl', 'laplacian'),
      children: fc.tuple(operand),
    }),
    fc
      .tuple(fc.constantFrom('dot', 'cross'), operand)
      .map(([name, factor]) =>
        createCall(name, [createProduct([factor, createSymbol('u_vec')]), createSymbol('v_bold')]),
      ),
  );
}

function createOperandArbitrary(depth: number): ExpressionArbitrary {
  if (depth === 0) return leaf;
  const operand = createOperandArbitrary(depth - 1);
  return fc.oneof(
    { weight: 4, arbitrary: leaf },
    { weight: 5, arbitrary: createArithmeticArbitrary(operand) },
    { weight: 2, arbitrary: createCallArbitrary(operand) },
    { weight: 1, arbitrary: createStructureArbitrary(operand) },
    { weight: 2, arbitrary: createNotationNodeArbitrary(operand) },
  );
}

function createStatementArbitrary(
  kind: 'system' | 'disjunction',
  ...parts: ExpressionArbitrary[]
): ExpressionArbitrary {
  return createListArbitrary(fc.oneof(...parts), 2, 3).map((children) => ({ kind, children }));
}

const operand = createOperandArbitrary(MAX_OPERAND_DEPTH);
const smallOperand = createOperandArbitrary(1);
const relation = createRelationArbitrary(smallOperand);
const system = createStatementArbitrary('system', relation);
const disjunction = createStatementArbitrary('disjunction', relation, system);

/** Valid formulas that between them have every kind of node that can be stored. */
export const expressionArbitrary: ExpressionArbitrary = fc.oneof(
  { weight: 12, arbitrary: operand },
  { weight: 4, arbitrary: createRelationArbitrary(operand) },
  { weight: 2, arbitrary: system },
  { weight: 2, arbitrary: disjunction },
  { weight: 1, arbitrary: createStatementArbitrary('system', relation, system, disjunction) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('tuple' as const, 'list' as const),
      children: createListArbitrary(smallOperand, 1, 3),
    }),
  },
);
