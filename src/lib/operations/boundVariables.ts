import type { SymbolDefinition } from '../derivation/model';
import { listBinderVariables } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { getChildren, getNode, splitPath, type Path } from '../expression/path';
import { getKnownSign } from './knownSign';
import { createComparison, getLiteralValue, isCallOf } from './nodes';

/** The variable of a sum, product or definite integral. */
interface RangeVariable {
  readonly definition: SymbolDefinition;
  /** The relations that its numeric limits imply. */
  readonly bounds: readonly Expression[];
}

const INDEXED_CALL_NAMES = ['Sum', 'summation', 'Product', 'product'];

function listBounds(variable: Expression, lower: Expression, upper: Expression): Expression[] {
  const lowerValue = getLiteralValue(lower);
  if (lowerValue === null) return [];
  const lowerBound = createComparison(variable, '>=', lower);
  if (upper.kind === 'constant' && upper.name === 'oo') return [lowerBound];
  const upperValue = getLiteralValue(upper);
  const isAscending =
    upperValue === null
      ? lowerValue <= 0 && getKnownSign(upper, []) === 'positive'
      : lowerValue <= upperValue;
  return isAscending ? [lowerBound, createComparison(variable, '<=', upper)] : [];
}

function listOwnRangeVariables(node: Expression, childIndex: number): RangeVariable[] {
  return listBinderVariables(node).flatMap(({ node: variable, argumentIndex }) => {
    const limits = getChildren(node)[argumentIndex];
    const [, lower, upper] = limits?.kind === 'tuple' ? limits.children : [];
    if (variable.kind !== 'symbol' || !lower || !upper || childIndex >= argumentIndex) return [];
    const numberType = isCallOf(node, INDEXED_CALL_NAMES) ? 'integer' : 'real';
    const definition: SymbolDefinition = {
      name: variable.name,
      kind: 'scalar',
      assumptions: [numberType, 'commutative'],
      rows: null,
      cols: null,
    };
    return [{ definition, bounds: listBounds(variable, lower, upper) }];
  });
}

/** The range variables that are in scope at `path`, innermost first. They hide declared symbols. */
export function listRangeVariablesAt(root: Expression, path: Path): RangeVariable[] {
  const variables: RangeVariable[] = [];
  let ancestor = root;
  for (const index of splitPath(path)) {
    variables.unshift(...listOwnRangeVariables(ancestor, index));
    ancestor = getNode(ancestor, String(index));
  }
  return variables;
}
