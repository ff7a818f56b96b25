import { listBinderNames } from '../expression/binders';
import { createCall, createNegation } from '../expression/builders';
import type { CallNode, Expression, PowerNode, RelationOperator } from '../expression/expression';
import { getChildren, listNodes } from '../expression/path';
import { hasPlusMinus } from '../expression/plusMinus';
import { printSource } from '../expression/printSource';
import { hasPlaceholder, listFreeSymbols } from '../expression/symbols';
import { createComparison, getLiteralValue, isCallOf, ONE, removeGroups } from './nodes';

function listPowerRestrictions({ children: [base, exponent] }: PowerNode): Expression[] {
  const value = getLiteralValue(exponent);
  if (value === null) return [];
  if (Number.isInteger(value)) return value < 0 ? [createComparison(base, '!=')] : [];
  return [createComparison(base, value < 0 ? '>' : '>=')];
}

function listCallRestrictions({ name, children }: CallNode): Expression[] {
  const [argument, second] = children.map(removeGroups);
  if (!argument) return [];
  switch (name) {
    case 'sqrt':
      return [createComparison(argument, '>=')];
    case 'root': {
      const degree = second ? getLiteralValue(second) : null;
      return degree !== null && degree % 2 === 0 ? [createComparison(argument, '>=')] : [];
    }
    case 'log':
      return [
        createComparison(argument, '>'),
        ...(second ? [createComparison(second, '>'), createComparison(second, '!=', ONE)] : []),
      ];
    case 'tan':
    case 'sec':
      return [createComparison(createCall('cos', [argument]), '!=')];
    case 'cot':
    case 'csc':
      return [createComparison(createCall('sin', [argument]), '!=')];
    case 'coth':
    case 'csch':
      return [createComparison(argument, '!=')];
    case 'asin':
    case 'acos':
      return [
        createComparison(argument, '>=', createNegation(ONE)),
        createComparison(argument, '<=', ONE),
      ];
    case 'atanh':
      return [
        createComparison(argument, '>', createNegation(ONE)),
        createComparison(argument, '<', ONE),
      ];
    case 'acosh':
      return [createComparison(argument, '>=', ONE)];
    default:
      return [];
  }
}

/** `cbrt(x)**2` is zero exactly where `x` is. */
function removeRoot(denominator: Expression): Expression {
  const node = removeGroups(denominator);
  const root = node.kind === 'power' ? node.children[0] : node;
  const [radicand = node] = getChildren(root);
  return isCallOf(root, ['cbrt', 'root']) ? removeGroups(radicand) : node;
}

/** What the outermost operation of `node` requires of its operands. */
export function listOwnRestrictions(node: Expression): Expression[] {
  if (node.kind === 'quotient') return [createComparison(removeRoot(node.children[1]), '!=')];
  if (node.kind === 'power') return listPowerRestrictions(node);
  return node.kind === 'call' ? listCallRestrictions(node) : [];
}

function collectRestrictions(node: Expression): Expression[] {
  // Each piece needs to be defined only where its own condition holds.
  if (isCallOf(node, ['Piecewise'])) return [];
  const restrictions = [
    ...getChildren(node).flatMap(collectRestrictions),
    ...listOwnRestrictions(node),
  ];
  const binderNames = listBinderNames(node);
  if (binderNames.length === 0) return restrictions;
  const freeNames = listFreeSymbols(node);
  return restrictions.filter((restriction) =>
    listFreeSymbols(restriction).every((name) => freeNames.includes(name)),
  );
}

/** Removes the later copies of each relation. */
export function removeDuplicates(relations: readonly Expression[]): Expression[] {
  return [...new Map(relations.map((relation) => [printSource(relation), relation])).values()];
}

/**
 * The relations between free symbols that must hold for `root` to have a real value, innermost
 * first: `x - 1 != 0` for `1/(x - 1)`. They are read from the syntax because SymPy cancels `x/x`
 * as it builds it.
 */
export function listRestrictions(root: Expression): Expression[] {
  return removeDuplicates(collectRestrictions(root)).filter(
    (restriction) =>
      listFreeSymbols(restriction).length > 0 &&
      !hasPlusMinus(restriction) &&
      !hasPlaceholder(restriction),
  );
}

/** One case of a `Piecewise`. Its restrictions matter only where `region` holds. */
interface Piece {
  readonly region: readonly Expression[];
  readonly restrictions: readonly Expression[];
}

const NEGATED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '!=',
  '!=': '=',
  '<': '>=',
  '<=': '>',
  '>': '<=',
  '>=': '<',
};

function listNegations(condition: Expression): Expression[] {
  if (condition.kind !== 'relation' || condition.operators.length > 1) return [];
  return [{ ...condition, operators: condition.operators.map((sign) => NEGATED_OPERATORS[sign]) }];
}

/** The cases of every `Piecewise` in `root`, which `listRestrictions` leaves out. */
export function listPieces(root: Expression): Piece[] {
  return listNodes(root)
    .filter((node) => isCallOf(node, ['Piecewise']))
    .flatMap((piecewise) => {
      const cases = getChildren(piecewise).map(getChildren);
      return cases.map(([value = ONE, condition], index) => ({
        region: [
          ...cases
            .slice(0, index)
            .flatMap(([, earlier]) => (earlier ? listNegations(earlier) : [])),
          ...(condition?.kind === 'relation' ? [condition] : []),
        ],
        restrictions: listRestrictions(value),
      }));
    });
}
