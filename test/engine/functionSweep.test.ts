import { parseSource } from '../../src/lib/expression/parseSource';
import { loadFunctionCatalog, type CatalogFunction } from '../../src/lib/functions/catalog';
import { listFunctionFields } from '../../src/lib/functions/functionFields';
import {
  UNREADABLE_RESULT_MESSAGE,
  type OperationOutcome,
} from '../../src/services/algebra/outcome';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import {
  FUNCTION_SAMPLES,
  MATRIX_SAMPLES,
  SAMPLES_BY_NAME,
  type FunctionSample,
} from '../fixtures/functionSamples';
import { callFunction, describeOutcome } from '../support/functionCalls';
import { createNodeEngine } from '../support/nodeEngine';
import { createTarget } from '../support/operationCases';

/** The limit of a user's request. */
const CALL_DEADLINE_MS = 30_000;
const SWEEP_TIMEOUT_MS = 600_000;
const MIN_SUCCESS_SHARE = 0.98;

interface SweepCall {
  readonly name: string;
  readonly selection: string;
  readonly outcome: OperationOutcome;
}

const { engine, dispose } = createNodeEngine();
const catalog = loadFunctionCatalog();
const calls: SweepCall[] = [];

function listSamples({ name, receiver }: CatalogFunction): readonly FunctionSample[] {
  const sample = SAMPLES_BY_NAME[name];
  if (sample) return [sample];
  return receiver ? MATRIX_SAMPLES : FUNCTION_SAMPLES;
}

function callWithSample(definition: CatalogFunction, [selection, ...values]: FunctionSample) {
  const target = createTarget(selection);
  const blankFields = listFunctionFields(definition, target).filter(
    (field) => !field.isOptional && field.getInitialValue(target) === '',
  );
  const texts = Object.fromEntries(
    blankFields.map(({ name }, index) => [name, values[index] ?? '1']),
  );
  return callFunction(engine, definition.name, selection, { texts, deadlineMs: CALL_DEADLINE_MS });
}

function describeCall({ name, selection, outcome }: SweepCall): string {
  return `${name} on ${selection}: ${describeOutcome(outcome)}`;
}

beforeAll(async () => {
  for (const definition of catalog) {
    for (const sample of listSamples(definition)) {
      const outcome = await callWithSample(definition, sample);
      calls.push({ name: definition.name, selection: sample[0], outcome });
      if (outcome.status !== 'failed') break;
    }
  }
}, SWEEP_TIMEOUT_MS);

afterAll(dispose);

describe('every catalog function, with sample arguments', () => {
  it('ends without a crash or a timeout', () => {
    const aborted = calls.filter(
      ({ outcome }) => outcome.status === 'failed' && outcome.reason !== 'refused',
    );

    expect(aborted.map(describeCall)).toEqual([]);
  });

  it('returns only source that parses', () => {
    const unparsed = calls.filter(({ outcome }) =>
      describeOutcome(outcome).startsWith(UNREADABLE_RESULT_MESSAGE),
    );

    expect(unparsed.map(describeCall)).toEqual([]);
  });

  it('reports source that does not parse, so that the test above would see it', async () => {
    const result = { source: 'x +', conditions: [], note: null };
    const faultyEngine = {
      ...engine,
      request: async ({ id }) => ({ id, ok: true, result: { results: [result] } }),
    } as MathEngine;

    const outcome = await callFunction(faultyEngine, 'sin', 'x');

    expect(describeOutcome(outcome)).toContain(UNREADABLE_RESULT_MESSAGE);
  });

  it('creates only steps whose source reads back as the same formula', () => {
    for (const { outcome } of calls) {
      if (outcome.status !== 'changed') continue;
      expect(parseSource(describeOutcome(outcome))).toEqual(outcome.draft.expression);
    }
  });

  it('refuses without Python class names or tracebacks', () => {
    const unreadable = calls.filter(
      ({ outcome }) =>
        outcome.status === 'failed' && /Error|Traceback|sympy|object|<class/.test(outcome.message),
    );

    expect(unreadable.map(describeCall)).toEqual([]);
  });

  it('gives a formula for nearly every function', () => {
    const successes = calls.filter(({ outcome }) => outcome.status !== 'failed');

    expect(successes.length / catalog.length).toBeGreaterThan(MIN_SUCCESS_SHARE);
  });
});
