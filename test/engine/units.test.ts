import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseCorpusCase } from '../../scripts/corpus/corpusCase';
import { runCorpusCase } from '../../scripts/corpus/runCorpusCase';
import { parseSource } from '../../src/lib/expression/parseSource';
import { getChildren } from '../../src/lib/expression/path';
import type { Expression } from '../../src/lib/expression/expression';
import { ALL_UNITS } from '../../src/lib/expression/units/unitTable';
import { getLiteralValue } from '../../src/lib/operations/nodes';
import { createNodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase } from '../support/operationCases';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

/** The expected values are model-labelled: floating-point arithmetic, done without the engine. */
const CALCULATIONS = readFileSync(
  path.join(__dirname, '../fixtures/units/calculations.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

/** The values of an answer, each with its magnitude to nine digits. Null if one is no quantity. */
function listMeasurements(node: Expression, sign = 1): (string | null)[] {
  if (node.kind === 'disjunction') return node.children.flatMap((part) => listMeasurements(part));
  const last = getChildren(node).at(-1);
  if (last && node.kind === 'relation') return listMeasurements(last);
  if (last && node.kind === 'sum' && node.signs.join() === '-') return listMeasurements(last, -1);
  if (node.kind !== 'quantity') return [null];
  return [formatMeasurement(sign * (getLiteralValue(node.children[0]) ?? NaN), node.unit)];
}

function formatMeasurement(magnitude: number, unit: string): string {
  return `${magnitude.toPrecision(9)} ${unit}`;
}

async function checkLines(...lines: string[]) {
  const result = await runCorpusCase(engine, parseCorpusCase({ kind: 'check', lines }));
  return 'verdicts' in result ? result.verdicts.at(-1) : result;
}

it.each(CALCULATIONS)('$operation: $input', async ({ expected, ...fields }) => {
  const result = await runCorpusCase(engine, parseCorpusCase(fields));

  const actual = 'source' in result ? listMeasurements(parseSource(result.source)) : result;
  expect(actual).toEqual(
    expected.magnitudes.map((magnitude: number) => formatMeasurement(magnitude, expected.unit)),
  );
});

it('has an exact size in SymPy for every unit of the table', async () => {
  const symbols = [...ALL_UNITS].filter(([, unit]) => !unit.offset).map(([symbol]) => symbol);
  const entries = symbols.map((symbol) => `3⟦${symbol}⟧/1⟦${symbol}⟧`);

  const outcome = await runCase(engine, 'evaluate', `Matrix([[${entries.join(' + ')}]])`);

  expect(describeOutcome(outcome)).toBe(`Matrix([[${3 * symbols.length}]])`);
});

it.each([
  ['1⟦H⟧*1⟦A⟧/1⟦Wb⟧', '1'],
  ['1⟦T⟧*1⟦m^2⟧/1⟦V*s⟧', '1'],
  ['1⟦S⟧*1⟦Ω⟧', '1'],
  ['1⟦bar⟧/1⟦Pa⟧', '100000'],
  ['1⟦yd⟧/1⟦m⟧', '0.9144'],
  ['1⟦oz⟧/1⟦g⟧', '28.349523125'],
  ['1⟦tonne⟧/1⟦kg⟧', '1000'],
])('evaluates the ratio %s to %s', async (source, expected) => {
  expect(describeOutcome(await runCase(engine, 'evaluate', source))).toBe(expected);
});

it.each([
  ['factor', 'x**2 - 9⟦km^2⟧', '(x - 3⟦km⟧)*(x + 3⟦km⟧)'],
  ['simplify', '(x**2 - 9⟦m^2⟧)/(x - 3⟦m⟧)', 'x + 3⟦m⟧ if x != 3⟦m⟧'],
  ['differentiate', '4.9⟦m/s^2⟧*t**2', '9.8⟦m/s^2⟧*t'],
  ['evaluate', 'sqrt(2*9.81⟦m/s^2⟧*y)', 'sqrt(19.62⟦m/s^2⟧)*sqrt(y)'],
  ['evaluate', '30⟦°C⟧ - 20⟦°C⟧', '10⟦K⟧'],
  ['solve', 'x + 3⟦km⟧ < 5000⟦m⟧', 'x < 2⟦km⟧'],
  ['solve', 'x + y = 10⟦m⟧, x - y = 2⟦m⟧', 'x = 6⟦m⟧, y = 4⟦m⟧'],
  [
    'solve',
    'Derivative(y⟨t⟩, t) = 9.8⟦m/s^2⟧*t, Function("y")(0) = 2⟦m⟧',
    'y⟨t⟩ = 4.9⟦m/s^2⟧*t**2 + 2⟦m⟧',
  ],
])('%s keeps the units of %s', async (operationId, source, expected) => {
  expect(describeOutcome(await runCase(engine, operationId, source))).toBe(expected);
});

it.each([
  ['simplify', '3⟦m⟧ + 2⟦kg⟧', 'A mass (kg) and a length (m) can’t be added or subtracted'],
  ['solve', 'x + 3⟦m⟧ = 2⟦kg⟧', 'A length (m) can’t be compared with a mass (kg)'],
  ['evaluate', 'sin(3⟦kg⟧)', 'The argument of sin can’t be a mass (kg)'],
  ['evaluate', 'degree(3⟦m^2⟧)', 'degree works on numbers without units'],
  ['evaluate', '20⟦°C⟧ + 5⟦°C⟧', '°C is ambiguous here'],
  ['evaluate', '2*20⟦°C⟧', '°C is ambiguous here'],
])('%s refuses %s', async (operationId, source, message) => {
  expect(describeOutcome(await runCase(engine, operationId, source))).toContain(message);
});

it('refuses to add kilograms to both sides of an equation of lengths', async () => {
  const options = { parameters: { value: '2 kg' } };

  const outcome = await runCase(engine, 'addToBothSides', 'x - 2⟦m⟧ = 10⟦m⟧', options);

  expect(describeOutcome(outcome)).toContain('can’t be added or subtracted');
});

it.each([
  ['72 km/h', '20 m/s'],
  ['72 km/h * 2 s', '40 m'],
  ['72 km/h', '44.7 mph'],
  ['-5 °C', '268.15 K'],
  ['100 °F', '37.8 °C'],
  ['2 kg * a = 10 N', 'a = 5 m/s^2'],
  ['dy/dt = 9.8 m/s^2 * t', 'y = 4.9 m/s^2 * t^2 + C'],
  ['6.626e-34 J s * 3e8 m/s / 500 nm', '3.98×10^-19 J'],
])('accepts %s, then %s', async (previous, next) => {
  expect(await checkLines(previous, next)).toMatchObject({ status: 'checked' });
});

it.each([
  ['72 km/h', '20 m', 'dimension'],
  ['72 km/h', '20', 'dimension'],
  ['2 kg * a = 10 N', 'a = 5 m/s', 'dimension'],
  ['5 km + 300 m', '5 km + 300 kg', 'dimension'],
  ['5 km + 300 m', '305 km', 'value'],
  ['x^2 = 9 km^2', 'x = 3 km', 'lostSolution'],
])('flags %s, then %s, as a change of %s', async (previous, next, change) => {
  expect(await checkLines(previous, next)).toMatchObject({
    status: 'differs',
    evidence: { change },
  });
});
