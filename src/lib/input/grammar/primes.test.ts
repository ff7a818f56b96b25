import { readAsSource } from '../../../../test/support/typedInput';

describe('an order in brackets', () => {
  it.each(["y^(4) = y'", "y^{(4)} = y'", "y⁽⁴⁾ = y'", String.raw`y^{\left(4\right)} = y'`])(
    'is a derivative in %s',
    (input) => {
      expect(readAsSource(input)).toBe(readAsSource("y'''' = y'"));
    },
  );

  it.each([2, 3])('is a power if it is %i', (order) => {
    expect(readAsSource(`y' = y^(${order})`)).toContain(`y⟨x⟩**(${order})`);
  });

  it('is a power if its name has no prime', () => {
    expect(readAsSource("y' = x^(4)")).toContain('x**(4)');
  });
});

it.each([
  ["v' = 2", ['v', 't'], "v'⟨t⟩ = 2"],
  ["v' = t", ['v', 'x'], "v'⟨t⟩ = t"],
])('reads %s under a line with the names %j as %s', (input, knownNames, expected) => {
  expect(readAsSource(input, knownNames)).toBe(expected);
});
