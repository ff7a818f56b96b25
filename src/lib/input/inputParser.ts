import { getMinimumArity } from '../expression/arity';
import {
  createCall,
  createConstant,
  createNumber,
  createSymbol,
  createTuple,
} from '../expression/builders';
import type { Expression } from '../expression/expression';
import { isConstantName } from '../expression/names';
import { ParseError, type TextSpan } from '../expression/parseError';
import { Parser } from '../expression/parser';
import { isClosingBracket, isOpeningBracket, isOperator } from '../expression/tokenCursor';
import type { Token } from '../expression/tokens';
import { DependencyCollector } from './dependencyCollector';
import type { InputContext } from './inputContext';
import {
  parseIntegral,
  parseLimit,
  parseSeries,
  parseSpokenDerivative,
} from './notations/bigOperators';
import {
  isAtOpeningBar,
  parseBraces,
  parseFence,
  parseHalfOpenInterval,
} from './notations/brackets';
import { parseLeibnizDerivative } from './notations/derivatives';
import { isAtEvaluationBar, parseEvaluation } from './notations/evaluation';
import { addExponentHints } from './notations/exponentHints';
import { addFunctionArithmeticHint } from './notations/functionArithmetic';
import { parseRadical } from './notations/functions';
import { getSpanThroughFactors } from './notations/lookahead';
import { parseMixedNumber } from './notations/mixedNumbers';
import { parseTypedName } from './notations/names';
import { LOGIC_LEVELS, parseInfixCalls, parseNegation, SET_LEVELS } from './notations/setsAndLogic';
import { parseSubscriptDerivative } from './notations/subscriptDerivatives';
import { isAtIndex, isAtModulo, parseTypedSuffix } from './notations/suffixes';
import { addWolframDerivativeHint } from './notations/wolfram';
import { bracketSpan } from './readingHints';
import { reinterpretNode, stripDelimiters } from './reinterpretNode';
import { readLiteralName } from './tokens/literalNames';
import {
  areAdjacent,
  isName,
  isOperandEnd,
  isOperandStart,
  isSign,
  MOVED_DIFFERENTIAL,
} from './tokens/tokenKinds';

/** Returns null, consuming nothing, unless its notation starts at the cursor. */
type Notation = (parser: InputParser) => Expression | null;

const OPERATOR_NOTATIONS: readonly Notation[] = [
  parseLeibnizDerivative,
  parseSubscriptDerivative,
  parseFence,
  parseRadical,
  parseIntegral,
  parseSeries,
  parseLimit,
  parseSpokenDerivative,
  parseNegation,
];
const BRACKET_NOTATIONS: readonly Notation[] = [parseLeibnizDerivative, parseHalfOpenInterval];

/** The notations that can start with `token`. */
function listNotations({ kind, text }: Token): readonly Notation[] {
  if (kind === 'number') return [parseMixedNumber];
  if (kind !== 'operator') return text === 'd' ? [parseLeibnizDerivative] : [];
  if (text === '{') return [parseBraces];
  return text === '(' || text === '[' ? BRACKET_NOTATIONS : OPERATOR_NOTATIONS;
}

/** Most operands are followed by one of these, which no typed suffix, factor or infix starts with. */
const COMMON_OPERATORS: ReadonlySet<string> = new Set('+-*/=<>,)]}');

/** The grammar of source, extended with implicit products and textbook notation. */
export class InputParser extends Parser {
  readonly spans = new Map<Expression, TextSpan>();
  readonly dependencies = new DependencyCollector();
  /** Names that have a prime anywhere in the input. */
  readonly differentiatedNames = new Set<string>();
  /** Names that have a one-word index anywhere in the input: the x of `x[n]`. */
  readonly indexedNames = new Set<string>();
  /** The bar or other fence that is open inside the innermost brackets. */
  openFence: string | null = null;
  private readonly names = new Set<string>();

  constructor(
    tokens: readonly Token[],
    readonly context: InputContext,
  ) {
    super(tokens, context.text);
    tokens.forEach(({ kind, text }, index) => {
      const next = tokens[index + 1];
      if (next?.text === "'") this.differentiatedNames.add(text);
      if (kind !== 'name') return;
      this.names.add(text);
      if (isOperator(next, '[') && isOperator(tokens[index + 3], ']')) this.indexedNames.add(text);
    });
  }

  hasName(name: string): boolean {
    return this.names.has(name);
  }

