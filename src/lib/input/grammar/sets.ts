import { createCall, createConstant, createTuple } from '../../expression/builders';
import { isSetOperation } from '../../expression/collections';
import type { Expression } from '../../expression/expression';
import { isNumberSetName } from '../../expression/names';
import { getChildren } from '../../expression/path';
import { isClosingBracket } from '../../expression/tokenCursor';
import { isCondition } from '../../expression/validation';
import type { Token } from '../token';
import { parseArgument } from './brackets';
import { convertToSet, parseElement } from './infix';
import type { InputParser } from './parser';

/** One element of a set, or the two sides of its `:` or `|`. */
type Entry = readonly [left: Expression, right?: Expression];

/** The element and the set of `x ∈ S`, or null for any other node. */
function readMembership(node: Expression): readonly Expression[] | null {
  return node.kind === 'call' && node.name === 'Contains' && node.children.length === 2
    ? node.children
    : null;
}

/** `{x ∈ S | condition}` and `{f(n) | n ∈ S}`. */
function finishSetBuilder(
  parser: InputParser,
  element: Expression,
  conditions: readonly Expression[],
  first: Token,
): Expression {
  const [variable = element, ...baseSets] = readMembership(element) ?? [];
  const memberships = conditions.flatMap((condition) =>
    readMembership(condition) ? [getChildren(condition)] : [],
  );
  if (baseSets.length === 0 && memberships.length === conditions.length) {
    const variables = memberships.flatMap((sides) => sides.slice(0, 1));
    const parameter = variables.length === 1 ? variables : [createTuple(variables)];
    const mapping = parser.finishNode(createCall('Lambda', [...parameter, element]), first);
    return parser.finishNode(
      createCall('ImageSet', [mapping, ...memberships.flatMap((sides) => sides.slice(1))]),
      first,
    );
  }
  if (!['symbol', 'constant', 'placeholder', 'tuple'].includes(variable.kind)) {
    throw parser.createError('Put one variable before the bar, or only “n ∈ S” after it', first);
  }
  const condition =
    conditions.length === 1
      ? conditions
      : [parser.finishNode(createCall('And', conditions), first)];
  return parser.finishNode(
    createCall('ConditionSet', [variable, ...condition, ...baseSets]),
    first,
  );
}

/** A set builder, a dictionary, or the cases that Desmos writes as `\{x < 0: -x, x\}`. */
function finishEntries(
  parser: InputParser,
  entries: readonly Entry[],
  hasBar: boolean,
  first: Token,
): Expression {
  const [[element, condition] = [], ...others] = entries;
  const isBuilder =
    others.every(([, right]) => !right) &&
    (hasBar || (condition && condition.kind !== 'placeholder' && isCondition(condition)));
  if (element && condition && isBuilder)
    return finishSetBuilder(parser, element, [condition, ...others.map(([left]) => left)], first);
  const isCases = entries.every(([left, right], index) =>
    right ? left.kind === 'relation' : index === entries.length - 1,
  );
  const pairs = entries.map(([left, right]) => {
    if (isCases) return createTuple(right ? [right, left] : [left, createConstant('True')]);
    if (!right)
      throw parser.createError('Each entry of this set needs a colon, or none does', first);
    return createTuple([left, right]);
  });
  return parser.finishNode(
    createCall(
      isCases ? 'Piecewise' : 'Dict',
      pairs.map((pair) => parser.finishNode(pair, first)),
    ),
    first,
  );
}

/** Parses the braces at the cursor. Returns their elements, or one node if they have a `:` or `|`. */
function parseSetContent(parser: InputParser, first: Token): Expression[] | Expression {
  const opening = parser.peek();
  // With an odd number of bars, the first one after an operand is the set builder's.
  const hasBar =
    parser.listEnclosedTokens().filter(({ text }) => text === '|').length % 2 === 1 &&
    !parser.context.isPartial;
  const entries: Entry[] = [];
  parser.enterBrackets(() => {
    while (
      !parser.isAt('}') ||
      (entries.length === 0 && parser.context.isPartial && first === opening)
    ) {
      const isBeforeBar = hasBar && entries.length === 0;
      const left = isBeforeBar
        ? parser.withScope({ fence: '|' }, () => parseElement(parser))
        : parseElement(parser);
      entries.push(parser.accept(isBeforeBar ? '|' : ':') ? [left, parseElement(parser)] : [left]);
      if (!parser.accept(',') && !parser.accept(';')) break;
    }
  });
  parser.expectClosing('}', opening);
  return entries.some(([, right]) => right)
    ? finishEntries(parser, entries, hasBar, first)
    : entries.map(([left]) => left);
}

/** LaTeX's `\{ … \}`. */
export function parseSet(parser: InputParser): Expression {
  const first = parser.advance();
  const content = parseSetContent(parser, first);
  if (!Array.isArray(content)) return content;
  return parser.finishNode(
    content.length > 0 ? createCall('FiniteSet', content) : createConstant('EmptySet'),
    first,
  );
}

/** Braces group invisibly, as in LaTeX: `x^{2}`. With commas or beside a set sign they are a set. */
export function parseBraces(parser: InputParser): Expression {
  const [opening, previous] = [parser.peek(), parser.peek(-1)];
  const isAfterSetSign =
    /^[∈∉∪∩∖]$/.test(previous.text) ||
    (previous.text === 'U' && isClosingBracket(parser.peek(-2))) ||
    (parser.isAt('-', -1) && isNumberSetName(parser.peek(-2).text));
  const content = parseSetContent(parser, opening);
  if (!Array.isArray(content)) return content;
  const [element] = content;
  const isBeforeSetSign =
    /^([∪∩∖]|U)$/.test(parser.peek().text) &&
    (parser.peek().kind === 'operator' || parser.isAt('{', 1)) &&
    previous.text !== '**' &&
    previous.text !== '_';
  const isSet = !parser.context.isLatex && (isAfterSetSign || isBeforeSetSign);
  if (!element && !isSet) throw parser.createError('These braces are empty', opening);
  if (element && content.length === 1 && (!isSet || isSetOperation(element))) return element;
  return parser.finishNode(
    element ? createCall('FiniteSet', content) : createConstant('EmptySet'),
    opening,
  );
}

/** LaTeX's `\mathinner{[0, 1]}`, in which a pair is an interval. */
export function parseMarkedInterval(parser: InputParser): Expression {
  const first = parser.advance();
  return parser.finishNode(convertToSet(parseArgument(parser)), first);
}
