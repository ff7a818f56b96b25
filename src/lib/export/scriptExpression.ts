import type { SymbolDefinition } from '../derivation/model';
import { isPlainSymbol } from '../derivation/stepSymbols';
import { isIntegral, isSeries, listBinderVariables } from '../expression/binders';
import {
  createCall,
  createNumber,
  createPower,
  createQuotient,
  createSymbol,
  createTuple,
} from '../expression/builders';
import type { CallNode, Expression, PowerNode, QuotientNode } from '../expression/expression';
import { findMatrixShape } from '../expression/matrixShape';
import { MATRIX_METHOD_NAMES } from '../expression/names';
import { expandNotation } from '../expression/notation';
import { mapChildren } from '../expression/path';
import { getPlusMinusBranches, hasPlusMinus } from '../expression/plusMinus';
import { printPython, RELATION_CLASS_NAMES } from '../expression/printPython';
import { isArithmetic, isRelational } from '../expression/validation';
import type { ScriptNames } from './scriptNames';
import { printScriptQuantity } from './scriptQuantity';

/** CPython refuses to convert longer integers to or from text by default. */
export const MAX_PYTHON_DIGIT_COUNT = 4300;

/** Called on a matrix, these would ignore it. */
const CLASS_METHOD_NAMES = [
  'companion',
  'hstack',
  'jordan_block',
  'orthogonalize',
  'vstack',
  'wilkinson',
];

function findSymbol(
  symbols: readonly SymbolDefinition[],
  name: string,
): SymbolDefinition | undefined {
  return symbols.find((symbol) => symbol.name === name);
}

function isIntegerLiteral(node: Expression): boolean {
  return node.kind === 'number' && /^\d+$/.test(node.text);
}

/** Whether Python computes `node` with its own ints, whose division gives a float. */
function isPythonInteger(node: Expression): boolean {
  const isOperation =
    node.kind === 'group' ||
    node.kind === 'sum' ||
    node.kind === 'product' ||
    node.kind === 'power';
  return isOperation ? node.children.every(isPythonInteger) : isIntegerLiteral(node);
}

function makeQuotientExact(node: QuotientNode): Expression {
  const [numerator, denominator] = node.children;
  if (!node.children.every(isPythonInteger)) return node;
  if (node.children.every(isIntegerLiteral)) return createCall('Rational', node.children);
  return createQuotient(createCall('Integer', [numerator]), denominator);
}

function adaptPower(node: PowerNode, symbols: readonly SymbolDefinition[]): Expression {
  const [base, exponent] = node.children;
  if (base.kind === 'constant' && base.name === 'e' && findMatrixShape(exponent, symbols)) {
    return createCall('exp', [createCall('Matrix', [exponent])]);
  }
  const mayBeFractional = node.children.every(isPythonInteger) && !isIntegerLiteral(exponent);
  return mayBeFractional ? createPower(createCall('Integer', [base]), exponent) : node;
}

/** Spells each of `names` as a new symbol, which has no assumptions. */
function removeAssumptions(node: Expression, names: readonly string[]): Expression {
  return node.kind === 'symbol' && names.includes(node.name)
    ? createCall('Symbol', [{ kind: 'string', value: node.name }])
    : mapChildren(node, (child) => removeAssumptions(child, names));
}

/** A variable that ranges between bounds ignores its declared assumptions, as in the engine. */
function removeRangeAssumptions(call: CallNode, symbols: readonly SymbolDefinition[]): Expression {
  if (!isIntegral(call) && !isSeries(call)) return call;
  const variables = listBinderVariables(call).flatMap(({ node, argumentIndex, staysFree }) => {
    const definition = node.kind === 'symbol' ? findSymbol(symbols, node.name) : undefined;
    return !staysFree && definition && !isPlainSymbol(definition)
      ? { name: definition.name, argumentIndex }
      : [];
  });
  const listNamesFrom = (firstIndex: number): string[] =>
    variables.filter(({ argumentIndex }) => argumentIndex >= firstIndex).map(({ name }) => name);
  // A variable's scope is the body and the ranges before its own, but not its own bounds.
  return mapChildren(call, (argument, index) =>
    argument.kind === 'tuple'
      ? mapChildren(argument, (part, partIndex) =>
          removeAssumptions(part, listNamesFrom(partIndex === 0 ? index : index + 1)),
        )
      : removeAssumptions(argument, listNamesFrom(index)),
  );
}

