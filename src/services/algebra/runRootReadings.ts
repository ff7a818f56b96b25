import { isIntegral, listBinderVariables } from '../../lib/expression/binders';
import type { Expression } from '../../lib/expression/expression';
import { getChildren, getNode } from '../../lib/expression/path';
import { hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { hasPlaceholder } from '../../lib/expression/symbols';
import { listRangeVariablesAt } from '../../lib/operations/boundVariables';
import { isCallOf } from '../../lib/operations/nodes';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import { listEngineOperands, type OperationPlan } from '../../lib/operations/plan';
import { isReordering } from '../../lib/operations/reordering';
import {
  labelRootReading,
  listAmbiguousPowerPaths,
  restorePowers,
  writeRealRoots,
  type RootReading,
} from '../../lib/operations/rootReadings';
import type { AlgebraClient } from './algebraClient';
import type { OperationOutcome } from './outcome';
import { runPlan } from './runPlan';
import { listCertainRestrictions, parseConditions } from './stepConditions';

/** The parameter that chooses a reading. It has no field: only a follow-up sets it. */
const READING_PARAMETER = 'rootReading';

const READING_NOTES: Record<RootReading, string> = {
  real: 'Odd roots of negative numbers are taken as real: (−8)^(1/3) is −2',
  principal: 'Principal roots are taken: (−8)^(1/3) is not a real number',
};

/** A derivative or an antiderivative is written with the powers of its body, in either reading. */
function isFormal(operand: Expression): boolean {
  const isCalculus = isIntegral(operand) || isCallOf(operand, ['Derivative', 'diff']);
  return isCalculus && listBinderVariables(operand).every(({ staysFree }) => staysFree);
}

async function canHaveNegativeBase(
  client: AlgebraClient,
  target: OperationTarget,
  operand: Expression,
): Promise<boolean> {
  if (isFormal(operand) || hasPlaceholder(operand)) return false;
  for (const path of listAmbiguousPowerPaths(operand, client.symbols)) {
    const [base = operand] = getChildren(getNode(operand, path));
    if (hasPlusMinus(base)) return true;
    const rangeVariables = listRangeVariablesAt(operand, path);
    const facts =
      rangeVariables.length > 0
        ? rangeVariables.flatMap(({ bounds }) => bounds)
        : [
            ...parseConditions(target),
            ...listCertainRestrictions(writeRealRoots(operand, client.symbols)),
          ];
    const { signs } = await client.request('findSigns', {
      operands: [printPython(writeRealRoots(base, client.symbols))],
      known: facts.map((fact) => printPython(fact)),
    });
    if (!['positive', 'zero', 'nonnegative'].includes(signs[0] ?? 'unknown')) return true;
  }
  return false;
}

async function hasTwoReadings(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
): Promise<boolean> {
  if (plan.kind === 'solve' && plan.isComplex) return false;
  for (const operand of listEngineOperands(target.root, plan)) {
    if (await canHaveNegativeBase(client, target, operand)) return true;
  }
  return false;
}

function haveSameResult(
  { root, symbols }: OperationTarget,
  outcomes: readonly [OperationOutcome, OperationOutcome],
): boolean {
  const [first, second] = outcomes.map((outcome) => {
    if (outcome.status === 'failed') return null;
    const draft = outcome.status === 'changed' ? outcome.draft : null;
    const expression = writeRealRoots(draft?.expression ?? root, symbols);
    return { expression, conditions: draft?.addedConditions?.join() ?? '' };
  });
  if (!first || !second) return first === second;
  return (
    isReordering(first.expression, second.expression) && first.conditions === second.conditions
  );
}

/** Says which reading `outcome` took, and offers the other one. */
function announceReading(
  outcome: OperationOutcome,
  reading: RootReading,
  call: OperationCall,
): OperationOutcome {
  if (outcome.status === 'unchanged') return outcome;
  const otherReading = reading === 'real' ? 'principal' : 'real';
  const followUp = {
    ...call,
    label: `Use ${otherReading} roots`,
    parameters: { ...call.parameters, [READING_PARAMETER]: otherReading },
  };
  if (outcome.status === 'failed') return { ...outcome, followUp };
  return {
    ...outcome,
    draft: { ...outcome.draft, label: labelRootReading(outcome.draft.label, reading) },
    note: [READING_NOTES[reading], outcome.note].filter(Boolean).join('. '),
    followUp,
  };
}

/**
 * Like `runPlan`, but takes the real root in a power such as `x**(2/3)` whose base can be negative.
 * If the principal root gives another result, the outcome names its reading and offers the other.
 */
export async function runRootReadings(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
  call: OperationCall,
): Promise<OperationOutcome> {
  if (plan.kind === 'written' || plan.kind === 'signDependent') {
    return runPlan(client, target, plan, call);
  }
  const realPlan = {
    ...plan,
    usesRealRoots: true,
    formatResult: (result: Expression) =>
      restorePowers(plan.formatResult?.(result) ?? result, target.root, client.symbols),
  };
  const runReading = (reading: RootReading): Promise<OperationOutcome> =>
    runPlan(client, target, reading === 'real' ? realPlan : plan, call);

  const chosenReading = call.parameters[READING_PARAMETER];
  if (chosenReading === 'real' || chosenReading === 'principal') {
    return announceReading(await runReading(chosenReading), chosenReading, call);
  }
  if (!(await hasTwoReadings(client, target, plan))) return runReading('principal');

  const real = await runReading('real');
  const isAborted = real.status === 'failed' && real.reason !== 'refused';
  if (isAborted) return announceReading(real, 'real', call);
  const principal = await runReading('principal');
  if (haveSameResult(target, [real, principal])) return principal;
  if (real.status === 'changed' || principal.status !== 'changed') {
    return announceReading(real, 'real', call);
  }
  // SymPy knows fewer rules for real roots. A rewrite that needs no condition holds for them too.
  const holdsForBoth = real.status === 'unchanged' && !principal.draft.addedConditions?.length;
  return holdsForBoth ? principal : announceReading(principal, 'principal', call);
}
