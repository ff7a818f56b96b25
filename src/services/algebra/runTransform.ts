import { getSelectedExpression, replaceSelection } from '../../lib/edits/selection';
import { copyBar } from '../../lib/expression/augmentedMatrix';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import {
  getPlusMinusBranches,
  hasPlusMinus,
  listPlusMinusBranches,
} from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { isRelational } from '../../lib/expression/validation';
import { mergeBranches } from '../../lib/operations/mergeBranches';
import { createList } from '../../lib/operations/nodes';
import type { OperationTarget } from '../../lib/operations/operation';
import { OperationError } from '../../lib/operations/operationError';
import { listSideTasks, type SideTask, type TransformPlan } from '../../lib/operations/plan';
import { isReordering } from '../../lib/operations/reordering';
import { restoreNotation } from '../../lib/operations/resultNotation';
import { writeRealRoots } from '../../lib/operations/rootReadings';
import { listSides, mapSides } from '../../lib/operations/sides';
import { flattenStatement } from '../../lib/operations/statements';
import type { OperandResult, TransformResult } from '../../lib/operations/transformProtocol';
import type { AlgebraClient } from './algebraClient';
import type { StepResult } from './outcome';

/** A side with every upper sign of ±, and with every lower sign. The two are equal if it has no ±. */
type Branches = readonly [upper: Expression, lower: Expression];

type SidePlan = Omit<TransformPlan, 'kind' | 'transform' | 'parameters'>;

function listOperands(task: SideTask): readonly Expression[] {
  if ('written' in task) return [];
  return listPlusMinusBranches(task.operand);
}

function printParameters({ parameters = {} }: TransformPlan): Record<string, string> {
  if (Object.values(parameters).some(hasPlusMinus)) {
    throw new OperationError('This value can’t contain ±');
  }
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name, printPython(value)]),
  );
}

/** Returns null if neither branch changed, so that `side` stays as written. */
function readBranches(
  side: Expression,
  results: readonly OperandResult[],
  readSource: (source: string) => Expression,
): Branches | null {
  function readBranch(original: Expression, result: OperandResult | undefined): Expression {
    const expression = result?.source ? readSource(result.source) : original;
    return isReordering(expression, original) ? original : expression;
  }
  const [upperSide, lowerSide] = getPlusMinusBranches(side);
  const upper = readBranch(upperSide, results[0]);
  const lower = readBranch(lowerSide, results.at(-1));
  const isUnchanged =
    areExpressionsEqual(upper, upperSide) && areExpressionsEqual(lower, lowerSide);
  return isUnchanged ? null : [upper, lower];
}

/** The whole formula once for each sign, for results that no single ± can express. */
function splitFormula(target: OperationTarget, plan: SidePlan, parts: Branches): Expression {
  const formulas = ([0, 1] as const).map((index) => {
    const { expression } = replaceSelection(target.root, plan.selection, parts[index]);
    return getPlusMinusBranches(expression)[index];
  });
  return isRelational(target.root)
    ? flattenStatement({ kind: 'disjunction', children: formulas })
    : createList(formulas);
}

/** Computes each side, and each branch of ±, with one call of `requestResults`. */
export async function transformSides(
  target: OperationTarget,
  plan: SidePlan,
  requestResults: (operands: string[]) => Promise<TransformResult>,
): Promise<StepResult> {
  const operand = getSelectedExpression(target.root, plan.selection);
  const sides = listSides(operand);
  const tasks = listSideTasks(target.root, plan);
  const readRoots = (node: Expression): Expression =>
    plan.usesRealRoots ? writeRealRoots(node, target.symbols) : node;
  const { results } = await requestResults(
    tasks.flatMap(listOperands).map((node) => printPython(readRoots(node))),
  );

  const unreadResults = [...results];
  const sideBranches = sides.map((side, index): Branches => {
    const task = tasks[index] ?? { written: side };
    if ('written' in task) return [task.written, task.written];
    const sideResults = unreadResults.splice(0, listOperands(task).length);
    const readSource = (source: string): Expression => {
      const result = restoreNotation(
        parseSource(source),
        task.operand,
        target,
        !plan.convertsDegrees,
      );
      return !plan.valueChange || plan.keepsBar ? copyBar(result, side) : result;
    };
    return readBranches(readRoots(side), sideResults, readSource) ?? [side, side];
  });
  const conditions = results.flatMap((result) =>
    result.conditions.map((source) => parseSource(source)),
  );
  const step = {
    ...plan,
    requiredConditions: [...(plan.requiredConditions ?? []), ...conditions],
    note: results.find(({ note }) => note !== null)?.note ?? plan.note,
  };

  const mergedSides = sideBranches.map(([upper, lower]) => mergeBranches(upper, lower));
  if (mergedSides.every((side) => side !== null)) {
    const replacement = mapSides(operand, (side, index) => mergedSides[index] ?? side);
    return { ...step, replacement, tracksDomain: plan.claimsEquivalence };
  }
  const getBranch = (branchIndex: 0 | 1): Expression =>
    mapSides(operand, (side, index) => sideBranches[index]?.[branchIndex] ?? side);
  const replacement = splitFormula(target, plan, [getBranch(0), getBranch(1)]);
  return { ...step, replacement, selection: { path: '' }, tracksDomain: plan.claimsEquivalence };
}

export function runTransform(
  client: AlgebraClient,
  target: OperationTarget,
  plan: TransformPlan,
): Promise<StepResult> {
  return transformSides(target, plan, (operands) =>
    client.request('applyTransform', {
      transform: plan.transform,
      operands,
      parameters: printParameters(plan),
    }),
  );
}
