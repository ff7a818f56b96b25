import { getMinimumArity } from '../../expression/arity';
import { createCall, createConstant, createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import {
  MAX_BRACKET_DEPTH,
  MAX_DEPTH,
  MAX_NODE_COUNT,
  MAX_SOURCE_LENGTH,
  TOO_DEEP_MESSAGE,
  TOO_MANY_NODES_MESSAGE,
} from '../../expression/limits';
import { isConstantName } from '../../expression/names';
import { ParseError, type TextSpan } from '../../expression/parseError';
import { getChildren } from '../../expression/path';
import { dropRequiredGroups } from '../../expression/precedence';
import { isClosingBracket, isOpeningBracket, TokenCursor } from '../../expression/tokenCursor';
import { findNodeError } from '../../expression/validation';
import type { InputContext } from '../inputContext';
import { isOperandStart, type Token } from '../token';
import { Dependencies } from './dependencies';
import { findSequenceNames } from './sequences';
import { reinterpretNode, stripDelimiters } from './reinterpretNode';

/** Parses the operand that starts at the cursor. */
export type OperandRule = (parser: InputParser) => Expression;

/** Extends `operand`, which began at `first`. Returns null, consuming nothing, if it does not apply. */
export type SuffixRule = (
  parser: InputParser,
  operand: Expression,
  first: Token,
) => Expression | null;

export interface Grammar {
  readonly operandsByKind: Partial<Record<Token['kind'], OperandRule>>;
  readonly operandsByOperator: ReadonlyMap<string, OperandRule>;
  readonly suffixes: ReadonlyMap<string, SuffixRule>;
}

/** What ends an operand early, inside the innermost brackets. */
export interface Scope {
  /** The bar that is open, and that the next such bar closes. */
  readonly fence?: string;
  /** Spaces separate entries, as in `[1 -2]`. */
  readonly isSpacedList?: boolean;
  /** The point of a limit, which its side ends. */
  readonly isLimitPoint?: boolean;
  /** A bound in words, which `of` ends. */
  readonly isSpokenBound?: boolean;
}

/** An integral whose integrand is being parsed. */
export interface OpenIntegral {
  readonly bracketDepth: number;
  variable: Expression | null;
}

/** Where a node was written, and the size of its subtree. */
interface NodeRecord extends TextSpan {
  readonly nodeCount: number;
  readonly depth: number;
}

/** The state of one parse, and what every rule of the grammar shares. */
export class InputParser extends TokenCursor<Token> {
  readonly records = new Map<Expression, NodeRecord>();
  readonly dependencies: Dependencies;
  readonly openIntegrals: OpenIntegral[] = [];
  /** Conditions that end the formula in braces, as in Desmos: `y = x \{x > 0\}`. */
  readonly restrictions: Expression[] = [];
  scope: Scope = {};
  bracketDepth = 0;
  private recursionDepth = 0;
  private readonly namesBySuffix = new Map<string, ReadonlySet<string>>();
  private sequenceNames: ReadonlySet<string> | undefined;

  constructor(
    tokens: readonly Token[],
    readonly context: InputContext,
    private readonly grammar: Grammar,
  ) {
    const end = context.text.length;
    super(tokens, context.text, { kind: 'end', text: '', start: end, end, isSpaced: false });
    this.dependencies = new Dependencies(context.dependentVariables);
  }

  /** Whether `name` is written anywhere in the input: alone, before `suffix`, or as in `x[n]` with `closing`. */
  hasName(name: string, suffix = '', closing = ''): boolean {
    let names = this.namesBySuffix.get(suffix);
    if (!names) {
      const isAt = (text: string, index: number): boolean =>
        !text || this.tokens[index]?.text === text;
      const matches = this.tokens.filter(
        ({ kind }, index) => kind === 'name' && isAt(suffix, index + 1) && isAt(closing, index + 3),
      );
      this.namesBySuffix.set(suffix, (names = new Set(matches.map(({ text }) => text))));
    }
    return names.has(name);
  }

  /** Whether `name` is the sequence of a recurrence, such as the a of `a(n + 1) = 2a(n)`. */
  isSequenceName(name: string): boolean {
    this.sequenceNames ??= findSequenceNames(this.tokens);
    return this.sequenceNames.has(name);
  }

  /** The offset after the token at `offset`, or after its closing bracket if it opens one. */
  skipAtom(offset: number): number {
    return (isOpeningBracket(this.peek(offset)) ? this.getClosingOffset(offset) : offset) + 1;
  }

  /** The offset after the `^2`, `^-1` or `^{n}` at `offset`, or `offset` if there is none. */
  skipExponent(offset: number): number {
    if (!this.isAt('**', offset)) return offset;
    return this.skipAtom(offset + (this.isAt('-', offset + 1) ? 2 : 1));
  }

  /** The tokens directly inside the brackets that open at `offset`. Inner brackets are their opening one. */
  listEnclosedTokens(offset = 0): Token[] {
    const tokens: Token[] = [];
    const end = this.getClosingOffset(offset);
    for (let inner = offset + 1; inner < end; inner = this.skipAtom(inner))
      tokens.push(this.peek(inner));
    return tokens;
  }

  hasEnclosed(operator: string, offset = 0): boolean {
    return this.listEnclosedTokens(offset).some(
      ({ kind, text }) => text === operator && kind === 'operator',
    );
  }

  /** Every cycle of the grammar passes through here, so that no input overflows the stack. */
  parseNested(rule: OperandRule): Expression {
    if (++this.recursionDepth > MAX_BRACKET_DEPTH)
      throw new ParseError(TOO_DEEP_MESSAGE, this.peek());
    const node = rule(this);
    this.recursionDepth--;
    return node;
  }

  /** One operand without its suffixes and exponent. */
  parsePrimary(): Expression {
    const token = this.peek();
    const { operandsByKind, operandsByOperator } = this.grammar;
    const rule =
      token.kind === 'operator' ? operandsByOperator.get(token.text) : operandsByKind[token.kind];
    return rule ? this.parseNested(rule) : this.createMissingOperand();
  }

  parseSuffix(operand: Expression, first: Token): Expression | null {
    const { kind, text } = this.peek();
    return kind === 'operator'
      ? (this.grammar.suffixes.get(text)?.(this, operand, first) ?? null)
      : null;
  }

  /** Runs `parse` with other ends for its operands. */
  withScope<Result>(scope: Scope, parse: () => Result): Result {
    const outerScope = this.scope;
    this.scope = scope;
    const result = parse();
    this.scope = outerScope;
    return result;
  }

  /** Consumes the opening bracket at the cursor and runs `parse`, which leaves the closing one. */
  enterBrackets<Result>(parse: () => Result, scope: Scope = {}): Result {
    this.advance();
    this.bracketDepth++;
    const result = this.withScope(scope, parse);
    this.bracketDepth--;
    return result;
  }

  /** Brackets that are still open at the end of the input close there. */
  expectClosing(closing: string, opening: Token): void {
    if (this.accept(closing) || this.peek().kind === 'end') return;
    if (!isClosingBracket(this.peek())) throw this.createUnexpectedTokenError();
    // The brace that ends a LaTeX argument can be unwritten, and matches nothing.
    if (this.isAt('}') && this.context.isLatex)
      throw new ParseError('This bracket is never closed', opening);
    const message = `“${this.getText(this.peek())}” doesn’t match the “${this.getText(opening)}” before it`;
    throw new ParseError(message, this.peek());
  }

  override createUnexpectedTokenError(): ParseError {
    const token = this.peek();
    const message = describeStrayOperator(token.text, this.getText(token));
    return message ? new ParseError(message, token) : super.createUnexpectedTokenError();
  }

  /** A placeholder in partial input. Otherwise throws. */
  createMissingOperand(): Expression {
    const token = this.peek();
    if (describeStrayOperator(token.text, '')) throw this.createUnexpectedTokenError();
    if (!this.context.isPartial || isOperandStart(token)) throw this.createMissingOperandError();
    return this.record({ kind: 'placeholder' }, token);
  }

  /** A placeholder in partial input. Otherwise throws `message`. */
  createMissingPart(message: string, first: TextSpan): Expression {
    if (this.context.isPartial) return { kind: 'placeholder' };
    throw this.createError(message, first);
  }

  createError(message: string, first: TextSpan): ParseError {
    return new ParseError(message, this.getSpanFrom(first));
  }

  /** Consumes a name, as the constant or symbol that it stands for. */
  parseNamedLeaf(): Expression {
    const token = this.advance();
    const name = token.text;
    if (token.kind !== 'name') return this.record(createSymbol(name), token);
    if (isConstantName(name)) return this.record(createConstant(name), token);
    // `x2` is typeset as x₂, so that spelling refers to it.
    const { knownNames } = this.context;
    const unscriptedName =
      name.length > 1 && !knownNames.has(name) && name.replace(/_(?=\d+$)/, '');
    return this.record(
      createSymbol(unscriptedName && knownNames.has(unscriptedName) ? unscriptedName : name),
      token,
    );
  }

  /** Notes that `node` was written from `first` to the cursor, and throws if it is past a limit. */
  record(node: Expression, first: TextSpan): Expression {
    // Brackets and the rows of a matrix may yet be dropped, so only the finished tree counts them.
    const ownCount = node.kind === 'group' || node.kind === 'list' ? 0 : 1;
    let nodeCount = ownCount;
    let depth = ownCount;
    for (const child of getChildren(node)) {
      const record = this.records.get(child);
      nodeCount += record?.nodeCount ?? 1;
      depth = Math.max(depth, ownCount + (record?.depth ?? 1));
    }
    const { start, end } = this.getSpanFrom(first);
    if (depth > MAX_DEPTH) throw new ParseError(TOO_DEEP_MESSAGE, { start, end });
    if (nodeCount > MAX_NODE_COUNT || this.records.size > MAX_SOURCE_LENGTH)
      throw new ParseError(TOO_MANY_NODES_MESSAGE, { start, end });
    this.records.set(node, { start, end, nodeCount, depth });
    return node;
  }

  /** Gives `replacement` the position of `node`, and returns it. */
  copyRecord(node: Expression, replacement: Expression): Expression {
    const record = replacement === node ? undefined : this.records.get(node);
    if (record) this.records.set(replacement, record);
    return replacement;
  }

  /** Normalizes, validates and records a compound node whose text runs from `first` to the cursor. */
  finishNode(writtenNode: Expression, first: TextSpan): Expression {
    const node = reinterpretNode(this.padArguments(writtenNode), this.getSpanFrom(first));
    const error = findNodeError(node);
    if (error) throw this.createError(error, first);
    return this.record('children' in node ? dropRequiredGroups(node) : node, first);
  }

  finishProduct(factors: readonly Expression[], first: TextSpan): Expression {
    const [factor] = factors;
    return factor && factors.length === 1
      ? factor
      : this.finishNode({ kind: 'product', children: factors }, first);
  }

  /** A call in a notation of its own, where brackets around the first argument only delimit it. */
  finishCall(
    name: string,
    [operand, ...others]: readonly Expression[],
    first: TextSpan,
  ): Expression {
    const children = operand ? [stripDelimiters(operand, this.getSpanFrom(first)), ...others] : [];
    return this.finishNode(createCall(name, children), first);
  }

  private padArguments(node: Expression): Expression {
    if (node.kind !== 'call' || !this.context.isPartial) return node;
    const children = [...node.children];
    while (children.length < getMinimumArity(node.name)) children.push({ kind: 'placeholder' });
    return createCall(node.name, children);
  }
}

/** The cause, for operators that mean something only as part of a larger notation. */
function describeStrayOperator(operator: string, written: string): string | null {
  if (operator === '\\from') return 'Give the limits like this: ∫_0^1 or ∑_{k=1}^n';
  if (operator === ':') return 'A colon can’t be used here. For a ratio or a division, use /';
  const isWord = /^\\(of|to|as|the|wrt|stray)$/.test(operator);
  return isWord ? describeStrayWord(written) : null;
}

export function describeStrayWord(word: string): string {
  return `Termwise can’t read the word “${word}” here. Write this part with signs`;
}
