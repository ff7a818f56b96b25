import { formatLabelText } from '../../edits/labelText';
import { createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { COORDINATES } from '../../expression/nabla';
import { expandNotation } from '../../expression/notation';
import { parseSource } from '../../expression/parseSource';
import { listNodes, mapChildren } from '../../expression/path';
import { getOperand, type OperationDefinition } from '../operation';
import { OperationError } from '../operationError';
import { rewriteConditions } from '../rewrittenConditions';
import { listLikelyVariables } from '../variables';

/** The names of the symbols, bound or free, and of the undefined functions. */
function listNames(root: Expression): string[] {
  return listNodes(expandNotation(root)).flatMap((node) =>
    node.kind === 'symbol' || node.kind === 'undefinedCall' ? [node.name] : [],
  );
}

function renameInTree(root: Expression, oldName: string, newName: string): Expression {
  const rename = (name: string): string => (name === oldName ? newName : name);
  // ∇ differentiates by the coordinates, whatever the names in its operand become.
  if (root.kind === 'nabla' && [oldName, newName].some((name) => COORDINATES.includes(name))) {
    return renameInTree(expandNotation(root), oldName, newName);
  }
  const node = mapChildren(root, (child) => renameInTree(child, oldName, newName));
  if (node.kind === 'primedGroup') return { ...node, variable: rename(node.variable) };
  if (node.kind === 'dependentVariable') {
    return { ...node, name: rename(node.name), variables: node.variables.map(rename) };
  }
  const isNamed =
    node.kind === 'symbol' || node.kind === 'undefinedCall' || node.kind === 'primedCall';
  return isNamed ? { ...node, name: rename(node.name) } : node;
}

function formatName(name: string): string {
  return formatLabelText(createSymbol(name));
}

/** Changes one name throughout the formula and its conditions. The new name takes its assumptions. */
export const renameOperation: OperationDefinition = {
  id: 'rename',
  label: 'Rename',
  section: 'calculus',
  parameters: [
    {
      name: 'oldName',
      label: 'Rename',
      kind: 'variable',
      rowIndex: 0,
      getInitialValue: (target) =>
        listLikelyVariables(getOperand(target))[0] ?? listNames(target.root)[0] ?? '',
    },
    { name: 'newName', label: 'To', kind: 'variable', rowIndex: 0, getInitialValue: () => '' },
  ],
  isApplicable: ({ root }) => listNames(root).length > 0,
  createPlan({ target, values }) {
    const [oldName, newName] = [values.getVariable('oldName'), values.getVariable('newName')];
    const conditions = target.conditions.map((source) => parseSource(source));
    if (!listNames(target.root).includes(oldName)) {
      throw new OperationError(`${formatName(oldName)} doesn’t appear in the formula`, 'oldName');
    }
    if ([target.root, ...conditions].flatMap(listNames).includes(newName)) {
      throw new OperationError(
        `${formatName(newName)} is in use; choose another letter`,
        'newName',
      );
    }
    const [oldDefinition, newDefinition] = [oldName, newName].map((name) =>
      target.symbols.find((symbol) => symbol.name === name),
    );
    const renamedDefinition = oldDefinition && { ...oldDefinition, name: newName };
    if (newDefinition && JSON.stringify(newDefinition) !== JSON.stringify(renamedDefinition)) {
      const message = `${formatName(newName)} has other assumptions in Symbols; choose another letter`;
      throw new OperationError(message, 'newName');
    }
    return {
      kind: 'written',
      label: `Rename ${formatName(oldName)} to ${formatName(newName)}`,
      selection: { path: '' },
      claimsEquivalence: false,
      replacement: renameInTree(target.root, oldName, newName),
      ...rewriteConditions(target, (node) => renameInTree(node, oldName, newName)),
      addedSymbols: renamedDefinition && [renamedDefinition],
    };
  },
};
