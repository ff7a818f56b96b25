import type { SymbolDefinition } from '../../src/lib/derivation/model';
import { parseSource } from '../../src/lib/expression/parseSource';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { compileExpression } from '../../src/lib/plot/compileExpression';
import { compilePlot, type CompiledPlot } from '../../src/lib/plot/compilePlot';
import { findFramePoints, traceImplicitCurves } from '../../src/lib/plot/planePoints';
import { definePlot } from '../../src/lib/plot/plotDefinition';
import type { RealFunction } from '../../src/lib/plot/realFunctions';
import type { PlotScene } from '../../src/lib/plot/trace';
import { getVariableDomain } from '../../src/lib/plot/variableDomains';
import type { PlotFrame } from '../../src/lib/plot/viewport';

/** Shows x and y from about -5 to 5. It is off centre, so that no sample falls on a round number. */
export const TEST_FRAME: PlotFrame = {
  center: { x: 0.013, y: 0 },
  scale: { x: 39.7, y: 40 },
  width: 400,
  height: 400,
};

export function createPlotTarget(
  source: string,
  fields: Partial<OperationTarget> = {},
): OperationTarget {
  return { root: parseSource(source), selection: null, symbols: [], conditions: [], ...fields };
}

/** Compiles `source` as a function of x. */
export function compileSource(source: string): RealFunction {
  return compileExpression(parseSource(source), new Map([['x', (x) => x]]));
}

/** Compiles the plot of `source` against x. */
export function compileSourcePlot(source: string, symbols: SymbolDefinition[] = []): CompiledPlot {
  const definition = definePlot(parseSource(source));
  const domain = getVariableDomain('x', definition, symbols);
  return compilePlot(definition, { variable: 'x', domain, values: new Map() });
}

export function createScene(source: string, frame = TEST_FRAME): PlotScene {
  const plot = compileSourcePlot(source);
  const tracedCurves = traceImplicitCurves(plot, frame);
  return { plot, frame, tracedCurves, markedPoints: findFramePoints(plot, tracedCurves, frame) };
}
