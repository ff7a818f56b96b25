import type { UnitFactor } from '../expression/units/unitText';
import { closeBracket, markImpliedBracket, openBracket } from './brackets';
import {
  markDefaultVariable,
  skipDefaultVariable,
  updateDefaultVariables,
} from './defaultVariable';
import { deleteBackward } from './deleteBackward';
import {
  insertComma,
  insertOperatorKey,
  leaveEndedTemplates,
  rejoinThousands,
} from './insertOperator';
import { insertFraction, insertPostfix, insertTemplate } from './insertTemplate';
import { insertUnit, raiseUnit, shortenUnit } from './insertUnit';
import { moveCursor, type Direction } from './moveCursor';
import { scanTokens } from './scanTokens';
import { findSlot } from './templates';
import { insertText, type BufferDisplay, type TextBuffer } from './textBuffer';

export type KeyCommand =
  /** Characters from a keyboard. They read as they would in the source line. */
  | { readonly kind: 'text'; readonly text: string }
  /** Text from the clipboard, which becomes one operand. */
  | { readonly kind: 'paste'; readonly text: string }
  /** A digit, a name or a construct with placeholders: `7`, `π`, `sqrt(□)`. */
  | { readonly kind: 'template'; readonly text: string }
  | { readonly kind: 'operator'; readonly text: string }
  /** Text that attaches to the preceding operand: `!`, `°`, `.T`. */
  | { readonly kind: 'postfix'; readonly text: string }
  | { readonly kind: 'unit'; readonly factor: UnitFactor }
  | { readonly kind: 'power'; readonly exponent: string }
  | { readonly kind: 'fraction' | 'openBracket' | 'closeBracket' | 'backspace' }
  | { readonly kind: 'move'; readonly direction: Direction };

function insertCharacters(buffer: TextBuffer, text: string, display: BufferDisplay): TextBuffer {
  if (text === ')') return closeBracket(buffer, display);
  if (display === 'text') return insertText(buffer, text);
  // A lone bracket would pair with the one that closes the slot.
  if (text === '(' && findSlot(scanTokens(buffer.text), buffer))
    return openBracket(buffer, display);
  if (text === "'") return insertPostfix(buffer, text);
  if (text === ',') return insertComma(buffer);
  // A space does not fill a blank, or replace the entry that a comma moved to.
  if (text === ' ' && buffer.start < buffer.end) return buffer;
  return insertText(/^[-+*=<>]$/.test(text) ? leaveEndedTemplates(buffer, text) : buffer, text);
}

function applyCommand(
  buffer: TextBuffer,
  command: KeyCommand,
  display: BufferDisplay,
): TextBuffer | null {
  const isTypeset = display === 'typeset';
  switch (command.kind) {
    case 'text':
      return insertCharacters(buffer, command.text, display);
    case 'paste':
      return insertText(buffer, command.text);
    case 'template':
      return isTypeset
        ? rejoinThousands(
            insertTemplate(buffer, markDefaultVariable(markImpliedBracket(command.text))),
          )
        : insertTemplate(buffer, command.text.replace('{□}/{□}', ' □/□'));
    case 'operator':
      return insertOperatorKey(buffer, command.text);
    case 'postfix':
      return insertPostfix(buffer, command.text);
    case 'power':
      return (
        raiseUnit(buffer, command.exponent) ??
        insertPostfix(buffer, isTypeset ? `**{${command.exponent}}` : `^${command.exponent}`)
      );
    case 'unit':
      return insertUnit(buffer, command.factor);
    case 'fraction':
      return isTypeset
        ? insertFraction(leaveEndedTemplates(buffer, '/'))
        : insertPostfix(buffer, '/□');
    case 'openBracket':
      return openBracket(buffer, display);
    case 'closeBracket':
      return closeBracket(buffer, display);
    case 'backspace':
      return shortenUnit(buffer) ?? deleteBackward(buffer, display);
    case 'move':
      return moveCursor(buffer, command.direction);
  }
}

/** Applies one key. Returns null if an arrow or Backspace would pass the end of the text. */
export function applyKeyCommand(
  buffer: TextBuffer,
  command: KeyCommand,
  display: BufferDisplay,
): TextBuffer | null {
  const target = 'text' in command ? skipDefaultVariable(buffer, command.text) : buffer;
  const result = applyCommand(target, command, display);
  return result && updateDefaultVariables(result);
}
