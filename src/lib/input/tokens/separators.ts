import { flatMapArray } from '../../../utils/flatMapArray';
import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import {
  areAdjacent,
  createToken,
  getDepthChange,
  hasOperator,
  isOperandEnd,
  isOperandStart,
  isRelationOperator,
  isSign,
} from './tokenKinds';

/** Drops the punctuation around a formula in a sentence, an exercise or a spreadsheet cell. */
export function trimPunctuation(tokens: readonly Token[], isPartial: boolean): Token[] {
  const trailing = ['\n', '.', ',', ';', '?', ...(isPartial ? [] : ['='])];
  let start = 0;
  let end = tokens.length;
  while (isOperator(tokens[start], '\n', '=', '⇒', '⇔')) start++;
  while (end > start && isOperator(tokens[end - 1], ...trailing)) end--;
  return tokens.slice(start, end);
}

/** Whether `line` is the `(1)` that labels the relation on the line before it. */
function isEquationNumber(line: readonly Token[], previousLine: readonly Token[]): boolean {
  const isNumber = line.length === 3 && /^\(\d+\)$/.test(line.map(({ text }) => text).join(''));
  return isNumber && previousLine.some(isRelationOperator) && isOperandEnd(previousLine.at(-1));
}

/** A line break separates two formulas, unless an operator carries one across it. */
export function resolveLineBreaks(tokens: readonly Token[]): readonly Token[] {
  if (!hasOperator(tokens, '\n')) return tokens;
  const lines: Token[][] = [[]];
  for (const token of tokens) {
    if (isOperator(token, '\n')) lines.push([]);
    else lines.at(-1)?.push(token);
  }
  const formulaLines = lines
    .filter((line) => line.length > 0)
    .filter((line, index, filledLines) => !isEquationNumber(line, filledLines[index - 1] ?? []));
  return flatMapArray(formulaLines, (line, index) => {
    const previousLine = formulaLines[index - 1] ?? [];
    const last = previousLine.at(-1);
    const areBothRelations = line.some(isRelationOperator) && previousLine.some(isRelationOperator);
    const isNewFormula = isOperandStart(line[0]) || (isSign(line[0]) && areBothRelations);
    if (!last || !isOperandEnd(last) || !isNewFormula) return line;
    return [createToken('operator', ';', { start: last.end, end: last.end + 1 }), ...line];
  });
}

/** The gap in `1 2` and `1 -2`, but not in `1 - 2`. */
function isEntryGap(previous: Token | undefined, token: Token, next: Token | undefined): boolean {
  const startsEntry = isOperandStart(token) || (isSign(token) && areAdjacent(token, next));
  return isOperandEnd(previous) && startsEntry && !areAdjacent(previous, token);
}

/** Whether `content`, between square brackets, separates its entries by spaces alone. */
function hasSpacedEntries(content: readonly Token[]): boolean {
  if (hasOperator(content, ',')) return false;
  const isNumeric = content.every((token) => token.kind === 'number' || isOperator(token, '-'));
  const hasAdjacentNumbers = content.some(
    (token, index) => token.kind === 'number' && content[index + 1]?.kind === 'number',
  );
  return (isNumeric && hasAdjacentNumbers) || hasOperator(content, ';');
}

/** The `;` of `[O(x; x -> 0)]` separates arguments instead of rows. */
function hasNestedSemicolon(content: readonly Token[]): boolean {
  let depth = 0;
  return content.some((token) => (depth += getDepthChange(token)) > 0 && isOperator(token, ';'));
}

/** The `[` of the interval `[0, 1)` is closed before the next `]`. */
function hasUnmatchedClosing(content: readonly Token[]): boolean {
  let depth = 0;
  return content.some((token) => (depth += getDepthChange(token)) < 0);
}

function expandRows(opening: Token, content: readonly Token[], closing: Token): Token[] {
  if (hasNestedSemicolon(content) || hasUnmatchedClosing(content))
    return [opening, ...content, closing];
  const isSpaced = hasSpacedEntries(content);
  const entries = content.flatMap((token, index) => {
    const createOperator = (text: string): Token => createToken('operator', text, token);
    if (isOperator(token, ';')) return [']', ',', '['].map(createOperator);
    const isGap = isSpaced && isEntryGap(content[index - 1], token, content[index + 1]);
    return isGap
      ? [createToken('operator', ',', { start: token.start - 1, end: token.start - 1 }), token]
      : [token];
  });
  const hasRows = hasOperator(content, ';');
  return hasRows
    ? [opening, opening, ...entries, closing, closing]
    : [opening, ...entries, closing];
}

/** Rewrites MATLAB's `[1 2; 3 4]` and NumPy's printed rows as nested lists. */
export function expandMatrixRows(tokens: readonly Token[]): readonly Token[] {
  if (!hasOperator(tokens, '[')) return tokens;
  const result: Token[] = [];
  let openingIndex: number | null = null;
  for (const token of tokens) {
    if (isOperator(token, ']') && openingIndex !== null) {
      const [opening = token, ...content] = result.splice(openingIndex);
      expandRows(opening, content, token).forEach((rowToken) => result.push(rowToken));
      openingIndex = null;
    } else {
      if (isOperator(token, '[')) openingIndex = result.length;
      result.push(token);
    }
  }
  return result;
}

/** Turns `;`, and `and` at the top level, into the grammar's comma. */
export function resolveConjunctions(tokens: readonly Token[]): readonly Token[] {
  if (!hasOperator(tokens, ';', ':', 'and', 'or')) return tokens;
  let depth = 0;
  return flatMapArray(tokens, (token, index) => {
    depth += getDepthChange(token);
    if (isOperator(token, ',', ';') && isOperator(tokens[index + 1], 'or', 'and')) return [];
    if (isOperator(token, ':'))
      throw new ParseError('A colon can’t be used here. For a ratio or a division, use /', token);
    const isComma = isOperator(token, ';') || (depth === 0 && isOperator(token, 'and'));
    // An empty span keeps this comma from looking like part of a number.
    const emptySpan = { start: token.start, end: token.start };
    return [isComma ? createToken('operator', ',', emptySpan) : token];
  });
}
