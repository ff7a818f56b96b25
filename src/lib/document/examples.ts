import { parseSource } from '../expression/parseSource';
import type { Heading, Snapshot, Step } from './document';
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
  /** Null for the Definitions section. */
  readonly title: string | null;
  readonly lines: readonly [ExampleLine, ...ExampleLine[]];
}

export interface Example {
  readonly title: string;
  readonly description: string;
  readonly problems: readonly [ExampleProblem, ...ExampleProblem[]];
}

export const EXAMPLES: readonly Example[] = [
  {
    title: 'Homework',
    description: 'Checked line by line, with a mistake to find',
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
    description: 'A lesson with notes, to play as a slideshow',
    problems: [
      {
        title: 'Solve for $x$',
        lines: [
          {
            source: 'x**2 + 6*x + 5 = 0',
            note: 'The plan is to write the left side as a square, $(x + p)^2$.',
          },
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
    title: 'Projectile',
    description: 'A physics problem, with definitions and units',
    problems: [
      {
        title: null,
        lines: [
          { source: 'g := 9.81⟦m/s^2⟧' },
          {
            source: 'Function("R")(v, theta) := v**2*sin(2*theta)/g',
            note: 'The range of a ball thrown with speed $v$ at the angle $theta$.',
          },
        ],
      },
      {
        title: 'How far does it fly?',
        lines: [
          { source: 'Function("R")(72⟦km/h⟧, 30°)' },
          { source: '(20⟦m/s⟧)**2*sin(60°)/g', label: 'Put in the values' },
          { source: 'Approx("35.3119430697019", 3)⟦m⟧', label: 'Numeric value' },
        ],
      },
      {
        title: 'When is it highest?',
        lines: [
          {
            source: 'g*t = 20⟦m/s⟧*sin(30°)',
            note: 'At the top, gravity has used up all of the upward speed.',
          },
          { source: 't = 10⟦m/s⟧/g', label: 'Divide both sides by g' },
          { source: 't = Approx("1.01936799184506", 3)⟦s⟧', label: 'Numeric value' },
        ],
      },
    ],
  },
];

function createProblemSteps({ title, lines }: ExampleProblem, context: ChangeContext): Step[] {
  const heading: Heading = { kind: title === null ? 'definitions' : 'problem', title };
  return lines.map(({ source, label, note = null }, index) => {
    const draft = {
      expression: parseSource(source),
      label: label ?? (index === 0 ? 'New formula' : 'Next line'),
      operation: label ? { name: 'example', claimsEquivalence: true } : TYPED_LINE,
    };
    return updateStepFields(createStep(draft, context), {
      note,
      heading: index === 0 ? heading : null,
    });
  });
}

/** The example as a page, at its first line. */
export function createExampleSnapshot({ problems }: Example, context: ChangeContext): Snapshot {
  const steps = problems.flatMap((problem) => createProblemSteps(problem, context));
  return { document: insertSteps(createBlankSnapshot(context), steps).document, currentIndex: 1 };
}
