/** A problem's title says which task its steps are for. */
import type { Instruction } from '../input/lexer/exercises';

interface Task {
  readonly methodId?: string;
  readonly unknown?: string;
}

const TITLE_VERB_PATTERN = /^(solve|simplify|expand|factor|evaluate|prove)/;
const UNKNOWN_PATTERN = /\bfor \$?\\?(\w+)/i;

/** The first that matches counts, so "Solve by factoring" comes before "Factor". */
const METHOD_PATTERNS: readonly (readonly [RegExp, string])[] = [
  [/\bby factori/i, 'factoring'],
  [/\bby completing/i, 'completingSquare'],
  [/\bquadratic formula/i, 'quadraticFormula'],
  [/\bsubstitution/i, 'substitution'],
  [/\belimination/i, 'elimination'],
  [/\bpartial fractions/i, 'partialFractions'],
  [/\bcomplete the square/i, 'completeSquare'],
  [/\beigenvalues/i, 'eigenvalues'],
  [/\bdeterminant/i, 'determinant'],
  [/\binverse/i, 'inverse'],
  [/^factor/i, 'factor'],
  [/^divide/i, 'divide'],
  [/^expand/i, 'simplify'],
];

/** The title for an instruction that was typed with a problem, or null if it names no task. */
export function formatProblemTitle({ verb, unknown }: Instruction): string | null {
  if (unknown) return `Solve for $${unknown}$`;
  return TITLE_VERB_PATTERN.test(verb) ? verb.charAt(0).toUpperCase() + verb.slice(1) : null;
}

export function readTask(title: string): Task {
  return {
    methodId: METHOD_PATTERNS.find(([pattern]) => pattern.test(title))?.[1],
    unknown: UNKNOWN_PATTERN.exec(title)?.[1],
  };
}
