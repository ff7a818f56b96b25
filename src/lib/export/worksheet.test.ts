import {
  createPageDerivation,
  WORKSHEET_OPTIONS,
  type PageLine,
} from '../../../test/support/derivationFixtures';
import { createScalar } from '../../../test/support/symbolFixtures';
import { printSource } from '../expression/printSource';
import { createDerivation, type Derivation } from '../page/derivation';
import { generateSections } from './worksheet';

const WIDTH = 30;
const EMPTY_LINE = { source: '□', operation: { name: 'empty', claimsEquivalence: true } };

function listSections(derivation: Derivation, showsVerdicts = false) {
  return [...generateSections(derivation, { ...WORKSHEET_OPTIONS, showsVerdicts }, WIDTH)];
}

function listRows(...lines: PageLine[]) {
  return listSections(createPageDerivation([lines])).flatMap(({ rows }) => rows);
}

function listMarks(derivation: Derivation) {
  return listSections(derivation, true).flatMap(({ rows }) =>
    rows.map(({ verdict }) => verdict?.mark ?? null),
  );
}

it('leaves out "Start" and empty lines', () => {
  expect(listRows('x = 1', EMPTY_LINE).map(({ line }) => line.step.source)).toEqual(['x = 1']);
});

it('keeps the note of an empty line', () => {
  expect(listRows('x = 1', { ...EMPTY_LINE, note: 'Done' }).at(-1)?.note).toBe('Done');
});

it('gives a typed line no label', () => {
  expect(listRows('x = 1')[0]?.label).toBeNull();
});

it('makes an expression the left side of the line that continues it', () => {
  const rows = listRows('x + x', '2*x', 'x*2');
  expect(rows.map(({ leftSide }) => leftSide && printSource(leftSide))).toEqual(['x + x', null]);
});

it.each([
  ['the first has a label', { source: 'x + x', customLabel: 'Given' }, '2*x'],
  ['the second has a note', 'x + x', { source: '2*x', note: 'Collect terms' }],
])('keeps an expression and its continuation on two rows if %s', (_, first, second) => {
  const alignments = listRows(first, second).map(({ alignment }) => alignment.kind);
  expect(alignments).toEqual(['leftSide', 'continuation']);
});

it('writes no = before a line that was changed on purpose', () => {
  const rows = listRows('x + x', { source: '3*x', isIntentionalChange: true });
  expect(rows.map(({ alignment }) => alignment.kind)).toEqual(['standalone', 'standalone']);
});

it('states a condition on the line where it starts', () => {
  const rows = listRows({ source: 'a*x = 1', addedConditions: ['a != 0'] }, 'x = 1/a');
  expect(rows.map(({ conditions }) => conditions)).toEqual([['a != 0'], []]);
});

it('states an assumption once in a problem', () => {
  const rows = listRows(
    { source: 'x**2 = 4', addedSymbols: [createScalar('x', 'positive')] },
    'x = 2',
  );
  expect(rows.map(({ assumptions }) => assumptions.length)).toEqual([1, 0]);
});

it('has no verdicts unless they are asked for', () => {
  const [section] = listSections(createPageDerivation([['2*x = 2', 'x = 1']]));
  expect([section?.isSolved, section?.rows[1]?.verdict]).toEqual([false, null]);
});

it('gives no check mark to a line that follows a mistake', () => {
  const lines = ['2*x = 2', '2*x = 4', 'x = 2'];
  const derivation = createPageDerivation([lines], {
    '2*x = 2 → 2*x = 4': 'differs',
    '2*x = 2 → x = 2': 'differs',
  });
  expect(listMarks(derivation)).toEqual([null, 'warning', null]);
});

it('gives a check mark to a line that follows', () => {
  expect(listMarks(createPageDerivation([['2*x = 2', 'x = 1']]))).toEqual([null, 'check']);
});

it('exports one problem under its own number, after the definitions', () => {
  const definition = {
    source: 'g := 9.81',
    heading: { kind: 'definitions', title: null },
  } as const;
  const { page } = createPageDerivation([[definition], ['x = 1'], ['y = g']]);
  const sections = listSections(createDerivation('Title', page, page.problems[2]));
  expect(sections.map(({ heading }) => heading)).toEqual(['Definitions', 'Problem 2']);
});
