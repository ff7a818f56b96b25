import { VECTOR_AS_NUMBER_MESSAGE } from '../../src/lib/expression/namedVectors';
import { createOperationTask } from '../../src/services/algebra/algebraTask';
import { createNodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase, type CaseOptions } from '../support/operationCases';
import { openTestSession } from '../support/testApp';
import { readAsSource } from '../support/typedInput';
import { typeLines } from '../support/typedLines';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

async function getResult(id: string, input: string, options?: CaseOptions): Promise<string> {
  return describeOutcome(await runCase(engine, id, readAsSource(input), options));
}

describe('Evaluate', () => {
  it.each([
    ['[1,2,3] · [4,5,6]', '32'],
    ['(1,2,3) × (4,5,6)', 'Matrix([[-3], [6], [-3]])'],
    ['‖[3,4]‖', '5'],
    ['∇(x^2 y)', 'Matrix([[2*x*y], [x**2]])'],
    ['∇(m g z)', 'Matrix([[0], [0], [g*m]])'],
    ['∇(x y) · [1, 2]', '2*x + y'],
    ['∇·(x^2, y, x z)', '3*x + 1'],
    ['∇·(k [x; y; z])', '3*k'],
    ['∇×(-y, x, 0)', 'Matrix([[0], [0], [2]])'],
    ['∇×(y z, 0, 0)', 'Matrix([[0], [y], [-z]])'],
    ['∇×(-y, x)', '2'],
    ['∇²(x^2 + y^2 + z^2)', '6'],
    ['∇×∇f', 'Matrix([[0], [0], [0]])'],
    ['∇·∇×F', '0'],
    [
      '∇f',
      'Matrix([[Derivative(f(x, y, z), x)], [Derivative(f(x, y, z), y)], [Derivative(f(x, y, z), z)]])',
    ],
  ])('computes %s', async (input, expected) => {
    expect(await getResult('evaluate', input)).toBe(expected);
  });

  it('refuses the divergence of a scalar', async () => {
    expect(await getResult('evaluate', '∇·(x y)')).toMatch(/^refused: .*undefined/);
  });

  it('asks for the components of named vectors', async () => {
    expect(await getResult('evaluate', 'u⃗ · v⃗')).toMatch(/^refused: Define the components/);
  });
});

describe('Evaluate with definitions', () => {
  it.each([
    ['f := x^2 y', '∇f', 'Matrix([[2*x*y], [x**2]])'],
    ['f(x, y) := x^2 y', '∇f', 'Matrix([[2*x*y], [x**2]])'],
    ['f(x, y) := x^2 y', '∇f(1, 2)', 'Matrix([[4], [1]])'],
    ['g(x, y) := ∇(x^2 y)', 'g(1, 2)', 'Matrix([[4], [1]])'],
    ['x := 3', '∇(x^2 y)', 'Matrix([[6*y], [9]])'],
    ['F⃗ := (-y, x, 0)', '∇×F⃗', 'Matrix([[0], [0], [2]])'],
  ])('after %s, computes %s', async (definition, input, expected) => {
    const { stores } = openTestSession([], { engine });
    typeLines(stores.editor, [definition, input]);
    const call = { label: 'Evaluate', operationId: 'evaluate', parameters: {} };
    await stores.algebra.getState().runTask(createOperationTask(call));
    expect(stores.editor.getState().line.step.source).toBe(expected);
  });
});

describe('named vectors', () => {
  it('collects their multiples', async () => {
    expect(await getResult('simplify', '2u⃗ + 3u⃗')).toBe('5*u_vec');
  });

  it.each([
    ['simplify', 'u⃗ v⃗ / u⃗', {}],
    ['expand', '(u⃗ + v⃗)^2', {}],
    ['solve', 'F⃗ = m a⃗', { variables: 'm' }],
  ])('refuses to %s %s as numbers', async (id, input, parameters) => {
    expect(await getResult(id, input, { parameters })).toBe(`refused: ${VECTOR_AS_NUMBER_MESSAGE}`);
  });
});

describe('menu entries', () => {
  it.each([
    ['gradient', 'a^2 b', 'Matrix([[2*a*b], [a**2]])'],
    ['laplacian', 'x^3 + y^2', '6*x + 2'],
    ['hessian', 'x^2 y', 'Matrix([[2*y, 2*x], [2*x, 0]])'],
    ['divergence', '[x^2; y; 0]', '2*x + 1'],
    ['curl', '[-y; x; 0]', 'Matrix([[0], [0], [2]])'],
    ['jacobian', '[x*y; x + y]', 'Matrix([[y, x], [1, 1]])'],
    ['divergence', '[a; a; b]', 'refused: Enter 3 variables, one for each component'],
  ])('computes the %s of %s', async (id, input, expected) => {
    expect(await getResult(id, input)).toBe(expected);
  });
});
