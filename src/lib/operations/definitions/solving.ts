import { formatLabelText } from '../../edits/labelText';
import { getSelectedExpression, replaceSelection } from '../../edits/selection';
import { createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { expandNotation } from '../../expression/notation';
import { getNode } from '../../expression/path';
import { getBoundNamesAt, listFreeSymbols } from '../../expression/symbols';
import { isRelational } from '../../expression/validation';
import { listAngleNames, markAngleNumbers } from '../angles';
import { convertDifferentialForm } from '../differentialForm';
import { findFunctionProblem, getFunctionNotation, type FunctionProblem } from '../functionProblem';
import { createComparison } from '../nodes';
import { getOperand, type OperationDefinition, type OperationTarget } from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition } from '../parameters';
import type { FunctionSolvePlan } from '../plan';
import { listSides } from '../sides';
import {
  findEnclosingStatement,
  isEquation,
  countAlternatives,
  MAX_ALTERNATIVE_COUNT,
} from '../statements';
import { substituteExpression } from '../substitution';
import { getValueType } from '../valueType';
import { createUnusedName, listLikelyVariables, listUsedNames } from '../variables';

/** Selecting a symbol, such as the `k` of `x'' + k*x = 0`, asks for that symbol instead. */
function findUnknownFunctions(target: OperationTarget): FunctionProblem | null {
  if (getOperand(target).kind === 'symbol') return null;
  return findFunctionProblem(convertDifferentialForm(target.root) ?? target.root);
}

function needsForm(target: OperationTarget): boolean {
  return findUnknownFunctions(target) === null;
}

function planFunctionSolve(root: Expression, problem: FunctionProblem): FunctionSolvePlan {
  const subjects = problem.names.map((name) =>
    formatLabelText(expandNotation(getFunctionNotation(root, name, problem.variable))),
  );
  return {
    kind: 'solveForFunctions',
    label: `Solve for ${subjects.join(', ')}`,
    selection: { path: '' },
    claimsEquivalence: true,
    statement: root,
    problem,
  };
}

export const COMPLEX_PARAMETER: ParameterDefinition = {
  name: 'isComplex',
  label: 'Include complex solutions',
  kind: 'switch',
  isShown: needsForm,
  getInitialValue: () => 'false',
};

/** The most equations that hold together in one alternative of `node`. */
function countEquations(node: Expression): number {
  if (node.kind === 'disjunction') return Math.max(...node.children.map(countEquations));
  if (node.kind !== 'system') return Number(isEquation(node));
  return node.children.reduce((total, part) => total + countEquations(part), 0);
}

/** One unknown for each equation, starting with the selected symbol. */
function listLikelyUnknowns(target: OperationTarget): string[] {
  const operand = getOperand(target);
  const selectedNames = operand.kind === 'symbol' ? [operand.name] : [];
  const names = [...new Set([...selectedNames, ...listLikelyVariables(target.root)])];
  const isMatrix = (side: Expression): boolean => getValueType(side, target.symbols) === 'matrix';
  if (listSides(target.root).some(isMatrix)) return names;
  const unknowns = names.slice(0, Math.max(1, countEquations(target.root)));
  return unknowns.length > 1 && selectedNames.length === 0 ? unknowns.sort() : unknowns;
}

export const solve: OperationDefinition = {
  id: 'solve',
  label: 'Solve',
  section: 'calculus',
  parameters: [
    {
      name: 'variables',
      label: 'Solve for',
      kind: 'variables',
      isShown: needsForm,
      getInitialValue: (target) =>
        (findUnknownFunctions(target)?.names ?? listLikelyUnknowns(target)).join(', '),
    },
    COMPLEX_PARAMETER,
  ],
  isApplicable: ({ root, symbols }) =>
    listFreeSymbols(root).length > 0 &&
    (isRelational(root) || getValueType(root, symbols) === 'scalar'),
  createPlan({ target: { root, angleUnit }, values }) {
    if (countAlternatives(root) > MAX_ALTERNATIVE_COUNT) {
      throw new OperationError(
        'This has too many cases to solve at once; solve a part of it first',
      );
    }
    const variables = values.getVariables('variables');
    const converted = convertDifferentialForm(root);
    const problem = findFunctionProblem(converted ?? root);
    if (problem?.names.some((name) => variables.includes(name))) {
      // The checker reads dx as a product, so only the solver verifies that answer.
      return { ...planFunctionSolve(converted ?? root, problem), claimsEquivalence: !converted };
    }
    const absentName = variables.find((name) => !listFreeSymbols(root).includes(name));
    if (absentName !== undefined) {
      throw new OperationError(`${absentName} doesn’t appear in the formula`, 'variables');
    }
    const isStatement = isRelational(root);
    const typed = isStatement ? root : createComparison(root, '=');
    const statement =
      angleUnit === 'degrees' ? markAngleNumbers(typed, listAngleNames(typed)) : typed;
    return {
      kind: 'solve',
      transform: 'solve',
      label: `${isStatement ? 'Solve' : 'Set to 0 and solve'} for ${variables.join(', ')}`,
      selection: { path: '' },
      claimsEquivalence: isStatement,
      statement,
      note: statement === typed ? undefined : 'The numbers that bound an angle are read as degrees',
      variables,
      isComplex: values.isOn(COMPLEX_PARAMETER.name),
    };
  },
};

function canIsolate(target: OperationTarget): boolean {
  const { root, selection, symbols } = target;
  const statement = findEnclosingStatement(target);
  if (!selection || !statement || !isEquation(getNode(root, statement.path))) return false;
  const term = getOperand(target);
  const boundNames = getBoundNamesAt(root, selection.path);
  return (
    getValueType(term, symbols) === 'scalar' &&
    !listFreeSymbols(term).some((name) => boundNames.has(name))
  );
}

export const isolate: OperationDefinition = {
  id: 'isolate',
  label: 'Isolate',
  section: 'type',
  parameters: [],
  isApplicable: canIsolate,
  createPlan({ target, values }) {
    const selection = findEnclosingStatement(target) ?? { path: '' };
    const term = getOperand(target);
    const plan = {
      kind: 'solve',
      transform: 'solve',
      label: `Isolate ${formatLabelText(term)}`,
      selection,
      claimsEquivalence: true,
      isComplex: values.isOn(COMPLEX_PARAMETER.name),
    } as const;
    if (term.kind === 'symbol') {
      return { ...plan, statement: getNode(target.root, selection.path), variables: [term.name] };
    }
    const unknown = createSymbol(createUnusedName(['term'], listUsedNames(target)));
    const { expression } = replaceSelection(target.root, target.selection ?? selection, unknown);
    const equation = getSelectedExpression(expression, selection);
    // Another 2 in the equation is not the selected one, but another sin(x) is the same quantity.
    const statement =
      listFreeSymbols(term).length > 0 ? substituteExpression(equation, term, unknown) : equation;
    return { ...plan, statement, variables: [unknown.name], isolatedTerm: term };
  },
};
