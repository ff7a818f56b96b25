import { createCheckArguments } from '../../src/lib/checks/checkArguments';
import type { CheckArguments } from '../../src/lib/checks/checkProtocol';
import type { LineComparison } from '../../src/lib/checks/comparison';
import { describeProvisos } from '../../src/lib/checks/describeComparison';
import type { SymbolDefinition } from '../../src/lib/derivation/model';
import { parseSource } from '../../src/lib/expression/parseSource';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createRequestId } from '../../src/services/engine/protocol';
import type { StepPairCase } from '../fixtures/stepPairs';
import { createScalar } from './symbolFixtures';

/** A summary leaves out a longer point, such as the entries of matrices. */
const MAX_POINT_LENGTH = 40;

export function listPairSymbols({
  assumptions = {},
  symbols = [],
}: StepPairCase): SymbolDefinition[] {
  return [
    ...symbols,
    ...Object.entries(assumptions).map(([name, item]) => createScalar(name, item)),
  ];
}

export function createPairArguments(pair: StepPairCase): CheckArguments | null {
  const { previous, next, conditions = [], angleUnit } = pair;
  const options = { symbols: listPairSymbols(pair), angleUnit };
  return createCheckArguments(parseSource(previous), parseSource(next), conditions, options);
}

/** The request has no deadline, so a verdict never depends on the speed of the machine. */
export async function comparePair(engine: MathEngine, pair: StepPairCase): Promise<LineComparison> {
  const args = createPairArguments(pair);
  if (!args) return { status: 'none' };
  const symbols = listPairSymbols(pair);
  const request = {
    id: createRequestId(),
    op: 'checkStep',
    args,
    symbols,
    evaluate: true,
  } as const;
  const response = await engine.request(request);
  return response.ok ? response.result : { status: 'undecided' };
}

/** One line: "checked for x > 0", "implied checkSolutions x = -1" or "differs value x = 0". */
export function summarizeComparison(comparison: LineComparison): string {
  const point = 'evidence' in comparison ? comparison.evidence.point : null;
  const details = [
    'provisos' in comparison && describeProvisos(comparison.provisos),
    'reminder' in comparison && comparison.reminder,
    'falseRoot' in comparison && comparison.falseRoot,
    'evidence' in comparison && comparison.evidence.change,
    point !== null && point.length <= MAX_POINT_LENGTH && point,
  ];
  return [comparison.status, ...details].filter(Boolean).join(' ');
}
