import { CONSTANT_KEYS, createUnitKey } from '../../components/keypad/unitKeys';
import { printSource } from '../expression/printSource';
import { requireParsed } from '../../../test/support/typedInput';
import { applyKeyCommand, type KeyCommand } from './keyCommand';
import { parseBuffer } from './parseBuffer';
import { createBufferWithCursor } from './textBuffer';

const METRE = createUnitKey('m', '', false).command;
const PER_SECOND = createUnitKey('s', '', true).command;
const SQUARED: KeyCommand = { kind: 'power', exponent: '2' };

/** The source after `commands` are pressed at the end of `text`, in a problem that uses m and s. */
function pressKeys(text: string, ...commands: KeyCommand[]): string {
  const buffer = commands.reduce(
    (current, command) => applyKeyCommand(current, command, 'typeset') ?? current,
    createBufferWithCursor(text, text.length),
  );
  const input = parseBuffer(buffer.text, 'typeset', { knownNames: new Set(['m', 's']) });
  return printSource(requireParsed(input).expression);
}

it('joins consecutive unit keys into one unit', () => {
  expect(pressKeys('9.81', METRE, PER_SECOND, SQUARED)).toBe('9.81⟦m/s^2⟧');
});

it('applies a prefix', () => {
  expect(pressKeys('5', createUnitKey('A', 'm', false).command)).toBe('5⟦mA⟧');
});

it('gives the unit to the whole of a fraction', () => {
  expect(pressKeys('{1}/{2}', METRE)).toBe('(1/2)⟦m⟧');
});

it('leaves a blank for a missing number', () => {
  expect(pressKeys('', METRE)).toBe('□⟦m⟧');
});

it('deletes one factor of a unit at a time', () => {
  expect(pressKeys('3', METRE, PER_SECOND, { kind: 'backspace' })).toBe('3⟦m⟧');
});

it.each(CONSTANT_KEYS)('writes $label as a factor of its own', ({ command }) => {
  expect(pressKeys('2', command, SQUARED)).toMatch(/^2\*\([\d.e-]+⟦.+⟧\)\*\*2$/);
});
