/** What ∇ means: derivatives by x and y, and by z where the operand has a third dimension. */
import { listBinderNames } from './binders';
import { createCall, createConstant, createSymbol, createTuple } from './builders';
import type { Expression, NablaNode, NablaOperator, UndefinedCallNode } from './expression';
import { findMatrixShape, isVectorName } from './matrixShape';
import { hasNode, listNodes, mapChildren } from './path';
import {
  createColumn,
  createCurl,
  createDivergence,
  createGradient,
  createJacobian,
  createLaplacian,
  listComponents,
} from './vectorCalculus';

export const COORDINATES: readonly string[] = ['x', 'y', 'z'];

/** What follows ∇ in source and on the screen. */
export const NABLA_SIGNS: Record<NablaOperator, string> = {
  gradient: '',
  divergence: '·',
  curl: '×',
  laplacian: '²',
};

/** Beside coordinates, these letters are fields and the others are constants. */
const FIELD_NAMES = ['f', 'u', 'r', 'phi', 'psi', 'theta'];

export function isCoordinate(node: Expression): boolean {
  return node.kind === 'symbol' && COORDINATES.includes(node.name);
}

function createField(name: string): Expression {
  return { kind: 'undefinedCall', name, children: COORDINATES.map(createSymbol) };
}

/** The column of F_x, F_y and F_z for the name F, or null if `node` is no name. */
function findNamedComponents(node: Expression): Expression | null {
  if ((node.kind !== 'symbol' && node.kind !== 'undefinedCall') || isCoordinate(node)) return null;
  const stem = node.name.replace(/_(vec|bold)(?=_|$)/, '');
  const isPlanar = node.kind === 'undefinedCall' && node.children.length === 2;
  return createColumn(
    COORDINATES.slice(0, isPlanar ? 2 : 3).map((axis) => {
      const name = `${stem}_${axis}`;
      return node.kind === 'symbol' ? createField(name) : { ...node, name };
    }),
  );
}

function writeMarkedVectors(node: Expression): Expression {
  const isMarked = 'name' in node && isVectorName(node.name);
  return (isMarked && findNamedComponents(node)) || mapChildren(node, writeMarkedVectors);
}

/** Where a vector is needed and none is marked, it is the last name of each term: the F of ∇·(kF). */
function writeImpliedVectors(node: Expression): Expression {
  switch (node.kind) {
    case 'group':
    case 'sum':
      return mapChildren(node, writeImpliedVectors);
    case 'product':
    case 'quotient': {
      const vectorIndex = node.kind === 'product' ? node.children.length - 1 : 0;
      return mapChildren(node, (child, index) =>
        index === vectorIndex ? writeImpliedVectors(child) : child,
      );
    }
    default:
      return findNamedComponents(node) ?? node;
  }
}

/** Makes names functions of position, so that ∇f is not 0. */
function writeFields(operand: Expression, hasCoordinates: boolean): Expression {
  const otherNames = [...COORDINATES, 't', ...listNodes(operand).flatMap(listBinderNames)];
  const isField = (name: string): boolean =>
    !otherNames.includes(name) && (!hasCoordinates || FIELD_NAMES.includes(name));
  const visitNode = (node: Expression): Expression =>
    node.kind === 'symbol' && isField(node.name)
      ? createField(node.name)
      : mapChildren(node, visitNode);
  return visitNode(operand);
}

function hasMatrix(node: Expression): boolean {
  return hasNode(node, ({ kind }) => kind === 'matrix');
}

/** Null for a scalar, and for a matrix that is no vector of the plane or of space. */
function findComponents(operand: Expression): readonly Expression[] | null {
  const [rowCount, columnCount] = findMatrixShape(operand, []) ?? [0, 0];
  const length = rowCount * columnCount;
  return length === 2 || length === 3 ? listComponents(operand, length) : null;
}

/** Whether the arguments are a point, as in ∇f(1, 2), and not variables, as in ∇f(r) and ∇u(x, t). */
export function isCallAtPoint(node: Expression): node is UndefinedCallNode {
  if (node.kind !== 'undefinedCall' || node.children.length > COORDINATES.length) return false;
  const hasName = (part: Expression, names: readonly string[]): boolean =>
    hasNode(part, (item) => item.kind === 'symbol' && names.includes(item.name));
  const varyingNames = [...COORDINATES, ...FIELD_NAMES];
  return !hasName(node, ['t']) && node.children.some((child) => !hasName(child, varyingNames));
}

function expandOperator(operator: NablaOperator, written: Expression): Expression {
  const marked = writeMarkedVectors(written);
  const needsVector = operator === 'divergence' || operator === 'curl';
  const operand = writeFields(
    needsVector && !hasMatrix(marked) ? writeImpliedVectors(marked) : marked,
    hasNode(written, isCoordinate),
  );
  const components = findComponents(operand);
  const hasZ = hasNode(operand, (node) => node.kind === 'symbol' && node.name === 'z');
  const variables = COORDINATES.slice(0, hasZ || components?.length === 3 ? 3 : 2);
  switch (operator) {
    case 'gradient':
      if (components) return createJacobian(components, variables);
      return findMatrixShape(operand, [])
        ? createConstant('nan')
        : createGradient(operand, variables);
    case 'laplacian':
      return components
        ? createColumn(components.map((component) => createLaplacian(component, variables)))
        : createLaplacian(operand, variables);
    case 'divergence':
      return components ? createDivergence(components, variables) : createConstant('nan');
    case 'curl':
      return components ? createCurl(components, variables) : createConstant('nan');
  }
}

/** `node` as plain derivatives. Its operand must have no notation nodes. */
export function expandNabla({ operator, children: [operand] }: NablaNode): Expression {
  if (!isCallAtPoint(operand)) return expandOperator(operator, operand);
  const variables = COORDINATES.slice(0, operand.children.length).map(createSymbol);
  const evaluateAtPoint = (value: Expression): Expression =>
    createCall('Subs', [value, createTuple(variables), createTuple(operand.children)]);
  const field = expandOperator(operator, { ...operand, children: variables });
  return field.kind === 'matrix' ? mapChildren(field, evaluateAtPoint) : evaluateAtPoint(field);
}
