import { deleteBackward } from './deleteBackward';
import {
  closeBracket,
  insertFraction,
  insertOperator,
  insertPostfix,
  insertTemplate,
  isInBraces,
  openBracket,
} from './insertTemplate';
import { moveCursor, type Direction } from './moveCursor';
import { insertText, type BufferDisplay, type TextBuffer } from './textBuffer';

export type KeyCommand =
  /** Characters from a keyboard or the clipboard. They read as they would in the source line. */
  | { readonly kind: 'text'; readonly text: string }
  /** A digit, a name or a construct with placeholders: `7`, `π`, `sqrt(□)`. */
  | { readonly kind: 'template'; readonly text: string }
  | { readonly kind: 'operator'; readonly text: string }
  /** Text that attaches to the preceding operand: `!`, `.T`. */
  | { readonly kind: 'postfix'; readonly text: string }
  | { readonly kind: 'power'; readonly exponent: string }
  | { readonly kind: 'fraction' | 'openBracket' | 'closeBracket' | 'backspace' }
  | { readonly kind: 'move'; readonly direction: Direction };

function insertCharacters(buffer: TextBuffer, text: string): TextBuffer {
  // A lone bracket would pair with the closing brace.
  if (text === '(' && isInBraces(buffer)) return openBracket(buffer);
  if (text === ')') return closeBracket(buffer);
  return /^[-+=<>]$/.test(text) ? insertOperator(buffer, text) : insertText(buffer, text);
}

/** The keys ! and = are a factorial and an equation. The keypad has its own key for `!=`. */
function separateFromFactorial(buffer: TextBuffer): TextBuffer {
  const isAfterFactorial = buffer.start === buffer.end && buffer.text[buffer.start - 1] === '!';
  return isAfterFactorial ? insertText(buffer, ' ') : buffer;
}

/** Applies one key. Returns null if an arrow or Backspace would pass the end of the text. */
export function applyKeyCommand(
  buffer: TextBuffer,
  command: KeyCommand,
  display: BufferDisplay,
): TextBuffer | null {
  const isTypeset = display === 'typeset';
  switch (command.kind) {
    case 'text':
      return insertCharacters(buffer, command.text);
    case 'template':
      return insertTemplate(buffer, command.text);
    case 'operator':
      return insertOperator(separateFromFactorial(buffer), command.text);
    case 'postfix':
      return insertPostfix(buffer, command.text);
    case 'power':
      return insertPostfix(buffer, isTypeset ? `**{${command.exponent}}` : `^${command.exponent}`);
    case 'fraction':
      return isTypeset ? insertFraction(buffer) : insertPostfix(buffer, '/□');
    case 'openBracket':
      return openBracket(buffer);
    case 'closeBracket':
      return closeBracket(buffer);
    case 'backspace':
      return deleteBackward(buffer, display);
    case 'move':
      return moveCursor(buffer, command.direction);
  }
}
