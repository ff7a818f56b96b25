import type { SymbolDefinition } from '../../lib/derivation/model';
import { formatLabelText } from '../../lib/edits/labelText';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import { getPlusMinusBranches, hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import { OperationError } from '../../lib/operations/operationError';
import { mapSides } from '../../lib/operations/sides';
import { findUnsupportedNode, isDecidable } from '../../lib/plot/compileExpression';
import { isTooCostly } from '../../lib/plot/evaluationCost';
import {
  definePlot,
  listPlotSymbols,
  MAX_CURVE_COUNT,
  type PlotDefinition,
} from '../../lib/plot/plotDefinition';
import { createPlainSymbol } from '../../lib/symbols/symbolForm';
import { createAlgebraClient, type RequestOptions } from '../algebra/algebraClient';
import { createFailedOutcome, type OperationOutcome } from '../algebra/outcome';
import { parseConditions } from '../algebra/stepConditions';
import type { MathEngine } from '../engine/mathEngine';

export type PlotOutcome =
  | { readonly status: 'ready'; readonly definition: PlotDefinition }
  | Extract<OperationOutcome, { status: 'failed' }>;

/** Every plotted symbol is real, which lets the engine differentiate `Abs(x)`, for example. */
function assumeReal(
  plot: PlotDefinition,
  symbols: readonly SymbolDefinition[],
): SymbolDefinition[] {
  return listPlotSymbols(plot).map((name) => {
    const declared = symbols.find((symbol) => symbol.name === name)?.assumptions ?? [];
    const assumptions = [...new Set([...declared, 'real', 'commutative'] as const)];
    return { ...createPlainSymbol(name), assumptions };
  });
}

/** Replaces each curve that cannot be compiled by the engine's value for it, in one request. */
async function evaluateCurves(
  engine: MathEngine,
  plot: PlotDefinition,
  symbols: readonly SymbolDefinition[],
  options: RequestOptions,
): Promise<PlotDefinition> {
  const bodies = plot.curves
    .map(({ body }) => body)
    .filter((body) => findUnsupportedNode(body) !== null);
  if (bodies.length === 0) return plot;
  const client = createAlgebraClient(engine, assumeReal(plot, symbols), options);
  const { results } = await client.request('applyTransform', {
    transform: 'evaluate',
    operands: bodies.map((body) => printPython(body)),
    parameters: {},
  });
  const getValue = (body: Expression): Expression => {
    const source = results[bodies.findIndex((other) => areExpressionsEqual(other, body))]?.source;
    return source ? parseSource(source) : body;
  };
  return {
    ...plot,
    curves: plot.curves.map((curve) => ({ ...curve, body: getValue(curve.body) })),
    statement: plot.statement && mapSides(expandPlusMinus(plot.statement), getValue),
    conditions: [
      ...plot.conditions,
      ...results.flatMap(({ conditions }) => conditions.map((text) => parseSource(text))),
    ],
  };
}

function expandPlusMinus(statement: Expression): Expression {
  if (!hasPlusMinus(statement)) return statement;
  return { kind: 'disjunction', children: getPlusMinusBranches(statement) };
}

function assertWithinLimits({ curves }: PlotDefinition): void {
  if (curves.length > MAX_CURVE_COUNT) {
    throw new OperationError(`A plot can show up to ${MAX_CURVE_COUNT} curves. Select fewer.`);
  }
  if (curves.some(isTooCostly)) {
    throw new OperationError('It has too many terms to draw. Select a part of it.');
  }
}

function assertCompilable({ curves }: PlotDefinition): void {
  const [node] = curves.flatMap(({ body }) => findUnsupportedNode(body) ?? []);
  if (!node) return;
  if (node.kind === 'constant' && node.name === 'i') {
    throw new OperationError('It has complex values, and a plot shows only real ones.');
  }
  throw new OperationError(`Termwise can’t compute values of ${formatLabelText(node)} for a plot.`);
}

/** Keeps the conditions that the plot's own symbols decide. */
function addConditions(plot: PlotDefinition, conditions: readonly Expression[]): PlotDefinition {
  const allConditions = [...conditions, ...plot.conditions];
  return {
    ...plot,
    conditions: allConditions.filter((condition) => isDecidable(condition, listPlotSymbols(plot))),
  };
}

/**
 * Works out the curves of the selection, or of the whole formula. It uses the engine only to
 * evaluate calculus, and after it no request is needed to draw any view of the plot.
 */
export async function preparePlot(
  engine: MathEngine,
  target: OperationTarget,
  signal?: AbortSignal,
): Promise<PlotOutcome> {
  const options = { signal };
  try {
    const written = definePlot(getOperand(target));
    assertWithinLimits(written);
    const evaluated = await evaluateCurves(engine, written, target.symbols, options);
    assertWithinLimits(evaluated);
    assertCompilable(evaluated);
    return { status: 'ready', definition: addConditions(evaluated, parseConditions(target)) };
  } catch (error) {
    return createFailedOutcome(error);
  }
}
