import { createApproximation, createCall, createRelation, createSymbol } from './builders';
import type { Expression, RelationOperator } from './expression';
import { isIdentifier } from './names';
import { ParseError, type TextSpan } from './parseError';
import { RELATION_CLASS_NAMES } from './printPython';

interface Grid {
  readonly shape: number[];
  readonly entries: readonly Expression[];
}

export const RELATION_OPERATORS: readonly RelationOperator[] = ['=', '!=', '<', '<=', '>', '>='];

/** Flattens nested lists in row-major order. */
function readGrid(list: Expression, span: TextSpan): Grid {
  const shape: number[] = [];
  let entries: readonly Expression[] = [list];
  while (entries.some((entry) => entry.kind === 'list')) {
    const rows = entries.map((entry) => (entry.kind === 'list' ? entry.children : null));
    const length = rows[0]?.length;
    if (length === undefined || rows.some((row) => row?.length !== length)) {
      throw new ParseError('The rows have different lengths', span);
    }
    shape.push(length);
    entries = rows.flatMap((row) => row ?? []);
  }
  return { shape, entries };
}

function createGridNode(name: string, list: Expression, span: TextSpan): Expression {
  const { shape, entries } = readGrid(list, span);
  if (entries.length === 0) return createCall(name, [list]);
  if (name === 'Array') return { kind: 'array', shape, children: entries };
  if (shape.length > 2) {
    throw new ParseError('A matrix has only rows and columns. For more levels, use Array', span);
  }
  const [rowCount = 1, columnCount = 1] = shape;
  return { kind: 'matrix', rowCount, columnCount, children: entries };
}

/** The `bar=2` of an augmented matrix is the number of columns before its bar. */
function addBar(matrix: Expression, [column]: readonly Expression[], span: TextSpan): Expression {
  const barIndex = column?.kind === 'number' && /^\d+$/.test(column.text) ? Number(column.text) : 0;
  if (matrix.kind !== 'matrix' || barIndex < 1 || barIndex >= matrix.columnCount) {
    throw new ParseError('The bar must stand between two columns, as in bar=1', span);
  }
  return { ...matrix, barIndex };
}

/** The name in `Symbol("name")` or `Function("name")`. */
export function readQuotedName(args: readonly Expression[], span: TextSpan): string {
  const [argument] = args;
  if (args.length === 1 && argument?.kind === 'string' && isIdentifier(argument.value)) {
    return argument.value;
  }
  throw new ParseError('Put one name in quotes here, such as "x"', span);
}

/** The arguments of `Approx("1.4142135623731", 6)`, or null for any others. */
export function readApproximation([
  value,
  digits,
  ...others
]: readonly Expression[]): Expression | null {
  if (value?.kind !== 'string' || digits?.kind !== 'number' || others.length > 0) return null;
  const isValid =
    /^\d+(\.\d+)?(e[+-]?\d+)?$/.test(value.value) && /^[1-9]\d{0,4}$/.test(digits.text);
  return isValid ? createApproximation(value.value, Number(digits.text)) : null;
}

/** The node for `name(args)`: a call, unless the tree has a kind of node for that constructor. */
export function createCallNode(
  name: string,
  args: readonly Expression[],
  span: TextSpan,
): Expression {
  const [firstArgument, option] = args;
  if (name === 'Symbol') return createSymbol(readQuotedName(args, span));
  if (
    (name === 'Matrix' || name === 'Array') &&
    args.length === 1 &&
    firstArgument?.kind === 'list'
  ) {
    return createGridNode(name, firstArgument, span);
  }
  const hasBar = args.length === 2 && option?.kind === 'keyword' && option.name === 'bar';
  if (name === 'Matrix' && hasBar && firstArgument?.kind === 'list') {
    return addBar(createGridNode(name, firstArgument, span), option.children, span);
  }
  const operator = RELATION_OPERATORS.find((candidate) => RELATION_CLASS_NAMES[candidate] === name);
  if (!operator) return createCall(name, args);
  const sides = args.filter((argument) => argument.kind !== 'keyword');
  if (sides.length !== 2) throw new ParseError(`${name} takes two arguments`, span);
  return createRelation([operator], sides);
}

/** Whether `name=…` can be an option of the function. In `solve(x + y = 1, y=2)` it is an equation. */
export function canBeOption(name: string, functionName: string): boolean {
  return name.length > 2 || !/solve|^(And|Or|Xor|Implies|Equivalent|FiniteSet)$/.test(functionName);
}
