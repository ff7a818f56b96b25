import { getFactors } from '../../edits/operands';
import { createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren, hasNode } from '../../expression/path';
import { printSource } from '../../expression/printSource';
import { listFreeSymbols, listSymbolNames } from '../../expression/symbols';
import { isCallOf, removeGroups } from '../nodes';
import { getOperand, type OperationTarget } from '../operation';
import { createUnusedName, listUsedNames } from '../variables';
import { defineTypeOperation, type TargetPredicate } from './defineTypeOperation';

const isIntegral: TargetPredicate = (target) =>
  isCallOf(removeGroups(getOperand(target)), ['Integral']);

/** The parts of the selected integrand, outermost first, that depend on the integral's variable. */
function listIntegrandParts(
  target: OperationTarget,
  getParts: (node: Expression) => readonly Expression[],
): Expression[] {
  const [integrand, limits] = getChildren(removeGroups(getOperand(target)));
  if (!integrand || !limits) return [];
  const [variable = 'x'] = listSymbolNames(limits);
  return getParts(integrand)
    .map(removeGroups)
    .filter((part) => listFreeSymbols(part).includes(variable));
}

/** The LIATE rule: logarithms, inverse functions, algebraic, trigonometric, exponential. */
function getPartRank(factor: Expression): number {
  if (hasNode(factor, (node) => isCallOf(node, ['log']))) return 0;
  if (isCallOf(factor, ['asin', 'acos', 'atan'])) return 1;
  if (factor.kind === 'power' && listFreeSymbols(factor.children[1]).length > 0) return 4;
  return factor.kind === 'call' ? 3 : 2;
}

function suggestPart(target: OperationTarget): string {
  const factors = listIntegrandParts(target, (integrand) =>
    getFactors(integrand.kind === 'quotient' ? integrand.children[0] : integrand),
  );
  const [part] = factors.sort((first, second) => getPartRank(first) - getPartRank(second));
  return part ? printSource(part) : '';
}

/** Arguments, bases, exponents and denominators that are more than a lone symbol. */
function listInnerFunctions(node: Expression): Expression[] {
  const children = getChildren(node);
  const isComposition = node.kind === 'call' || node.kind === 'power';
  const ownParts = isComposition ? children : node.kind === 'quotient' ? children.slice(1) : [];
  const compoundParts = ownParts.filter((part) => part.kind !== 'symbol');
  return [...children.flatMap(listInnerFunctions), ...compoundParts];
}

function suggestInnerFunction(target: OperationTarget): string {
  const parts = listIntegrandParts(target, listInnerFunctions);
  const part = parts.find(({ kind }) => kind === 'sum') ?? parts[0];
  return part ? printSource(part) : '';
}

export const INTEGRAL_OPERATIONS = [
  defineTypeOperation('integrateByParts', 'Integrate by parts', isIntegral, {
    keepsValue: true,
    parameters: [
      {
        name: 'part',
        label: 'u, the part to differentiate',
        kind: 'expression',
        getInitialValue: suggestPart,
      },
    ],
    getArguments: ({ values }) => ({ part: values.getExpression('part') }),
  }),
  defineTypeOperation('changeVariable', 'Change of variable', isIntegral, {
    keepsValue: true,
    parameters: [
      {
        name: 'variable',
        label: 'New variable',
        kind: 'variable',
        getInitialValue: (target) => createUnusedName(['u', 'v', 'w'], listUsedNames(target)),
      },
      {
        name: 'inner',
        label: 'Stands for',
        kind: 'expression',
        getInitialValue: suggestInnerFunction,
      },
    ],
    getArguments: ({ values }) => ({
      inner: values.getExpression('inner'),
      new_variable: createSymbol(values.getVariable('variable')),
    }),
  }),
];
