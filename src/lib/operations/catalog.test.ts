import { createTarget } from '../../../test/support/operationCases';
import { getOperation, getTypeMenu, listTransforms } from './catalog';
import { createParameterValues, getInitialTexts } from './parameters';

describe('getTypeMenu', () => {
  it.each([
    ['Matrix([[1, 2], [3, 4]])', 'matrix'],
    ['2*A**2', 'matrix'],
    ['det(A)', 'generic'],
    ['Array([1, 2])', 'array'],
    ['1 + «Integral(x, x)»', 'integral'],
    ['Sum(k, (k, 1, n))', 'sum'],
    ['Derivative(x, x)', 'derivative'],
    ['Limit(x, x, 0)', 'limit'],
    ['x = 1, y = 2', 'equation'],
    ['1 < x < 3', 'inequality'],
    ['«x» = 1', 'generic'],
  ])('classifies %s as %s', (source, kind) => {
    expect(getTypeMenu(createTarget(source, { symbols: { A: 'matrix' } })).kind).toBe(kind);
  });

  it('offers determinant, inverse and transpose for a matrix symbol', () => {
    const { operations } = getTypeMenu(createTarget('A', { symbols: { A: 'matrix' } }));
    const labels = operations.slice(0, 3).map(({ label }) => label);
    expect(labels).toEqual(['Determinant', 'Inverse', 'Transpose']);
  });

  it('offers prime factors for an integer', () => {
    expect(getTypeMenu(createTarget('x + «12»')).operations[0]?.id).toBe('primeFactors');
  });
});

it('omits the trigonometric transforms for a polynomial', () => {
  expect(listTransforms(createTarget('x**2')).map(({ id }) => id)).not.toContain('trigExpand');
});

it('offers no calculus for a sum of fractions', () => {
  expect(listTransforms(createTarget('1/2 + 1/3')).map(({ id }) => id)).not.toContain('series');
});

describe('initial parameter values', () => {
  it.each([
    ['addToBothSides', 'x**2 + 6*x = -5', { value: '9' }],
    ['addToBothSides', 'x**2 + 6*x + 5 = 0', { value: '4' }],
    ['addToBothSides', 'x**2 - 3*x = 1', { value: '9/4' }],
    ['addToBothSides', '2*x**2 + 12*x = 1', { value: '18' }],
    ['addToBothSides', 'x**2 - b/a*x = c', { value: '(b/(2*a))**2' }],
    ['addToBothSides', 'x**2 + 6*x + 9 = 4', { value: '' }],
    ['subtractFromBothSides', '«2*y» + x = 7', { value: '2*y' }],
    ['divideBothSides', '-2*x < 6', { value: '-2' }],
    ['multiplyBothSides', '1/(x - 1) = 2', { value: 'x - 1' }],
    ['solve', 'a*t + b = 0', { variables: 't' }],
    ['solve', '«a»*t + b = 0', { variables: 'a' }],
    ['solve', 'y + x = 3, x - y = 1', { variables: 'x, y' }],
    ['integrateByParts', 'Integral(x*log(x), x)', { part: 'log(x)' }],
    ['changeVariable', 'Integral(x*sqrt(x**2 + 1), x)', { variable: 'u', inner: 'x**2 + 1' }],
  ])('of %s for %s', (id, source, expected) => {
    const { parameters } = getOperation(id);
    expect(getInitialTexts(parameters, createTarget(source))).toMatchObject(expected);
  });
});

describe('parameter values', () => {
  it.each([
    ['getExpression', 'x = 1', 'Enter a value, not an equation'],
    ['getExpression', ' ', 'Enter a value'],
    ['getVariable', '2x', 'Enter a variable, such as x'],
    ['getIntegers', '1, two', 'Enter a whole number'],
  ] as const)('%s refuses "%s" and names the field', (method, text, message) => {
    const values = createParameterValues({ field: text }, createTarget('x'));
    expect(() => values[method]('field')).toThrow(
      expect.objectContaining({ message, parameterName: 'field' }),
    );
  });
});
