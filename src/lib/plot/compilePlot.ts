import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { hasPlusMinus } from '../expression/plusMinus';
import { getLiteralValue } from '../operations/nodes';
import { isOrdering } from '../operations/sides';
import { listRelations } from '../operations/statements';
import {
  compileCondition,
  compileExpression,
  isDecidable,
  type Predicate,
  type Scope,
} from './compileExpression';
import { listBranchRelations, type PlotDefinition } from './plotDefinition';
import { subtractFunctions, type RealFunction } from './realFunctions';
import { hasAllowedSign, type VariableDomain } from './variableDomains';

/** A function whose zeros are marked on the curve `curveIndex`. */
export interface Crossing {
  readonly kind: 'root' | 'intersection';
  readonly curveIndex: number;
  readonly getDifference: RealFunction;
}

/** A plot whose horizontal variable is chosen, and whose other symbols have values. */
export interface CompiledPlot {
  /** One for each curve of the definition. */
  readonly functions: readonly RealFunction[];
  readonly crossings: readonly Crossing[];
  readonly marksTurningPoints: boolean;
  /** True if the horizontal variable is an integer, so that each curve is a sequence of dots. */
  readonly isDiscrete: boolean;
  /** Where the inequality holds, if the curves are the sides of one. */
  readonly isSolution: Predicate | null;
}

interface PlotBinding {
  readonly variable: string;
  readonly domain: VariableDomain;
  /** The value of every other symbol. */
  readonly values: ReadonlyMap<string, number>;
}

function listCurveCrossings(functions: readonly RealFunction[]): Crossing[] {
  const roots = functions.map((evaluate, curveIndex): Crossing => ({
    kind: 'root',
    curveIndex,
    getDifference: evaluate,
  }));
  const intersections = functions.flatMap((evaluate, curveIndex) =>
    functions.slice(curveIndex + 1).map((other): Crossing => ({
      kind: 'intersection',
      curveIndex,
      getDifference: subtractFunctions(evaluate, other),
    })),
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

export function compilePlot(definition: PlotDefinition, binding: PlotBinding): CompiledPlot {
  const { curves, statement, conditions } = definition;
  const scope: Scope = new Map<string, RealFunction>([
    ...[...binding.values].map(([name, value]) => [name, () => value] as const),
    [binding.variable, (x) => x],
  ]);
  const meetsConditions = compileCondition({ kind: 'system', children: conditions }, scope);
  const isAllowed: Predicate = (x) => hasAllowedSign(binding.domain, x) && meetsConditions(x);

  function compileBody(body: Expression): RealFunction {
    const evaluate = compileExpression(body, scope);
    return (x) => (isAllowed(x) ? evaluate(x) : NaN);
  }

  const functions = curves.map(({ body }) => compileBody(body));
  const isDiscrete = binding.domain.isInteger;
  const holds =
    statement &&
    isDecidableInequality(statement, [...scope.keys()]) &&
    compileCondition(statement, scope);
  return {
    functions,
    crossings: statement
      ? listSideCrossings(definition, statement, compileBody)
      : listCurveCrossings(functions),
    marksTurningPoints: statement === null && !isDiscrete,
    isDiscrete,
    isSolution: holds ? (x) => isAllowed(x) && holds(x) : null,
  };
}
