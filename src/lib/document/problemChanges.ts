import type { Heading, Snapshot, Step } from './document';
import { getProblemAt, listProblems, UNTITLED_PROBLEM, type Problem } from './problems';
import {
  createEmptyStep,
  getStep,
  isEmptyStep,
  updateStepFields,
  type ChangeContext,
} from './step';
import { insertSteps, removeSteps, rewriteStep, updateStep } from './stepChanges';

/**
 * Adds a problem with `step` at the end of the page, and makes that step current. A last problem
 * that is still blank is used instead, so that asking twice adds no second one.
 */
export function addProblem({ document }: Snapshot, step: Step, title: string | null): Snapshot {
  const currentIndex = document.steps.length - 1;
  const end = { document, currentIndex };
  const last = getProblemAt(document, currentIndex);
  const isBlank = currentIndex === 0 || isEmptyStep(getStep(document, last.startIndex));
  if (!isBlank || last.kind !== 'problem' || last.startIndex !== currentIndex) {
    return insertSteps(end, [updateStepFields(step, { heading: { kind: 'problem', title } })]);
  }
  const titled = setProblemTitle(end, currentIndex, title ?? last.title);
  if (isEmptyStep(step)) return titled;
  return currentIndex === 0 ? insertSteps(titled, [step]) : rewriteStep(titled, currentIndex, step);
}

/**
 * Puts a Definitions section before the first problem, and makes its empty line current. A blank
 * page also gets an empty line for that problem.
 */
export function addDefinitionsSection({ document }: Snapshot, context: ChangeContext): Snapshot {
  const first = getProblemAt(document, 0);
  const start = { document, currentIndex: 0 };
  const written = first.startIndex === 0 ? insertSteps(start, [createEmptyStep(context)]) : start;
  const headed = updateStep(written, 1, { heading: { kind: 'problem', title: first.title } });
  const heading: Heading = { kind: 'definitions', title: null };
  const steps = [...headed.document.steps];
  steps.splice(1, 0, updateStepFields(createEmptyStep(context), { heading }));
  return { document: { ...document, steps }, currentIndex: 1 };
}

export function setProblemTitle(snapshot: Snapshot, index: number, title: string | null): Snapshot {
  const problem = getProblemAt(snapshot.document, index);
  if (problem.title === title) return snapshot;
  return updateStep(snapshot, problem.startIndex, { heading: { kind: problem.kind, title } });
}

export function startProblemAt(snapshot: Snapshot, index: number): Snapshot {
  if (index <= getProblemAt(snapshot.document, index).startIndex) return snapshot;
  return updateStep(snapshot, index, { heading: UNTITLED_PROBLEM, isIntentionalChange: false });
}

export function joinProblem(snapshot: Snapshot, index: number): Snapshot {
  const { startIndex } = getProblemAt(snapshot.document, index);
  return startIndex <= 1 ? snapshot : updateStep(snapshot, startIndex, { heading: null });
}

/** "Start" stays, so deleting the only problem leaves a blank page. */
export function deleteProblem(snapshot: Snapshot, index: number): Snapshot {
  const { startIndex, endIndex } = getProblemAt(snapshot.document, index);
  return startIndex === 0 ? snapshot : removeSteps(snapshot, startIndex, endIndex);
}

/** The first problem may have no heading, which it needs anywhere else on the page. */
function listProblemSteps({ document }: Snapshot, problem: Problem): Step[] {
  const first = getStep(document, problem.startIndex);
  const heading: Heading = first.heading ?? UNTITLED_PROBLEM;
  const rest = document.steps.slice(problem.startIndex + 1, problem.endIndex);
  return [updateStepFields(first, { heading }), ...rest];
}

/** Swaps a problem with its neighbour. The Definitions section stays first. */
export function moveProblem(snapshot: Snapshot, index: number, offset: -1 | 1): Snapshot {
  const { document, currentIndex } = snapshot;
  const problems = listProblems(document);
  const upperIndex = problems.indexOf(getProblemAt(document, index)) + Math.min(offset, 0);
  const [upper, lower] = [problems[upperIndex], problems[upperIndex + 1]];
  if (upper?.kind !== 'problem' || !lower) return snapshot;
  const steps = [
    ...document.steps.slice(0, upper.startIndex),
    ...listProblemSteps(snapshot, lower),
    ...listProblemSteps(snapshot, upper),
    ...document.steps.slice(lower.endIndex),
  ];
  const currentId = getStep(document, currentIndex).id;
  return {
    document: { ...document, steps },
    currentIndex: steps.findIndex(({ id }) => id === currentId),
  };
}
