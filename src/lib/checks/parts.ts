import { createSum, createSymbol } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import {
  getChildPath,
  getChildren,
  getNode,
  listNodes,
  replaceNode,
  type Path,
} from '../expression/path';
import { getPlusMinusBranches } from '../expression/plusMinus';
import { printPython } from '../expression/printPython';
import { isArithmetic, isRelational } from '../expression/validation';
import { listRelations } from '../operations/statements';
import { readCommasAsOr } from './answerNotation';
import type { Part, StepPair } from './checkProtocol';
import { hasPendingCall } from './isSimplified';
import { createStatement, createValues } from './lineProtocol';
import { isSet } from './setNotation';

export const HOLE_NAME = 'hole_0';
/** A longer line is marked as a whole, since each part costs a copy of the line. */
const MAX_NODE_COUNT = 40;

/** The paths of the scalars in `node`, which is at `path`, including its own. */
function listScalarPaths(node: Expression, path: Path): Path[] {
  const isTraversable = isArithmetic(node) || node.kind === 'group' || isRelational(node);
  const children = isTraversable ? getChildren(node) : [];
  const inner = children.flatMap((child, index) =>
    listScalarPaths(child, getChildPath(path, index)),
  );
  return isRelational(node) ? inner : [path, ...inner];
}

function listSides(line: Expression): Expression[] {
  return listRelations(line).flatMap(getChildren);
}

function printUpperBranch(node: Expression): string {
  return printPython(getPlusMinusBranches(node)[0]);
}

/** The difference of the hole's side and the side next to it. */
function findDifference(line: Expression): Expression | undefined {
  const hasHole = (node: Expression): boolean =>
    listNodes(node).some((part) => part.kind === 'symbol' && part.name === HOLE_NAME);
  const relation = listNodes(line).find((node) => node.kind === 'relation' && hasHole(node));
  const sides = relation ? getChildren(relation) : [];
  const start = Math.max(0, sides.findIndex(hasHole) - 1);
  return relation && createSum(['+', '-'], sides.slice(start, start + 2));
}

/** The parts of `next` that the engine may report as wrong. `kind` is that of the first reading. */
export function listParts(previous: Expression, next: Expression, kind: StepPair['kind']): Part[] {
  if (listNodes(next).length > MAX_NODE_COUNT || hasPendingCall(next)) return [];
  if (kind === 'statements' && !isRelational(next)) return [];
  // The engine subtracts the sides, which it cannot do with `S = {1, 2}` or `(x, y) = (1, 2)`.
  if (listSides(next).some((side) => isSet(side) || side.kind === 'tuple')) return [];
  const previousNodes = listNodes(previous);
  const copiedSides = listSides(next).filter((side) =>
    listSides(previous).some((other) => areExpressionsEqual(side, other)),
  );
  // The value of `y = f` is its last side.
  const isFormula = kind === 'values' && next.kind === 'relation';
  const rootPath = isFormula ? getChildPath('', next.children.length - 1) : '';
  return listScalarPaths(getNode(next, rootPath), rootPath).flatMap((path) => {
    const original = getNode(next, path);
    const line = expandNotation(
      getNode(replaceNode(next, path, createSymbol(HOLE_NAME)), rootPath),
    );
    const template = kind === 'values' ? line : findDifference(line);
    const isList = readCommasAsOr(next) !== next && line.kind === 'system';
    const lineWithHole =
      kind === 'values'
        ? createValues(line)
        : createStatement(isList ? { ...line, kind: 'disjunction' } : line);
    if (!template || !lineWithHole) return [];
    const size = listNodes(original).length;
    return [
      {
        path,
        size,
        isSideCopied: copiedSides.some((side) => listNodes(side).includes(original)),
        isCopied: previousNodes.some((node) => areExpressionsEqual(node, original)),
        original: printUpperBranch(original),
        template: printUpperBranch(template),
        next: lineWithHole,
      },
    ];
  });
}
