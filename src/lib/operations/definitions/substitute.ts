import { formatLabelText } from '../../edits/labelText';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression } from '../../expression/expression';
import { parseSource } from '../../expression/parseSource';
import { getChildren, hasNode, listNodes } from '../../expression/path';
import { getBoundNamesAt, listFreeSymbols } from '../../expression/symbols';
import { isCallOf } from '../nodes';
import {
  getOperand,
  getSelection,
  type OperationDefinition,
  type OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition, ParameterValues } from '../parameters';
import type { SideTask, StepDescription } from '../plan';
import { rewriteConditions } from '../rewrittenConditions';
import { isEquation } from '../statements';
import { refuseCapture, substituteExpressions, type Substitution } from '../substitution';
import { listLikelyVariables } from '../variables';
import { followWrittenOrder } from '../writtenOrder';

const MAX_ROW_COUNT = 8;

/** The parameter names of each row of the form. */
const ROWS = Array.from({ length: MAX_ROW_COUNT }, (_, index) => {
  const suffix = index === 0 ? '' : String(index + 1);
  return { originalName: `original${suffix}`, replacementName: `replacement${suffix}` };
});

interface RowSubstitution extends Substitution {
  readonly originalName: string;
}

/** The letters that can take a value. The name of `v = u + a*t` is the least likely to. */
function listReplaceableNames(target: OperationTarget): string[] {
  const operand = getOperand(target);
  const dependentNames = listNodes(operand).flatMap((node) =>
    node.kind === 'dependentVariable' ? [node.name] : [],
  );
  const names = [...new Set([...listLikelyVariables(operand), ...dependentNames])];
  const [subject] = operand.kind === 'relation' ? operand.children : [];
  const isSubject = (name: string): boolean => subject?.kind === 'symbol' && subject.name === name;
  return [...names.filter((name) => !isSubject(name)), ...names.filter(isSubject)];
}

const ROW_PARAMETERS = ROWS.flatMap(
  ({ originalName, replacementName }, rowIndex): ParameterDefinition[] => {
    const shared = {
      kind: 'expression',
      rowIndex,
      isShown: (target: OperationTarget) => rowIndex < listReplaceableNames(target).length,
    } as const;
    return [
      {
        ...shared,
        name: originalName,
        canNameVariable: true,
        label: rowIndex === 0 ? 'Replace' : 'Also replace',
        getInitialValue: (target) => listReplaceableNames(target)[rowIndex] ?? '',
      },
      {
        ...shared,
        name: replacementName,
        label: 'With',
        isOptional: rowIndex > 0,
        getInitialValue: () => '',
      },
    ];
  },
);

/** The substitutions of a field that holds `x = 2` or `x = 2, y = 3`, and none for any other. */
function readEquations(values: ParameterValues, name: string): RowSubstitution[] {
  const items = values.isBlank(name) ? [] : values.getArguments(name);
  const substitutions = items.flatMap((item) => {
    const [original, replacement, extra] = isEquation(item) ? getChildren(item) : [];
    return original && replacement && !extra ? [{ original, replacement, originalName: name }] : [];
  });
  return substitutions.length === items.length ? substitutions : [];
}

function readRow(values: ParameterValues, row: (typeof ROWS)[number]): RowSubstitution[] {
  const { originalName, replacementName } = row;
  const equations = readEquations(
    values,
    values.isBlank(replacementName) ? originalName : replacementName,
  );
  if (equations.length > 0) return equations;
  const original = values.getExpression(originalName);
  return [{ original, replacement: values.getExpression(replacementName), originalName }];
}

