import { listBinderVariables } from '../expression/binders';
import { convertToSystem, isNestedList, isPair, isSetOperand } from '../expression/collections';
import type {
  ConstantName,
  DerivativeMark,
  Expression,
  PrimedCallNode,
} from '../expression/expression';
import { getBarFunction, isVector } from '../expression/matrixShape';
import { findParent } from '../expression/path';
import { isArithmetic, isCondition } from '../expression/validation';
import type { NotationOverride } from './buildMathml';
import { hasDots } from './latexDerivatives';
import { buildBlockMatrix, buildEntry, buildLatexArray } from './latexMatrices';
import { capturesNextTerm } from './latexScopes';
import {
  createNameContext,
  markFunctionName,
  markSymbolName,
  type NameContext,
} from './latexNames';
import {
  createAccented,
  createElement,
  createOperator,
  type MathmlNode,
  createParenthesized,
  createRow,
  createText,
  createUprightIdentifier,
  withLatexCommand,
} from './mathml';
import {
  buildOperand,
  buildOperandList,
  createAtom,
  getChildOperand,
  isCallTo,
  Precedence,
  type Notation,
  type Operand,
} from './notation';
import { buildSequence } from './notations/brackets';
import { buildCall, buildNamedCall } from './notations/call';
import { defineOperation } from './notations/infix';
import { buildSymbol, createName } from './notations/name';
import { applyToArguments, LETTER_FUNCTION_NOTATIONS } from './notations/specialFunction';

/** Constants whose conventional letter could also be a name of the user's. */
const LETTER_CONSTANT_NAMES: readonly ConstantName[] = ['EulerGamma', 'GoldenRatio', 'Catalan'];

/** A plain `\times` pastes back as multiplication. */
const buildCartesianProduct = defineOperation('⨉');

/** `\mathinner{[0, 1]}` is an interval, where `[0, 1]` alone would be a list. */
function buildInterval(interval: Operand, root: Expression): Notation | null {
  const position = findParent(root, interval.path);
  if (position && isSetOperand(position.parent, position.index)) return null;
  const { mathml } = buildCall(interval, 'Interval');
  const fences = `${mathml.children[0]?.text}${mathml.children[2]?.text}`;
  const isAmbiguous = fences === '()' || fences === '[]' || position?.parent.kind === 'product';
  return createAtom(isAmbiguous ? withLatexCommand(mathml, 'mathinner') : mathml);
}

/** The variable of the derivative by `f(x)` would paste back as a product. */
function hasCompoundVariable({ expression }: Operand): boolean {
  return listBinderVariables(expression).some(({ node }) => 'children' in node);
}

/** Whether the call's notation has another reading, so that only its name is safe. */
function needsFunctionName(call: Operand, name: string): boolean {
  const { children } = call;
  const hasPair = children.some(({ expression }) => isPair(expression));
  switch (name) {
    case 'Derivative':
    case 'Limit':
      return hasCompoundVariable(call);
    case 'Integral':
      // One limit alone is refused as incomplete.
      return hasCompoundVariable(call) || hasPair;
    case 'Dict':
      return children.length === 0;
    case 'ImageSet':
      // A pair after ∈ reads as an interval.
      return hasPair;
    case 'ConditionSet':
      // {x ∣ y ∈ S} reads as the image of S, and {x² ∣ x > 0} is refused.
      return (
        hasCompoundVariable(call) ||
        hasPair ||
        (children.length === 2 && children.some((child) => isCallTo(child, 'Contains')))
      );
    case 'Abs':
      // Bars around a matrix are its determinant, and around a vector its norm.
      return children.some(({ expression }) => getBarFunction(expression, []) !== 'Abs');
    case 'dot':
    case 'cross':
      // Beside anything but a vector, the sign is a multiplication.
      return !children.every(({ expression }) => isVector(expression, []));
    case 'Or':
      // `x = 1 ∨ y` reads as two values of x.
      return (
        children[0]?.expression.kind === 'relation' &&
        !children.every(({ expression }) => isCondition(expression))
      );
    default:
      return Object.hasOwn(LETTER_FUNCTION_NOTATIONS, name);
  }
}

