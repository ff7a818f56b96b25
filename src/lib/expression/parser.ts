import {
  createConstant,
  createNumber,
  createProduct,
  createSum,
  createSymbol,
  createTuple,
  PLACEHOLDER,
} from './builders';
import {
  canBeOption,
  createCallNode,
  readApproximation,
  readQuotedName,
  RELATION_OPERATORS,
} from './constructors';
import type { DerivativeMark, Expression, RelationOperator, Sign } from './expression';
import { MAX_BRACKET_DEPTH, TOO_DEEP_MESSAGE } from './limits';
import { NABLA_SIGNS } from './nabla';
import { isConstantName, isFunctionName, isIdentifier } from './names';
import { ParseError, type TextSpan } from './parseError';
import { getChildren } from './path';
import { dropRequiredGroups } from './precedence';
import { MARK_CHARACTERS } from './punctuation';
import { TokenCursor } from './tokenCursor';
import type { Token } from './tokens';
import { findNodeError, isCondition, isRelational } from './validation';

export const SIGNS: readonly Sign[] = ['+', '-', '±', '∓'];

/** `a/b/c` and `A.T.T` nest through their first child without recursing in the parser. */
function isChainTooLong(node: Expression): boolean {
  let depth = 0;
  for (let link: Expression | undefined = node; link; link = getChildren(link)[0]) depth++;
  return depth > MAX_BRACKET_DEPTH;
}

/**
 * The strict grammar of canonical source, by recursive descent. It takes no context and guesses
 * nothing, so a stored formula keeps its meaning whatever changes in the grammar of typed input.
 */
export class Parser extends TokenCursor<Token> {
  private recursionDepth = 0;

  constructor(tokens: readonly Token[], source: string) {
    super(tokens, source, { kind: 'end', text: '', start: source.length, end: source.length });
  }

  /** Parses all of the tokens. Throws a ParseError if they are not one formula. */
  parseFormula(): Expression {
    const first = this.peek();
    let formula = this.parseJoined('disjunction', ['or'], () =>
      this.parseJoined('system', [',', 'and'], () => this.parseRelation()),
    );
    if (this.accept(':=')) {
      formula = this.finishNode(
        { kind: 'definition', children: [formula, this.parseSum()] },
        first,
      );
    }
    if (this.peek().kind !== 'end') throw this.createUnexpectedTokenError();
    return formula;
  }

  /** One element of a comma-separated list, where `or` binds tighter than the comma. */
  private parseElement(): Expression {
    return this.parseJoined('disjunction', ['or'], () =>
      this.parseJoined('system', ['and'], () => this.parseRelation()),
    );
  }

  private parseJoined(
    kind: 'system' | 'disjunction',
    separators: readonly string[],
    parsePart: () => Expression,
  ): Expression {
    const first = this.peek();
    const firstPart = parsePart();
    const parts = [firstPart];
    while (this.acceptAny(separators)) parts.push(parsePart());
    if (parts.length === 1) return firstPart;
    const isList = separators.includes(',') && !parts.some(isCondition);
    return this.finishNode(isList ? createTuple(parts) : { kind, children: parts }, first);
  }

  private parseRelation(): Expression {
    const first = this.peek();
    const firstSide = this.parseSum();
    const children = [firstSide];
    const operators: RelationOperator[] = [];
    for (let operator; (operator = this.acceptAny(RELATION_OPERATORS));) {
      operators.push(operator);
      children.push(this.parseSum());
    }
    if (operators.length === 0) return firstSide;
    return this.finishNode({ kind: 'relation', operators, children }, first);
  }

  private parseSum(): Expression {
    const first = this.peek();
    const signs = [this.acceptAny(SIGNS) ?? '+'];
    const children = [this.parseTerm()];
    for (let sign; (sign = this.acceptAny(SIGNS));) {
      signs.push(sign);
      children.push(this.parseTerm());
    }
    return this.finishSum(signs, children, first);
  }

  private finishSum(
    signs: readonly Sign[],
    children: readonly Expression[],
    first: TextSpan,
  ): Expression {
    if (children.length === 1 && signs[0] === '+') return createSum(signs, children);
    return this.finishNode({ kind: 'sum', signs, children }, first);
  }

  /** Products and quotients, left to right: `a*b/c*d` is `((a*b)/c)*d`. */
  private parseTerm(): Expression {
    const first = this.peek();
    let factors = [this.parseQuantity()];
    for (;;) {
      if (this.accept('*')) {
        factors.push(this.parseQuantity());
      } else if (this.accept('/')) {
        const children = [this.finishProduct(factors, first), this.parseQuantity()] as const;
        factors = [this.finishNode({ kind: 'quotient', children }, first)];
      } else {
        return this.finishProduct(factors, first);
      }
    }
  }

