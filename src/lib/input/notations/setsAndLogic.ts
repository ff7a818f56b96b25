import { createCall, createConstant } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import type { Token } from '../../expression/tokens';
import { isCondition } from '../../expression/validation';
import type { InputParser } from '../inputParser';

/** The function of each infix sign, by level of precedence, loosest first. */
type InfixLevels = readonly ReadonlyMap<string, string>[];

/** These bind looser than a relation. */
export const LOGIC_LEVELS: InfixLevels = [
  new Map([
    ['↦', 'Lambda'],
    ['⇒', 'Implies'],
    ['⇔', 'Equivalent'],
  ]),
  new Map([
    ['and', 'And'],
    ['∧', 'And'],
    ['⊕', 'Xor'],
  ]),
  new Map([
    ['∈', 'Contains'],
    ['∉', 'Contains'],
  ]),
];

/** These bind tighter than a relation, and looser than a sum. */
export const SET_LEVELS: InfixLevels = [
  new Map([
    ['∪', 'Union'],
    ['∩', 'Intersection'],
    ['∖', 'Complement'],
    ['△', 'SymmetricDifference'],
    ['⊗', 'KroneckerProduct'],
    ['⨉', 'ProductSet'],
  ]),
];

const SET_FUNCTION_PATTERN = /^(Union|Intersection|Complement|SymmetricDifference|ProductSet)$/;

/** Signs of which a run is one call: `a ⇔ b ⇔ c` is not `(a ⇔ b) ⇔ c`. */
const VARIADIC_SIGNS = ['⇔', 'and', '∧', '⊕', '∪', '∩', '⊗', '⨉'];

export function isSetOperation(node: Expression): boolean {
  return node.kind === 'call' && SET_FUNCTION_PATTERN.test(node.name);
}

function takesSet(name: string, argumentIndex: number): boolean {
  return SET_FUNCTION_PATTERN.test(name) || (name === 'Contains' && argumentIndex === 1);
}

/** Whether child `index` of `parent` stands beside a set operator, where a pair is an interval. */
export function isSetOperand(parent: Expression, index: number): boolean {
  if (parent.kind !== 'call' || !takesSet(parent.name, index)) return false;
  const isVariadic = /^(Union|Intersection|ProductSet)$/.test(parent.name);
  const isInfix = isVariadic ? parent.children.length >= 2 : parent.children.length === 2;
  return isInfix && parent.children.every(({ kind }) => kind !== 'keyword');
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

export function isPair(node: Expression): boolean {
  return (node.kind === 'tuple' || node.kind === 'list') && node.children.length === 2;
}

/** Beside a set operator, `(0, 1)` and `[0, 1]` are intervals. */
function convertToSet(node: Expression): Expression {
  if (node.kind === 'group') return node.children[0];
  return isPair(node)
    ? createInterval(getChildren(node), node.kind === 'tuple', node.kind === 'tuple')
    : node;
}

/** The infix sign at the cursor, if its level is at least `minLevel`. */
function peekInfixSign(
  parser: InputParser,
  levels: InfixLevels,
  minLevel: number,
): { text: string; name: string; level: number } | null {
  const { kind, text } = parser.peek();
  if (kind !== 'operator') return null;
  const level = levels.findIndex((functions) => functions.has(text));
  const name = levels[level]?.get(text);
  return name && level >= minLevel ? { text, name, level } : null;
}

function finishInfixCall(
  parser: InputParser,
  name: string,
  parts: readonly Expression[],
  first: Token,
): Expression {
  if (name === 'And' && parser.coversInput(first) && parts.every(isCondition)) {
    return { kind: 'system', children: parts };
  }
  const operands = parts.map((part, index) => (takesSet(name, index) ? convertToSet(part) : part));
  return parser.finishCall(name, operands, first);
}

/**
 * Extends `firstOperand`, which began at `first`, over the signs that follow it. Precedence climbing
 * takes no stack frame per bracket, where a function per level would take five.
 */
export function parseInfixCalls(
  parser: InputParser,
  grammar: { levels: InfixLevels; parseOperand: () => Expression },
  firstOperand: Expression,
  first: Token,
  minLevel = 0,
): Expression {
  let left = firstOperand;
  for (let sign; (sign = peekInfixSign(parser, grammar.levels, minLevel));) {
    const parts = [left];
    do {
      parser.advance();
      const [next, operand] = [parser.peek(), grammar.parseOperand()];
      parts.push(parseInfixCalls(parser, grammar, operand, next, sign.level + 1));
    } while (VARIADIC_SIGNS.includes(sign.text) && parser.isAt(sign.text));
    left = finishInfixCall(parser, sign.name, parts, first);
    if (sign.text === '∉') left = parser.finishCall('Not', [left], first);
  }
  return left;
}

/** `¬p`. */
export function parseNegation(parser: InputParser): Expression | null {
  const first = parser.peek();
  return parser.accept('¬') ? parser.finishCall('Not', [parser.parseFactor()], first) : null;
}
