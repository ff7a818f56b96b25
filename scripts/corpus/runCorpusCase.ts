import { declareDefinedNames } from '../../src/lib/definitions/declaredNames';
import { NO_DEFINITIONS } from '../../src/lib/definitions/definition';
import { DefinitionError } from '../../src/lib/definitions/expandDefinitions';
import type { SymbolDefinition } from '../../src/lib/derivation/model';
import { printSource } from '../../src/lib/expression/printSource';
import { parseInput, type ParsedInput } from '../../src/lib/input/parseInput';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { resolveTarget } from '../../src/lib/operations/resolveTarget';
import { formatProblemTitle } from '../../src/lib/workedSteps/problemTitle';
import { runOperation } from '../../src/services/algebra/runOperation';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import type { EditorStore } from '../../src/services/store/editorStore';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import { createSnapshot } from '../../test/support/sessionFixtures';
import { checkPage, openSnapshot } from '../../test/support/stepChecking';
import { createMatrixSymbol, createScalar } from '../../test/support/symbolFixtures';
import { typeLines } from '../../test/support/typedLines';
import type { CorpusCase } from './corpusCase';

/** The line's status, with the other fields of the comparison that decided it. */
interface CorpusVerdict {
  readonly status: string;
  /** The id of the faulty rule that gives the line. */
  readonly mistake?: string;
}

export type CorpusResult =
  | { source: string; hints: string[] }
  | { source: string; conditions: readonly string[] }
  | { lines: { label: string; source: string; remark?: string }[] }
  | { verdicts: CorpusVerdict[] }
  | { error: string };

/** The app's refusal of typed text. */
class InputRefusal extends Error {}

function listSymbols({ symbols }: CorpusCase): SymbolDefinition[] {
  return Object.entries(symbols).map(([name, type]) =>
    type === 'matrix' ? createMatrixSymbol(name, 2, 2) : createScalar(name, type),
  );
}

function readText(text: string, corpusCase: CorpusCase, definitions = NO_DEFINITIONS): ParsedInput {
  const symbols = declareDefinedNames(listSymbols(corpusCase), definitions);
  const result = parseInput(text, new Set(symbols.map(({ name }) => name)), {
    symbols,
    angleUnit: corpusCase.angleUnit,
  });
  if (!result.ok) throw new InputRefusal(result.error.message);
  return result;
}

/** A session with the case's settings, in which `lines` were typed one under another. */
function openTypedSession(corpusCase: CorpusCase, lines: readonly string[]): EditorStore {
  const editorStore = openSnapshot(createSnapshot());
  const { dispatch } = editorStore.getState();
  dispatch({ type: 'setAngleUnit', angleUnit: corpusCase.angleUnit ?? 'radians' });
  for (const symbol of listSymbols(corpusCase)) dispatch({ type: 'saveSymbol', symbol });
  const message = typeLines(editorStore, lines);
  if (message !== null) throw new InputRefusal(message);
  return editorStore;
}

function createTarget(corpusCase: CorpusCase & { input: string }): OperationTarget {
  const lines = corpusCase.kind === 'operation' ? corpusCase.definitions : [];
  const definitions = openTypedSession(corpusCase, lines).getState().line.definitionsBelow;
  return resolveTarget({
    root: readText(corpusCase.input, corpusCase, definitions).expression,
    selection: null,
    symbols: listSymbols(corpusCase),
    conditions: [],
    angleUnit: corpusCase.angleUnit,
    definitions,
  });
}

async function checkLines(
  engine: MathEngine,
  corpusCase: CorpusCase & { lines: readonly string[] },
): Promise<CorpusVerdict[]> {
  const verdicts = await checkPage(engine, openTypedSession(corpusCase, corpusCase.lines));
  return verdicts.map(({ status, result }) => ({
    ...result,
    status,
    mistake: status === 'differs' && result?.status === 'differs' ? result.mistake?.id : undefined,
  }));
}

async function computeResult(engine: MathEngine, corpusCase: CorpusCase): Promise<CorpusResult> {
  switch (corpusCase.kind) {
    case 'read': {
      const { expression, hints } = readText(corpusCase.input, corpusCase);
      return { source: printSource(expression), hints: hints.map(({ message }) => message) };
    }
    case 'operation': {
      const outcome = await runOperation(engine, {
        operationId: corpusCase.operation,
        target: createTarget(corpusCase),
        parameters: corpusCase.parameters,
        evaluate: true,
      });
      if (outcome.status === 'failed') return { error: outcome.message };
      if (outcome.status === 'unchanged') return { error: outcome.note };
      const { expression, addedConditions = [] } = outcome.draft;
      return { source: printSource(expression), conditions: addedConditions };
    }
    case 'steps': {
      const { instruction } = parseInput(
        corpusCase.input,
        new Set(Object.keys(corpusCase.symbols)),
      );
      const title = instruction && formatProblemTitle(instruction);
      const outcome = await findWorkedSteps(engine, { target: createTarget(corpusCase), title });
      if (outcome.status === 'failed') return { error: outcome.message };
      if (outcome.status === 'unchanged') return { error: outcome.note };
      const lines = outcome.steps.map(({ draft: { label, expression, remark } }) => ({
        label,
        source: printSource(expression),
        remark,
      }));
      return { lines };
    }
    case 'check':
      return { verdicts: await checkLines(engine, corpusCase) };
  }
}

/** Runs one case through the app's own functions. A refusal or a timeout gives `{ error }`. */
export async function runCorpusCase(
  engine: MathEngine,
  corpusCase: CorpusCase,
): Promise<CorpusResult> {
  try {
    return await computeResult(engine, corpusCase);
  } catch (error) {
    if (error instanceof InputRefusal || error instanceof DefinitionError)
      return { error: error.message };
    throw error;
  }
}
