import { requireParsed } from '../../../test/support/typedInput';
import { printSource } from '../expression/printSource';
import { parseInput } from './parseInput';

const symbols = [
  { name: 'A', kind: 'matrix', rows: 2, cols: 2 },
  { name: 'B', kind: 'matrix', rows: 2, cols: 2 },
  { name: 'v', kind: 'matrix', rows: 2, cols: 1 },
];

describe('input with the matrices A and B and the vector v', () => {
  it.each([
    ['|[[1,2],[3,4]]|', 'det(Matrix([[1, 2], [3, 4]]))'],
    ['|[1 2; 3 4]|', 'det(Matrix([[1, 2], [3, 4]]))'],
    ['|[3; 4]|', 'norm(Matrix([[3], [4]]))'],
    ['|A|', 'det(A)'],
    ['|2AB - A^2|', 'det(2*A*B - A**2)'],
    [String.raw`\left|A\right|`, 'det(A)'],
    ['|v|', 'norm(v)'],
    ['|Av|', 'norm(A*v)'],
    ['|C|', 'Abs(C)'],
    ['|det(A)|', 'Abs(det(A))'],
    ['Abs(A)', 'Abs(A)'],
    ['A^T', 'A.T'],
    ['(AB)^T', '(A*B).T'],
    ['v^T A v', 'v.T*A*v'],
    ['[[1,2],[3,4]]^T', 'Matrix([[1, 2], [3, 4]]).T'],
    [String.raw`\left(AB\right)^{T}`, '(A*B).T'],
    ['A**{T}', 'A.T'],
    ['[[1,2],[3,4]][[5],[6]]', 'Matrix([[1, 2], [3, 4]])*Matrix([[5], [6]])'],
    ['A[1; 2]', 'A*Matrix([[1], [2]])'],
    ['the inverse of AB', 'inverse(A*B)'],
    ['eigenvalues of [[2,1],[1,2]]', 'eigenvals(Matrix([[2, 1], [1, 2]]))'],
    ['determinant of A', 'det(A)'],
    ["A'", 'A.T'],
    ['v × v', 'cross(v, v)'],
    ['A**T', 'A**T'],
    ['(1 + r)^T', '(1 + r)**T'],
  ])('reads %s as %s', (input, expected) => {
    const result = parseInput(input, new Set(['A', 'B', 'v']), { symbols });
    expect(printSource(requireParsed(result).expression)).toBe(expected);
  });
});
