import { createCall, createConstant, createRelation, createTuple } from '../../expression/builders';
import { convertToSystem, isPair, takesSet } from '../../expression/collections';
import { RELATION_OPERATORS } from '../../expression/constructors';
import type { Expression, RelationOperator } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { isRelational } from '../../expression/validation';
import type { Token } from '../token';
import { isAtUnionLetter, parseSum } from './arithmetic';
import { finishConjunction, finishDisjunction } from './connectives';
import { finishDefinition } from './definitions';
import type { InputParser } from './parser';
import { convertNestedList, stripDelimiters } from './reinterpretNode';
import { markRounded, markRoundedSides } from './rounding';

/** How tightly an operator binds. A sum binds more tightly than all of these. */
export const Level = {
  definition: -1,
  implication: 0,
  disjunction: 1,
  conjunction: 2,
  membership: 3,
  relation: 4,
  setOperation: 5,
} as const;

interface InfixRule {
  readonly level: number;
  /** Whether a run of operators with this rule is one node: `a ⇔ b ⇔ c` is not `(a ⇔ b) ⇔ c`. */
  readonly isVariadic: boolean;
  readonly finish: (
    parser: InputParser,
    parts: Expression[],
    operators: Token[],
    first: Token,
  ) => Expression;
}

export function createInterval(
  bounds: readonly Expression[],
  isLeftOpen: boolean,
  isRightOpen: boolean,
): Expression {
  const flags = isLeftOpen || isRightOpen ? [isLeftOpen, isRightOpen] : [];
  return createCall('Interval', [
    ...bounds,
    ...flags.map((flag) => createConstant(flag ? 'True' : 'False')),
  ]);
}

/** Beside a set operator, `(0, 1)` and `[0, 1]` are intervals. */
export function convertToSet(node: Expression): Expression {
  if (node.kind === 'group') return node.children[0];
  const isOpen = node.kind === 'tuple';
  return isPair(node) ? createInterval(getChildren(node), isOpen, isOpen) : node;
}

function defineCall(name: string, level: number, isVariadic = false): InfixRule {
  return {
    level,
    isVariadic,
    finish: (parser, parts, _operators, first) =>
      parser.finishCall(
        name,
        parts.map((part, index) => (takesSet(name, index) ? convertToSet(part) : part)),
        first,
      ),
  };
}

const CONTAINS = defineCall('Contains', Level.membership);
const IMPLIES = defineCall('Implies', Level.implication);
const UNION = defineCall('Union', Level.setOperation, true);
const CONJUNCTION: InfixRule = {
  level: Level.conjunction,
  isVariadic: true,
  finish: finishConjunction,
};

const RELATION: InfixRule = {
  level: Level.relation,
  isVariadic: true,
  finish(parser, written, tokens, first) {
    const sides = markRoundedSides(parser, written, tokens);
    const operators = tokens.map(({ text }) => (text === '≈' ? '=' : text) as RelationOperator);
    // `a ≡ b (mod m)` says that two remainders are equal.
    if (!parser.accept('\\pmod')) return parser.finishNode(createRelation(operators, sides), first);
    const modulus = stripDelimiters(parseSum(parser), first);
    const remainders = sides.map((side) => parser.finishCall('Mod', [side, modulus], first));
    return parser.finishNode(createRelation(operators, remainders), first);
  },
};

const INFIX_RULES: ReadonlyMap<string, InfixRule> = new Map([
  [':=', { level: Level.definition, isVariadic: true, finish: finishDefinition }],
  ['↦', defineCall('Lambda', Level.implication)],
  ['⇒', IMPLIES],
  ['⇔', defineCall('Equivalent', Level.implication, true)],
  [
    '∨',
    {
      level: Level.disjunction,
      isVariadic: true,
      finish: (parser, parts, _operators, first) => finishDisjunction(parser, parts, first),
    },
  ],
  ...[',', ';', '∧', '\\and'].map((operator) => [operator, CONJUNCTION] as const),
  ['⊕', defineCall('Xor', Level.conjunction, true)],
  ['∈', CONTAINS],
  [
    '∉',
    {
      ...CONTAINS,
      finish: (parser, parts, operators, first) =>
        parser.finishCall('Not', [CONTAINS.finish(parser, parts, operators, first)], first),
    },
  ],
  ...[...RELATION_OPERATORS, '≈'].map((operator) => [operator, RELATION] as const),
  ['∪', UNION],
  ['∩', defineCall('Intersection', Level.setOperation, true)],
  ['∖', defineCall('Complement', Level.setOperation)],
  ['△', defineCall('SymmetricDifference', Level.setOperation)],
  ['⊗', defineCall('KroneckerProduct', Level.setOperation, true)],
  ['⨉', defineCall('ProductSet', Level.setOperation, true)],
]);

/** The rule of the operator at the cursor, which follows `left`. */
function findInfixRule(parser: InputParser, left: Expression): InfixRule | undefined {
  const { kind, text } = parser.peek();
  if (kind !== 'operator') return isAtUnionLetter(parser, left) ? UNION : undefined;
  if (text === '->') return isRelational(left) && parser.bracketDepth === 0 ? IMPLIES : undefined;
  if (text !== ',' && text !== ';') return INFIX_RULES.get(text);
  // In brackets, a comma separates elements. Before `or` and `and`, it is only punctuation.
  if (parser.isAt('∨', 1) || parser.isAt('\\and', 1)) {
    parser.advance();
    return findInfixRule(parser, left);
  }
  return parser.bracketDepth === 0 ? CONJUNCTION : undefined;
}

/** An expression whose operators bind at least as tightly as `minLevel`, by precedence climbing. */
export function parseExpression(
  parser: InputParser,
  minLevel: number = Level.definition,
): Expression {
  const first = parser.peek();
  let left = parser.accept('≈') ? markRounded(parser, parseSum(parser)) : parseSum(parser);
  for (let rule; (rule = findInfixRule(parser, left)) && rule.level >= minLevel;) {
    const parts = [left];
    const operators: Token[] = [];
    do {
      operators.push(parser.advance());
      parts.push((left = parseExpression(parser, rule.level + 1)));
    } while (rule.isVariadic && findInfixRule(parser, left) === rule);
    left = rule.finish(parser, parts, operators, first);
  }
  return left;
}

/** One element of a list. As an argument, `x -> 0` is the pair `(x, 0)`: `limit(f, x -> 0)`. */
export function parseElement(parser: InputParser): Expression {
  const [previous, first] = [parser.peek(-1), parser.peek()];
  const element = parseExpression(parser);
  const isApproach = (previous.text === ',' || previous.text === ';') && parser.accept('->');
  return isApproach ? parser.finishNode(createTuple([element, parseSum(parser)]), first) : element;
}

/** Parses all of the tokens. Throws a ParseError if they are not one formula. */
export function parseFormula(parser: InputParser): Expression {
  const first = parser.peek();
  const formula = parseExpression(parser);
  if (parser.peek().kind !== 'end') throw parser.createUnexpectedTokenError();
  const { restrictions } = parser;
  if (restrictions.length > 0)
    return parser.finishNode({ kind: 'system', children: [formula, ...restrictions] }, first);
  return convertToSystem(convertNestedList(formula, parser.getSpanFrom(first)));
}
