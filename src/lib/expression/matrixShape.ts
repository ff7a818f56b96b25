import type { Expression } from './expression';
import { splitName } from './names';

/** The part of a session's symbol that decides how input reads. */
export interface DeclaredSymbol {
  readonly name: string;
  readonly kind: string;
  readonly rows: number | null;
  readonly cols: number | null;
}

type Shape = readonly [rowCount: number, columnCount: number];

const SHAPE_PRESERVING_NAMES = ['Inverse', 'inv', 'adjugate', 'conjugate', 'cross'];
const TRANSPOSING_NAMES = ['Transpose', 'transpose', 'Adjoint', 'adjoint'];

/** The shape of `node` if it is a literal or declared matrix, or arithmetic on them. Otherwise null. */
export function findMatrixShape(
  node: Expression,
  symbols: readonly DeclaredSymbol[],
): Shape | null {
  const findShape = (child: Expression | undefined): Shape | null =>
    child ? findMatrixShape(child, symbols) : null;
  const transposeShape = (shape: Shape | null): Shape | null => shape && [shape[1], shape[0]];
  switch (node.kind) {
    case 'matrix':
      return [node.rowCount, node.columnCount];
    case 'symbol': {
      const symbol = symbols.find(({ name, kind }) => name === node.name && kind === 'matrix');
      return symbol ? [symbol.rows ?? NaN, symbol.cols ?? NaN] : null;
    }
    case 'transpose':
      return transposeShape(findShape(node.children[0]));
    case 'group':
    case 'power':
    case 'quotient':
      return findShape(node.children[0]);
    case 'sum':
    case 'product': {
      const shapes = node.children.map(findShape).filter((shape) => shape !== null);
      const [first, last] = [shapes[0], shapes.at(-1)];
      return first && last ? [first[0], last[1]] : null;
    }
    case 'call':
      if (TRANSPOSING_NAMES.includes(node.name)) return transposeShape(findShape(node.children[0]));
      return SHAPE_PRESERVING_NAMES.includes(node.name) ? findShape(node.children[0]) : null;
    default:
      return null;
  }
}

/** Whether `name` is drawn with an arrow or in bold. */
export function isVectorName(name: string): boolean {
  return (
    name.includes('_') &&
    splitName(name).modifiers.some((modifier) => modifier === 'vec' || modifier === 'bold')
  );
}

/** Whether `node` is a row or column, a name with an arrow or in bold, or arithmetic on them. */
export function isVector(node: Expression, symbols: readonly DeclaredSymbol[]): boolean {
  const shape = findMatrixShape(node, symbols);
  if (shape) return shape.filter((length) => length === 1).length === 1;
  switch (node.kind) {
    case 'symbol':
    case 'dependentVariable':
    case 'undefinedCall':
    case 'primedCall':
      return isVectorName(node.name);
    case 'group':
    case 'sum':
    case 'product':
      return node.children.some((child) => isVector(child, symbols));
    case 'quotient':
      return isVector(node.children[0], symbols);
    case 'call':
      return node.name === 'cross';
    case 'nabla':
      if (node.operator === 'laplacian') return isVector(node.children[0], symbols);
      return node.operator !== 'divergence';
    default:
      return false;
  }
}

/** The function that bars around `content` mean: a determinant, a norm or an absolute value. */
export function getBarFunction(content: Expression, symbols: readonly DeclaredSymbol[]): string {
  if (isVector(content, symbols)) return 'norm';
  return findMatrixShape(content, symbols) ? 'det' : 'Abs';
}
