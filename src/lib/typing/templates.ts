import { findFunction } from '../expression/names';
import type { Token } from './scanTokens';
import type { TextRange } from './textBuffer';

/** A bracketed construct: a call, a fraction, an exponent, a matrix or plain brackets. */
export interface Template extends TextRange {
  readonly opener: string;
  /** The editable parts in text order. Nested tuples and lists (bounds, rows) are flattened. */
  readonly slots: readonly TextRange[];
}

interface OpenBracket {
  readonly opener: Token;
  readonly slots: TextRange[];
  /** The tokens of the current slot, apart from the inner tokens of nested brackets. */
  slotTokens: Token[];
  slotStart: number;
  /** The tuple or list that the current slot consists of, if any. */
  sequence: Template | null;
}

function closeSlot(bracket: OpenBracket, delimiter: Token, templates: Template[]): void {
  const { sequence, slotTokens, slotStart } = bracket;
  if (sequence && slotTokens[0]?.start === sequence.start && slotTokens.length === 2) {
    bracket.slots.push(...sequence.slots);
    templates.pop();
  } else if (slotTokens[0]?.kind !== 'option') {
    bracket.slots.push({
      start: slotTokens[0]?.start ?? slotStart,
      end: slotTokens.at(-1)?.end ?? slotStart,
    });
  }
  bracket.slotTokens = [];
  bracket.slotStart = delimiter.end;
  bracket.sequence = null;
}

function isSequence({ opener, slots }: Template): boolean {
  return opener === '[' || (opener === '(' && slots.length > 1);
}

function isBrace(text: string): boolean {
  return /[{}]$/.test(text);
}

/** Drops the brackets that are still open inside the innermost brace. */
function abandonOpenBrackets(openBrackets: OpenBracket[]): void {
  const braceIndex = openBrackets.findLastIndex(({ opener }) => isBrace(opener.text));
  if (braceIndex < 0) return;
  const innerTokens = openBrackets.splice(braceIndex + 1).flatMap(({ slotTokens }) => slotTokens);
  openBrackets[braceIndex]?.slotTokens.push(...innerTokens);
}

/** Lists the templates whose brackets are closed, inner ones before those that contain them. */
export function listTemplates(tokens: readonly Token[]): Template[] {
  const templates: Template[] = [];
  const openBrackets: OpenBracket[] = [];
  for (const token of tokens) {
    // Braces pair only with braces, so a bracket that is left open or is extra stays in its slot.
    if (token.text.startsWith('}')) abandonOpenBrackets(openBrackets);
    const bracket = openBrackets.at(-1);
    const isOwnDelimiter = bracket && isBrace(bracket.opener.text) === isBrace(token.text);
    if (isOwnDelimiter && token.kind === 'separator') {
      closeSlot(bracket, token, templates);
    } else if (isOwnDelimiter && token.kind === 'closer') {
      closeSlot(bracket, token, templates);
      openBrackets.pop();
      const { opener, slots } = bracket;
      const template = { opener: opener.text, start: opener.start, end: token.end, slots };
      templates.push(template);
      const parent = openBrackets.at(-1);
      if (parent) {
        parent.slotTokens.push(token);
        const holdsArguments = parent.opener.text !== '(' && !isBrace(parent.opener.text);
        parent.sequence = holdsArguments && isSequence(template) ? template : null;
      }
    } else {
      bracket?.slotTokens.push(token);
      if (token.kind === 'opener') {
        const slotStart = token.end;
        openBrackets.push({ opener: token, slots: [], slotTokens: [], slotStart, sequence: null });
      }
    }
  }
  return templates;
}

export interface SlotPosition {
  readonly template: Template;
  readonly slot: TextRange;
  readonly slotIndex: number;
}

/** The templates that contain `range`, from the innermost outwards. */
export function listEnclosingTemplates(tokens: readonly Token[], range: TextRange): Template[] {
  return listTemplates(tokens).filter(
    ({ start, end, opener }) => start + opener.length <= range.start && range.end < end,
  );
}

/** Finds the innermost slot that contains `range`. Whitespace after a slot counts as inside it. */
export function findSlot(tokens: readonly Token[], range: TextRange): SlotPosition | null {
  const [template] = listEnclosingTemplates(tokens, range);
  if (!template) return null;
  const slotIndex = Math.max(
    template.slots.findLastIndex((slot) => slot.start <= range.start),
    0,
  );
  const slot = template.slots[slotIndex];
  return slot ? { template, slot, slotIndex } : null;
}

export function isExponent(template: Template): boolean {
  return template.opener === '**{';
}

export function isFraction(template: Template): boolean {
  return template.opener === '{' && template.slots.length === 2;
}

/** Whether `template` is an exponent, a fraction or typed braces. */
export function isBraced(template: Template): boolean {
  return isBrace(template.opener);
}

/** SymPy's name for the function that `template` calls, or '' if it calls no known one. */
export function getFunctionName({ opener }: Template): string {
  return findFunction(/^\w*/.exec(opener)?.[0] ?? '') ?? '';
}
