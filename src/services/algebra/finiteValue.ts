import { listBinderNames } from '../../lib/expression/binders';
import type { Expression } from '../../lib/expression/expression';
import { expandNotation } from '../../lib/expression/notation';
import { parseSource } from '../../lib/expression/parseSource';
import { getChildren, hasNode } from '../../lib/expression/path';
import { listPlusMinusBranches } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { listFreeSymbols } from '../../lib/expression/symbols';
import { getKnownSign } from '../../lib/operations/knownSign';
import { OperationError } from '../../lib/operations/operationError';
import type { AlgebraClient } from './algebraClient';

const PLAIN_KINDS: readonly Expression['kind'][] = ['number', 'symbol', 'sum', 'product', 'group'];

function isEvidentlyFinite(client: AlgebraClient, value: Expression): boolean {
  return (
    getKnownSign(value, client.symbols) !== 'unknown' ||
    !hasNode(value, ({ kind }) => !PLAIN_KINDS.includes(kind))
  );
}

/** The ∞ of a limit of integration or summation does not make the value infinite. */
function hasInfinity(node: Expression): boolean {
  if (node.kind === 'constant') return ['oo', 'zoo', 'nan'].includes(node.name);
  return listBinderNames(node).length === 0 && getChildren(node).some(hasInfinity);
}

function isNumber(value: Expression): boolean {
  const hasFunction = hasNode(expandNotation(value), ({ kind }) => kind === 'undefinedCall');
  return !hasFunction && listFreeSymbols(value).length === 0;
}

/** Rejects if `value`, the parameter of a step on both sides, is infinite or undefined. */
export async function checkFiniteValue(client: AlgebraClient, value: Expression): Promise<void> {
  if (isEvidentlyFinite(client, value)) return;
  const error = new OperationError('This step needs a finite value, and ∞ is not one', 'value');
  if (value.kind === 'constant' && hasInfinity(value)) throw error;
  const { results } = await client.request('applyTransform', {
    transform: isNumber(value) ? 'numericValue' : 'combineTerms',
    operands: listPlusMinusBranches(value).map((branch) => printPython(branch)),
    parameters: {},
  });
  if (results.some(({ source }) => source !== null && hasInfinity(parseSource(source))))
    throw error;
}
