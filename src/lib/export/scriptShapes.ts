import type { SymbolDefinition } from '../derivation/model';
import type { Expression } from '../expression/expression';

export type Definitions = ReadonlyMap<string, SymbolDefinition>;

interface MatrixShape {
  readonly rowCount: number;
  readonly columnCount: number;
}

function listMatrixShapes(nodes: readonly Expression[], definitions: Definitions): MatrixShape[] {
  return nodes.flatMap((node) => getMatrixShape(node, definitions) ?? []);
}

/** The shape of a value that is evidently a matrix, or null. */
export function getMatrixShape(node: Expression, definitions: Definitions): MatrixShape | null {
  switch (node.kind) {
    case 'matrix':
      return node;
    case 'symbol': {
      const { rows, cols } = definitions.get(node.name) ?? {};
      return rows && cols ? { rowCount: rows, columnCount: cols } : null;
    }
    case 'group':
    case 'quotient':
    case 'power':
      return getMatrixShape(node.children[0], definitions);
    case 'sum':
      return listMatrixShapes(node.children, definitions)[0] ?? null;
    case 'product': {
      const shapes = listMatrixShapes(node.children, definitions);
      const [first, last] = [shapes[0], shapes.at(-1)];
      return first && last ? { rowCount: first.rowCount, columnCount: last.columnCount } : null;
    }
    case 'transpose': {
      const shape = getMatrixShape(node.children[0], definitions);
      return shape && { rowCount: shape.columnCount, columnCount: shape.rowCount };
    }
    default:
      return null;
  }
}
