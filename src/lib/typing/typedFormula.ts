import type { Expression } from '../expression/expression';
import { MAX_DEPTH, MAX_NODE_COUNT } from '../expression/limits';
import { getChildren } from '../expression/path';
import { MARKED_UNIT_PATTERN, parseUnit, printUnit } from '../expression/units/unitText';
import { parseInput } from '../input/parseInput';
import { scanTokens, type Token } from './scanTokens';
import { isExponent, isFraction, listTemplates, type Template } from './templates';
import { MARK_PATTERN, PLACEHOLDER_TEXT, type TextRange } from './textBuffer';

/** A tree that draws a typeset buffer key by key, and where in the buffer each node is. */
export interface TypedFormula {
  readonly expression: Expression;
  readonly spans: ReadonlyMap<Expression, TextRange>;
}

/** A copy of `node` whose placeholders are, in order, the items that it removes from `fillings`. */
function fillPlaceholders(node: Expression, fillings: Expression[]): Expression {
  if (node.kind === 'placeholder') return fillings.shift() ?? node;
  const children = getChildren(node).map((child) => fillPlaceholders(child, fillings));
  return ('children' in node ? { ...node, children } : { ...node }) as Expression;
}

function findMarkedUnit(text: string): string | null {
  const factors = parseUnit(MARKED_UNIT_PATTERN.exec(text)?.[1] ?? '');
  return factors && printUnit(factors);
}

function isSuffix({ text }: Pick<Token, 'text'>): boolean {
  return text === '.T' || findMarkedUnit(text) !== null;
}

class TypedFormulaBuilder {
  readonly spans = new Map<Expression, TextRange>();
  private readonly templatesByStart: ReadonlyMap<number, Template>;
  private index = 0;

  constructor(
    private readonly text: string,
    private readonly tokens: readonly Token[],
    private readonly knownNames: ReadonlySet<string>,
  ) {
    this.templatesByStart = new Map(listTemplates(tokens).map((each) => [each.start, each]));
  }

  /** Builds the tokens in `range`, which must not start before those that are already built. */
  buildRow(range: TextRange): Expression {
    this.skipTo(range.start);
    const items: Expression[] = [];
    for (let token; (token = this.tokens[this.index]) && token.start < range.end;) {
      const template = this.templatesByStart.get(token.start);
      const takesOperand = isSuffix(token) || (template && isExponent(template));
      const operand = takesOperand ? (items.pop() ?? { kind: 'placeholder' }) : null;
      const node = template ? this.buildTemplate(template, operand) : null;
      const item = node ?? this.buildToken(token, operand);
      const { start } = (operand && this.spans.get(operand)) ?? token;
      const { end } = node && template ? template : token;
      this.spans.set(item, { start, end });
      this.skipTo(end);
      items.push(item);
    }
    if (items.length === 1 && items[0]) return items[0];
    const row: Expression =
      items.length > 0 ? { kind: 'typedRow', children: items } : { kind: 'placeholder' };
    this.spans.set(row, range);
    return row;
  }

  private skipTo(offset: number): void {
    while ((this.tokens[this.index]?.start ?? Infinity) < offset) this.index++;
  }

  private parse(text: string): Expression | null {
    const input = parseInput(text.replace(MARK_PATTERN, ''), this.knownNames);
    return input.ok ? input.expression : null;
  }

  private buildToken({ kind, text }: Token, operand: Expression | null): Expression {
    const unit = findMarkedUnit(text);
    if (operand && unit) return { kind: 'quantity', unit, children: [operand] };
    if (operand) return { kind: 'transpose', children: [operand] };
    if (kind === 'placeholder') return { kind };
    if (/^[\d.]+$/.test(text)) return { kind: 'number', text };
    const node = kind === 'operand' ? this.parse(text) : null;
    return node ? { ...node } : { kind: 'typedSign', text: text.replace(MARK_PATTERN, '') };
  }

  /** Returns null, having built nothing, if the template is to be drawn token by token. */
  private buildTemplate(template: Template, base: Expression | null): Expression | null {
    const { opener, start, end, slots } = template;
    const content = { start: start + opener.length, end: end - 1 };
    if (base) return { kind: 'power', children: [base, this.buildRow(content)] };
    if (opener === '(' && this.text[content.end] === ')') {
      return { kind: 'group', children: [this.buildRow(content)] };
    }
    if (!isFraction(template) && !/^[A-Za-z(∇]/.test(opener)) return null;
    // The grammar gives the shape, whatever the slots hold.
    const blankText = slots.reduceRight(
      (text, slot) =>
        text.slice(0, slot.start - start) + PLACEHOLDER_TEXT + text.slice(slot.end - start),
      this.text.slice(start, end),
    );
    const shape = this.parse(blankText);
    return (
      shape &&
      fillPlaceholders(
        shape,
        slots.map((slot) => this.buildRow(slot)),
      )
    );
  }
}

function isTooLarge(tokens: readonly Token[]): boolean {
  let depth = 0;
  let suffixCount = 0;
  return (
    tokens.length > MAX_NODE_COUNT ||
    tokens.some(({ kind, text }, index) => {
      depth = Math.max(depth + Number(kind === 'opener') - Number(kind === 'closer'), 0);
      // These nest through their operand, with no bracket around it.
      if (isSuffix({ text }) || (text === '**{' && tokens[index - 1]?.text === '}')) suffixCount++;
      return 2 * depth + suffixCount > MAX_DEPTH;
    })
  );
}

/** Draws any typeset buffer, valid or not. Returns null for one past the limits of a formula. */
export function buildTypedFormula(
  text: string,
  knownNames: ReadonlySet<string>,
): TypedFormula | null {
  const tokens = scanTokens(text);
  if (isTooLarge(tokens)) return null;
  const builder = new TypedFormulaBuilder(text, tokens, knownNames);
  return { expression: builder.buildRow({ start: 0, end: text.length }), spans: builder.spans };
}