  private finishProduct(factors: readonly Expression[], first: TextSpan): Expression {
    if (factors.length === 1) return createProduct(factors);
    return this.finishNode({ kind: 'product', children: factors }, first);
  }

  /** A factor, with its unit if it has one. */
  private parseQuantity(): Expression {
    const first = this.peek();
    const factor = this.parseFactor();
    if (this.peek().kind !== 'unit') return factor;
    const unit = this.advance().text;
    return this.finishNode({ kind: 'quantity', unit, children: [factor] }, first);
  }

  /** A power, with any signs that follow another operator: the `-b` of `a*-b`. */
  private parseFactor(): Expression {
    return this.parseNested(() => {
      const first = this.peek();
      const sign = this.acceptAny(SIGNS);
      return sign ? this.finishSum([sign], [this.parseFactor()], first) : this.parsePower();
    });
  }

  /** Every cycle of the grammar passes through here, so that no input overflows the stack. */
  private parseNested(parse: () => Expression): Expression {
    if (++this.recursionDepth > MAX_BRACKET_DEPTH) {
      throw new ParseError(TOO_DEEP_MESSAGE, this.peek());
    }
    const node = parse();
    this.recursionDepth--;
    return node;
  }

  private parsePower(): Expression {
    const first = this.peek();
    let base = this.parsePrimary();
    for (let node; (node = this.parseSuffix(base, first));) base = node;
    if (!this.accept('**')) return base;
    return this.finishNode({ kind: 'power', children: [base, this.parseFactor()] }, first);
  }

  /** Applies one `°`, `%`, `'⟨x⟩`, `.T` or `[…]` to `operand`, or returns null if none follows. */
  private parseSuffix(operand: Expression, first: Token): Expression | null {
    if (this.accept('°')) return this.finishNode({ kind: 'degrees', children: [operand] }, first);
    if (this.accept('%')) return this.finishNode({ kind: 'percent', children: [operand] }, first);
    if (operand.kind === 'group' && this.isAt("'")) {
      const order = this.parseMark()?.order ?? 1;
      const [variable = ''] = this.parseHiddenVariables(1);
      return this.finishNode({ ...operand, kind: 'primedGroup', variable, order }, first);
    }
    if (this.isAt('.') && this.peek(1).text === 'T') {
      this.skip(2);
      return this.finishNode({ kind: 'transpose', children: [operand] }, first);
    }
    if (!this.isAt('[')) return null;
    const indexes = this.parseList(']');
    if (indexes.length === 0) throw new ParseError('An index is missing', this.getSpanFrom(first));
    return this.finishNode({ kind: 'index', children: [operand, ...indexes] }, first);
  }

  private parsePrimary(): Expression {
    const first = this.peek();
    if (first.kind === 'name') return this.parseName();
    if (first.kind === 'number') return this.parseNumber();
    if (first.kind === 'repeatingDecimal') {
      const [prefix = '', period = ''] = this.advance().text.split(/[[\]]/);
      return { kind: 'repeatingDecimal', prefix, period };
    }
    if (first.kind === 'string') return { kind: 'string', value: this.advance().text };
    if (this.accept('□')) return PLACEHOLDER;
    if (this.isAt('∇')) return this.parseNabla();
    if (this.isAt('['))
      return this.finishNode({ kind: 'list', children: this.parseList(']') }, first);
    if (!this.isAt('(')) throw this.createMissingOperandError();

    const children = this.parseList(')');
    const [content] = children;
    if (!content || children.length > 1 || this.isAt(',', -2)) {
      return this.finishNode(createTuple(children), first);
    }
    if (isRelational(content)) return content;
    return this.finishNode({ kind: 'group', children: [content] }, first);
  }

  private parseNabla(): Expression {
    const first = this.advance();
    const signed = ['divergence', 'curl', 'laplacian'] as const;
    const operator = signed.find((name) => this.accept(NABLA_SIGNS[name])) ?? 'gradient';
    const opening = this.peek();
    if (!this.accept('(')) throw this.createMissingOperandError();
    const operand = this.parseSum();
    this.expectClosing(')', opening);
    return this.finishNode({ kind: 'nabla', operator, children: [operand] }, first);
  }

  /** `2`, or the mixed number `1 1/2`. */
  private parseNumber(): Expression {
    const whole = this.advance().text;
    const [numerator, denominator] = [this.peek().text, this.peek(2).text];
    const isMixed =
      this.peek().kind === 'number' &&
      this.isAt('/', 1) &&
      [whole, numerator, denominator].every((text) => /^\d+$/.test(text));
    if (!isMixed) return createNumber(whole);
    this.skip(3);
    return { kind: 'mixedNumber', whole, numerator, denominator };
  }

