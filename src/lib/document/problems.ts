import type { Document, Heading } from './document';

/** A problem, or the Definitions section. */
export interface Problem extends Heading {
  /** From 1. The Definitions section has 0. */
  readonly number: number;
  /** The step that holds the heading. It is "Start" only while no step follows that. */
  readonly startIndex: number;
  /** Exclusive. */
  readonly endIndex: number;
}

export const UNTITLED_PROBLEM: Heading = { kind: 'problem', title: null };

const problemsBySteps = new WeakMap<Document['steps'], readonly Problem[]>();

/** Never empty. */
export function listProblems({ steps }: Document): readonly Problem[] {
  const cached = problemsBySteps.get(steps);
  if (cached) return cached;
  const problems: Problem[] = [];
  const firstIndex = Math.min(1, steps.length - 1);
  const firstNumber = steps[firstIndex]?.heading?.kind === 'definitions' ? 0 : 1;
  let startIndex = firstIndex;
  for (let endIndex = firstIndex + 1; endIndex <= steps.length; endIndex += 1) {
    if (steps[endIndex]?.heading === null) continue;
    const heading = steps[startIndex]?.heading ?? UNTITLED_PROBLEM;
    problems.push({ ...heading, number: firstNumber + problems.length, startIndex, endIndex });
    startIndex = endIndex;
  }
  problemsBySteps.set(steps, problems);
  return problems;
}

/** The problem of the step at `index`. "Start" counts as part of the first one. */
export function getProblemAt(document: Document, index: number): Problem {
  const problem = listProblems(document).find(({ endIndex }) => index < endIndex);
  if (!problem) throw new RangeError(`index must be below ${document.steps.length}, got ${index}`);
  return problem;
}
