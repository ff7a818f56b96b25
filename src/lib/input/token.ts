import { RELATION_OPERATORS } from '../expression/constructors';
import type { TextSpan } from '../expression/parseError';

/**
 * What both lexers give to the grammar. `text` is the canonical spelling, and the span is where the
 * token was written. An operator that has no sign is spelled with a backslash: `\frac`, `\from`.
 */
export interface Token extends TextSpan {
  /**
   * The grammar decides what a `name` is. The input itself marks a `symbol`, as in `Symbol("d")`, a
   * `function`, as in `\max`, and an `undefinedFunction`, as in `Function("y")`.
   */
  readonly kind:
    | 'number'
    | 'name'
    | 'symbol'
    | 'function'
    | 'undefinedFunction'
    | 'string'
    | 'unit'
    | 'operator'
    | 'end';
  readonly text: string;
  /** Whether a space was written before the token. */
  readonly isSpaced: boolean;
}

const OPERAND_STARTS: ReadonlySet<string> = new Set([
  ...'([{□√∛∜∫∑∏∂∇⌊⌈¬',
  ...'lim derivative frac binom root bars set matrix cases interval evaluate'
    .split(' ')
    .map((word) => `\\${word}`),
]);
const OPERAND_ENDS: ReadonlySet<string> = new Set(`)]}⟩□!'˙°%|‖⌋⌉`);
const SIGNS: ReadonlySet<string> = new Set('+-±∓');
const RELATION_SIGNS: ReadonlySet<string> = new Set([...RELATION_OPERATORS, '≈', '∈', '∉', ':=']);

export function isOperator(token: Token | undefined, text: string): boolean {
  return token?.text === text && token.kind === 'operator';
}

export function isName(token: Token | undefined, text: string): boolean {
  return token?.text === text && token.kind === 'name';
}

/** Whether `token` can be the variable of a derivative or an integral. */
export function isVariable({ kind, text }: Token): boolean {
  return kind === 'name' || kind === 'symbol' || (kind === 'operator' && text === '□');
}

/** Excludes signs and bars, whose role depends on what precedes them. */
export function isOperandStart({ kind, text }: Token): boolean {
  return kind === 'operator'
    ? OPERAND_STARTS.has(text)
    : kind !== 'end' && kind !== 'string' && kind !== 'unit';
}

export function isOperandEnd(token: Token | undefined): boolean {
  if (!token) return false;
  return token.kind === 'operator' ? OPERAND_ENDS.has(token.text) : token.kind !== 'end';
}

export function isSign({ kind, text }: Token): boolean {
  return kind === 'operator' && SIGNS.has(text);
}

export function isRelationSign({ kind, text }: Token): boolean {
  return kind === 'operator' && RELATION_SIGNS.has(text);
}