  /** As an argument, `x -> 0` is the pair `(x, 0)`: `limit(f, x -> 0)`. */
  override parseElement(): Expression {
    const first = this.peek();
    const element = super.parseElement();
    const isApproach = this.isAt('->') && !isOpeningBracket(this.peek(-2)) && this.accept('->');
    return isApproach ? this.finishNode(createTuple([element, this.parseSum()]), first) : element;
  }

  protected override parseRelation(): Expression {
    const first = this.peek();
    const left = super.parseRelation();
    if (this.isAtCommonOperator()) return left;
    return parseInfixCalls(
      this,
      { levels: LOGIC_LEVELS, parseOperand: () => super.parseRelation() },
      left,
      first,
    );
  }

  override parseSide(): Expression {
    const first = this.peek();
    const left = this.parseSum();
    if (this.isAtCommonOperator()) return left;
    return parseInfixCalls(
      this,
      { levels: SET_LEVELS, parseOperand: () => this.parseSum() },
      left,
      first,
    );
  }

  override parseTerm(): Expression {
    const first = this.peek();
    const isLaterTerm = isSign(this.peek(-1)) && isOperandEnd(this.peek(-2));
    let term = super.parseTerm();
    if (this.isAtCommonOperator()) return term;
    while (isAtModulo(this)) {
      this.advance();
      term = this.finishCall('Mod', [term, super.parseTerm()], first);
    }
    if (!isAtEvaluationBar(this)) return term;
    const bar = this.advance();
    if (isLaterTerm)
      throw new ParseError('Put brackets around the terms that this bar covers', bar);
    return parseEvaluation(this, term, first);
  }

  private isAtCommonOperator(): boolean {
    const { kind, text } = this.peek();
    return kind === 'operator' && COMMON_OPERATORS.has(text);
  }

  /** Whether a factor starts at the cursor, given that an operand precedes it. */
  isAtFactor(): boolean {
    return isOperandStart(this.peek()) || (isAtOpeningBar(this) && !isAtEvaluationBar(this));
  }

  protected override acceptMultiplication(): boolean {
    if (this.accept('*')) return true;
    if (this.isAtCommonOperator()) return false;
    this.accept(MOVED_DIFFERENTIAL);
    const [previous, next] = [this.peek(-1), this.peek()];
    const isBetweenPowers = this.isAt('**', -2) && this.isAt('**', 1);
    if (previous.kind === 'number' && next.kind === 'number' && !isBetweenPowers) {
      const span = { start: previous.start, end: next.end };
      throw new ParseError('There is no operator between these two numbers', span);
    }
    return this.isAtFactor();
  }

  protected override parseDenominator(): Expression {
    const first = this.peek();
    const denominator = this.parseFactor();
    if (!isOpeningBracket(first) || this.isAt('(')) this.addScopeHint('denominator', first);
    return denominator;
  }

  protected override parseExponent(): Expression {
    const [base, first] = [this.peek(-2), this.peek()];
    const exponent = this.parseFactor();
    const isExponential = base.kind === 'number' || isName(base, 'e');
    if (isExponential && !isOpeningBracket(first) && areAdjacent(this.peek(-1), this.peek())) {
      this.addScopeHint('exponent', first);
    }
    addExponentHints(this, base, first);
    return exponent;
  }

  /** Offers to extend the part that starts at `first` over the factors that follow: `1/2x`. */
  addScopeHint(partName: string, first: Token): void {
    if (!isName(this.peek()) && !this.isAt('(')) return;
    const span = getSpanThroughFactors(this, first);
    const message = `Read the ${partName} as ${this.getText(this.getSpanFrom(first))}`;
    this.context.hints.add(message, `Use ${this.getText(span)}`, bracketSpan(span));
  }

  protected override parseSuffix(operand: Expression, first: Token): Expression | null {
    if (this.peek().kind !== 'operator' || this.isAtCommonOperator() || this.isAt('(')) return null;
    // `.[k]` is how LaTeX's marked entry is translated: an index after any operand.
    if (this.isAt('[', 1) && this.accept('.')) return super.parseSuffix(operand, first);
    if (!this.isAt('['))
      return (
        parseTypedSuffix(this, operand, first) ??
        (this.isAt('.') ? super.parseSuffix(operand, first) : null)
      );
    const entry = isAtIndex(this) ? super.parseSuffix(operand, first) : null;
    if (entry) addWolframDerivativeHint(this, entry, first);
    return entry;
  }

