import type { SymbolDefinition } from '../../lib/derivation/model';
import { formatLabelText } from '../../lib/edits/labelText';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression, RelationNode } from '../../lib/expression/expression';
import { parseSource } from '../../lib/expression/parseSource';
import { getPlusMinusBranches, hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { listFreeSymbols } from '../../lib/expression/symbols';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import { OperationError } from '../../lib/operations/operationError';
import { mapSides } from '../../lib/operations/sides';
import { findUnsupportedNode, isDecidable } from '../../lib/plot/compileExpression';
import { isTooCostly } from '../../lib/plot/evaluationCost';
import {
  definePlot,
  listBranchRelations,
  MAX_CURVE_COUNT,
  VERTICAL_NAME,
  type PlotDefinition,
} from '../../lib/plot/plotDefinition';
import { createPlainSymbol } from '../../lib/symbols/symbolForm';
import { createAlgebraClient, type RequestOptions } from '../algebra/algebraClient';
import { createFailedOutcome, type OperationOutcome } from '../algebra/outcome';
import { runOperation } from '../algebra/runOperation';
import { parseConditions } from '../algebra/stepConditions';
import type { MathEngine } from '../engine/mathEngine';

export type PlotOutcome =
  | { readonly status: 'ready'; readonly definition: PlotDefinition }
  | Extract<OperationOutcome, { status: 'failed' }>;

function isEquationInXAndY(relation: RelationNode): boolean {
  const names = listFreeSymbols(relation);
  return relation.operators.join() === '=' && names.includes('x') && names.includes(VERTICAL_NAME);
}

/** Rewrites equations such as `x**2 + y**2 = 25` as `y = …`. Returns null if that fails for one. */
async function solveForVertical(
  engine: MathEngine,
  target: OperationTarget,
  options: RequestOptions,
): Promise<PlotDefinition | null> {
  const operand = getOperand(target);
  const relations = listBranchRelations(operand);
  const isSolved = (formula: Expression): boolean => {
    const { dependentVariable } = definePlot(formula);
    return dependentVariable?.kind === 'symbol' && dependentVariable.name === VERTICAL_NAME;
  };
  const unsolved = relations.filter((relation) => !isSolved(relation));
  if (unsolved.length === 0 || !unsolved.every(isEquationInXAndY)) return null;

  const solutions: Expression[] = [];
  for (const root of relations) {
    if (isSolved(root)) {
      solutions.push(root);
      continue;
    }
    const outcome = await runOperation(engine, {
      ...options,
      operationId: 'solve',
      target: { ...target, root, selection: null },
      parameters: { variables: VERTICAL_NAME },
      evaluate: true,
    });
    if (outcome.status !== 'changed' || !isSolved(outcome.replacement)) return null;
    if (outcome.draft.addedSymbols?.length) return null;
    solutions.push(outcome.replacement);
  }
  return definePlot({ kind: 'disjunction', children: solutions });
}

/** Every plotted symbol is real, which lets the engine differentiate `Abs(x)`, for example. */
function assumeReal(
  plot: PlotDefinition,
  symbols: readonly SymbolDefinition[],
): SymbolDefinition[] {
  return plot.variables.map((name) => {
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
    conditions: results.flatMap(({ conditions }) => conditions.map((text) => parseSource(text))),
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
  if (curves.some(({ body }) => isTooCostly(body))) {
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
    conditions: allConditions.filter((condition) => isDecidable(condition, plot.variables)),
  };
}

/**
 * Works out the curves of the selection, or of the whole formula. It uses the engine only to solve
 * for y and to evaluate calculus, and after it no request is needed to draw any view of the plot.
 */
export async function preparePlot(
  engine: MathEngine,
  target: OperationTarget,
  signal?: AbortSignal,
): Promise<PlotOutcome> {
  const options = { signal };
  try {
    const written =
      (await solveForVertical(engine, target, options)) ?? definePlot(getOperand(target));
    assertWithinLimits(written);
    const evaluated = await evaluateCurves(engine, written, target.symbols, options);
    assertWithinLimits(evaluated);
    assertCompilable(evaluated);
    return { status: 'ready', definition: addConditions(evaluated, parseConditions(target)) };
  } catch (error) {
    return createFailedOutcome(error);
  }
}
