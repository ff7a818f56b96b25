import { parseSource } from '../../src/lib/expression/parseSource';
import { printPython } from '../../src/lib/expression/printPython';
import { printSource } from '../../src/lib/expression/printSource';
import { hasNode } from '../../src/lib/expression/path';
import type { OperationTarget } from '../../src/lib/operations/operation';
import { compilePlot } from '../../src/lib/plot/compilePlot';
import {
  BINARY_FUNCTIONS,
  CONSTANT_VALUES,
  UNARY_FUNCTIONS,
} from '../../src/lib/plot/realFunctions';
import { getVariableDomain } from '../../src/lib/plot/variableDomains';
import { preparePlot } from '../../src/services/plot/preparePlot';
import { createTransformRequest } from '../support/engineRequests';
import { createNodeEngine, type NodeEngine } from '../support/nodeEngine';
import { compileSource, createPlotTarget } from '../support/plotFixtures';

const POSITIONS = [-8, -2.5, -0.75, 0, 0.25, 1, 3.5];

const SOURCES = [
  ...[...UNARY_FUNCTIONS.keys()].map((name) => `${name}(x)`),
  ...[...BINARY_FUNCTIONS.keys()].map((name) => `${name}(x, 3)`),
  ...Object.keys(CONSTANT_VALUES).map((name) => `atan(${name}) + x`),
  ...['x**(1/3)', 'x**(2/3)', 'x**x', '(-2)**x', 'root(x, 4)', 'Mod(3, x)', 'binomial(3.5, x)'],
];

let node: NodeEngine;

beforeAll(() => {
  node = createNodeEngine();
});

afterAll(() => node.dispose());

/** SymPy's value of `source` at `x`, or NaN if that is undefined, infinite or not real. */
async function evaluateWithSympy(source: string, x: number): Promise<number> {
  const number = parseSource(`N(${source.replace(/\bx\b/g, `(${x * 4}/4)`)}, 20)`);
  const response = await node.engine.request(
    createTransformRequest('evaluate', printPython(number)),
  );
  if (!response.ok) return NaN;
  const value = parseSource(response.result.results[0]!.source!);
  if (hasNode(value, ({ kind }) => kind === 'constant')) return NaN;
  return Number(printSource(value));
}

async function prepareDefinition(source: string, fields?: Partial<OperationTarget>) {
  const outcome = await preparePlot(node.engine, createPlotTarget(source, fields));
  if (outcome.status !== 'ready') throw new Error(`preparePlot failed: ${outcome.message}`);
  return outcome.definition;
}

async function getHeights(source: string, x: number, fields?: Partial<OperationTarget>) {
  const definition = await prepareDefinition(source, fields);
  const domain = getVariableDomain('x', definition, []);
  const { functions } = compilePlot(definition, { variable: 'x', domain, values: new Map() });
  return functions.map((evaluate) => evaluate(x)).sort((first, second) => first - second);
}

describe('compileExpression', () => {
  it.each(SOURCES)('agrees with SymPy on %s', async (source) => {
    const expected = [];
    for (const x of POSITIONS) expected.push(await evaluateWithSympy(source, x));
    const actual = POSITIONS.map(compileSource(source));

    expect(actual.map((y) => (Number.isFinite(y) ? y : 'gap'))).toEqual(
      expected.map((y) => (Number.isNaN(y) ? 'gap' : expect.closeTo(y, 9))),
    );
  });
});

describe('preparePlot', () => {
  it.each([
    ['Derivative(x**3, x)', 2, 12],
    ['Derivative(Abs(x), x)', -2, -1],
    ['Integral(t, (t, 0, x))', 4, 8],
    ['Integral(exp(-t**2), (t, -oo, x))', 0, Math.sqrt(Math.PI) / 2],
    ['Limit((1 + x/n)**n, n, oo)', 1, Math.E],
    ['Sum(x**k, (k, 0, oo))', 0.5, 2],
    ['re(exp(i*x))', Math.PI, -1],
    ['Determinant(Matrix([[x, 1], [1, x]]))', 3, 8],
    ['legendre(2, x)', 2, 5.5],
  ])('evaluates %s with the engine', async (source, x, expected) => {
    expect(await getHeights(source, x)).toEqual([expect.closeTo(expected, 9)]);
  });

  it('keeps the horizontal variable if the evaluation removes it', async () => {
    expect((await prepareDefinition('Derivative(a*x, x)')).variables).toEqual(['x', 'a']);
  });

  it('leaves a gap where a series diverges', async () => {
    expect(await getHeights('Sum(x**k, (k, 0, oo))', 2)).toEqual([NaN]);
  });

  it('leaves a gap where a condition of the step fails', async () => {
    expect(await getHeights('x + 1', -1, { conditions: ['x > 0'] })).toEqual([NaN]);
  });

  it('evaluates calculus in an implicit curve', async () => {
    const { curves } = await prepareDefinition('Derivative(x**3, x) + y**2 = 0');
    expect(curves.map(({ body }) => printSource(body))).toEqual(['3*x**2 + y**2']);
  });

  it.each([
    ['besselj(0, x)', /can’t compute values of besselj\(0, x\)/],
    ['Sum(sin(k*x), (k, 1, 600))', /too many terms/],
    ['x + i', /complex values/],
  ])('says why %s cannot be plotted', async (source, expectedMessage) => {
    expect(await preparePlot(node.engine, createPlotTarget(source))).toMatchObject({
      status: 'failed',
      message: expect.stringMatching(expectedMessage),
    });
  });
});
