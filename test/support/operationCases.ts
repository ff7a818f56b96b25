import type { Assumption } from '../../src/lib/derivation/model';
import { findIntegerName } from '../../src/lib/document/conditions';
import { parseSource } from '../../src/lib/expression/parseSource';
import { printSource } from '../../src/lib/expression/printSource';
import type { OperationTarget } from '../../src/lib/operations/operation';
import type { OperationOutcome } from '../../src/services/algebra/outcome';
import { runOperation } from '../../src/services/algebra/runOperation';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { parseSelection } from './markedSource';
import { createMatrixSymbol, createScalar } from './symbolFixtures';

export interface CaseOptions {
  readonly parameters?: Readonly<Record<string, string>>;
  /** `matrix` declares a 2×2 matrix. */
  readonly symbols?: Readonly<Record<string, Assumption | 'matrix'>>;
  readonly conditions?: readonly string[];
  /** The equations of earlier lines, nearest first. */
  readonly earlier?: readonly string[];
  readonly evaluate?: boolean;
  readonly angleUnit?: OperationTarget['angleUnit'];
}

/** `source` may mark a selection with «». `expected` is in the format of `describeOutcome`. */
export type OperationCase = readonly [source: string, expected: string, options?: CaseOptions];

export function createTarget(source: string, options: CaseOptions = {}): OperationTarget {
  const symbols = Object.entries(options.symbols ?? {}).map(([name, type]) =>
    type === 'matrix' ? createMatrixSymbol(name, 2, 2) : createScalar(name, type),
  );
  const formula = source.includes('«')
    ? parseSelection(source)
    : { root: parseSource(source), selection: null };
  return {
    ...formula,
    symbols,
    conditions: options.conditions ?? [],
    angleUnit: options.angleUnit,
    listEarlierEquations: () =>
      (options.earlier ?? []).map((text) => ({
        equation: parseSource(text),
        conditions: [],
        isPremise: false,
      })),
  };
}

export function runCase(
  engine: MathEngine,
  operationId: string,
  source: string,
  options: CaseOptions = {},
): Promise<OperationOutcome> {
  const { parameters = {}, evaluate = true } = options;
  const target = createTarget(source, options);
  return runOperation(engine, { operationId, target, parameters, evaluate });
}

/** `x + 1 if x != 1`, `unchanged`, or `refused: <message>`. An approximation is given in full, and
 * the condition that a periodic answer's parameter is an integer is left out. */
export function describeOutcome(outcome: OperationOutcome): string {
  if (outcome.status === 'unchanged') return 'unchanged';
  if (outcome.status === 'failed') return `${outcome.reason}: ${outcome.message}`;
  const { expression, addedConditions = [] } = outcome.draft;
  const relations = addedConditions.filter((source) => findIntegerName(source) === null);
  const suffix = relations.length > 0 ? ` if ${relations.join(' and ')}` : '';
  return printSource(expression).replace(/Approx\("([^"]+)", \d+\)/g, '$1') + suffix;
}
