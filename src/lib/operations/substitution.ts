import { listBinderVariables, type BinderVariable } from '../expression/binders';
import { createCall, createSymbol, createTuple } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { DependentVariableNode, Expression } from '../expression/expression';
import { isCoordinate } from '../expression/nabla';
import { expandNotation } from '../expression/notation';
import { getChildren, mapChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isCallOf, removeGroups } from './nodes';
import { OperationError } from './operationError';

export interface Substitution {
  readonly original: Expression;
  readonly replacement: Expression;
}

/** Throws if one of `boundNames` would capture a symbol that `replacement` brings in. */
export function refuseCapture(
  boundNames: Iterable<string>,
  { original, replacement }: Substitution,
): void {
  const originalNames = listFreeSymbols(original);
  const newNames = listFreeSymbols(replacement).filter((name) => !originalNames.includes(name));
  const capturedName = [...boundNames].find((name) => newNames.includes(name));
  if (capturedName === undefined) return;
  throw new OperationError(
    `${capturedName} is the variable of an integral, sum, limit or derivative here, so ` +
      'substituting would change its meaning. Use another letter',
  );
}

function findReplacement(
  node: Expression,
  substitutions: readonly Substitution[],
): Expression | undefined {
  return substitutions.find(({ original }) => areExpressionsEqual(node, original))?.replacement;
}

/** The variable of a binder in whose scope `original` does not have its outer meaning. */
function findHidingVariable(
  variables: readonly BinderVariable[],
  { original }: Substitution,
): BinderVariable | undefined {
  return variables.find(
    ({ node, staysFree }) =>
      node.kind === 'symbol' &&
      listFreeSymbols(original).includes(node.name) &&
      (!staysFree || original.kind === 'symbol'),
  );
}

/** The variable of a derivative takes its value only after differentiation. */
function evaluateAtPoint(body: Expression, substitutions: readonly Substitution[]): Expression {
  const [first, ...others] = substitutions;
  if (!first) return body;
  if (others.length === 0) return createCall('Subs', [body, first.original, first.replacement]);
  const originals = createTuple(substitutions.map(({ original }) => original));
  const point = createTuple(substitutions.map(({ replacement }) => replacement));
  return createCall('Subs', [body, originals, point]);
}

/** A number for y is its value at one point, and says nothing of dy/dx. */
function isPointValue({ original, replacement }: Substitution, body: Expression): boolean {
  const variables = listFreeSymbols(body);
  return (
    body.kind === 'dependentVariable' &&
    original.kind === 'symbol' &&
    original.name === body.name &&
    !listFreeSymbols(replacement).some((name) => variables.includes(name))
  );
}

function substituteInBinder(
  binder: Expression,
  variables: readonly BinderVariable[],
  substitutions: readonly Substitution[],
): Expression {
  const [body = binder] = getChildren(binder);
  const isDerivative = isCallOf(binder, ['Derivative', 'diff']);
  const listActive = (index: number, isLimit: boolean): Substitution[] =>
    substitutions.filter((substitution) => {
      const hiding = findHidingVariable(variables, substitution);
      if (!hiding) return !(isDerivative && isPointValue(substitution, body));
      const { staysFree, argumentIndex } = hiding;
      const isOutsideScope = index > argumentIndex || (index === argumentIndex && isLimit);
      return !staysFree && argumentIndex > 0 && isOutsideScope;
    });
  const boundNames = variables.flatMap(({ node }) => listFreeSymbols(node));
  for (const substitution of listActive(0, false)) {
    const names = listFreeSymbols(substitution.original);
    if (names.every((name) => listFreeSymbols(body).includes(name))) {
      refuseCapture(boundNames, substitution);
    }
  }
  const result = mapChildren(binder, (argument, index) =>
    argument.kind === 'tuple'
      ? mapChildren(argument, (part, partIndex) =>
          substituteExpressions(part, listActive(index, partIndex > 0)),
        )
      : substituteExpressions(argument, listActive(index, false)),
  );
  const postponed = substitutions.filter((item) => findHidingVariable(variables, item)?.staysFree);
  return evaluateAtPoint(result, postponed);
}

/** Replaces the y of y or y′, or else gives it the argument that replaces its variable: y′(3). */
function substituteInDependentVariable(
  node: DependentVariableNode,
  substitutions: readonly Substitution[],
): Expression {
  const { name, variables, mark } = node;
  const [variable = ''] = variables;
  const usable = substitutions.filter((item) => !mark || !isPointValue(item, node));
  const value = findReplacement(createSymbol(name), usable);
  if (value && !mark) return value;
  const point = variables.map((item) => findReplacement(createSymbol(item), substitutions));
  const children = point.map((item, index) => item ?? createSymbol(variables[index] ?? ''));
  if (value && mark) {
    const body = removeGroups(value);
    const derivative = {
      kind: 'primedGroup',
      variable,
      order: mark.order,
      children: [body],
    } as const;
    return point[0]
      ? evaluateAtPoint(derivative, [{ original: createSymbol(variable), replacement: point[0] }])
      : derivative;
  }
  if (point.every((item) => !item)) return node;
  return mark && children[0]
    ? { kind: 'primedCall', name, mark, children: [children[0]] }
    : { kind: 'undefinedCall', name, children };
}

/**
 * Replaces each free occurrence of every original at once, and computes nothing.
 * Throws `OperationError` if a bound variable would be captured.
 */
export function substituteExpressions(
  root: Expression,
  substitutions: readonly Substitution[],
): Expression {
  const replacement = findReplacement(root, substitutions);
  if (replacement) return replacement;
  if (root.kind === 'dependentVariable') return substituteInDependentVariable(root, substitutions);
  const isAtPoint =
    root.kind === 'nabla' && substitutions.some(({ original }) => isCoordinate(original));
  if (root.kind === 'primedGroup' || isAtPoint) {
    const derivative = expandNotation(root);
    const result = substituteExpressions(derivative, substitutions);
    return result === derivative ? root : result;
  }
  const variables = listBinderVariables(root);
  return variables.length > 0
    ? substituteInBinder(root, variables, substitutions)
    : mapChildren(root, (child) => substituteExpressions(child, substitutions));
}

export function substituteExpression(
  root: Expression,
  original: Expression,
  replacement: Expression,
): Expression {
  return substituteExpressions(root, [{ original, replacement }]);
}
