import type { Snapshot } from '../../../lib/document/document';
import { setProblemTitle } from '../../../lib/document/problemChanges';
import { getProblemAt } from '../../../lib/document/problems';
import { parseInput } from '../../../lib/input/parseInput';
import type { TypingRun } from '../../../lib/typing/typingRun';
import { formatProblemTitle } from '../../../lib/workedSteps/problemTitle';

/** "Solve for y", typed with the first line of an untitled problem, becomes its title. */
export function keepInstruction(snapshot: Snapshot, run: TypingRun): Snapshot {
  const { document, currentIndex } = snapshot;
  const problem = getProblemAt(document, currentIndex);
  if (problem.startIndex !== currentIndex || problem.title !== null) return snapshot;
  const names = new Set(document.symbols.map(({ name }) => name));
  const { instruction } = parseInput(run.buffer.text, names);
  const title = instruction ? formatProblemTitle(instruction) : null;
  return setProblemTitle(snapshot, currentIndex, title);
}