  private parseName(): Expression {
    const token = this.advance();
    const isQuoted = token.text === 'Function' && this.isAt('(');
    const name = isQuoted
      ? readQuotedName(this.parseList(')'), this.getSpanFrom(token))
      : token.text;
    const mark = this.parseMark();
    if (mark && this.isAt('(')) return this.parsePrimedCall(name, mark, token);
    if (mark || this.isAt('⟨')) {
      const variables = this.parseHiddenVariables(mark ? 1 : Infinity);
      return { kind: 'dependentVariable', name, variables, mark };
    }
    if (!this.isAt('(')) {
      if (isQuoted) throw this.createMissingOperandError();
      return isConstantName(name) ? createConstant(name) : createSymbol(name);
    }
    if (name === 'Approx' && this.peek(1).kind === 'string') return this.parseApproximation(token);
    return !isQuoted && isFunctionName(name)
      ? this.parseCall(name, token)
      : this.parseUndefinedCall(name, token);
  }

  private parseMark(): DerivativeMark | null {
    const style = this.isAt(MARK_CHARACTERS.dot) ? 'dot' : 'prime';
    let order = 0;
    while (this.accept(MARK_CHARACTERS[style])) order++;
    return order > 0 ? { style, order } : null;
  }

  /** `⟨x⟩`, or up to `maxCount` names: `⟨x, t⟩`. */
  private parseHiddenVariables(maxCount: number): string[] {
    const opening = this.peek();
    if (!this.accept('⟨')) throw this.createMissingOperandError();
    const names: string[] = [];
    do {
      if (this.peek().kind !== 'name') throw this.createMissingOperandError();
      names.push(this.advance().text);
    } while (names.length < maxCount && this.accept(','));
    this.expectClosing('⟩', opening);
    return names;
  }

  private parsePrimedCall(name: string, mark: DerivativeMark, first: Token): Expression {
    const [argument, ...others] = this.parseList(')');
    if (!argument || others.length > 0) {
      throw new ParseError('A prime needs a function of one variable', this.getSpanFrom(first));
    }
    return this.finishNode({ kind: 'primedCall', name, mark, children: [argument] }, first);
  }

  private parseApproximation(first: Token): Expression {
    const node = readApproximation(this.parseList(')'));
    if (node) return node;
    throw new ParseError(
      'Write a value and its digits, such as Approx("1.4142", 3)',
      this.getSpanFrom(first),
    );
  }

  /** Parses the bracketed arguments of a known function whose name began at `first`. */
  private parseCall(name: string, first: Token): Expression {
    const args = this.parseList(')', (index) =>
      index > 0 && this.isAtKeyword(name) ? this.parseKeyword() : this.parseElement(),
    );
    return this.finishNode(createCallNode(name, args, this.getSpanFrom(first)), first);
  }

  private parseUndefinedCall(name: string, first: Token): Expression {
    return this.finishNode({ kind: 'undefinedCall', name, children: this.parseList(')') }, first);
  }

  /** Source prints an option as `n=6` and an equation as `n = 6`. */
  private isAtKeyword(functionName: string): boolean {
    const name = this.peek();
    if (name.kind !== 'name' || !isIdentifier(name.text) || !this.isAt('=', 1)) return false;
    if (this.peek(2).kind === 'string') return true;
    return name.end === this.peek(1).start && canBeOption(name.text, functionName);
  }

  private parseKeyword(): Expression {
    const name = this.advance();
    this.advance();
    return this.finishNode(
      { kind: 'keyword', name: name.text, children: [this.parseElement()] },
      name,
    );
  }

  /** Parses from the opening bracket at the cursor through `closing`. Allows a trailing comma. */
  private parseList(
    closing: string,
    parseItem: (index: number) => Expression = () => this.parseElement(),
  ): Expression[] {
    const opening = this.advance();
    const items: Expression[] = [];
    while (!this.isAt(closing)) {
      items.push(parseItem(items.length));
      if (!this.accept(',')) break;
    }
    this.expectClosing(closing, opening);
    return items;
  }

  private expectClosing(closing: string, opening: Token): void {
    if (this.accept(closing)) return;
    if (this.peek().kind === 'end') throw new ParseError('This bracket is never closed', opening);
    throw this.createUnexpectedTokenError();
  }

  /** Normalizes and validates a node whose text runs from `first` to the cursor. */
  private finishNode(node: Expression, first: TextSpan): Expression {
    const error = isChainTooLong(node) ? TOO_DEEP_MESSAGE : findNodeError(node);
    if (error) throw new ParseError(error, this.getSpanFrom(first));
    return 'children' in node ? dropRequiredGroups(node) : node;
  }
}
