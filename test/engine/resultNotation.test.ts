import { printSource } from '../../src/lib/expression/printSource';
import type { OperationOutcome } from '../../src/services/algebra/outcome';
import { createNodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase, type CaseOptions } from '../support/operationCases';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

const DEGREES = { angleUnit: 'degrees' } as const;

function getSource(outcome: OperationOutcome): string {
  return outcome.status === 'changed'
    ? printSource(outcome.draft.expression)
    : describeOutcome(outcome);
}

async function getResult(id: string, source: string, options?: CaseOptions): Promise<string> {
  return getSource(await runCase(engine, id, source, options));
}

describe('a session in degrees', () => {
  it.each([
    ['solve', 'cos(x) = 1/2, 0° <= x <= 360°', 'x = 60° or x = 300°'],
    ['solve', 'cos(x) = 1/2, 0 <= x <= 360', 'x = 60° or x = 300°'],
    ['solve', 'sin(x) = 1/2', 'x = 30° + 360°*n or x = 150° + 360°*n'],
    ['solve', 'tan(2*x) = 1, 0° <= x <= 180°', 'x = 22.5° or x = 112.5°'],
    ['solve', 'sin(x + 30°) = 1, 0° <= x < 360°', 'x = 60°'],
    ['solve', 'sin(x) = 1/3, 0° <= x <= 180°', 'x = asin(1/3) or x = 180° - asin(1/3)'],
    ['solve', 'tan(2*x) = 0.3', 'x = 0.5*atan(0.3) + 90°*n'],
    ['solve', 'sin(2.5*x) = 0.5', 'x = 12° + 144°*n or x = 60° + 144°*n'],
    ['solve', 'sin(x + 0.5*a) = 1', 'x = -0.5*a + 90° + 360°*n'],
    ['solve', 'sin(x) > 1/2, 0° <= x <= 360°', '30° < x < 150°'],
    ['solve', 'sin(x) = 1/2, 0 <= x <= pi/2', 'x = pi/6'],
    ['solve', 'sin(30°) = x/10', 'x = 5'],
    ['solve', 'A = pi*2**2', 'A = 4*pi'],
    ['evaluate', 'tan(45°)', '1'],
    ['evaluate', 'asin(1/2)', '30°'],
    ['evaluate', 'x = 2*acos(-1/2)', 'x = 240°'],
    ['evaluate', 'Integral(1/(1 + x**2), (x, 0, 1))', 'pi/4'],
    ['numericValue', 'asin(1/3)', 'Approx("19.4712206344907", 6)°'],
    [
      'numericValue',
      'x = 180° - asin(1/3) + 360°*n',
      'x = Approx("160.528779365509", 6)° + 360°*n',
    ],
    ['numericValue', 'sin(20°)', 'Approx("0.342020143325669", 6)'],
    ['numericValue', '2*asin(a)', 'unchanged'],
    ['numericValue', 'x = 60°', 'unchanged'],
  ])('%s on %s gives %s', async (id, source, expected) => {
    expect(await getResult(id, source, DEGREES)).toBe(expected);
  });

  it('gives a numeric solution in degrees', async () => {
    const options = { ...DEGREES, parameters: { isNumeric: 'true' } };
    expect(await getResult('solve', 'cos(x) = x', options)).toBe(
      'x = Approx("42.34645883409", 6)°',
    );
  });
});

describe('a session in radians', () => {
  it.each([
    ['solve', 'cos(x) = 1/2, 0° <= x <= 360°', 'x = 60° or x = 300°'],
    ['solve', 'cos(x) = 1/2, 0 <= x <= 6', 'x = pi/3 or x = 5*pi/3'],
    ['simplify', '30° + 45°', '75°'],
    ['evaluate', '30°', 'pi/6'],
    ['evaluate', 'asin(1/2)', 'pi/6'],
    ['expand', '2*(x + 30°)', '2*x + 60°'],
    ['expand', 'sin(x + 20°)', 'unchanged'],
  ])('%s on %s gives %s', async (id, source, expected) => {
    expect(await getResult(id, source)).toBe(expected);
  });
});

