import type { Expression } from '../expression/expression';
import { listFreeSymbols, listSymbolNames } from '../expression/symbols';
import { getOperand, type OperationTarget } from './operation';
import type { ParameterDefinition } from './parameters';

/** Letters that are variables by convention, most likely first. */
const CONVENTIONAL_NAMES = ['x', 'y', 'z', 't', 'theta', 'u', 'v', 'w', 's', 'r', 'n', 'k'];

/** The free symbols of `node`, with the most likely variable first. */
export function listLikelyVariables(node: Expression): string[] {
  const names = listFreeSymbols(node);
  const conventionalNames = CONVENTIONAL_NAMES.filter((name) => names.includes(name));
  return [...new Set([...conventionalNames, ...names])];
}

export function createVariableParameter(label: string): ParameterDefinition {
  return {
    name: 'variable',
    label,
    kind: 'variable',
    getInitialValue: (target) =>
      listLikelyVariables(getOperand(target))[0] ?? listLikelyVariables(target.root)[0] ?? 'x',
  };
}

/** The first of `preferredNames` that is not in `usedNames`, or the first with a subscript. */
export function createUnusedName(
  preferredNames: readonly [string, ...string[]],
  usedNames: readonly string[],
): string {
  let name = preferredNames.find((candidate) => !usedNames.includes(candidate));
  for (let index = 1; name === undefined || usedNames.includes(name); index++) {
    name = `${preferredNames[0]}_${index}`;
  }
  return name;
}

export function listUsedNames({ root, symbols }: OperationTarget): string[] {
  return [...listSymbolNames(root), ...symbols.map(({ name }) => name)];
}
