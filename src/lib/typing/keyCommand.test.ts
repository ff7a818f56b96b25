import fc from 'fast-check';
import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import { parseKeys } from '../../../test/support/typingFixtures';
import { applyKeyCommand, type KeyCommand } from './keyCommand';
import { createBufferWithCursor, type TextBuffer } from './textBuffer';
import { createTypesetBuffer } from './typesetBuffer';

function parseMarkedText(markedText: string): TextBuffer {
  const start = markedText.indexOf('«');
  return { text: markedText.replace(/[«»]/g, ''), start, end: markedText.indexOf('»') - 1 };
}

function printMarkedText({ text, start, end }: TextBuffer): string {
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

describe('in the source line', () => {
  it.each([
    ['x«»', '^', 'x^«□»'],
    ['1«»', '/ x + 2', '1/x+2«»'],
    ['«a + b»', '/', '(a + b)/«□»'],
    ['«»x + 1', '(', '(«»x + 1'],
    ['(x + 1«»', ')', '(x + 1)«»'],
    ['sqrt(2«»)', ')', 'sqrt(2)«»'],
    ['(x + 1)«»', '⌫', '(x + 1«»'],
    ['x**«»', '⌫', 'x«»'],
    ['2*theta«»', '⌫', '2*«»'],
    ['mass«»', '⌫', 'mas«»'],
    ['1 + sin(«□»)', '⌫', '1 +«»'],
    ['1«»23', '⌫', '«»23'],
    ['x«»', '→', 'x«»'],
  ])('%s followed by %s gives %s', (markedText, keys, expectedText) => {
    const buffer = parseKeys(keys).reduce(
      (current, command) => applyKeyCommand(current, command, 'text') ?? current,
      parseMarkedText(markedText),
    );
    expect(printMarkedText(buffer)).toBe(expectedText);
  });
});

describe('holding a key in any formula', () => {
  /** Returns null if the key still has an effect after two presses for each character. */
  function repeatKey(start: TextBuffer, command: KeyCommand): TextBuffer | null {
    let buffer = start;
    for (let pressCount = 0; pressCount <= 2 * start.text.length; pressCount += 1) {
      const next = applyKeyCommand(buffer, command, 'typeset');
      if (!next) return buffer;
      buffer = next;
    }
    return null;
  }

  function assertForFormulas(check: (text: string) => void): void {
    const texts = expressionArbitrary.map((root) => createTypesetBuffer(root, { path: '' }).text);
    fc.assert(fc.property(texts, check), { seed: 1, numRuns: 150 });
  }

  it('reaches the end with the right arrow', () =>
    assertForFormulas((text) => {
      const buffer = repeatKey(createBufferWithCursor(text, 0), {
        kind: 'move',
        direction: 'right',
      });
      expect(buffer?.end).toBe(text.length);
    }));

  it('reaches the start with the left arrow', () =>
    assertForFormulas((text) => {
      const buffer = repeatKey(createBufferWithCursor(text, text.length), {
        kind: 'move',
        direction: 'left',
      });
      expect(buffer?.start).toBe(0);
    }));

  it('reaches the start with Backspace', () =>
    assertForFormulas((text) => {
      expect(
        repeatKey(createBufferWithCursor(text, text.length), { kind: 'backspace' })?.start,
      ).toBe(0);
    }));
});
