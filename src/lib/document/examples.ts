import { parseSource } from '../expression/parseSource';
import type { StepDraft } from './model';

interface ExampleStep {
  readonly label: string;
  readonly source: string;
  /** True if the step states something new instead of rewriting the previous one. */
  readonly isNewStatement?: true;
}

export interface Example {
  readonly title: string;
  readonly steps: readonly [ExampleStep, ...ExampleStep[]];
}

export const EXAMPLES: readonly Example[] = [
  {
    title: 'Completing the square',
    steps: [
      { label: 'The equation', source: 'x**2 + 6*x + 5 = 0', isNewStatement: true },
      { label: 'Move 5 to the right', source: 'x**2 + 6*x = -5' },
      { label: 'Add 9 to both sides', source: 'x**2 + 6*x + 9 = -5 + 9' },
      { label: 'Factor', source: '(x + 3)**2 = -5 + 9' },
      { label: 'Evaluate', source: '(x + 3)**2 = 4' },
      { label: 'Take the square root of both sides', source: 'x + 3 = ±2' },
      { label: 'Move 3 to the right', source: 'x = -3 ± 2' },
      { label: 'Evaluate both signs', source: 'x = -5 or x = -1' },
    ],
  },
  {
    title: 'Gaussian integral',
    steps: [
      { label: 'The integral', source: 'Integral(e**(-x**2), (x, -oo, oo))', isNewStatement: true },
      {
        label: 'Write it as the root of its square',
        source: 'sqrt(Integral(e**(-x**2), (x, -oo, oo))*Integral(e**(-y**2), (y, -oo, oo)))',
      },
      {
        label: 'Combine the integrals',
        source: 'sqrt(Integral(e**(-x**2 - y**2), (x, -oo, oo), (y, -oo, oo)))',
      },
      {
        label: 'Change to polar coordinates',
        source: 'sqrt(Integral(r*e**(-r**2), (r, 0, oo), (theta, 0, 2*pi)))',
      },
      { label: 'Integrate over r', source: 'sqrt(Integral(1/2, (theta, 0, 2*pi)))' },
      { label: 'Integrate over θ', source: 'sqrt(pi)' },
    ],
  },
  {
    title: 'Eigenvalues',
    steps: [
      { label: 'The matrix', source: 'Matrix([[2, 1], [1, 2]])', isNewStatement: true },
      {
        label: 'Write the characteristic equation',
        source: 'Determinant(Matrix([[2 - lambda, 1], [1, 2 - lambda]])) = 0',
        isNewStatement: true,
      },
      { label: 'Evaluate the determinant', source: '(2 - lambda)**2 - 1 = 0' },
      { label: 'Expand', source: 'lambda**2 - 4*lambda + 3 = 0' },
      { label: 'Factor', source: '(lambda - 1)*(lambda - 3) = 0' },
      { label: 'Solve for λ', source: 'lambda = 1 or lambda = 3' },
    ],
  },
];

export function createExampleDrafts(example: Example): StepDraft[] {
  return example.steps.map(({ label, source, isNewStatement }) => ({
    expression: parseSource(source),
    label,
    operation: { name: 'example', claimsEquivalence: !isNewStatement },
  }));
}
