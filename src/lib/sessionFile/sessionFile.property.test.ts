import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { notationArbitrary } from '../../../test/support/notationArbitrary';
import { encodeText, readVersion1Text, writeRecords } from '../../../test/support/sessionFiles';
import { CHANGE_CONTEXT, createDraft, createSnapshot } from '../../../test/support/sessionFixtures';
import { createTestApp } from '../../../test/support/testApp';
import {
  answerQuestion,
  createPicker,
  getTarget,
  PAGE_ACTIONS,
} from '../../../test/support/userActions';
import { createRecord, type SessionRecord } from '../document/sessionRecord';
import { updateStep } from '../document/stepChanges';
import { printSource } from '../expression/printSource';
import { createPage } from '../page/page';
import { SessionFileError } from './format';
import { readSessionFile } from './readSessionFile';

const SEED = 20270111;
const FUZZ_OPTIONS = { seed: SEED, numRuns: Number(process.env.FUZZ_RUNS ?? 1000) };
const TEXT = readVersion1Text();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function expectRoundTrip(record: SessionRecord) {
  expect(readSessionFile(encodeText(writeRecords([record])))).toEqual([record]);
}

it('gives back a session after any run of edits', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(fc.nat()), { minLength: 1, maxLength: 40, size: 'max' }),
      async (seeds) => {
        const { stores } = createTestApp();
        const sessionId = stores.sessions.getState().createSession();
        for (const seed of seeds) {
          const pick = createPicker(seed);
          await pick(PAGE_ACTIONS)(stores, pick, getTarget(stores)!);
          answerQuestion(stores, pick);
        }
        const records = await stores.sessions.getState().readRecords([sessionId]);
        expectRoundTrip(records.get(sessionId)!);
      },
    ),
    { seed: SEED, numRuns: FUZZ_OPTIONS.numRuns / 10 },
  ));

it('gives back any formula, condition and text', () => {
  const source = fc.oneof(expressionArbitrary, notationArbitrary).map(printSource);
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(source, source, text, text, (line, condition, note, customLabel) => {
      const snapshot = createSnapshot([createDraft(line, { addedConditions: [condition] })]);
      const noted = updateStep(snapshot, 1, { note, customLabel });
      expectRoundTrip(createRecord('Homework', noted, CHANGE_CONTEXT));
    }),
    { seed: SEED, numRuns: FUZZ_OPTIONS.numRuns / 5 },
  );
});

/** The reader refuses `bytes` in the user's words, or gives sessions whose every line derives. */
function expectPageOrRefusal(bytes: Uint8Array) {
  let records: SessionRecord[];
  try {
    records = readSessionFile(bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(SessionFileError);
    expect((error as Error).message).toMatch(
      /^This (?!.*(?:undefined|Invalid|\[object)).{10,250}\.$/s,
    );
    return;
  }
  for (const record of records) {
    const page = createPage(record.document, record.comparisons);
    record.document.steps.forEach((step, index) => expect(page.getLine(index).step).toBe(step));
    expectRoundTrip(record);
  }
}

it('opens or clearly refuses a file with a run of bytes replaced', () => {
  const bytes = encodeText(TEXT);
  const insertion = fc.oneof(fc.uint8Array({ maxLength: 4 }), fc.string().map(encodeText));
  fc.assert(
    fc.property(fc.noBias(fc.nat(bytes.length)), fc.nat(8), insertion, (start, length, inserted) =>
      expectPageOrRefusal(
        Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + length)]),
      ),
    ),
    FUZZ_OPTIONS,
  );
});

it('opens or clearly refuses a file with one value replaced', () => {
  const values: unknown[] = [];
  JSON.parse(TEXT, (_key, value) => (values.push(value), value));
  const replacement = fc.oneof(fc.constant(undefined), fc.jsonValue(), fc.constantFrom(...values));
  fc.assert(
    fc.property(fc.noBias(fc.nat(values.length - 2)), replacement, (target, newValue) => {
      let index = 0;
      const json = JSON.parse(TEXT, (_key, value) => (index++ === target ? newValue : value));
      expectPageOrRefusal(encodeText(JSON.stringify(json)));
    }),
    FUZZ_OPTIONS,
  );
});