describe('a numeric value', () => {
  it('shows 6 digits, and keeps 15', async () => {
    expect(await getResult('numericValue', 'x = sqrt(2)')).toBe('x = Approx("1.4142135623731", 6)');
  });

  it.each([
    ['pi', '3', 'Approx("3.14159265358979", 3)'],
    ['Approx("3.14159265358979", 6)', '10', 'Approx("3.14159265358979", 10)'],
    ['Approx("3.14159265358979", 6)', '30', 'Approx("3.14159265358979", 15)'],
    ['pi', '20', 'Approx("3.1415926535897932385", 20)'],
    ['123456', '2', 'Approx("123456", 2)'],
    ['2.71828', '2', 'Approx("2.71828", 2)'],
  ])(
    'of %s shows the %s digits that were chosen, if they are known',
    async (source, digits, expected) => {
      expect(await getResult('significantDigits', source, { parameters: { digits } })).toBe(
        expected,
      );
    },
  );

  it('enters the next step in full', async () => {
    expect(await getResult('evaluate', '1000*Approx("3.14159265358979", 3)')).toBe(
      'Approx("3141.59265358979", 3)',
    );
  });

  it('leaves a short typed decimal exact', async () => {
    expect(await getResult('numericValue', '0.5*x + sqrt(2)')).toBe(
      '0.5*x + Approx("1.4142135623731", 6)',
    );
  });
});

describe('a result keeps the typed notation', () => {
  it.each([
    ['simplify', "2*y'⟨x⟩ + y'⟨x⟩ = y⟨x⟩", "3*y'⟨x⟩ = y⟨x⟩"],
    ['differentiate', "y'⟨x⟩ = y⟨x⟩**2", "y''⟨x⟩ = 2*y⟨x⟩*y'⟨x⟩"],
    ['differentiate', "f'(x)*x", "x*f''(x) + f'(x)"],
    ['expand', 'm*(x˙⟨t⟩ + 1)', 'm*x˙⟨t⟩ + m'],
    ['isolate', "2*x + 2*y⟨x⟩*«y'⟨x⟩» = 0", "y'⟨x⟩ = -x/y⟨x⟩"],
    ['simplify', "f'(2) + f'(2)", "2*f'(2)"],
    ['evaluate', '1 1/2 + 2 1/4', '3 3/4'],
    ['evaluate', '1 1/2', '3/2'],
    ['evaluate', '20% + 12.5%', '32.5%'],
    ['evaluate', '20%*150', '30'],
  ])('%s on %s gives %s', async (id, source, expected) => {
    expect(await getResult(id, source)).toBe(expected);
  });
});

it('drops only the conditions that a substitution changes', async () => {
  const outcome = await runCase(engine, 'substitute', 'x = a + pi*n', {
    parameters: { original: 'n', replacement: '1' },
    conditions: ['a > 0', 'n > 0'],
  });
  expect(outcome).toMatchObject({ draft: { removedConditions: ['n > 0'] } });
});

describe('a nested statement', () => {
  it.each([
    ['solve', '(x >= 1 and 2*x < x + 3) or (x < 1 and x > -2)', '-2 < x < 3'],
    ['solve', '(x < -1 or x > 1), x**2 = 4', 'x = -2 or x = 2'],
    ['simplify', '(x + x < 1 or x > 1), y = 2', '(2*x < 1 or x > 1), y = 2'],
    ['swapSides', '(x < 1 or x > 2), y = 2', '(1 > x or 2 < x), 2 = y'],
  ])('%s on %s gives %s', async (id, source, expected) => {
    expect(await getResult(id, source)).toBe(expected);
  });

  it('is refused by Solve if it has too many cases', async () => {
    const source = Array.from({ length: 30 }, (_, index) => `(x < ${index} or x > 40)`).join(', ');
    expect(await getResult('solve', source)).toMatch(/^refused: This has too many cases/);
  });
});