/** `Piecewise` rejects an unevaluated comparison of two numbers, which a function's value can have. */
function evaluateComparisons(node: Expression): Expression {
  if (node.kind !== 'relation') return mapChildren(node, evaluateComparisons);
  const links = node.operators.map((operator, index) =>
    createCall(RELATION_CLASS_NAMES[operator], node.children.slice(index, index + 2)),
  );
  return links.length === 1 && links[0] ? links[0] : createCall('And', links);
}

function adaptCall(call: CallNode, symbols: readonly SymbolDefinition[]): Expression {
  const [operand, ...others] = call.children;
  const [degree] = others;
  if (!operand) return call;
  if (call.name === 'Piecewise') return evaluateComparisons(call);
  if (call.name === 'cbrt') return createCall('real_root', [operand, createNumber(3)]);
  if (
    call.name === 'root' &&
    others.length === 1 &&
    degree?.kind === 'number' &&
    /^\d*[13579]$/.test(degree.text)
  ) {
    return createCall('real_root', call.children);
  }
  if (!MATRIX_METHOD_NAMES.has(call.name)) return removeRangeAssumptions(call, symbols);
  // Most methods need explicit entries, and every receiver must bind tighter than the dot.
  const isExplicit = operand.kind === 'matrix' || operand.kind === 'array';
  const isSymbolic = call.name === 'inv' || !findMatrixShape(operand, symbols);
  const receiver: Expression = isSymbolic
    ? { kind: 'group', children: [operand] }
    : createCall('Matrix', [operand]);
  return isExplicit || (isSymbolic && operand.kind === 'symbol')
    ? call
    : createCall(call.name, [receiver, ...others]);
}

/** In arithmetic, `None` can only be a name, and Python would take `True` to be 1. */
function adaptOperand(operand: Expression, parent: Expression): Expression {
  if (operand.kind !== 'constant') return operand;
  const isName = isArithmetic(parent)
    ? ['None', 'True', 'False'].includes(operand.name)
    : parent.kind === 'relation' && operand.name === 'None';
  return isName ? createSymbol(operand.name) : operand;
}

/** Rewrites the tree so that plain Python and SymPy give it the meaning that the engine does. */
function adaptTree(root: Expression, symbols: readonly SymbolDefinition[]): Expression {
  const node = mapChildren(root, (child) => adaptTree(adaptOperand(child, root), symbols));
  switch (node.kind) {
    case 'number':
      return isIntegerLiteral(node) && node.text.length > MAX_PYTHON_DIGIT_COUNT
        ? createCall('Integer', [{ kind: 'string', value: node.text }])
        : node;
    case 'quotient':
      return makeQuotientExact(node);
    case 'power':
      return adaptPower(node, symbols);
    case 'call':
      return adaptCall(node, symbols);
    case 'index':
      return mapChildren(node, (child, index) =>
        index === 0 && child.kind === 'symbol' && !findMatrixShape(child, symbols)
          ? createCall('IndexedBase', [child])
          : child,
      );
    default:
      return node;
  }
}

/** Both branches of a `±`: either of two relations, or a pair of values. */
function expandPlusMinus(root: Expression): Expression {
  if (!hasPlusMinus(root)) return root;
  const branches = getPlusMinusBranches(root);
  return isRelational(root) ? createCall('Or', branches) : createTuple(branches);
}

/** The Python expression of one step, in terms of the identifiers that `names` assigns. */
export function printScriptExpression(
  root: Expression,
  symbols: readonly SymbolDefinition[],
  names: ScriptNames,
): string {
  const tree = adaptTree(expandPlusMinus(expandNotation(root)), symbols);
  return printPython(isPythonInteger(tree) ? createCall('Integer', [tree]) : tree, {
    printSymbol: (name) => names.useSymbol(name, findSymbol(symbols, name)),
    printUndefinedFunction: (name) => names.useFunction(name),
    printSympyName: (name) => `sp.${name}`,
    printQuantity: (magnitude, unit) => printScriptQuantity(magnitude, unit, names),
    printCall(name, args) {
      if (CLASS_METHOD_NAMES.includes(name)) return `sp.Matrix.${name}(${args.join(', ')})`;
      return MATRIX_METHOD_NAMES.has(name) && args.length > 0
        ? `${args[0]}.${name}(${args.slice(1).join(', ')})`
        : `sp.${name}(${args.join(', ')})`;
    },
  });
}
