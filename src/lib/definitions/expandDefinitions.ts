import { listBinderVariables, type BinderVariable } from '../expression/binders';
import { createCall, createNumber, createSymbol, createTuple } from '../expression/builders';
import type { DependentVariableNode, Expression } from '../expression/expression';
import { MAX_NODE_COUNT } from '../expression/limits';
import { COORDINATES, isCallAtPoint, isCoordinate } from '../expression/nabla';
import { expandNotation } from '../expression/notation';
import { getChildren, hasNode, mapChildren } from '../expression/path';
import { listDependentVariables, listFreeSymbols, listSymbolNames } from '../expression/symbols';
import { findSizeError, findTreeError } from '../expression/validation';
import {
  findDefinition,
  listDefinitionReferences,
  listReachableNames,
  omitDefinitions,
  type Definition,
  type Definitions,
} from './definition';

/** Why the definitions cannot be applied to a formula. The message is in the user's words. */
export class DefinitionError extends Error {
  override readonly name = 'DefinitionError';
}

interface Scope {
  readonly definitions: Definitions;
  /** What the parameters and bound variables around a node stand for. They hide definitions. */
  readonly locals: ReadonlyMap<string, Expression>;
  /** The names in `locals` that a definition's own free variables must not meet. */
  readonly boundNames: readonly string[];
  /** Shared by the whole expansion, because nested definitions can grow exponentially. */
  readonly budget: { nodeCount: number };
}

/** The name that a binder's variable gets, and the value that it takes afterwards, if any. */
interface Binding extends BinderVariable {
  readonly name: string;
  readonly local: Expression;
  readonly point: Expression | null;
}

const MAX_VISIT_COUNT = 5 * MAX_NODE_COUNT;
const TOO_LARGE_MESSAGE = 'With its definitions written out, this formula is too large';

const writtenNodes = new WeakMap<Expression, Expression>();

/** The name or call that `node` was put in place of, if `expandDefinitions` made it for one. */
export function findWrittenNode(node: Expression): Expression | undefined {
  return writtenNodes.get(node);
}

function markExpansion(written: Expression, expansion: Expression): Expression {
  const copy = { ...expansion };
  writtenNodes.set(copy, written);
  return copy;
}

function createDerivative(body: Expression, variable: string, order: number): Expression {
  const symbol = createSymbol(variable);
  const range = order === 1 ? symbol : createTuple([symbol, createNumber(order)]);
  return createCall('Derivative', [body, range]);
}

/** After `y := x**2`, the x of an integral over y could be that x or another, so neither is guessed. */
function refuseCapture(definition: Definition, { definitions, boundNames }: Scope): void {
  if (boundNames.length === 0) return;
  const { name, parameters } = definition;
  const variable = listReachableNames(listDefinitionReferences(definition), definitions).find(
    (item) => boundNames.includes(item) && !findDefinition(definitions, item),
  );
  if (variable === undefined) return;
  const head = `${name}(${[...parameters, variable].join(', ')})`;
  throw new DefinitionError(
    `${name} is defined with ${variable}, which is also the variable here. ` +
      `Define it as ${head}, or use another letter`,
  );
}

/** The value of `definition` for `args`, which are written in `scope`. */
function instantiateDefinition(
  definition: Definition,
  args: readonly Expression[],
  scope: Scope,
): Expression {
  const { name, parameters, value } = definition;
  if (args.length !== parameters.length) {
    const count = parameters.length === 1 ? 'one argument' : `${parameters.length} arguments`;
    throw new DefinitionError(`${name} is defined with ${count}, and has ${args.length} here`);
  }
  refuseCapture(definition, scope);
  const locals = new Map(
    args.map((argument, index) => [parameters[index] ?? '', expandNode(argument, scope)]),
  );
  const result = expandNode(value, { ...scope, locals, boundNames: parameters });
  if (findSizeError(result)) throw new DefinitionError(TOO_LARGE_MESSAGE);
  return result;
}

