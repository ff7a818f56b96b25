import type { SymbolDefinition } from '../derivation/model';
import { createSum, createSymbol } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression, RelationNode, RelationOperator } from '../expression/expression';
import { expandNotation, hasQuantity } from '../expression/notation';
import { getChildren, hasNode } from '../expression/path';
import { listPlusMinusBranches } from '../expression/plusMinus';
import { hasPlaceholder, listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { createList, getLiteralValue, isCallOf } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { reverseRelationOperator } from '../operations/sides';
import { removeDuplicates } from '../operations/restrictions';
import { listRelations } from '../operations/statements';
import { isNoncommutative } from '../operations/valueType';
import { listLikelyVariables } from '../operations/variables';

export interface Curve {
  /** What the legend shows. */
  readonly label: Expression;
  /** The height of a graph, or the function of x and y whose zeros are the curve. It has no ±. */
  readonly body: Expression;
  readonly isImplicit?: boolean;
  /** Set if the curve is the boundary of an inequality: whether its own points are solutions. */
  readonly boundary?: 'included' | 'excluded';
  /** The side on which an inequality such as `y < x**2` holds. */
  readonly shadedSide?: 'above' | 'below';
}

/** What to draw for a formula, whichever of its symbols is the horizontal variable. */
export interface PlotDefinition {
  /** Graphs come before implicit curves. */
  readonly curves: readonly Curve[];
  /** The symbols of the curves as written, with the most likely horizontal variable first. */
  readonly variables: readonly string[];
  /**
   * Set if the curves are the sides of this statement. Its solutions are then marked in place of
   * the curves' own roots and turning points.
   */
  readonly statement: Expression | null;
  /** Set if the curves bound the points (x, y) at which this statement holds. */
  readonly region: Expression | null;
  /** The `y` of `y = …`, if every curve has the same. */
  readonly dependentVariable: Expression | null;
  /** The curves are drawn only where all of these hold. */
  readonly conditions: readonly Expression[];
}

/** A relation that gives one quantity in terms of others: `y = …`, `f(x) = …`, `y < …`. */
interface ExplicitRelation {
  readonly dependentVariable: Expression;
  readonly curve: Curve;
}

const HORIZONTAL_NAME = 'x';
export const VERTICAL_NAME = 'y';
export const MAX_CURVE_COUNT = 8;

const INEQUALITY_STYLES: Record<RelationOperator, Pick<Curve, 'boundary' | 'shadedSide'>> = {
  '=': {},
  '!=': { boundary: 'excluded' },
  '<': { boundary: 'excluded', shadedSide: 'below' },
  '<=': { boundary: 'included', shadedSide: 'below' },
  '>': { boundary: 'excluded', shadedSide: 'above' },
  '>=': { boundary: 'included', shadedSide: 'above' },
};

function isSymbol(node: Expression, name: string): boolean {
  return node.kind === 'symbol' && node.name === name;
}

function isConventionallyDependent(side: Expression): boolean {
  if (side.kind === 'dependentVariable' || side.kind === 'primedCall') return true;
  return side.kind === 'undefinedCall' || side.kind === 'index'
    ? side.children.every(({ kind }) => kind === 'symbol')
    : isSymbol(side, VERTICAL_NAME);
}

function isInequality(node: Expression): boolean {
  return node.kind === 'relation' && !node.operators.includes('=');
}

function readExplicitRelation(relation: RelationNode): ExplicitRelation | null {
  const [left, right, third] = relation.children;
  const [operator] = relation.operators;
  if (!left || !right || third || !operator || operator === '!=') return null;
  // `v = a*t` gives v, whereas `x = 3` is an equation to solve and `x = y**2` a curve in the plane.
  const rightNames = listFreeSymbols(right);
  const isFormula =
    operator === '=' &&
    left.kind === 'symbol' &&
    rightNames.length > 0 &&
    !(left.name === HORIZONTAL_NAME && rightNames.includes(VERTICAL_NAME));
  if (isConventionallyDependent(left) || isFormula) {
    const curve = { label: relation, body: right, ...INEQUALITY_STYLES[operator] };
    return { dependentVariable: left, curve };
  }
  if (!isConventionallyDependent(right)) return null;
  const style = INEQUALITY_STYLES[reverseRelationOperator(operator)];
  return { dependentVariable: right, curve: { label: relation, body: left, ...style } };
}

/** The `t` of `q(t)` or `q⟨t⟩`, and the `n` of `a[n]`. */
export function listArgumentNames(subject: Expression): readonly string[] {
  if (subject.kind === 'dependentVariable') return subject.variables;
  return getChildren(subject)
    .slice(subject.kind === 'index' ? 1 : 0)
    .flatMap(listFreeSymbols);
}

function createDefinition(
  curves: readonly Curve[],
  statement: Expression | null,
  dependentVariable: Expression | null,
): PlotDefinition {
  const declared = dependentVariable ? listArgumentNames(dependentVariable) : [];
  const names = listLikelyVariables(createList(curves.map(({ body }) => body)));
  const variables = [...new Set([...declared, ...names])];
  return { curves, variables, statement, region: null, dependentVariable, conditions: [] };
}

/** Returns null unless every relation of `statement` is explicit and none depends on another. */
function defineExplicitPlot(statement: Expression): PlotDefinition | null {
  const relations = listBranchRelations(statement).map(readExplicitRelation);
  if (!relations.every((relation) => relation !== null)) return null;
  const curves = relations.map(({ curve }) => curve);
  const dependentVariables = relations.map((relation) => relation.dependentVariable);
  const isDependent = (node: Expression): boolean =>
    dependentVariables.some((variable) => areExpressionsEqual(variable, node));
  if (curves.some(({ body }) => hasNode(body, isDependent))) return null;
  const [first = null, second] = removeDuplicates(dependentVariables);
  return createDefinition(curves, null, second ? null : first);
}

/** A curve is found where its function changes sign, which `u**2` does not where `u` does. */
function removeEvenFunctions(node: Expression): Expression {
  const [operand, exponent] = getChildren(node);
  const isPositivePower = node.kind === 'power' && exponent && (getLiteralValue(exponent) ?? 0) > 0;
  const hasSameZeros = isPositivePower || isCallOf(node, ['Abs', 'sqrt']);
  return operand && hasSameZeros ? removeEvenFunctions(operand) : node;
}

/** One curve for each pair of adjacent sides. */
function listPlaneCurves({ operators, children }: RelationNode): Curve[] {
  return operators.flatMap((operator, index) => {
    const [left, right] = children.slice(index, index + 2);
    if (!left || !right) return [];
    const label: RelationNode = {
      kind: 'relation',
      operators: [operator],
      children: [left, right],
    };
    const { boundary } = INEQUALITY_STYLES[operator];
    const [height, vertical] = isSymbol(left, VERTICAL_NAME) ? [right, left] : [left, right];
    if (isSymbol(vertical, VERTICAL_NAME) && !listFreeSymbols(height).includes(VERTICAL_NAME)) {
      return { label, body: height, boundary };
    }
    const isComparedWithZero = getLiteralValue(right) === 0;
    const body = isComparedWithZero
      ? removeEvenFunctions(left)
      : createSum(['+', '-'], [left, right]);
    return { label, body, boundary, isImplicit: true };
  });
}

/** Beside an equation, the inequalities of a system restrict its curve: `y = x**2, 0 < x < 3`. */
function definePlanePlot(statement: Expression): PlotDefinition {
  const parts = statement.kind === 'system' ? statement.children : [statement];
  const drawnParts = parts.every(isInequality)
    ? parts
    : parts.filter((part) => !isInequality(part));
  const relations = drawnParts.flatMap(listBranchRelations);
  const curves = relations.flatMap(listPlaneCurves);
  const otherNames = listLikelyVariables(statement).filter(
    (name) => name !== HORIZONTAL_NAME && name !== VERTICAL_NAME,
  );
  return {
    curves: [
      ...curves.filter(({ isImplicit }) => !isImplicit),
      ...curves.filter(({ isImplicit }) => isImplicit),
    ],
    variables: [HORIZONTAL_NAME, ...otherNames],
    statement: null,
    region: relations.some(isInequality) ? { kind: 'system', children: drawnParts } : null,
    dependentVariable: createSymbol(VERTICAL_NAME),
    conditions: parts.filter((part) => !drawnParts.includes(part)),
  };
}

/** The relations of `statement`, once for each sign of ±. */
export function listBranchRelations(statement: Expression): RelationNode[] {
  return listRelations(statement).flatMap(listPlusMinusBranches).flatMap(listRelations);
}

export function definePlot(formula: Expression): PlotDefinition {
  const statement = isRelational(formula) ? formula : null;
  const explicitPlot = statement && defineExplicitPlot(statement);
  if (explicitPlot) return explicitPlot;
  const names = listFreeSymbols(formula);
  if (statement && names.includes(HORIZONTAL_NAME) && names.includes(VERTICAL_NAME)) {
    return definePlanePlot(statement);
  }
  const isSequence = formula.kind === 'list' || formula.kind === 'tuple';
  const bodies = statement
    ? listBranchRelations(statement).flatMap(getChildren)
    : (isSequence ? formula.children : [formula]).flatMap(listPlusMinusBranches);
  const curves = removeDuplicates(bodies).map((body) => ({ label: body, body }));
  return createDefinition(curves, statement, null);
}

/** Whether `y` is the vertical coordinate, as it is unless it has a slider or is the horizontal one. */
export function hasVerticalSymbol({ dependentVariable }: PlotDefinition): boolean {
  return dependentVariable !== null && isSymbol(dependentVariable, VERTICAL_NAME);
}

/** The symbols that have a value at each point of the plot. */
export function listPlotSymbols(plot: PlotDefinition): readonly string[] {
  return hasVerticalSymbol(plot) ? [...plot.variables, VERTICAL_NAME] : plot.variables;
}

function isScalarFunction(body: Expression, symbols: readonly SymbolDefinition[]): boolean {
  return (
    !isNoncommutative(body, symbols) &&
    !hasPlaceholder(body) &&
    !hasQuantity(body) &&
    !hasNode(expandNotation(body), ({ kind }) => kind === 'undefinedCall' || kind === 'index')
  );
}

/** Whether the selection, or the whole formula if there is none, describes curves. */
export function canPlot(target: OperationTarget): boolean {
  const plot = definePlot(getOperand(target));
  return (
    (plot.dependentVariable !== null || plot.variables.length > 0) &&
    plot.curves.every(({ body }) => isScalarFunction(body, target.symbols))
  );
}
