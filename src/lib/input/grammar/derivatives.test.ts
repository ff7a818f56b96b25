import { readAsSource, readError } from '../../../../test/support/typedInput';

describe('a derivative with a subscript', () => {
  it.each([
    ['∂_x f', 'Derivative(f⟨x⟩, x)'],
    ['∂_xf(x, y)', 'Derivative(f(x, y), x)'],
    ['∂_xx f', 'Derivative(f⟨x⟩, x, x)'],
    ['∂_x sin x', 'Derivative(sin(x), x)'],
    ['∂_x f(x)^2', 'Derivative(f(x)**2, x)'],
    ['∂_x π*x^2', 'Derivative(pi*x**2, x)'],
    ['∂_xf ∂_yg', 'Derivative(f⟨x⟩, x)*Derivative(g⟨y⟩, y)'],
    ['∂_x f(x, y) ∂_y g', 'Derivative(f(x, y), x)*Derivative(g⟨y⟩, y)'],
    ['∂²_x f', 'Derivative(f⟨x⟩, (x, 2))'],
    ['∂_t f + ∂_x(f^2)', 'Derivative(f⟨t, x⟩, t) + Derivative(f⟨t, x⟩**2, x)'],
    ['∂_y xy', 'Derivative(x*y, y)'],
    ['∂_x (x y) + 1', 'Derivative(x*y, x) + 1'],
    ['∂_x f ∂_y g', 'Derivative(f⟨x⟩, x)*Derivative(g⟨y⟩, y)'],
    [String.raw`\partial_x \partial_y f`, 'Derivative(f⟨x, y⟩, x, y)'],
    [String.raw`\partial^2_{xy} f`, 'Derivative(f⟨x, y⟩, x, y)'],
    [
      String.raw`\partial_t f = \partial_x^2 f`,
      'Derivative(f⟨t, x⟩, t) = Derivative(f⟨t, x⟩, (x, 2))',
    ],
  ])('reads %s as %s', (input, expected) => {
    expect(readAsSource(input)).toBe(expected);
  });

  it.each([
    ['∂_1 f', 'Put the variable after this sign, as in ∂_x u'],
    ['∂_{xy}^3 f', 'This order doesn’t match the variables'],
  ])('refuses %s', (input, message) => {
    expect(readError(input).message).toBe(message);
  });
});
