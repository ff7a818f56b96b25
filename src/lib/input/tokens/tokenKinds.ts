import { RELATION_OPERATORS } from '../../expression/constructors';
import type { TextSpan } from '../../expression/parseError';
import { isClosingBracket, isOpeningBracket, isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';

/** The words `derivative of`. */
export const DERIVATIVE = 'ⅅ';
/** The `d` that ends an integrand. */
export const DIFFERENTIAL = 'ⅆ';
/** Stands where a differential was written inside its integrand, as in `∫ dx/x`. */
export const MOVED_DIFFERENTIAL = 'ⅆ₁';

const PREFIX_OPERATORS: ReadonlySet<string> = new Set([
  '□',
  '√',
  '∛',
  '∜',
  '∫',
  '∑',
  '∏',
  '∂',
  '⌊',
  '⌈',
  '¬',
  'lim',
  DERIVATIVE,
  MOVED_DIFFERENTIAL,
]);
const SUFFIX_OPERATORS: ReadonlySet<string> = new Set(`□!'°%|‖⌋⌉`);
const RELATION_SIGNS: ReadonlySet<string> = new Set([...RELATION_OPERATORS, '∈', '∉']);

export function createToken(kind: Token['kind'], text: string, { start, end }: TextSpan): Token {
  return { kind, text, start, end };
}

export function isName(token: Token | undefined, ...texts: readonly string[]): boolean {
  return token?.kind === 'name' && (texts.length === 0 || texts.includes(token.text));
}

function isWord(token: Token | undefined): boolean {
  return token?.kind === 'name' || token?.kind === 'number';
}

export function hasOperator(tokens: readonly Token[], ...texts: readonly string[]): boolean {
  return tokens.some(({ kind, text }) => kind === 'operator' && texts.includes(text));
}

function isOperatorIn(token: Token | undefined, texts: ReadonlySet<string>): boolean {
  return token?.kind === 'operator' && texts.has(token.text);
}

/** Excludes signs and bars, whose role depends on what precedes them. */
export function isOperandStart(token: Token | undefined): boolean {
  return isWord(token) || isOpeningBracket(token) || isOperatorIn(token, PREFIX_OPERATORS);
}

export function isOperandEnd(token: Token | undefined): boolean {
  return isWord(token) || isClosingBracket(token) || isOperatorIn(token, SUFFIX_OPERATORS);
}

export function isSign(token: Token | undefined): boolean {
  return isOperator(token, '+', '-', '±', '∓');
}

export function isRelationOperator(token: Token | undefined): boolean {
  return isOperatorIn(token, RELATION_SIGNS);
}

/** Whether `token`, after an operand and outside any brackets, ends the current term. */
export function isTermBoundary(token: Token): boolean {
  return (
    isSign(token) ||
    isRelationOperator(token) ||
    isClosingBracket(token) ||
    isOperator(token, ',', 'or', 'and', '∧')
  );
}

/** Whether no space was written between the two tokens. */
export function areAdjacent(left: Token | undefined, right: Token | undefined): boolean {
  return left !== undefined && right !== undefined && left.end >= right.start;
}

/** How `token` changes the count of open brackets. */
export function getDepthChange(token: Token): number {
  return Number(isOpeningBracket(token)) - Number(isClosingBracket(token));
}
