import { formatLabelText } from '../../edits/labelText';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression } from '../../expression/expression';
import { parseSource } from '../../expression/parseSource';
import { hasNode } from '../../expression/path';
import { getBoundNamesAt, listFreeSymbols } from '../../expression/symbols';
import { getOperand, getSelection, type OperationDefinition } from '../operation';
import { OperationError } from '../operationError';
import type { SideTask, StepDescription } from '../plan';
import { refuseCapture, substituteExpression } from '../substitution';
import { createVariableParameter } from '../variables';

export const substituteOperation: OperationDefinition = {
  id: 'substitute',
  label: 'Substitute',
  section: 'calculus',
  parameters: [
    { ...createVariableParameter('Replace'), name: 'original', kind: 'expression' },
    { name: 'replacement', label: 'With', kind: 'expression', getInitialValue: () => '' },
    {
      name: 'isComputed',
      label: 'Work out the result',
      kind: 'switch',
      getInitialValue: () => 'true',
    },
  ],
  isApplicable: (target) => listFreeSymbols(getOperand(target)).length > 0,
  createPlan({ target, values, evaluate }) {
    const original = values.getExpression('original');
    const replacement = values.getExpression('replacement');
    const selection = getSelection(target);
    const operand = getOperand(target);
    const replaceIn = (node: Expression): Expression =>
      substituteExpression(node, original, replacement);
    refuseCapture(getBoundNamesAt(target.root, selection.path), original, replacement);

    const written = replaceIn(operand);
    const isComputed = evaluate && values.isOn('isComputed');
    // SymPy also finds a compound part that is not written as such, as `x**2` is in `x**4`.
    const isAlgebraic = isComputed && original.kind !== 'symbol';
    if (areExpressionsEqual(written, operand) && !isAlgebraic) {
      throw new OperationError(`${formatLabelText(original)} doesn’t appear here`, 'original');
    }

    const isChangedRemainder = (node: Expression): boolean =>
      node.kind === 'call' &&
      ['O', 'Order'].includes(node.name) &&
      !areExpressionsEqual(replaceIn(node), node);
    // SymPy absorbs every term of a series into the O(1) that a number leaves.
    if (listFreeSymbols(replacement).length === 0 && hasNode(operand, isChangedRemainder)) {
      throw new OperationError('Delete the O(…) term first: it has no value at a point');
    }

    const conditions = target.conditions.map((source) => parseSource(source));
    const description: StepDescription = {
      label: `Substitute ${formatLabelText(replacement)} for ${formatLabelText(original)}`,
      selection,
      claimsEquivalence: false,
      requiredConditions: conditions.map(replaceIn),
      contradictionMessage: `That value breaks the condition ${conditions.map(formatLabelText).join(', ')}`,
      resetsConditions: selection.path === '' && !selection.range,
    };
    if (!isComputed) return { ...description, kind: 'written', replacement: written };
    if (isAlgebraic) {
      const parameters = { original, replacement };
      return { ...description, kind: 'transform', transform: 'substitutePart', parameters };
    }
    const getSideTask = (side: Expression): SideTask => {
      const newSide = replaceIn(side);
      return areExpressionsEqual(newSide, side) ? { written: side } : { operand: newSide };
    };
    return { ...description, kind: 'transform', transform: 'combineTerms', getSideTask };
  },
};
