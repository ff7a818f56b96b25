import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import { normalizeNumber, type Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import { areAdjacent, getDepthChange, isRelationOperator } from './tokenKinds';

const LEADING_GROUP_PATTERN = /^[1-9]\d{0,2}$/;
const THOUSANDS_GROUP_PATTERN = /^\d{3}(\.\d+)?$/;

export const REPEATING_DECIMAL_MESSAGE = 'Write a repeating decimal as a fraction, such as 1/3';

const DECIMAL_COMMA_MESSAGE =
  'There is a comma inside this number. Decimals use a point, and a list has a space after each comma';

function isCommaBetweenDigits(tokens: readonly Token[], index: number): boolean {
  const comma = tokens[index];
  if (!isOperator(comma, ',')) return false;
  const [left, right] = [tokens[index - 1], tokens[index + 1]];
  const isBetweenNumbers = left?.kind === 'number' && right?.kind === 'number';
  return isBetweenNumbers && areAdjacent(left, comma) && areAdjacent(comma, right);
}

/** Whether a relation sign comes before the next comma, going in direction `step`. */
function hasRelationBeside(tokens: readonly Token[], index: number, step: 1 | -1): boolean {
  for (
    let offset = index + step;
    tokens[offset] && !isOperator(tokens[offset], ',');
    offset += step
  ) {
    if (isRelationOperator(tokens[offset])) return true;
  }
  return false;
}

/** The comma of `x+y=3,2x-y=1`. */
function isBetweenRelations(tokens: readonly Token[], index: number): boolean {
  return hasRelationBeside(tokens, index, -1) && hasRelationBeside(tokens, index, 1);
}

/** The token count of the digit group that continues a number at `index`: 0, 1 or 2 with a comma. */
function getGroupTokenCount(tokens: readonly Token[], index: number, isInList: boolean): number {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token?.kind === 'number') {
    return Number(THOUSANDS_GROUP_PATTERN.test(token.text) && previous?.end === token.start - 1);
  }
  if (!next || !isCommaBetweenDigits(tokens, index) || !THOUSANDS_GROUP_PATTERN.test(next.text))
    return 0;
  // `max(1,200)` has two arguments, but `000` is not a plausible argument.
  const canSeparate = isInList || isBetweenRelations(tokens, index);
  return canSeparate && !next.text.startsWith('0') ? 0 : 2;
}

function readNumber(
  tokens: readonly Token[],
  first: Token,
  firstIndex: number,
  isInList: boolean,
): { token: Token; endIndex: number } {
  let { text, end } = first;
  let endIndex = firstIndex + 1;
  let isGroupable = LEADING_GROUP_PATTERN.test(text);
  for (let count; isGroupable && (count = getGroupTokenCount(tokens, endIndex, isInList));) {
    endIndex += count;
    const group = tokens[endIndex - 1] ?? first;
    isGroupable = !group.text.includes('.');
    text += group.text;
    end = group.end;
  }
  // The decimals of `3.141 592 65` are grouped from the point.
  let decimalCount = /\.(\d+)$/.exec(text)?.[1]?.length ?? NaN;
  for (let group; decimalCount % 3 === 0 && (group = tokens[endIndex]); endIndex++) {
    const groupPattern = decimalCount === 3 ? /^\d{3}$/ : /^\d{1,4}$/;
    if (!groupPattern.test(group.text) || group.start !== end + 1) break;
    if (isOperator(tokens[endIndex + 1], '/', '**')) break;
    text += group.text;
    decimalCount += group.text.length;
    end = group.end;
  }
  return {
    token: { kind: 'number', text: normalizeNumber(text), start: first.start, end },
    endIndex,
  };
}

function addNumberHint(token: Token, { text, hints }: InputContext): void {
  const written = text.slice(token.start, token.end);
  if (/^\d+,\d{3}$/.test(written)) {
    const decimal = written.replace(',', '.');
    hints.add(`Read ${written} as ${token.text}`, `Use ${decimal}`, replaceSpan(token, decimal));
  } else if (/^\de[+-]\d$/.test(written) && !written.startsWith('1')) {
    const sum = written.replace(/e(.)/, '*e $1 ');
    hints.add(`Read ${written} as scientific notation`, `Use ${sum}`, replaceSpan(token, sum));
  }
}

/** `5!=120` may be a factorial and an equals sign. */
function addFactorialHint(
  token: Token,
  next: Token | undefined,
  { text, hints }: InputContext,
): void {
  if (!next || text.slice(token.end, next.end) !== '!=') return;
  hints.add('Read != as ≠', `Use ${token.text}! =`, replaceSpan(next, '! = '));
}

/** Joins digit groups (`1,000`, `1 000`), normalizes each number, and refuses a decimal comma. */
export function resolveNumbers(tokens: readonly Token[], context: InputContext): Token[] {
  const result: Token[] = [];
  /** For each open bracket, whether it can hold a list. The braces of `\frac{1,200}{3}` cannot. */
  const canHoldList: boolean[] = [];
  for (let index = 0, token; (token = tokens[index]);) {
    const depthChange = getDepthChange(token);
    if (depthChange < 0) canHoldList.pop();
    if (depthChange > 0)
      canHoldList.push(
        !context.isLatex || token.text !== '{' || isOperator(tokens[index - 1], '_'),
      );
    const isInList = canHoldList.at(-1) ?? false;
    if (token.kind === 'number') {
      if (token.text.endsWith('.') && isOperator(tokens[index + 1], '(')) {
        throw new ParseError(REPEATING_DECIMAL_MESSAGE, token);
      }
      const number = readNumber(tokens, token, index, isInList);
      addNumberHint(number.token, context);
      addFactorialHint(number.token, tokens[number.endIndex], context);
      result.push(number.token);
      index = number.endIndex;
      continue;
    }
    if (!isInList && isCommaBetweenDigits(tokens, index) && !isBetweenRelations(tokens, index)) {
      const isList =
        isCommaBetweenDigits(tokens, index - 2) || isCommaBetweenDigits(tokens, index + 2);
      if (!isList) throw new ParseError(DECIMAL_COMMA_MESSAGE, token);
    }
    result.push(token);
    index++;
  }
  return result;
}
