import { getCatalogFunction } from '../../../test/support/functionCalls';
import { createTarget } from '../../../test/support/operationCases';
import { printSource } from '../expression/printSource';
import { getOperand } from '../operations/operation';
import { getInitialTexts, type ParameterTexts } from '../operations/parameters';
import { listFunctionFields } from './functionFields';
import { planFunction } from './planFunction';

function createPlan(name: string, source: string, texts: ParameterTexts = {}) {
  const definition = getCatalogFunction(name);
  const target = createTarget(source);
  const initialTexts = getInitialTexts(listFunctionFields(definition, target), target);
  const plan = planFunction(definition, target, { ...initialTexts, ...texts }, true);
  return { ...plan, callSource: printSource(plan.createCall(getOperand(target))) };
}

describe('planFunction', () => {
  it('leaves out the options that are at their defaults', () => {
    expect(createPlan('expand', 'x').callSource).toBe('expand(x)');
  });

  it('passes a changed option by keyword', () => {
    expect(createPlan('N', 'pi', { n: '30' }).callSource).toBe('N(pi, n=30)');
  });

  it('reads several values in a single field as a list', () => {
    expect(createPlan('hessian', 'x*y', { variables: 'y, x' }).callSource).toBe(
      'hessian(x*y, [y, x])',
    );
  });

  it('prefills a new variable that the selection lacks', () => {
    expect(createPlan('fourier_transform', 'k*x').callSource).toBe(
      'fourier_transform(k*x, x, k_1)',
    );
  });

  it.each([
    ['inverse_laplace_transform', 'w/(s**2 + w**2)', 's, t'],
    ['laplace_transform', 'sin(x*t)', 't, s'],
    ['inverse_fourier_transform', 'e**(-t*k**2)', 'k, x'],
    ['hankel_transform', 'e**(-z*r)', 'r, k, 0'],
    ['residue', '1/(z - x)', 'z, 0'],
  ])('prefills the customary variable of %s', (name, source, expectedArguments) => {
    expect(createPlan(name, source).callSource).toBe(`${name}(${source}, ${expectedArguments})`);
  });

  it('refuses a transform of both sides, which would take y to be a constant', () => {
    expect(() => createPlan('LaplaceTransform', 'y = t**2')).toThrow('Select one side first');
  });

  it('says that SymPy takes the principal root', () => {
    expect(createPlan('N', '(-8)**(1/3)').label).toBe('Numeric value, with principal roots');
  });

  it('refuses a new variable that is in use', () => {
    expect(() => createPlan('laplace_transform', 't', { 'new variable': 't' })).toThrow(
      expect.objectContaining({ parameterName: 'new variable' }),
    );
  });

  it('names the required field that is blank', () => {
    expect(() => createPlan('binomial', '5')).toThrow(
      expect.objectContaining({ parameterName: 'k', message: 'Enter a value' }),
    );
  });

  it('claims equivalence for a rewrite', () => {
    expect(createPlan('factor', 'x**2 - 1').claimsEquivalence).toBe(true);
  });

  it('claims no equivalence for a rewrite with a changed option', () => {
    expect(createPlan('factor', 'x**2 + 1', { modulus: '2' }).claimsEquivalence).toBe(false);
  });

  it('names the selected part in the label', () => {
    expect(createPlan('sin', '«x» + 1').label).toBe('Sine, applied to x');
  });
});
