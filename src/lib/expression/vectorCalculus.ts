/** The derivatives of vector calculus, written as plain derivatives in Cartesian coordinates. */
import { createCall, createNumber, createSum, createSymbol, createTuple } from './builders';
import type { Expression } from './expression';

function createPartial(body: Expression, ...variables: string[]): Expression {
  return createCall('Derivative', [body, ...variables.map(createSymbol)]);
}

function createMatrix(rows: readonly (readonly Expression[])[]): Expression {
  const columnCount = rows[0]?.length ?? 0;
  return { kind: 'matrix', rowCount: rows.length, columnCount, children: rows.flat() };
}

function addTerms(terms: readonly Expression[]): Expression {
  return createSum(
    terms.map(() => '+'),
    terms,
  );
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`getItem: no index ${index} in ${items.length}`);
  return item;
}

export function createColumn(entries: readonly Expression[]): Expression {
  return createMatrix(entries.map((entry) => [entry]));
}

export function createGradient(field: Expression, variables: readonly string[]): Expression {
  return createColumn(variables.map((variable) => createPartial(field, variable)));
}

export function createLaplacian(field: Expression, variables: readonly string[]): Expression {
  return addTerms(
    variables.map((name) =>
      createCall('Derivative', [field, createTuple([createSymbol(name), createNumber(2)])]),
    ),
  );
}

export function createHessian(field: Expression, variables: readonly string[]): Expression {
  return createMatrix(
    variables.map((first) => variables.map((second) => createPartial(field, first, second))),
  );
}

export function createJacobian(
  components: readonly Expression[],
  variables: readonly string[],
): Expression {
  return createMatrix(
    components.map((component) => variables.map((name) => createPartial(component, name))),
  );
}

/** Needs one variable for each component. */
export function createDivergence(
  components: readonly Expression[],
  variables: readonly string[],
): Expression {
  return addTerms(
    components.map((component, index) => createPartial(component, getItem(variables, index))),
  );
}

/** Needs two or three components, and one variable for each. In the plane, the curl is a scalar. */
export function createCurl(
  components: readonly Expression[],
  variables: readonly string[],
): Expression {
  const createRotation = (first: number, second: number): Expression =>
    createSum(
      ['+', '-'],
      [
        createPartial(getItem(components, second), getItem(variables, first)),
        createPartial(getItem(components, first), getItem(variables, second)),
      ],
    );
  return components.length === 2
    ? createRotation(0, 1)
    : createColumn([createRotation(1, 2), createRotation(2, 0), createRotation(0, 1)]);
}

/** The entries of `vector`, which has `length` of them. */
export function listComponents(vector: Expression, length: number): readonly Expression[] {
  if (vector.kind === 'matrix') return vector.children;
  return Array.from({ length }, (_, index) => ({
    kind: 'index',
    children: [vector, createNumber(index)],
  }));
}