function expandSymbol(node: Expression, name: string, scope: Scope): Expression {
  const local = scope.locals.get(name);
  if (local) return local.kind === 'symbol' && local.name === name ? node : local;
  const definition = findDefinition(scope.definitions, name);
  return definition?.parameters.length === 0
    ? markExpansion(node, instantiateDefinition(definition, [], scope))
    : node;
}

/** Renames the variable if an argument of the enclosing function has a free one of that name. */
function bindVariable(variable: BinderVariable, binder: Expression, scope: Scope): Binding[] {
  const { node, staysFree } = variable;
  if (node.kind !== 'symbol') return [];
  const { name } = node;
  // The variable of a derivative or an antiderivative takes its value afterwards.
  const point = staysFree ? expandSymbol(node, name, scope) : null;
  if (staysFree && point === node && !scope.locals.has(name)) return [];
  const binderNames = listSymbolNames(binder);
  const argumentNames = [...scope.locals].flatMap(([other, value]) =>
    other !== name && binderNames.includes(other) ? listFreeSymbols(value) : [],
  );
  let localName = name;
  for (let index = 1; argumentNames.includes(localName); index += 1) {
    if (!binderNames.includes(`${name}_${index}`)) localName = `${name}_${index}`;
  }
  const isSame = point === node && localName === name;
  return [{ ...variable, name, local: createSymbol(localName), point: isSame ? null : point }];
}

function enterBindings(scope: Scope, bindings: readonly Binding[]): Scope {
  const listNames = (staysFree: boolean): string[] =>
    bindings.filter((binding) => binding.staysFree === staysFree).map(({ name }) => name);
  return {
    ...scope,
    definitions: omitDefinitions(scope.definitions, listNames(true)),
    locals: new Map([
      ...scope.locals,
      ...bindings.map(({ name, local }) => [name, local] as const),
    ]),
    boundNames: [...scope.boundNames, ...listNames(false)],
  };
}

function expandBinder(binder: Expression, variables: BinderVariable[], scope: Scope): Expression {
  const bindings = variables.flatMap((variable) => bindVariable(variable, binder, scope));
  // A variable scopes over the arguments before its own, and not over its own bounds. `Lambda`
  // declares its variables first, and they scope over everything.
  function expandPart(part: Expression, index: number, partIndex: number): Expression {
    const isDeclaration =
      partIndex < variables.filter(({ argumentIndex }) => argumentIndex === index).length;
    const visible = bindings.filter(
      ({ argumentIndex, staysFree }) =>
        staysFree || argumentIndex === 0 || index < argumentIndex + Number(isDeclaration),
    );
    return expandNode(part, enterBindings(scope, visible));
  }
  const expanded = mapChildren(binder, (argument, index) =>
    argument.kind === 'tuple'
      ? mapChildren(argument, (part, partIndex) => expandPart(part, index, partIndex))
      : expandPart(argument, index, 0),
  );
  const result = bindings.reduce(
    (body, { local, point }) => (point ? createCall('Subs', [body, local, point]) : body),
    expanded,
  );
  return result === expanded ? result : markExpansion(binder, result);
}

/** The plain form of y or y′, where y is a defined value. A prime is by the value's only variable. */
function writeDependentValue(node: DependentVariableNode, scope: Scope): Expression {
  const symbol = createSymbol(node.name);
  if (!node.mark) return symbol;
  const [variable, other] = listFreeSymbols(expandNode(symbol, scope));
  const isImplied = variable !== undefined && !other && node.mark.style === 'prime';
  return createDerivative(
    symbol,
    isImplied ? variable : (node.variables[0] ?? ''),
    node.mark.order,
  );
}

/** Expands `plain`, which means the same as `node`. `node` stays if that changes nothing. */
function expandPlainForm(node: Expression, plain: Expression, scope: Scope): Expression {
  const expanded = expandNode(plain, scope);
  return expanded === plain ? node : markExpansion(node, expanded);
}

/** Whether ∇ is taken at a point. `z := x**2 + y**2` defines a field, and gives no point. */
function isFixedCoordinate(name: string, { locals, definitions }: Scope): boolean {
  const local = locals.get(name);
  if (local) return local.kind !== 'symbol' || local.name !== name;
  const definition = findDefinition(definitions, name);
  return definition !== undefined && !hasNode(definition.value, isCoordinate);
}

