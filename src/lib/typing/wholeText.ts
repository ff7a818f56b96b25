import { insertText } from './textBuffer';
import { createCaretBuffer, createTypesetBuffer } from './typesetBuffer';
import type { TypingRun } from './typingRun';
import { isWholeFormula } from './typingTarget';

/** The text of the whole formula with the run's text, which need not parse, at its target. */
export function getWholeText({ base, target, buffer }: TypingRun): string {
  if (isWholeFormula(target)) return buffer.text;
  return target.kind === 'caret'
    ? insertText(createCaretBuffer(base, target.caret), ` ${buffer.text} `).text
    : insertText(createTypesetBuffer(base, target.selection), `(${buffer.text})`).text;
}
