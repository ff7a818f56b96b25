import type { Expression } from '../expression/expression';
import { isRelational } from '../expression/validation';
import { insertOperand } from './insertTemplate';
import {
  endsOperand,
  findTokenAfter,
  findTokenBefore,
  isRelationSign,
  scanTokens,
  type Token,
} from './scanTokens';
import type { TextBuffer } from './textBuffer';
import { createTypesetBuffer } from './typesetBuffer';

const SUFFIX_PATTERN = /^(\*\*|[\^!°%'˙]|\.T)/;

/** Whether `token` ends a term, so that a sum beside it needs no brackets. */
function isTermBoundary(token: Token | undefined, boundaryKind: 'opener' | 'closer'): boolean {
  if (!token || token.kind === boundaryKind || token.kind === 'separator') return true;
  return isRelationSign(token.text) || ['+', 'or', 'and'].includes(token.text);
}

function needsBrackets(operand: Expression, previous?: Token, next?: Token): boolean {
  if (isRelational(operand)) return false;
  if (operand.kind === 'sum') {
    const hasSecondSign = previous?.text === '+' && operand.signs[0] !== '+';
    const endsTerm = isTermBoundary(next, 'closer') || /^[-±∓]$/.test(next?.text ?? '');
    return hasSecondSign || !isTermBoundary(previous, 'opener') || !endsTerm;
  }
  const isCompound = ['product', 'quotient', 'power', 'mixedNumber'].includes(operand.kind);
  return (
    isCompound &&
    (SUFFIX_PATTERN.test(next?.text ?? '') || /^(\*\*|[/^])$/.test(previous?.text ?? ''))
  );
}

/** Inserts `operand` in a typeset buffer so that it stays one operand: 2·□ becomes 2·(a + b). */
export function pasteOperand(buffer: TextBuffer, operand: Expression): TextBuffer {
  const tokens = scanTokens(buffer.text);
  const [previous, next] = [
    findTokenBefore(tokens, buffer.start),
    findTokenAfter(tokens, buffer.end),
  ];
  const { text } = createTypesetBuffer(operand, { path: '' });
  const bracketed = needsBrackets(operand, previous, next) ? `(${text})` : text;
  // Without a sign, two numbers would read as one number or as a mixed one.
  const before = endsOperand(previous) && /^[\d{]/.test(bracketed) ? '*' : '';
  const after = /^[\d.]*\d|^\{/.test(next?.text ?? '') ? '*' : '';
  return insertOperand(buffer, before + bracketed + after);
}
