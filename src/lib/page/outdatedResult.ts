import type { StepCall } from '../derivation/model';
import type { Line } from './line';

function hasOtherOperand({ step, above }: Line): boolean {
  return above !== null && step.operandSource !== null && step.operandSource !== above.step.source;
}

/** Whether the line may no longer be what its operation gives, as far as its verdict tells. */
function canBeOutdated({ step, verdict }: Line): boolean {
  if (!step.operation.claimsEquivalence) return true;
  return verdict?.status === 'differs' || verdict?.status === 'undecided';
}

/** Why a computed line is out of date: its operand, or a definition that it used, has changed. */
export function describeOutdatedResult(line: Line): string | null {
  const { step, definitions } = line;
  if (!canBeOutdated(line)) return null;
  if (hasOtherOperand(line)) {
    return `This was worked out from $${step.operandSource}$, not from the line above.`;
  }
  const oldSource = step.definitionSources.find(
    (used) => !definitions.some(({ source }) => source === used),
  );
  return oldSource === undefined
    ? null
    : `This was worked out with $${oldSource}$, which no longer applies.`;
}

/** The call that brings an outdated line up to date. A part of another formula cannot be found. */
export function findRecomputeCall(line: Line): StepCall | null {
  const { call } = line.step;
  if (!call || !line.above || describeOutdatedResult(line) === null) return null;
  return call.selection && hasOtherOperand(line) ? null : call;
}