/** The rows that have a value. */
function readSubstitutions(values: ParameterValues): RowSubstitution[] {
  const filledRows = ROWS.filter(
    ({ originalName, replacementName }) =>
      !values.isBlank(replacementName) || values.getText(originalName).includes('='),
  );
  const rows = filledRows.length > 0 ? filledRows : ROWS.slice(0, 1);
  const substitutions = rows.flatMap((row) => readRow(values, row));
  for (const [index, { original, originalName }] of substitutions.entries()) {
    if (
      substitutions
        .slice(0, index)
        .some((earlier) => areExpressionsEqual(earlier.original, original))
    ) {
      throw new OperationError(`${formatLabelText(original)} has two values`, originalName);
    }
  }
  return substitutions;
}

function formatLabel(substitutions: readonly Substitution[]): string {
  const parts = substitutions.map(
    ({ original, replacement }) =>
      `${formatLabelText(replacement)} for ${formatLabelText(original)}`,
  );
  return `Substitute ${parts.join(', ')}`;
}

function isReplacedIn(node: Expression, substitution: Substitution): boolean {
  return !areExpressionsEqual(substituteExpressions(node, [substitution]), node);
}

/** SymPy absorbs every term of a series into the O(1) that a number leaves. */
function refuseNumberInRemainder(operand: Expression, substitution: Substitution): void {
  const isChangedRemainder = (node: Expression): boolean =>
    isCallOf(node, ['O', 'Order']) && isReplacedIn(node, substitution);
  if (listFreeSymbols(substitution.replacement).length > 0) return;
  if (hasNode(operand, isChangedRemainder)) {
    throw new OperationError('Delete the O(…) term first: it has no value at a point');
  }
}

export const substituteOperation: OperationDefinition = {
  id: 'substitute',
  label: 'Substitute',
  section: 'calculus',
  parameters: [
    ...ROW_PARAMETERS,
    {
      name: 'isComputed',
      label: 'Work out the result',
      kind: 'switch',
      getInitialValue: () => 'true',
    },
  ],
  isApplicable: (target) => listFreeSymbols(getOperand(target)).length > 0,
  createPlan({ target, values, evaluate }) {
    const substitutions = readSubstitutions(values);
    const selection = getSelection(target);
    const operand = getOperand(target);
    const isComputed = evaluate && values.isOn('isComputed');
    // SymPy also finds a compound part that is not written as such, as `x**2` is in `x**4`.
    const [only] = substitutions.length === 1 && isComputed ? substitutions : [];
    const algebraic = only?.original.kind === 'symbol' ? undefined : only;
    for (const substitution of substitutions) {
      refuseCapture(getBoundNamesAt(target.root, selection.path), substitution);
      refuseNumberInRemainder(operand, substitution);
      if (!algebraic && !isReplacedIn(operand, substitution)) {
        const message = `${formatLabelText(substitution.original)} doesn’t appear here`;
        throw new OperationError(message, substitution.originalName);
      }
    }

    const replaceIn = (node: Expression): Expression => substituteExpressions(node, substitutions);
    const written = replaceIn(operand);
    const { requiredConditions, removedConditions } = rewriteConditions(target, replaceIn);
    const conditions = target.conditions.map((source) => parseSource(source));
    const description: StepDescription = {
      label: formatLabel(substitutions),
      selection,
      claimsEquivalence: false,
      requiredConditions,
      contradictionMessage: `That value breaks the condition ${conditions.map(formatLabelText).join(', ')}`,
      removedConditions: operand === target.root ? removedConditions : [],
    };
    if (!isComputed) return { ...description, kind: 'written', replacement: written };

    const computed = {
      ...description,
      kind: 'transform',
      formatResult: (result: Expression) => followWrittenOrder(result, written, target.symbols),
    } as const;
    if (algebraic) {
      const parameters = { original: algebraic.original, replacement: algebraic.replacement };
      return { ...computed, transform: 'substitutePart', parameters };
    }
    const getSideTask = (side: Expression): SideTask => {
      const newSide = replaceIn(side);
      return areExpressionsEqual(newSide, side) ? { written: side } : { operand: newSide };
    };
    return { ...computed, transform: 'combineTerms', getSideTask };
  },
};
