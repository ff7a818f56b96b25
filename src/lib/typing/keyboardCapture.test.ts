import { getArrowCommands, getTextCommands, isPaddingLow } from './keyboardCapture';

const STATE = { text: '  ab  ', lengthAfterCursor: 2 };
const BACKSPACE = { kind: 'backspace' };

it('recovers typed characters', () => {
  expect(getTextCommands(STATE, '  abc  ')).toEqual([{ kind: 'text', text: 'c' }]);
});

it('recovers a space typed into the padding', () => {
  expect(getTextCommands(STATE, '  ab   ')).toEqual([{ kind: 'text', text: ' ' }]);
});

it('recovers Backspace', () => {
  expect(getTextCommands(STATE, '  a  ')).toEqual([BACKSPACE]);
});

it('recovers a replacement of the composing text as Backspace and typing', () => {
  expect(getTextCommands(STATE, '  aé  ')).toEqual([BACKSPACE, { kind: 'text', text: 'é' }]);
});

it('recovers one arrow key for each character that the cursor moves', () => {
  const left = { kind: 'move', direction: 'left' };
  expect(getArrowCommands(STATE, 4)).toEqual([left, left]);
});

it('reads a jump to the end as one arrow key', () => {
  const state = { text: ' '.repeat(200), lengthAfterCursor: 100 };
  expect(getArrowCommands(state, 0)).toEqual([{ kind: 'move', direction: 'right' }]);
});

it('reports low padding when the cursor nears an end', () => {
  expect(isPaddingLow({ text: ' '.repeat(200), lengthAfterCursor: 195 })).toBe(true);
});
