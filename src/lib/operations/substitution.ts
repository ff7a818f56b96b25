import { listBinderVariables, type BinderVariable } from '../expression/binders';
import { createCall } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildren, mapChildren, withChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { OperationError } from './operationError';

/** Throws if one of `boundNames` would capture a symbol that `replacement` brings in. */
export function refuseCapture(
  boundNames: Iterable<string>,
  original: Expression,
  replacement: Expression,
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

/**
 * Replaces each free occurrence of `original` in `root`, and computes nothing.
 * Throws `OperationError` if a bound variable would be captured.
 */
export function substituteExpression(
  root: Expression,
  original: Expression,
  replacement: Expression,
): Expression {
  const originalNames = listFreeSymbols(original);

  /** Substitutes only in the arguments that lie outside the scope of `variable`. */
  function visitOutsideScope(binder: Expression, { argumentIndex }: BinderVariable): Expression {
    if (argumentIndex === 0) return binder;
    const children = getChildren(binder).map((argument, index) => {
      if (index > argumentIndex) return visitNode(argument);
      if (index < argumentIndex || argument.kind !== 'tuple') return argument;
      const [variable, ...limits] = argument.children;
      return variable ? withChildren(argument, [variable, ...limits.map(visitNode)]) : argument;
    });
    return withChildren(binder, children);
  }

  function visitBinder(binder: Expression, variables: readonly BinderVariable[]): Expression {
    const hiding = variables.find(
      ({ node, staysFree }) =>
        node.kind === 'symbol' &&
        originalNames.includes(node.name) &&
        (!staysFree || original.kind === 'symbol'),
    );
    // The variable of a derivative takes its value only after differentiation.
    if (hiding?.staysFree) return createCall('Subs', [binder, original, replacement]);
    if (hiding) return visitOutsideScope(binder, hiding);
    const result = mapChildren(binder, visitNode);
    const [body = binder] = getChildren(binder);
    if (originalNames.every((name) => listFreeSymbols(body).includes(name))) {
      const boundNames = variables.flatMap(({ node }) => listFreeSymbols(node));
      refuseCapture(boundNames, original, replacement);
    }
    return result;
  }

  function visitNode(node: Expression): Expression {
    if (areExpressionsEqual(node, original)) return replacement;
    const variables = listBinderVariables(node);
    return variables.length > 0 ? visitBinder(node, variables) : mapChildren(node, visitNode);
  }

  return visitNode(root);
}