  override parsePrimary(): Expression {
    const first = this.peek();
    const node = this.parseOperand();
    if (!this.spans.has(node)) this.spans.set(node, this.getSpanFrom(first));
    return node;
  }

  private parseOperand(): Expression {
    for (const parseNotation of listNotations(this.peek())) {
      const node = parseNotation(this);
      if (node) return node;
    }
    if (this.isAt('(')) addFunctionArithmeticHint(this);
    if (this.accept(MOVED_DIFFERENTIAL)) return createNumber(1);
    const isMissing = !isOperandStart(this.peek()) && this.peek().kind !== 'string';
    // Each placeholder is its own object, because spans are keyed by node.
    if (this.accept('□') || (isMissing && this.context.isPartial)) return { kind: 'placeholder' };
    return super.parsePrimary();
  }

  protected override parseName(): Expression {
    if (readLiteralName(this.peek())) return this.createNamedLeaf(this.advance());
    return isName(this.peek(), 'Function') ? super.parseName() : parseTypedName(this);
  }

  /** A name that is never a call or a product, such as the x of `dx`. */
  parseVariable(): Expression {
    if (!isName(this.peek())) return this.parseNested(() => this.parsePrimary());
    return this.createNamedLeaf(this.advance());
  }

  /** The constant or symbol that a name token stands for. */
  createNamedLeaf(token: Token): Expression {
    const name = token.text;
    if (isConstantName(name)) return createConstant(name);
    // `x2` is typeset as x₂, so that spelling refers to it.
    const unscriptedName = name.replace(/_(?=\d+$)/, '');
    const { knownNames } = this.context;
    const isUnscripted = !knownNames.has(name) && knownNames.has(unscriptedName);
    return createSymbol(readLiteralName(token) ?? (isUnscripted ? unscriptedName : name));
  }

  /** A subscript or superscript: one optionally signed word, or anything in brackets. */
  parseScript(): Expression {
    const first = this.peek();
    const sign = this.acceptAny(['+', '-'] as const) ?? '+';
    const operand = this.parseVariable();
    return this.finishSum(
      [sign],
      [operand.kind === 'group' ? operand.children[0] : operand],
      first,
    );
  }

  override parseList(closing: string, parseItem?: (index: number) => Expression): Expression[] {
    const outerFence = this.openFence;
    this.openFence = null;
    const items = super.parseList(closing, parseItem);
    this.openFence = outerFence;
    return items.length === 0 && this.context.isPartial ? [{ kind: 'placeholder' }] : items;
  }

  /** Brackets that are still open at the end of the input close there. */
  override expectClosing(closing: string, opening: Token): void {
    if (this.accept(closing) || this.peek().kind === 'end') return;
    throw isClosingBracket(this.peek())
      ? this.createMismatchError(this.peek(), opening)
      : this.createUnexpectedTokenError();
  }

  createMismatchError(closing: Token, opening: Token): ParseError {
    const message = `“${this.getText(closing)}” doesn’t match the “${this.getText(opening)}” before it`;
    return new ParseError(message, closing);
  }

  /** A placeholder in partial input. Otherwise throws `message`. */
  createMissingPart(message: string, first: Token): Expression {
    if (this.context.isPartial) return { kind: 'placeholder' };
    throw new ParseError(message, this.getSpanFrom(first));
  }

  /** A call in a notation of its own, where brackets around the first argument only delimit it. */
  finishCall(name: string, args: readonly Expression[], first: Token): Expression {
    const span = this.getSpanFrom(first);
    const children = args.map((argument, index) =>
      index === 0 ? stripDelimiters(argument, span) : argument,
    );
    return this.finishNode(createCall(name, children), first);
  }

  override finishNode(node: Expression, first: TextSpan): Expression {
    const span = this.getSpanFrom(first);
    const finishedNode = super.finishNode(reinterpretNode(this.padArguments(node), span), first);
    this.spans.set(finishedNode, span);
    return finishedNode;
  }

  private padArguments(node: Expression): Expression {
    if (node.kind !== 'call' || !this.context.isPartial) return node;
    const missingCount = Math.max(0, getMinimumArity(node.name) - node.children.length);
    const placeholders = Array.from({ length: missingCount }, (): Expression => ({
      kind: 'placeholder',
    }));
    return createCall(node.name, [...node.children, ...placeholders]);
  }
}
