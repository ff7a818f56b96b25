import { createCall, createConstant } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import type { InputParser } from '../inputParser';

/** The function of each infix sign, by level of precedence, loosest first. */
const INFIX_LEVELS: readonly ReadonlyMap<string, string>[] = [
  new Map([
    ['↦', 'Lambda'],
    ['⇒', 'Implies'],
    ['⇔', 'Equivalent'],
  ]),
  new Map([
    ['and', 'And'],
    ['⊕', 'Xor'],
  ]),
  new Map([['∈', 'Contains']]),
  new Map([
    ['∪', 'Union'],
    ['∩', 'Intersection'],
    ['∖', 'Complement'],
    ['△', 'SymmetricDifference'],
    ['⊗', 'KroneckerProduct'],
  ]),
];

const SET_FUNCTION_PATTERN = /^(Union|Intersection|Complement|SymmetricDifference)$/;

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
function convertToSet(node: Expression): Expression {
  if (node.kind === 'group') return node.children[0];
  const isPair = (node.kind === 'tuple' || node.kind === 'list') && node.children.length === 2;
  return isPair
    ? createInterval(node.children, node.kind === 'tuple', node.kind === 'tuple')
    : node;
}

/** The signs of sets and logic, which bind looser than a relation. */
export function parseInfixCalls(
  parser: InputParser,
  parseRelation: () => Expression,
  level = 0,
): Expression {
  const functions = INFIX_LEVELS[level];
  if (!functions) return parseRelation();
  const first = parser.peek();
  let left = parseInfixCalls(parser, parseRelation, level + 1);
  for (let name; parser.peek().kind === 'operator' && (name = functions.get(parser.peek().text));) {
    parser.advance();
    const right = parseInfixCalls(parser, parseRelation, level + 1);
    const isSetOperation = SET_FUNCTION_PATTERN.test(name);
    const operands = [
      isSetOperation ? convertToSet(left) : left,
      isSetOperation || name === 'Contains' ? convertToSet(right) : right,
    ];
    left = parser.finishCall(name, operands, first);
  }
  return left;
}

/** `¬p`. */
export function parseNegation(parser: InputParser): Expression | null {
  const first = parser.peek();
  return parser.accept('¬') ? parser.finishCall('Not', [parser.parseFactor()], first) : null;
}
