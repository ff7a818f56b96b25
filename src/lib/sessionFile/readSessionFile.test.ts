import { encodeText, readVersion1Text, writeRecords } from '../../../test/support/sessionFiles';
import { createMatrixSymbol, createScalar } from '../../../test/support/symbolFixtures';
import { MAX_FILE_BYTE_COUNT } from './format';
import { readSessionFile } from './readSessionFile';

const TEXT = readVersion1Text();
const readText = (text: string) => readSessionFile(encodeText(text));
const changeFile = (fields: object) => JSON.stringify({ ...JSON.parse(TEXT), ...fields });
const getSessionJson = () => JSON.parse(TEXT).sessions[1];

function changeSession(fields: object) {
  return changeFile({ sessions: [{ ...getSessionJson(), ...fields }] });
}

function changeStep(index: number, fields: object) {
  const { steps } = getSessionJson();
  Object.assign(steps[index], fields);
  return changeSession({ steps });
}

describe('a version 1 file', () => {
  it('opens with the settings of each session', () => {
    expect(readText(TEXT)).toMatchObject([
      {
        session: {
          title: 'Домашнее задание 4 👩‍🏫',
          isUntitled: false,
          slideshowSecondsPerStep: 1.5,
        },
        document: { angleUnit: 'degrees', isPractice: true, symbols: [{ name: 'A', cols: 3 }] },
        currentIndex: 3,
      },
      {
        session: { title: '2x = 10', isUntitled: true },
        document: { angleUnit: 'radians', isPractice: false, symbols: [] },
      },
    ]);
  });

  it('opens with every field of its steps', () => {
    expect(readText(TEXT)[0]?.document.steps).toMatchObject(JSON.parse(TEXT).sessions[0].steps);
  });

  it('is what the writer makes of its sessions', () => {
    expect(JSON.parse(writeRecords(readText(TEXT)))).toEqual(JSON.parse(TEXT));
  });

  it.each([
    ['a byte order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', TEXT.replaceAll('\n', '\r')],
    ['no white space', JSON.stringify(JSON.parse(TEXT))],
    ['times in another zone', TEXT.replaceAll('09:30:00.000Z', '10:30:00+01:00')],
  ])('reads the same with %s', (_description, text) => {
    expect(readText(text)).toEqual(readText(TEXT));
  });
});

it('takes no verdict from a file', () => {
  const verdict = { status: 'checked', provisos: [] };
  const { steps } = getSessionJson();
  const text = changeSession({
    comparisons: [['2*x = 10\nx = 5\nradians', verdict]],
    steps: steps.map((step: object) => ({ ...step, verdict })),
  });

  expect(readText(text)).toEqual(readText(changeSession({})));
});

it('drops a call whose selection is not in its operand', () => {
  const call = { operationId: 'expand', parameters: {}, selection: { path: '7.7' } };

  const [record] = readText(changeStep(2, { operandSource: '2*x = 10', call }));

  expect(record?.document.steps[2]).toMatchObject({ source: 'x = 5', call: null });
});

it.each([
  ['an empty file', '', 'This file is empty'],
  ['plain text', 'x + 1', 'isn’t a Termwise session file'],
  ['the JSON of another app', '{"version": 1, "sessions": []}', 'isn’t a Termwise session file'],
  ['a truncated file', TEXT.slice(0, 900), 'damaged: it was cut short'],
  ['a newer version', changeFile({ version: 2, sessions: 0 }), 'newer version of Termwise'],
  ['a version that is no number', changeFile({ version: '1' }), '“version” is missing or invalid'],
  ['no sessions', changeFile({ sessions: [] }), 'no sessions'],
  ['too many sessions', changeFile({ sessions: Array(10_001).fill(0) }), 'up to 10,000 sessions'],
  ['a repeated session id', TEXT.replace('session-2', 'session-1'), 'the same id'],
  ['a fault in a later session', TEXT.replace('"radians"', '1'), 'in session 2, “angleUnit”'],
])('refuses %s', (_description, text, message) => {
  expect(() => readText(text)).toThrow(message);
});

it('refuses a file that is not UTF-8', () => {
  expect(() => readSessionFile(Buffer.from(`\ufeff${TEXT}`, 'utf16le'))).toThrow(
    'save it as UTF-8',
  );
});

it('refuses an oversized file', () => {
  expect(() => readSessionFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).toThrow('up to 30 MB');
});

it.each([
  [{ id: '../help' }, '“id” is missing or invalid'],
  [{ title: 'x'.repeat(81) }, 'Use up to 80 characters'],
  [{ updatedAt: 'yesterday' }, '“updatedAt” is missing or invalid'],
  [{ slideshowSecondsPerStep: 0 }, '“slideshowSecondsPerStep” is missing or invalid'],
  [{ currentIndex: 3 }, '“currentIndex” isn’t a step'],
  [{ steps: [] }, 'doesn’t begin with “Start”'],
  [{ symbols: [createScalar('x"); import os #')] }, 'isn’t a symbol’s name'],
  [{ symbols: [createScalar('x'), createScalar('x')] }, 'declares a name twice'],
  [{ symbols: [createScalar('x', 'positive', 'negative')] }, 'both positive and negative'],
  [{ symbols: [createMatrixSymbol('A', 101, 2)] }, 'Rows must be between 1 and 100'],
  [{ symbols: [createMatrixSymbol('A', 2, 1.5)] }, 'Columns must be between 1 and 100'],
])('refuses a session with %j', (fields, message) => {
  expect(() => readText(changeSession(fields))).toThrow(message);
});

it('refuses a session with more than 1,000 steps before it reads one', () => {
  const text = changeSession({ steps: Array(1001).fill(0) });

  expect(() => readText(text)).toThrow('“steps” has more than 1,000 entries');
});

it.each([
  ['Python', { source: '__import__("os").system("id")' }, '“source” of step 2 can’t be read'],
  ['code in a name', { source: 'Symbol("x\\"+id()+\\"")' }, '“source” of step 2 can’t be read'],
  ['a line break', { source: 'x\n-1' }, 'must be on one line'],
  ['an overlong formula', { source: '1'.repeat(50_001) }, 'the limit is 50,000 characters'],
  ['deep nesting', { source: `${'('.repeat(999)}x${')'.repeat(999)}` }, 'nested too deeply'],
  ['an unreadable condition', { addedConditions: ['x !!'] }, '“addedConditions” of step 2'],
  ['an overlong note', { note: 'x'.repeat(10_001) }, 'longer than 10,000 characters'],
  ['no label', { label: undefined }, '“label” of step 2 is missing or invalid'],
  ['the id of another', { id: getSessionJson().steps[1].id }, 'has the same id twice'],
  [
    'a late Definitions heading',
    { heading: { kind: 'definitions', title: null } },
    'after a problem',
  ],
  [
    'a formula and the mark of an empty line',
    { operation: { name: 'empty', claimsEquivalence: true } },
    'step 2 is marked as empty',
  ],
])('refuses a step with %s', (_description, fields, message) => {
  expect(() => readText(changeStep(2, fields))).toThrow(message);
});

it('refuses a formula in the hidden "Start" step', () => {
  expect(() => readText(changeStep(0, { source: 'x := 5' }))).toThrow('doesn’t begin with “Start”');
});
