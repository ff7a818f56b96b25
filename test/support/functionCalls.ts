import { printSource } from '../../src/lib/expression/printSource';
import { loadFunctionCatalog, type CatalogFunction } from '../../src/lib/functions/catalog';
import { resolveFunction } from '../../src/lib/functions/delegation';
import { listFunctionFields } from '../../src/lib/functions/functionFields';
import { getInitialTexts, type ParameterTexts } from '../../src/lib/operations/parameters';
import type { OperationOutcome } from '../../src/services/algebra/outcome';
import { runFunction } from '../../src/services/algebra/runFunction';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createTarget } from './operationCases';

interface CallOptions {
  readonly texts?: ParameterTexts;
  readonly evaluate?: boolean;
  readonly deadlineMs?: number;
}

export function getCatalogFunction(name: string): CatalogFunction {
  const definition = loadFunctionCatalog().find((candidate) => candidate.name === name);
  if (!definition) throw new RangeError(`getCatalogFunction: the catalog has no "${name}"`);
  return definition;
}

/** Runs a function as its form does: `texts` replace the prefilled ones. */
export function callFunction(
  engine: MathEngine,
  name: string,
  source: string,
  { texts, evaluate = true, deadlineMs }: CallOptions = {},
): Promise<OperationOutcome> {
  const target = createTarget(source);
  const definition = resolveFunction(getCatalogFunction(name), target);
  const parameters = {
    ...getInitialTexts(listFunctionFields(definition, target), target),
    ...texts,
  };
  return runFunction(engine, { definition, target, parameters, evaluate, deadlineMs });
}

/** The new formula's source, or the message that the user sees instead. */
export function describeOutcome(outcome: OperationOutcome): string {
  if (outcome.status === 'changed') return printSource(outcome.draft.expression);
  return outcome.status === 'failed' ? outcome.message : outcome.note;
}
