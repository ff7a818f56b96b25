import type { SymbolDefinition } from '../../src/lib/derivation/model';
import { printSource } from '../../src/lib/expression/printSource';
import { parseInput, type ParsedInput } from '../../src/lib/input/parseInput';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { runOperation } from '../../src/services/algebra/runOperation';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { findWorkedSteps } from '../../src/services/workedSteps/findWorkedSteps';
import { createSnapshot } from '../../test/support/sessionFixtures';
import { checkPage, openSnapshot } from '../../test/support/stepChecking';
import { createMatrixSymbol, createScalar } from '../../test/support/symbolFixtures';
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
  | { lines: { label: string; source: string }[] }
  | { verdicts: CorpusVerdict[] }
  | { error: string };

/** The app's refusal of typed text. */
class InputRefusal extends Error {}

function listSymbols({ symbols }: CorpusCase): SymbolDefinition[] {
  return Object.entries(symbols).map(([name, type]) =>
    type === 'matrix' ? createMatrixSymbol(name, 2, 2) : createScalar(name, type),
  );
}

function readText(text: string, corpusCase: CorpusCase): ParsedInput {
  const result = parseInput(text, new Set(Object.keys(corpusCase.symbols)), {
    symbols: listSymbols(corpusCase),
    angleUnit: corpusCase.angleUnit,
  });
  if (!result.ok) throw new InputRefusal(result.error.message);
  return result;
}

function createTarget(corpusCase: CorpusCase & { input: string }): OperationTarget {
  const root = readText(corpusCase.input, corpusCase).expression;
  return {
    root,
    selection: null,
    symbols: listSymbols(corpusCase),
    conditions: [],
    angleUnit: corpusCase.angleUnit,
  };
}

/** Types each line into a blank session with Next line, as a user would. */
async function checkLines(
  engine: MathEngine,
  corpusCase: CorpusCase & { lines: readonly string[] },
): Promise<CorpusVerdict[]> {
  const editorStore = openSnapshot(createSnapshot());
  const { dispatch } = editorStore.getState();
  dispatch({ type: 'setAngleUnit', angleUnit: corpusCase.angleUnit ?? 'radians' });
  for (const symbol of listSymbols(corpusCase)) dispatch({ type: 'saveSymbol', symbol });
  for (const text of corpusCase.lines) {
    dispatch({ type: 'nextLine' });
    dispatch({ type: 'changeSourceText', text });
    dispatch({ type: 'submitTyping' });
    const message = editorStore.getState().typing?.error?.message;
    if (message !== undefined) throw new InputRefusal(message);
  }
  const verdicts = await checkPage(engine, editorStore);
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
      const outcome = await findWorkedSteps(engine, { target: createTarget(corpusCase) });
      if (outcome.status === 'failed') return { error: outcome.message };
      if (outcome.status === 'unchanged') return { error: outcome.note };
      const lines = outcome.steps.map(({ draft: { label, expression } }) => ({
        label,
        source: printSource(expression),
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
    if (error instanceof InputRefusal) return { error: error.message };
    throw error;
  }
}
