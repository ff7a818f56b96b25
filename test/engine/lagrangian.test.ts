import { createNodeEngine } from '../support/nodeEngine';
import { describeOutcome, runCase } from '../support/operationCases';
import { startWorkSession, type WorkSession } from '../support/workSession';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

async function differentiate(source: string, variable: string): Promise<string> {
  const parameters = { variable };
  return describeOutcome(await runCase(engine, 'differentiate', source, { parameters }));
}

const WITH_DOTS = 'm*theta˙⟨t⟩**2/2 + k*cos(theta⟨t⟩)';
const WITH_PRIMES = "m*theta'⟨t⟩**2/2 + k*cos(theta⟨t⟩)";
const WITH_ARGUMENTS = `m*q'(t)**2/2 - k*Function("q")(t)**2/2`;

describe('Differentiate by a function', () => {
  it.each([
    [WITH_DOTS, 'θ˙', 'm*theta˙⟨t⟩'],
    [WITH_DOTS, 'θ′', 'm*theta˙⟨t⟩'],
    [WITH_DOTS, 'dθ/dt', 'm*theta˙⟨t⟩'],
    [WITH_DOTS, 'θ', '-k*sin(theta⟨t⟩)'],
    [WITH_DOTS, 'θ(t)', '-k*sin(theta⟨t⟩)'],
    [WITH_PRIMES, "θ'", "m*theta'⟨t⟩"],
    [WITH_PRIMES, 'θ˙', "m*theta'⟨t⟩"],
    [WITH_ARGUMENTS, "q'", "m*q'(t)"],
    [WITH_ARGUMENTS, 'q(t)', '-k*Function("q")(t)'],
    ['m*Derivative(x⟨t⟩, t)**2/2', "x'", 'm*Derivative(x⟨t⟩, t)'],
    ['m*x˙⟨t⟩**2/2', 'x', '0'],
    ['m*theta˙⟨t⟩', 't', 'm*theta˙˙⟨t⟩'],
    ['x**2', "y'", 'refused: Enter a variable, such as x'],
  ])('differentiates %s by %s', async (source, variable, expected) => {
    expect(await differentiate(source, variable)).toBe(expected);
  });

  it('leads from a named Lagrangian to the rate of change of its momentum', async () => {
    const momentum = await differentiate(`L = ${WITH_DOTS}`, 'θ˙');
    expect(await differentiate(momentum, 't')).toBe(
      'Derivative(Derivative(Function("L")(theta⟨t⟩, theta˙⟨t⟩), theta˙⟨t⟩), t) = m*theta˙˙⟨t⟩',
    );
  });
});

describe('the two derivatives of a pendulum’s Lagrangian', () => {
  const LAGRANGIAN = 'Function("L")(theta⟨t⟩, theta˙⟨t⟩)';
  let session: WorkSession;

  beforeAll(async () => {
    session = startWorkSession(engine);
    session.typeLines('L = 1/2 m l^2 θ˙^2 + m g l cos θ');
    await session.applyOperation('differentiate', { variable: 'θ˙' });
    await session.applyOperation('differentiate', { variable: 't' });
    session.goToLine(1);
    await session.applyOperation('differentiate', { variable: 'θ' });
    session.goToLine(4);
    await session.applyOperation('combineEarlierEquation');
  });

  it('are subtracted by the form as it is prefilled', () => {
    expect(session.getSource()).toBe(
      `Derivative(Derivative(${LAGRANGIAN}, theta˙⟨t⟩), t) - Derivative(${LAGRANGIAN}, theta⟨t⟩)` +
        ' = g*l*m*sin(theta⟨t⟩) + l**2*m*theta˙˙⟨t⟩',
    );
  });

  it('are named in words, being too long for the label', () => {
    expect(session.editorStore.getState().line.step.label).toBe('The line above − an earlier line');
  });
});
