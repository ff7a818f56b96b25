import { resolveTarget } from '../../src/lib/operations/resolveTarget';
import { createCode } from '../../src/services/algebra/createCode';
import { createNodeEngine } from '../support/nodeEngine';
import { createTarget } from '../support/operationCases';

const { engine, dispose } = createNodeEngine();

afterAll(dispose);

it.each([
  ['numpy', 'def y(x):\n    return numpy.sin(x)'],
  ['c', 'double y(double x)\n{\n    return sin(x);'],
  ['julia', 'function y(x)\n    return sin(x)'],
  ['matlab', 'function result = y(x)\n    result = sin(x);'],
] as const)('writes a function in %s', async (language, expected) => {
  expect(await createCode(engine, createTarget('y = sin(x)'), language)).toMatchObject({
    code: expect.stringContaining(expected),
  });
});

it('converts quantities to SI base units', async () => {
  expect(await createCode(engine, createTarget('72⟦km/h⟧*t'), 'numpy')).toMatchObject({
    code: expect.stringMatching(/^# .* SI base units\n.*return 20\*t/s),
  });
});

it('keeps the name and the parameter order of a definition', async () => {
  const target = resolveTarget(createTarget('h(v, theta) := v*sin(theta)'));
  expect(await createCode(engine, target, 'numpy')).toMatchObject({
    code: expect.stringContaining('def h(v, theta):'),
  });
});
