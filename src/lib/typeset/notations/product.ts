import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import {
  createOperator,
  createParenthesized,
  createSeparatedRow,
  createThinSpace,
  getLeadingElement,
  getTrailingElement,
  INVISIBLE_TIMES,
  withOperator,
  withPath,
  type MathmlNode,
} from '../mathml';
import { isCallTo, Precedence, type Notation, type Operand } from '../notation';
import { PLACEHOLDER_CHARACTER } from './constant';

interface Factor extends Notation {
  readonly operand: Operand;
}

/** Letters that read as a function before a bracket. */
const FUNCTION_LETTERS: ReadonlySet<string> = new Set(['f', 'g', 'h', 'Γ', 'ζ', 'δ', 'O']);

/** Letters that read as one quantity with the next letter: dx, Δx. */
const DIFFERENTIAL_LETTERS: ReadonlySet<string> = new Set(['d', 'Δ', 'δ']);

const DOT = createOperator('⋅', 'BIN');

/** A line may end after a bracketed factor. The next line then starts with a dot. */
const BREAKABLE_JUXTAPOSITION = createOperator(INVISIBLE_TIMES, 'NONE', { linebreakmultchar: '⋅' });

function isWord({ tag, text, texClass }: MathmlNode): boolean {
  return tag === 'mtext' || (tag === 'mi' && texClass === 'ORD' && [...text].length > 1);
}

/** Whether `factor` would merge with a factor on either side: a long name or a placeholder. */
function needsDotOnBothSides(factor: Factor): boolean {
  const leading = getLeadingElement(factor.mathml);
  return isWord(leading) || leading.text === PLACEHOLDER_CHARACTER;
}

/** Whether `factor` would read as more digits, a mixed number or a root's index. */
function needsDotBefore({ mathml }: Factor): boolean {
  const { tag, operator } = getLeadingElement(mathml);
  const isQuotient = tag === 'mfrac' && operator !== undefined;
  return tag === 'mn' || tag === 'mroot' || isQuotient;
}

function isSymbolOrItsPower(expression: Expression): boolean {
  return (expression.kind === 'power' ? expression.children[0] : expression).kind === 'symbol';
}

function startsWithGroup(expression: Expression): boolean {
  const [firstChild] = getChildren(expression);
  return (
    expression.kind === 'group' ||
    expression.kind === 'primedGroup' ||
    (firstChild !== undefined && startsWithGroup(firstChild))
  );
}

function needsDotBetween(left: Factor, right: Factor): boolean {
  const leftKind = left.operand.expression.kind;
  const trailingText = getTrailingElement(left.mathml).text;
  const leftName =
    isSymbolOrItsPower(left.operand.expression) && getLeadingElement(left.mathml).text;

  if (left.precedence === Precedence.application) return right.precedence !== left.precedence;
  if (['!', '|', '%'].includes(trailingText) || leftKind === 'degrees') return true;
  if (leftKind === 'quantity') return true;
  if (leftKind === 'dependentVariable') return getLeadingElement(right.mathml).text === '(';
  if (leftName === false) return false;
  if (getLeadingElement(right.mathml).text === '(') {
    return FUNCTION_LETTERS.has(leftName) || startsWithGroup(right.operand.expression);
  }
  const areSymbols = [left, right].every(({ operand }) => operand.expression.kind === 'symbol');
  return areSymbols && DIFFERENTIAL_LETTERS.has(leftName);
}

function needsDot(left: Factor, right: Factor): boolean {
  return (
    needsDotOnBothSides(left) ||
    needsDotOnBothSides(right) ||
    needsDotBefore(right) ||
    needsDotBetween(left, right)
  );
}

/** Adds the brackets that stop `factor` from absorbing, or being absorbed by, its neighbours. */
function encloseFactor(factor: Factor, previous?: Factor, next?: Factor): Factor {
  const { mathml, closedMathml, precedence, operand } = factor;
  const isSecondDerivative =
    isCallTo(operand, 'Derivative') && previous && isCallTo(previous.operand, 'Derivative');
  const needsBrackets =
    precedence <= Precedence.product ||
    (precedence === Precedence.prefixOperator && (next || isSecondDerivative));

  if (needsBrackets) {
    return { operand, mathml: createParenthesized(mathml), precedence: Precedence.atom };
  }
  if (closedMathml && next && next.precedence !== Precedence.application) {
    return { operand, mathml: closedMathml, precedence };
  }
  return factor;
}

/** Whether `right` would touch the bar of a root, or is a function's name: x f(x). */
function needsSpaceBetween(left: Factor, right: Factor): boolean {
  const { tag } = getTrailingElement(left.mathml);
  const { kind } = right.operand.expression;
  return tag === 'msqrt' || tag === 'mroot' || kind === 'undefinedCall' || kind === 'primedCall';
}

export function buildProduct({ path, children }: Operand): Notation {
  const factors = children
    .map((operand): Factor => ({ ...operand.buildNotation(), operand }))
    .map((factor, index, all) => encloseFactor(factor, all[index - 1], all[index + 1]));

  const items = factors.map(({ mathml, operand }) => withPath(mathml, operand.path));
  const mathml = createSeparatedRow(items, (index) => {
    const left = factors[index - 1];
    const right = factors[index];
    if (!left || !right) return null;
    if (needsDot(left, right)) return withOperator(DOT, path, index);
    if (needsSpaceBetween(left, right)) return createThinSpace();
    return left.mathml.isFenced ? withOperator(BREAKABLE_JUXTAPOSITION, path, index) : null;
  });
  return { mathml, precedence: Precedence.product };
}