/** After `f(x, y) := …`, the f of ∇f is f(x, y). */
function addCoordinates(operand: Expression, { definitions }: Scope): Expression {
  if (operand.kind !== 'symbol') return operand;
  const parameterCount = findDefinition(definitions, operand.name)?.parameters.length ?? 0;
  const children = COORDINATES.slice(0, parameterCount).map(createSymbol);
  return parameterCount > 0 ? { kind: 'undefinedCall', name: operand.name, children } : operand;
}

/** At a point, the coordinates take their values only after differentiation. */
function expandNablaNode(written: Expression, scope: Scope): Expression {
  const node = mapChildren(written, (operand) => addCoordinates(operand, scope));
  const isAtPoint =
    getChildren(node).some(isCallAtPoint) ||
    COORDINATES.some((name) => isFixedCoordinate(name, scope));
  if (isAtPoint) return expandPlainForm(written, expandNotation(node), scope);
  const expanded = mapChildren(node, (operand) => expandNode(operand, scope));
  return node === written ? expanded : markExpansion(written, expanded);
}

function expandNode(node: Expression, scope: Scope): Expression {
  if ((scope.budget.nodeCount -= 1) < 0) throw new DefinitionError(TOO_LARGE_MESSAGE);
  if (node.kind === 'symbol') return expandSymbol(node, node.name, scope);
  if (node.kind === 'primedGroup') {
    const derivative = createDerivative(node.children[0], node.variable, node.order);
    return expandPlainForm(node, derivative, scope);
  }
  if (node.kind === 'nabla') return expandNablaNode(node, scope);
  if (node.kind === 'dependentVariable') {
    const isValue =
      scope.locals.has(node.name) ||
      findDefinition(scope.definitions, node.name)?.parameters.length === 0;
    const plain = isValue ? writeDependentValue(node, scope) : expandNotation(node);
    return expandPlainForm(node, plain, scope);
  }
  if (node.kind === 'undefinedCall' || node.kind === 'primedCall') {
    const definition = findDefinition(scope.definitions, node.name);
    const [parameter] = definition?.parameters ?? [];
    if (definition && parameter !== undefined) {
      const value =
        node.kind === 'primedCall'
          ? createDerivative(definition.value, parameter, node.mark.order)
          : definition.value;
      return markExpansion(
        node,
        instantiateDefinition({ ...definition, value }, node.children, scope),
      );
    }
  }
  const variables = listBinderVariables(node);
  return variables.length > 0
    ? expandBinder(node, variables, scope)
    : mapChildren(node, (child) => expandNode(child, scope));
}

/**
 * Puts the value of each defined name in its place, and computes nothing. A definition gives its
 * own value. Returns `formula` itself if it uses no definition, and throws `DefinitionError` if
 * the result would be ambiguous or no formula.
 */
export function expandDefinitions(formula: Expression, definitions: Definitions): Expression {
  const root = formula.kind === 'definition' ? formula.children[1] : formula;
  if (definitions.length === 0) return root;
  // The t of an unknown function y(t) is its variable, even if t has a value elsewhere.
  const independentNames = listDependentVariables(root).flatMap(([name, variables]) =>
    findDefinition(definitions, name) ? [] : variables,
  );
  const expanded = expandNode(root, {
    definitions: omitDefinitions(definitions, independentNames),
    locals: new Map(),
    boundNames: [],
    budget: { nodeCount: MAX_VISIT_COUNT },
  });
  const error = expanded === root ? null : findTreeError(expanded);
  if (error) throw new DefinitionError(error);
  return expanded;
}

/** Like `expandDefinitions`, but returns the error. */
export function tryExpansion(
  formula: Expression,
  definitions: Definitions,
): Expression | DefinitionError {
  try {
    return expandDefinitions(formula, definitions);
  } catch (error) {
    if (error instanceof DefinitionError) return error;
    throw error;
  }
}
