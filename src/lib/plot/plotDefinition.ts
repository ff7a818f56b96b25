import type { SymbolDefinition } from '../derivation/model';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression, RelationNode, RelationOperator } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { listPlusMinusBranches } from '../expression/plusMinus';
import { hasPlaceholder, listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { createList } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { reverseRelationOperator } from '../operations/sides';
import { listRelations } from '../operations/statements';
import { isNoncommutative } from '../operations/valueType';
import { listLikelyVariables } from '../operations/variables';

export interface Curve {
  /** What the legend shows. */
  readonly label: Expression;
  /** The height of the curve. It has no ±. */
  readonly body: Expression;
  /** The side on which an inequality such as `y < x**2` holds. */
  readonly shadedSide?: 'above' | 'below';
}

/** What to draw for a formula, whichever of its symbols is the horizontal variable. */
export interface PlotDefinition {
  readonly curves: readonly Curve[];
  /** The symbols of the curves as written, with the most likely horizontal variable first. */
  readonly variables: readonly string[];
  /**
   * Set if the curves are the sides of this statement. Its solutions are then marked in place of
   * the curves' own roots and turning points.
   */
  readonly statement: Expression | null;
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

export const VERTICAL_NAME = 'y';
export const MAX_CURVE_COUNT = 8;

const SHADED_SIDES: Partial<Record<RelationOperator, Curve['shadedSide']>> = {
  '<': 'below',
  '<=': 'below',
  '>': 'above',
  '>=': 'above',
};

function isConventionallyDependent(side: Expression): boolean {
  return side.kind === 'undefinedCall'
    ? side.children.every(({ kind }) => kind === 'symbol')
    : side.kind === 'symbol' && side.name === VERTICAL_NAME;
}

function readExplicitRelation(relation: RelationNode): ExplicitRelation | null {
  const [left, right, third] = relation.children;
  const [operator] = relation.operators;
  if (!left || !right || third || !operator || operator === '!=') return null;
  // `v = a*t` gives v, whereas `x = 3` is an equation to solve.
  const isFormula = operator === '=' && left.kind === 'symbol' && listFreeSymbols(right).length > 0;
  if (isConventionallyDependent(left) || isFormula) {
    const curve = { label: relation, body: right, shadedSide: SHADED_SIDES[operator] };
    return { dependentVariable: left, curve };
  }
  if (!isConventionallyDependent(right)) return null;
  const shadedSide = SHADED_SIDES[reverseRelationOperator(operator)];
  return { dependentVariable: right, curve: { label: relation, body: left, shadedSide } };
}

function createDefinition(
  curves: readonly Curve[],
  statement: Expression | null,
  dependentVariable: Expression | null,
): PlotDefinition {
  const declared = dependentVariable ? getChildren(dependentVariable).flatMap(listFreeSymbols) : [];
  const names = listLikelyVariables(createList(curves.map(({ body }) => body)));
  const variables = [...new Set([...declared, ...names])];
  return { curves, variables, statement, dependentVariable, conditions: [] };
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
  const [first = null, second] = listDistinct(dependentVariables);
  return createDefinition(curves, null, second ? null : first);
}

function listDistinct(nodes: readonly Expression[]): Expression[] {
  return nodes.filter(
    (node, index) => nodes.findIndex((other) => areExpressionsEqual(node, other)) === index,
  );
}

/** The relations of `statement`, once for each sign of ±. */
export function listBranchRelations(statement: Expression): RelationNode[] {
  return listRelations(statement).flatMap(listPlusMinusBranches).flatMap(listRelations);
}

export function definePlot(formula: Expression): PlotDefinition {
  const statement = isRelational(formula) ? formula : null;
  const explicitPlot = statement && defineExplicitPlot(statement);
  if (explicitPlot) return explicitPlot;
  const isSequence = formula.kind === 'list' || formula.kind === 'tuple';
  const bodies = statement
    ? listBranchRelations(statement).flatMap(getChildren)
    : (isSequence ? formula.children : [formula]).flatMap(listPlusMinusBranches);
  const curves = listDistinct(bodies).map((body) => ({ label: body, body }));
  return createDefinition(curves, statement, null);
}

function isScalarFunction(body: Expression, symbols: readonly SymbolDefinition[]): boolean {
  return (
    !isNoncommutative(body, symbols) &&
    !hasPlaceholder(body) &&
    !hasNode(body, ({ kind }) => kind === 'undefinedCall' || kind === 'index')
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
