import fc from 'fast-check';
import { listSelections } from '../../../test/support/markedSource';
import { createScalar } from '../../../test/support/symbolFixtures';
import type { Expression, RelationOperator } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import type { AcceptedEdit } from '../edits/editResult';
import { listDropTargets, moveSelection } from './moves';

/** An exact rational number with a positive denominator, so that equalities can be decided. */
type Fraction = readonly [numerator: bigint, denominator: bigint];

/** `branch` is the sign that every ± takes. */
type Point = Record<'x' | 'y' | 'p' | 'n' | 'branch', number>;

const SYMBOLS = [createScalar('p', 'positive'), createScalar('n', 'negative')];

const POINTS: Point[] = [-2, -1, 0, 1, 2].flatMap((x) =>
  [-1, 0, 2].flatMap((y) => [1, -1].map((branch) => ({ x, y, p: 2, n: -3, branch }))),
);

const COMPARISONS: Record<RelationOperator, (difference: bigint) => boolean> = {
  '=': (difference) => difference === 0n,
  '!=': (difference) => difference !== 0n,
  '<': (difference) => difference < 0n,
  '<=': (difference) => difference <= 0n,
  '>': (difference) => difference > 0n,
  '>=': (difference) => difference >= 0n,
};

function multiplyFractions([a, b]: Fraction, [c, d]: Fraction): Fraction {
  return d < 0n ? [-a * c, -b * d] : [a * c, b * d];
}

/** Returns null where `node` divides by zero. */
function evaluateNumber(node: Expression, point: Point): Fraction | null {
  if (node.kind === 'number') return [BigInt(node.text), 1n];
  if (node.kind === 'symbol') return [BigInt(point[node.name as keyof Point]), 1n];
  if (!('children' in node)) throw new TypeError(`evaluateNumber: unexpected kind ${node.kind}`);
  const values = node.children.map((child) => evaluateNumber(child, point));
  if (!values.every((value) => value !== null)) return null;
  const [first, second] = values as [Fraction, Fraction];
  switch (node.kind) {
    case 'sum':
      return values.reduce<Fraction>(
        ([a, b], [c, d], index) => {
          const sign = { '+': 1, '-': -1, '±': point.branch, '∓': -point.branch }[
            node.signs[index]!
          ];
          return [a * d + BigInt(sign) * c * b, b * d];
        },
        [0n, 1n],
      );
    case 'quotient':
      return second[0] === 0n ? null : multiplyFractions(first, [second[1], second[0]]);
    case 'power':
      return [first[0] ** second[0], first[1] ** second[0]];
    case 'product':
    case 'group':
      return values.reduce(multiplyFractions);
    default:
      throw new TypeError(`evaluateNumber: unexpected kind ${node.kind}`);
  }
}

/** Whether a relation holds at `point`, or null where it is undefined. */
function evaluateRelation(node: Expression, point: Point): boolean | null {
  if (node.kind !== 'relation') throw new TypeError(`evaluateRelation: got kind ${node.kind}`);
  const [left, right] = node.children.map((side) => evaluateNumber(side, point));
  if (!left || !right) return null;
  return COMPARISONS[node.operators[0]!](left[0] * right[1] - right[0] * left[1]);
}

function listAllowedMoves(root: Expression): AcceptedEdit[] {
  return listSelections(root)
    .flatMap((selection) =>
      listDropTargets(root, selection).map((target) =>
        moveSelection(root, selection, target, SYMBOLS),
      ),
    )
    .filter((result) => result?.ok === true);
}

function createSourceArbitrary(depth: number): fc.Arbitrary<string> {
  const leaf = fc.constantFrom('x', 'y', 'p', 'n', '0', '1', '2', 'x**2');
  if (depth === 0) return leaf;
  const inner = createSourceArbitrary(depth - 1);
  const operand = fc.oneof(
    { weight: 2, arbitrary: leaf },
    inner.map((source) => `(${source})`),
  );
  const link = fc.tuple(fc.constantFrom('+', '-', '±', '*', '*', '/', '/'), operand);
  return fc
    .tuple(fc.constantFrom('', '', '-'), operand, fc.array(link, { maxLength: 3 }))
    .map((parts) => parts.flat(2).join(' '));
}

const sideArbitrary = createSourceArbitrary(2);

describe('an allowed move', () => {
  it('keeps the value of an expression', () => {
    let moveCount = 0;
    fc.assert(
      fc.property(sideArbitrary.map(parseSource), (root) =>
        listAllowedMoves(root).every(({ expression }) => {
          moveCount += 1;
          const saved = parseSource(printSource(expression));
          return POINTS.every((point) => {
            const [before, after] = [root, saved].map((node) => evaluateNumber(node, point));
            return before && after
              ? before[0] * after[1] === after[0] * before[1]
              : before === after;
          });
        }),
      ),
      { seed: 6, numRuns: 60 },
    );
    expect(moveCount).toBeGreaterThan(200);
  });

  it('keeps the solution set of a relation wherever its condition holds', () => {
    let conditionalMoveCount = 0;
    const operatorArbitrary = fc.constantFrom('=', '=', ...Object.keys(COMPARISONS));
    fc.assert(
      fc.property(fc.tuple(sideArbitrary, operatorArbitrary, sideArbitrary), (parts) => {
        const root = parseSource(parts.join(' '));
        for (const { expression, addedConditions = [] } of listAllowedMoves(root)) {
          conditionalMoveCount += addedConditions.length;
          const source = printSource(expression);
          const saved = parseSource(source);
          const conditions = addedConditions.map(parseSource);
          const differingPoints = POINTS.filter(
            (point) =>
              conditions.every((condition) => evaluateRelation(condition, point)) &&
              Boolean(evaluateRelation(saved, point)) !== Boolean(evaluateRelation(root, point)),
          );
          expect([source, differingPoints]).toEqual([source, []]);
        }
      }),
      { seed: 6, numRuns: 120 },
    );
    expect(conditionalMoveCount).toBeGreaterThan(50);
  });
});