/** Whether the collection would paste back as a system, a matrix, an interval or mere brackets. */
function isAmbiguousCollection(operand: Operand, root: Expression): boolean {
  const { expression, path, children } = operand;
  if (isNestedList(expression)) return true;
  const position = findParent(root, path);
  if (!position) return convertToSystem(expression) !== expression;
  return isCallTo(operand, 'FiniteSet')
    ? children.length === 1 && isArithmetic(position.parent)
    : isPair(expression) && isSetOperand(position.parent, position.index);
}

function encloseNotation({ mathml }: Notation): Notation {
  return createAtom(createParenthesized(mathml));
}

function buildLatexCall(call: Operand, name: string, { root }: NameContext): Notation | null {
  if (needsFunctionName(call, name)) return buildNamedCall(call, name);
  if (name === 'FiniteSet' && isAmbiguousCollection(call, root))
    return encloseNotation(buildCall(call, name));
  if (capturesNextTerm(root, call.path, call.expression))
    return encloseNotation(buildCall(call, name));
  if (name === 'Interval') return buildInterval(call, root);
  return name === 'ProductSet' ? buildCartesianProduct(call) : null;
}

/** An option has no space before its `=`, unlike an equation. */
function buildOption(option: Operand, name: string): Notation {
  const value = buildOperand(getChildOperand(option, 0), Precedence.sum);
  return { mathml: createRow(createText(`${name}=`), value), precedence: Precedence.relation };
}

/** Every prime is written out, since y⁽⁴⁾ pastes back as a power. */
function createPrimes({ order }: DerivativeMark): MathmlNode {
  return createOperator("'".repeat(order), 'ORD');
}

/** `y'(0)` pastes back as a call, while `y'(x + 1)` would be a product. */
function createPrimedName({ name, mark, children: [argument] }: PrimedCallNode): MathmlNode {
  const isPlain =
    /^(?![dei])[A-Za-z]$/.test(name) &&
    (argument.kind === 'symbol' || (argument.kind === 'number' && !argument.text.includes('e')));
  const stem = (isPlain ? null : markFunctionName(name)) ?? createName(name);
  return hasDots(mark)
    ? createAccented(stem, mark.order === 1 ? '˙' : '¨')
    : createElement('msup', [stem, createPrimes(mark)]);
}

function buildLatexNotation(operand: Operand, context: NameContext): Notation | null {
  const { expression, path, children } = operand;
  switch (expression.kind) {
    case 'symbol': {
      const name = markSymbolName(expression.name, path, context);
      return name && createAtom(name);
    }
    case 'constant':
      return LETTER_CONSTANT_NAMES.includes(expression.name)
        ? createAtom(createUprightIdentifier(expression.name))
        : null;
    case 'undefinedCall': {
      const name = markFunctionName(expression.name);
      return name && applyToArguments(name, children);
    }
    case 'dependentVariable': {
      const { name, mark } = expression;
      return mark && !hasDots(mark) ? buildSymbol(name, { superscript: createPrimes(mark) }) : null;
    }
    case 'primedCall':
      return applyToArguments(createPrimedName(expression), children);
    case 'call':
      return buildLatexCall(operand, expression.name, context);
    case 'keyword':
      return buildOption(operand, expression.name);
    case 'tuple':
    case 'list':
      return isAmbiguousCollection(operand, context.root)
        ? encloseNotation(buildSequence(operand, expression.kind))
        : null;
    case 'system':
      // Rows with no relation in them, such as blanks, would paste back as a tuple.
      return expression.children.some((part) => 'children' in part)
        ? null
        : { mathml: buildOperandList(children), precedence: Precedence.relation };
    case 'index':
      return buildEntry(operand, context);
    case 'array':
      return buildLatexArray(operand, expression.shape);
    case 'matrix':
      return buildBlockMatrix(operand, expression.columnCount);
    default:
      return null;
  }
}

/** The notations that LaTeX uses for `root` where the screen's would paste back as something else. */
export function createLatexOverride(root: Expression): NotationOverride {
  const context = createNameContext(root);
  return (operand) => buildLatexNotation(operand, context);
}
