import { createCall, createTuple } from '../../expression/builders';
import { convertToSystem } from '../../expression/collections';
import { createCallNode } from '../../expression/constructors';
import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { isRelational } from '../../expression/validation';
import { parseList } from './brackets';
import type { InputParser } from './parser';

/** The rows of a LaTeX environment. The lexer puts each in braces, and all of them in brackets. */
function parseRows(parser: InputParser): Expression[][] {
  const rows: Expression[][] = [];
  parser.enterBrackets(() => {
    while (parser.isAt('{')) rows.push(parseList(parser, '}'));
  });
  if (rows.length === 0) throw parser.createError('This table is empty', parser.peek(-1));
  if (!parser.acceptAny([')', ']'])) throw parser.createUnexpectedTokenError();
  return rows;
}

function getGridShape(node: Expression): readonly number[] | null {
  if (node.kind === 'matrix') return [node.rowCount, node.columnCount];
  return node.kind === 'array' ? node.shape : null;
}

/** A matrix. In square brackets, a grid of grids is an array, in which a single row is a single axis. */
export function parseMatrix(parser: InputParser): Expression {
  const first = parser.advance();
  const isSquare = parser.isAt('[');
  const rows = parseRows(parser);
  const lists = rows.map((children): Expression => ({ kind: 'list', children }));
  const matrix = createCallNode(
    'Matrix',
    [{ kind: 'list', children: lists }],
    parser.getSpanFrom(first),
  );
  const blocks = getChildren(matrix);
  const [blockShape, ...otherShapes] = isSquare ? blocks.map(getGridShape) : [];
  if (!blockShape || otherShapes.includes(null)) return parser.finishNode(matrix, first);
  if (otherShapes.some((shape) => shape?.join() !== blockShape.join()))
    throw parser.createError('The rows have different lengths', first);
  const shape = [
    ...(rows.length > 1 ? [rows.length] : []),
    blocks.length / rows.length,
    ...blockShape,
  ];
  return parser.finishNode({ kind: 'array', shape, children: blocks.flatMap(getChildren) }, first);
}

/** A piecewise function if each row has a value and a condition, and a system otherwise. */
export function parseCases(parser: InputParser): Expression {
  const first = parser.advance();
  const rows = parseRows(parser);
  const isValue = (node: Expression): boolean =>
    !isRelational(node) && !(node.kind === 'call' && node.name === 'Contains');
  if (!rows.every(([value, condition]) => value && condition && isValue(value))) {
    const parts = rows.flat();
    if (parts.length === 1 && parts[0]) return parts[0];
    return parser.finishNode(convertToSystem(createTuple(parts)), first);
  }
  const pieces = rows.map((row) =>
    row.length === 2 ? row : [...row.slice(0, 1), createCall('And', row.slice(1))],
  );
  return parser.finishNode(
    createCall(
      'Piecewise',
      pieces.map((piece) => parser.finishNode(createTuple(piece), first)),
    ),
    first,
  );
}
