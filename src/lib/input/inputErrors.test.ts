import { readError } from '../../../test/support/typedInput';

describe('parseInput errors', () => {
  it.each([
    ['x+1)', 'This closing bracket has no opening one', ')'],
    ['x +* 2', 'Something is missing between “+” and “*”', '+*'],
    ['x² −', 'Something is missing after “−”', '−'],
    ['1,5+2', 'Decimals use a point', ','],
    ['2 3', 'There is no operator between these two numbers', '2 3'],
    ['(x = 1) + 2', 'An equation can only be at the top level', '(x = 1) + 2'],
    ['Matrix([[1,2],[3]])', 'The rows have different lengths', 'Matrix([[1,2],[3]])'],
    ['1 + sin(1, 2)', 'sin takes one argument', 'sin(1, 2)'],
    ['__import__("os")', 'This isn’t mathematics, so nothing was run', '__'],
    ['factor("exit()")', 'Quoted text can only hold', '"exit()"'],
    ['(x+1]', '“]” doesn’t match the “(” before it', ']'],
    ['x + 😀', '“😀” can’t be used in a formula', '😀'],
    ['(1,5)*2', 'A list can’t be used in arithmetic', '(1,5)*2'],
    ['1 + 2 + … + n', 'Write out every term', '…'],
    ['∫ xy', 'End this integral with its variable', '∫ xy'],
    ['2 + x from 0 to 1', 'Give the limits like this', 'from'],
    ['Σ n=1 to 10 n^2', 'Give the range like this', 'Σ n'],
    ['x^3 + x|_0^1', 'Put brackets around the terms', '|'],
    ['[x y]_0^1', 'Name the variable in the lower limit', '[x y]_0^1'],
    ['lim_{(x,y)->(0,0)} x', 'one variable at a time', 'lim_{(x,y)'],
    [
      'integrate x y dx from y=0 to 1',
      'The limits name a different variable',
      'integrate x y dx from y=0 to 1',
    ],
    ['half of 10', 'can’t read the word “of”', 'of'],
    ['x^2=4 so x=2', 'can’t read the word “so”', 'so'],
    ['3|12', 'no | for “divides” or “given”', '|'],
    ['P(A|B)', 'no | for “divides” or “given”', '|'],
    ['(x+1(x-1) = 0', 'This bracket is never closed', '('],
    ['2(x+3 = 10', 'This bracket is never closed', '('],
    ['47_8', 'a number can’t have a subscript', '47_8'],
    ['ln(2,5)', 'ln has no base', 'ln(2,5)'],
    ['max(1,05)', 'Decimals use a point', ','],
    ['sin x ≈ x', '≈ goes beside a rounded number', '≈'],
    ['inverse of x + 1', 'only before a matrix', 'of'],
    ['Write 0.75 as a fraction', 'can’t read the word “Write”', 'Write'],
    ['x//2', 'write floor(a/b)', '//'],
    ['f∘g', 'Write a composition as f(g(x))', '∘'],
    ['\\langle a, b \\rangle', 'a dot product as dot(a, b)', '\\langle'],
    ['A \\subseteq B', 'write A ∩ B = A', '\\subseteq'],
    ['\\frac{1,5}{3}', 'Decimals use a point', ','],
    ['0{,}125', 'Decimals use a point', '{'],
    ['The area is \\pi r^2', 'can’t read the word “The”', 'The'],
    ['\\begin{cases}1&n\\text{ odd}\\end{cases}', 'as n mod 2 = 1', '\\text{ odd}'],
  ])('refuses %j with "%s"', (input, message, markedText) => {
    expect(readError(input)).toMatchObject({
      message: expect.stringContaining(message),
      markedText,
    });
  });

  it('asks for a formula when the text is blank', () => {
    expect(readError(' ').message).toBe('Type a formula');
  });
});
