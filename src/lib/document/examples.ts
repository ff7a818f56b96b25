import { parseSource } from '../expression/parseSource';
import type { Snapshot, Step } from './document';
import { createBlankSnapshot } from './sessionRecord';
import { createStep, TYPED_LINE, updateStepFields, type ChangeContext } from './step';
import { insertSteps } from './stepChanges';

interface ExampleLine {
  readonly source: string;
  /** A line without a label is a typed one. */
  readonly label?: string;
  readonly note?: string;
}

interface ExampleProblem {
  readonly title: string;
  readonly lines: readonly [ExampleLine, ...ExampleLine[]];
}

export interface Example {
  readonly title: string;
  readonly problems: readonly [ExampleProblem, ...ExampleProblem[]];
}

export const EXAMPLES: readonly Example[] = [
  {
    title: 'Homework',
    problems: [
      {
        title: 'Simplify',
        lines: [{ source: '2/3 + 5/8' }, { source: '16/24 + 15/24' }, { source: '31/24' }],
      },
      {
        title: 'Solve for $x$',
        lines: [
          {
            source: '3*(x - 2) = x + 8',
            note: 'One of these lines has a slip. Tap its mark to see why, then correct it.',
          },
          { source: '3*x - 2 = x + 8' },
          { source: '2*x = 10' },
          { source: 'x = 5' },
        ],
      },
    ],
  },
  {
    title: 'Completing the square',
    problems: [
      {
        title: 'Solve for $x$',
        lines: [
          { source: 'x**2 + 6*x + 5 = 0' },
          { source: 'x**2 + 6*x = -5', label: 'Move 5 to the right' },
          {
            source: 'x**2 + 6*x + 9 = -5 + 9',
            label: 'Add 9 to both sides',
            note: 'Half the coefficient of $x$, squared, completes the square: $(6/2)^2 = 9$.',
          },
          { source: '(x + 3)**2 = -5 + 9', label: 'Factor' },
          { source: '(x + 3)**2 = 4', label: 'Evaluate' },
          {
            source: 'x + 3 = ±2',
            label: 'Take the square root of both sides',
            note: 'Two numbers have the square 4.',
          },
          { source: 'x = -3 ± 2', label: 'Move 3 to the right' },
          { source: 'x = -5 or x = -1', label: 'Evaluate both signs' },
        ],
      },
    ],
  },
  {
    title: 'Eigenvalues',
    problems: [
      {
        title: 'Find the eigenvalues',
        lines: [
          {
            source: 'Determinant(Matrix([[2 - lambda, 1], [1, 2 - lambda]])) = 0',
            note: 'The eigenvalues of $[[2, 1], [1, 2]]$ are the roots of its characteristic equation.',
          },
          { source: '(2 - lambda)**2 - 1 = 0', label: 'Evaluate the determinant' },
          { source: 'lambda**2 - 4*lambda + 3 = 0', label: 'Expand' },
          { source: '(lambda - 1)*(lambda - 3) = 0', label: 'Factor' },
          { source: 'lambda = 1 or lambda = 3', label: 'Solve for λ' },
        ],
      },
      {
        title: 'Check an eigenvector',
        lines: [
          { source: 'Matrix([[2, 1], [1, 2]])*Matrix([[1], [1]])' },
          { source: 'Matrix([[3], [3]])', label: 'Multiply' },
          {
            source: '3*Matrix([[1], [1]])',
            label: 'Take out 3',
            note: 'The matrix stretches this vector by $lambda = 3$.',
          },
        ],
      },
    ],
  },
];

function createProblemSteps({ title, lines }: ExampleProblem, context: ChangeContext): Step[] {
  return lines.map(({ source, label, note = null }, index) => {
    const draft = {
      expression: parseSource(source),
      label: label ?? (index === 0 ? 'New formula' : 'Next line'),
      operation: label ? { name: 'example', claimsEquivalence: true } : TYPED_LINE,
    };
    const heading = index === 0 ? ({ kind: 'problem', title } as const) : null;
    return updateStepFields(createStep(draft, context), { note, heading });
  });
}

/** The example as a page, at its first line. */
export function createExampleSnapshot({ problems }: Example, context: ChangeContext): Snapshot {
  const steps = problems.flatMap((problem) => createProblemSteps(problem, context));
  return { document: insertSteps(createBlankSnapshot(context), steps).document, currentIndex: 1 };
}
