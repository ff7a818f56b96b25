import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { hasPlusMinus, listPlusMinusBranches } from '../expression/plusMinus';
import { getLiteralValue } from '../operations/nodes';
import { listRestrictions } from '../operations/restrictions';
import { isOrdering } from '../operations/sides';
import { listRelations } from '../operations/statements';
import {
  compileCondition,
  compileExpression,
  isDecidable,
  type Predicate,
  type Scope,
} from './compileExpression';
import {
  hasVerticalSymbol,
  listBranchRelations,
  VERTICAL_NAME,
  type Curve,
  type PlotDefinition,
} from './plotDefinition';
import { subtractFunctions, type RealFunction } from './realFunctions';
import type { PlaneFunction, PlanePredicate } from './traceContour';
import { hasAllowedSign, type VariableDomain } from './variableDomains';

/** A function whose zeros are marked on the curve `curveIndex`. */
export interface Crossing {
  readonly kind: 'root' | 'intersection';
  readonly curveIndex: number;
  readonly getDifference: RealFunction;
}

/** A plot whose horizontal variable is chosen, and whose other symbols have values. */
export interface CompiledPlot {
  /** The height of each graph of the definition. */
  readonly functions: readonly RealFunction[];
  /** For each graph, functions at whose zeros it is undefined. */
  readonly exclusions: readonly (readonly RealFunction[])[];
  /** For each implicit curve, the function whose zeros it is. They follow the graphs. */
  readonly implicitFunctions: readonly PlaneFunction[];
  readonly crossings: readonly Crossing[];
  readonly marksTurningPoints: boolean;
  /** True if the horizontal variable is an integer, so that each curve is a sequence of dots. */
  readonly isDiscrete: boolean;
  /** Where the inequality holds, if the curves are the sides of one. */
  readonly isSolution: Predicate | null;
  /** Where the inequality holds, if it is one in x and y. */
  readonly isInRegion: PlanePredicate | null;
}

interface PlotBinding {
  readonly variable: string;
  readonly domain: VariableDomain;
  /** The value of every other symbol. */
  readonly values: ReadonlyMap<string, number>;
}

function listCurveCrossings(
  functions: readonly RealFunction[],
  implicitFunctions: readonly PlaneFunction[],
): Crossing[] {
  const roots = functions.map((evaluate, curveIndex): Crossing => ({
    kind: 'root',
    curveIndex,
    getDifference: evaluate,
  }));
  const intersections = functions.flatMap((evaluate, curveIndex) =>
    [
      ...functions.slice(curveIndex + 1).map((other) => subtractFunctions(evaluate, other)),
      ...implicitFunctions.map((other) => (x: number) => other({ x, y: evaluate(x) })),
    ].map((getDifference): Crossing => ({ kind: 'intersection', curveIndex, getDifference })),
  );
  return [...intersections, ...roots];
}

/** One crossing for each pair of adjacent sides. Where one of them is 0, it is a root. */
function listSideCrossings(
  { curves }: PlotDefinition,
  statement: Expression,
  compile: (body: Expression) => RealFunction,
): Crossing[] {
  return listBranchRelations(statement).flatMap(({ children, operators }) =>
    operators.map((_, index): Crossing => {
      const sides = children.slice(index, index + 2);
      return {
        kind: sides.some((side) => getLiteralValue(side) === 0) ? 'root' : 'intersection',
        curveIndex: curves.findIndex(({ body }) =>
          sides.some((side) => areExpressionsEqual(side, body)),
        ),
        getDifference: sides.map(compile).reduce(subtractFunctions),
      };
    }),
  );
}

function isDecidableInequality(statement: Expression, variables: readonly string[]): boolean {
  return (
    !hasPlusMinus(statement) &&
    listRelations(statement).some(isOrdering) &&
    isDecidable(statement, variables)
  );
}

/** One function for each relation `u != v` that the curve needs: it is zero where that fails. */
function listExclusions(
  { body }: Curve,
  { conditions, variables }: PlotDefinition,
  scope: Scope,
): RealFunction[] {
  return [...listRestrictions(body), ...conditions]
    .flatMap(listRelations)
    .filter((relation) => relation.operators.join() === '!=' && isDecidable(relation, variables))
    .map(({ children }) =>
      children.map((side) => compileExpression(side, scope)).reduce(subtractFunctions),
    );
}

export function compilePlot(definition: PlotDefinition, binding: PlotBinding): CompiledPlot {
  const { curves, statement, region, conditions } = definition;
  // A compiled closure takes only x, so it reads the vertical coordinate from here.
  let verticalValue = NaN;
  const scope = new Map<string, RealFunction>([
    ...[...binding.values].map(([name, value]) => [name, () => value] as const),
    [binding.variable, (x) => x],
  ]);
  if (hasVerticalSymbol(definition)) scope.set(VERTICAL_NAME, () => verticalValue);
  const meetsConditions = compileCondition({ kind: 'system', children: conditions }, scope);
  const isAllowed: Predicate = (x) => hasAllowedSign(binding.domain, x) && meetsConditions(x);

  function compileGraph(body: Expression): RealFunction {
    const evaluate = compileExpression(body, scope);
    return (x) => {
      verticalValue = evaluate(x);
      return isAllowed(x) ? verticalValue : NaN;
    };
  }

  function compileImplicitCurve({ body }: Curve): PlaneFunction {
    const evaluate = compileExpression(body, scope);
    return ({ x, y }) => {
      verticalValue = y;
      return isAllowed(x) ? evaluate(x) : NaN;
    };
  }

  function compileRegion(inequality: Expression): PlanePredicate | null {
    const branches: Expression = {
      kind: 'disjunction',
      children: listPlusMinusBranches(inequality),
    };
    if (!isDecidable(branches, [...scope.keys()])) return null;
    const holds = compileCondition(branches, scope);
    return ({ x, y }) => {
      verticalValue = y;
      return isAllowed(x) && holds(x);
    };
  }

  const graphs = curves.filter(({ isImplicit }) => !isImplicit);
  const functions = graphs.map(({ body }) => compileGraph(body));
  const implicitFunctions = curves.filter(({ isImplicit }) => isImplicit).map(compileImplicitCurve);
  const isDiscrete = binding.domain.isInteger;
  const holds =
    statement &&
    isDecidableInequality(statement, [...scope.keys()]) &&
    compileCondition(statement, scope);
  return {
    functions,
    exclusions: graphs.map((graph) => (isDiscrete ? [] : listExclusions(graph, definition, scope))),
    implicitFunctions,
    crossings: statement
      ? listSideCrossings(definition, statement, compileGraph)
      : listCurveCrossings(functions, implicitFunctions),
    marksTurningPoints: statement === null && !isDiscrete,
    isDiscrete,
    isSolution: holds ? (x) => isAllowed(x) && holds(x) : null,
    isInRegion: region && compileRegion(region),
  };
}
