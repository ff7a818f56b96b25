import fc from 'fast-check';
import { ALL_KEYS, parseKeys } from '../../../test/support/typingFixtures';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { parseInput } from '../input/parseInput';
import { typesetExpression } from '../typeset/typesetExpression';
import { applyKey, createRun, readRun, type Reading } from './typingRun';
import { WHOLE_FORMULA, type TypingTarget } from './typingTarget';

describe('the same keys on the keypad and as text', () => {
  const join = (...parts: (string | fc.Arbitrary<string>)[]) =>
    fc
      .tuple(...parts.map((part) => (typeof part === 'string' ? fc.constant(part) : part)))
      .map((keys) => keys.join(' '));

  // A denominator or an exponent of several keys is in brackets, as text needs it to be.
  const { equation } = fc.letrec<Record<'group' | 'factor' | 'term' | 'sum' | 'equation', string>>(
    (tie) => {
      const options = { maxDepth: 5, depthIdentifier: 'keys' };
      const atom = fc.constantFrom('x', 'y', '2', '7', '1 5', '0 . 5');
      const base = fc.oneof(atom, tie('group'));
      return {
        group: join('(', tie('sum'), ')'),
        factor: fc.oneof(
          options,
          atom,
          tie('group'),
          join(fc.constantFrom('√', 'sin', 'ln'), tie('group')),
          join(base, '^', tie('group')),
          join(base, fc.constantFrom('!', '°', '%')),
          join('3', fc.oneof(fc.constant('x'), tie('group'))),
        ),
        term: fc.oneof(
          options,
          tie('factor'),
          join(tie('term'), '×', tie('factor')),
          join(tie('term'), '/', tie('group')),
          join(base, '^ 2 ×', tie('factor')),
        ),
        sum: fc.oneof(
          options,
          tie('term'),
          join('−', tie('term')),
          join(tie('sum'), fc.constantFrom('+', '−', '±'), tie('term')),
        ),
        equation: fc.oneof(tie('sum'), join(tie('sum'), fc.constantFrom('=', '<'), '1 , 0 0 0')),
      };
    },
  );

  it('give the same formula', () => {
    const property = fc.property(equation, (keys) => {
      const run = parseKeys(keys).reduce(applyKey, createRun(parseSource('□'), WHOLE_FORMULA, []));
      const reading = readRun(run);
      const text = keys.replaceAll(' ', '').replace(/[=<]/, ' $& ');
      const input = parseInput(text, new Set());
      expect(reading.ok ? printSource(reading.draft.expression) : reading.error).toBe(
        input.ok ? printSource(input.expression) : input.error,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('after any key', () => {
  const commands = fc.oneof(
    fc.constantFrom(...ALL_KEYS.map(({ command }) => command)),
    fc.constantFrom(...parseKeys('← → ⌫ ^ / ( ) + × , x 2')),
  );
  const targets = fc.constantFrom<TypingTarget>(
    WHOLE_FORMULA,
    { kind: 'selection', selection: { path: '0.1' } },
    { kind: 'selection', selection: { path: '1' } },
    { kind: 'caret', caret: { path: '', index: 1 } },
  );

  function checkReadings(check: (reading: Reading) => void, numRuns: number): void {
    const sequences = fc.array(commands, { maxLength: 15, size: 'max' });
    const property = fc.property(targets, sequences, (target, sequence) => {
      let run = createRun(parseSource('x**2 + 1/y'), target, []);
      for (const command of sequence) {
        run = applyKey(run, command);
        check(readRun(run));
      }
    });
    fc.assert(property, { seed: 1, numRuns });
  }

  it('the formula has a cursor or a selection', () => {
    checkReadings(({ preview }) => expect(preview?.cursor ?? preview?.selection).toBeTruthy(), 200);
  });

  it('a refusal marks its fault', () => {
    checkReadings(({ ok, preview }) => expect(preview?.fault === undefined).toBe(ok), 200);
  });

  it('no internal text is shown', () => {
    checkReadings((reading) => {
      const errorText = reading.ok ? '' : reading.error.message + reading.error.text;
      expect(printSource(reading.preview!.expression) + errorText).not.toMatch(/[{}‹›⟪]/);
    }, 200);
  });

  it('the cursor or selection is on a typeset node', () => {
    checkReadings(({ preview }) => {
      const { expression, cursor, selection } = preview!;
      expect(typesetExpression(expression).nodeBoxes.has((cursor ?? selection)!.path)).toBe(true);
    }, 40);
  });
});
