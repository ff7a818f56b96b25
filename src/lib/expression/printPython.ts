import { createCall, createRelation, createSum } from './builders';
import type {
  CallNode,
  CompoundNode,
  ConstantName,
  Expression,
  RelationNode,
  RelationOperator,
  SumNode,
} from './expression';
import { expandNotation, isNotationNode } from './notation';
import { needsBrackets } from './precedence';
import { getPunctuation } from './punctuation';
import { getUnit } from './units/unitTable';
import { findUnitOffset, listSimpleFactors } from './units/unitText';

/** How Python text refers to variables and to SymPy. */
interface PythonDialect {
  printSymbol(name: string): string;
  printUndefinedFunction(name: string): string;
  printSympyName(name: string): string;
  printCall(name: string, args: readonly string[]): string;
  printQuantity(magnitude: string, unit: string): string;
}

/** The engine has no table of units, so each quantity carries the definition of its own. */
function printEngineQuantity(magnitude: string, unit: string): string {
  const factors = listSimpleFactors(unit).map(({ symbol, exponent }) => {
    const { scale, sympyName } = getUnit(symbol);
    return [symbol, exponent, scale, sympyName ?? ''];
  });
  const definition = { text: unit, factors, offset: findUnitOffset(unit) ?? '0' };
  return `Quantity(${magnitude}, ${JSON.stringify(definition)})`;
}

/** For the engine's `ast` walk, which resolves every name and makes int literals exact. */
const ENGINE_DIALECT: PythonDialect = {
  printSymbol: (name) => `Symbol("${name}")`,
  printUndefinedFunction: (name) => `Function("${name}")`,
  printSympyName: (name) => name,
  printCall: (name, args) => `${name}(${args.join(', ')})`,
  printQuantity: printEngineQuantity,
};

export const RELATION_CLASS_NAMES: Record<RelationOperator, string> = {
  '=': 'Eq',
  '!=': 'Ne',
  '<': 'Lt',
  '<=': 'Le',
  '>': 'Gt',
  '>=': 'Ge',
};

const MAX_EXACT_DIGIT_COUNT = 12;
const MAX_FLAT_TERM_COUNT = 200;

const TWO_SIDED_OPTION: Expression = {
  kind: 'keyword',
  name: 'dir',
  children: [{ kind: 'string', value: '+-' }],
};

function printNumber(text: string, dialect: PythonDialect): string {
  if (/^\d+$/.test(text)) return text;
  const significantDigits = text.replace(/e.*|\./g, '').replace(/^0+/, '');
  const className = significantDigits.length > MAX_EXACT_DIGIT_COUNT ? 'Float' : 'Rational';
  return dialect.printCall(className, [`"${text}"`]);
}

function printConstant(name: ConstantName, dialect: PythonDialect): string {
  if (name === 'True' || name === 'False' || name === 'None') return name;
  return dialect.printSympyName(name === 'e' || name === 'i' ? name.toUpperCase() : name);
}

function printRelation(node: RelationNode, dialect: PythonDialect): string {
  const sides = node.children.map((side) => printNode(side, dialect));
  const links = node.operators.map((operator, index) =>
    dialect.printCall(RELATION_CLASS_NAMES[operator], [
      ...sides.slice(index, index + 2),
      'evaluate=False',
    ]),
  );
  return links.length > 1 ? dialect.printCall('And', links) : links.join('');
}

/** A limit in a formula is two-sided, while SymPy's default is from the right. */
function addLimitDirection(call: CallNode): CallNode {
  const isTwoSided = /^[Ll]imit$/.test(call.name) && call.children.length === 3;
  return isTwoSided ? createCall(call.name, [...call.children, TWO_SIDED_OPTION]) : call;
}

function printCall({ name, children }: CallNode, dialect: PythonDialect): string {
  const args = children.map((child) => printNode(child, dialect));
  return dialect.printCall(name, args);
}

function printChildren(node: CompoundNode, dialect: PythonDialect): string {
  const { opening, getSeparator, closing } = getPunctuation(node);
  const parts = node.children.map((child, index) => {
    const text = printNode(child, dialect);
    return (
      (index > 0 ? getSeparator(index) : '') + (needsBrackets(node, index) ? `(${text})` : text)
    );
  });
  return opening + parts.join('') + (node.kind === 'index' ? ']' : closing);
}

/** Brackets runs of terms, because Python's parser recurses once for each term of a flat sum. */
function splitLongSum(sum: SumNode): SumNode {
  if (sum.children.length <= MAX_FLAT_TERM_COUNT) return sum;
  const runs: Expression[] = [];
  for (let start = 0; start < sum.children.length; start += MAX_FLAT_TERM_COUNT) {
    const end = start + MAX_FLAT_TERM_COUNT;
    runs.push(createSum(sum.signs.slice(start, end), sum.children.slice(start, end)));
  }
  return { kind: 'sum', signs: runs.map(() => '+'), children: runs };
}

function printNode(node: Expression, dialect: PythonDialect): string {
  if (isNotationNode(node)) throw new TypeError(`printNode: ${node.kind} was not expanded`);
  switch (node.kind) {
    case 'number':
      return printNumber(node.text, dialect);
    case 'symbol':
      return dialect.printSymbol(node.name);
    case 'constant':
      return printConstant(node.name, dialect);
    case 'string':
      return `"${node.value}"`;
    case 'placeholder':
    case 'typedRow':
    case 'typedSign':
      throw new TypeError(`printPython: a ${node.kind} has no Python form`);
    case 'relation':
      return printRelation(node, dialect);
    case 'definition':
      return printRelation(createRelation(['='], node.children), dialect);
    case 'system':
      return printCall(createCall('And', node.children), dialect);
    case 'disjunction':
      return printCall(createCall('Or', node.children), dialect);
    case 'call':
      return printCall(addLimitDirection(node), dialect);
    case 'undefinedCall':
      return dialect.printUndefinedFunction(node.name) + printChildren(node, dialect);
    case 'quantity':
      return dialect.printQuantity(printNode(node.children[0], dialect), node.unit);
    case 'keyword':
      return node.name + printChildren(node, dialect);
    case 'matrix':
      return dialect.printSympyName('Matrix') + printChildren(node, dialect);
    case 'array':
      return dialect.printSympyName('Array') + printChildren(node, dialect);
    case 'sum':
      if (node.signs.some((sign) => sign !== '+' && sign !== '-')) {
        throw new TypeError('printPython: split ± with getPlusMinusBranches before printing');
      }
      return printChildren(splitLongSum(node), dialect);
    case 'group':
    case 'product':
    case 'quotient':
    case 'power':
    case 'tuple':
    case 'list':
    case 'transpose':
    case 'index':
      return printChildren(node, dialect);
  }
}

/**
 * A Python expression that builds `node` in plain SymPy, with relations left unevaluated.
 * Throws if the tree has a placeholder or a `±`.
 */
export function printPython(node: Expression, dialect: PythonDialect = ENGINE_DIALECT): string {
  return printNode(expandNotation(node), dialect);
}
