import { NO_DEFINITIONS } from '../definitions/definition';
import type { Document, Step } from '../document/document';
import { getProblemAt, listProblems, type Problem } from '../document/problems';
import { getStep, isEmptyStep } from '../document/step';
import { createComparisonRequest } from './comparisonRequest';
import { deriveLine, type LineInputs } from './deriveLine';
import { isAnswerTo } from './judgeLine';
import type { ComparisonRequest, Comparisons, Line } from './line';
import { isReducedMatrix } from './rowReduction';
import { isDefinitionStep } from './lineDefinitions';

type ProblemStart = Pick<LineInputs, 'initialSymbols' | 'initialDefinitions'>;

/** The lines that earlier pages of one session derived, each with its inputs. */
export type LineCache = WeakMap<Step, LineInputs & { readonly line: Line }>;

/** What is derived from a document and its comparisons. A line is derived when first asked for. */
export interface Page {
  readonly document: Document;
  readonly problems: readonly Problem[];
  readonly lineCache: LineCache;
  getLine(index: number): Line;
  /** Whether its last line is a finished answer that is equivalent to its first line. */
  isSolved(problem: Problem): boolean;
  /** The comparison that the verdicts of `problem` need next, or null if they are complete. */
  findMissingComparison(problem: Problem): ComparisonRequest | null;
  /** The comparisons without those that only an earlier state of the document needed. */
  listUsedComparisons(): Comparisons;
}

/** `lineCache` must come from a page whose comparisons are all among `comparisons`. */
export function createPage(
  document: Document,
  comparisons: Comparisons,
  lineCache: LineCache = new WeakMap(),
): Page {
  const { angleUnit, isPractice } = document;
  const problems = listProblems(document);
  const lines = new Map<number, Line>();

  function getProblemStart(problem: Problem): ProblemStart {
    const [first] = problems;
    const followsDefinitions = first?.kind === 'definitions' && problem !== first;
    const last = followsDefinitions ? getLine(first.endIndex - 1) : null;
    return {
      initialSymbols: last?.symbols ?? document.symbols,
      initialDefinitions: last?.definitionsBelow ?? NO_DEFINITIONS,
    };
  }

  function getCachedLine(index: number, previous: Line | null, start: ProblemStart): Line {
    const step = getStep(document, index);
    const cached = lineCache.get(step);
    const missingKey = cached?.line.missingComparison?.key;
    const isValid =
      cached?.index === index &&
      cached.previous === previous &&
      cached.initialSymbols === start.initialSymbols &&
      cached.initialDefinitions === start.initialDefinitions &&
      cached.angleUnit === angleUnit &&
      cached.isPractice === isPractice &&
      (missingKey === undefined || !comparisons.has(missingKey));
    if (isValid) return cached.line;
    const inputs = { index, previous, ...start, angleUnit, isPractice };
    const line = deriveLine(step, inputs, comparisons);
    lineCache.set(step, { ...inputs, line });
    return line;
  }

  function getLine(index: number): Line {
    const known = lines.get(index);
    if (known) return known;
    const problem = getProblemAt(document, index);
    const start = getProblemStart(problem);
    let firstIndex = index;
    while (firstIndex > problem.startIndex && !lines.has(firstIndex - 1)) firstIndex -= 1;
    let previous = firstIndex > problem.startIndex ? getLine(firstIndex - 1) : null;
    for (let lineIndex = firstIndex; lineIndex <= index; lineIndex += 1) {
      previous = getCachedLine(lineIndex, previous, start);
      lines.set(lineIndex, previous);
    }
    return getLine(index);
  }

  /** Conditions added on the way are left out, so that an answer that lost a root to one fails. */
  function findAnswerComparison({ kind, startIndex, endIndex }: Problem): ComparisonRequest | null {
    let firstIndex = startIndex;
    while (firstIndex < endIndex && isDefinitionStep(getStep(document, firstIndex)))
      firstIndex += 1;
    if (kind === 'definitions' || firstIndex === endIndex) return null;
    const first = getLine(firstIndex);
    const bottom = getLine(endIndex - 1);
    const last = isEmptyStep(bottom.step) || bottom.isSideWorking ? bottom.above : bottom;
    if (!last || last.index <= firstIndex || isDefinitionStep(last.step)) return null;
    if (!last.above || !last.verdict || last.restsOnMistake || !isAnswerTo(last.step, first))
      return null;
    const { conditions, step } = first;
    const { comparesRows } = last;
    if (comparesRows && !isReducedMatrix(last.step)) return null;
    return createComparisonRequest(
      step.source,
      last.step.source,
      conditions,
      last,
      angleUnit,
      comparesRows,
    );
  }

  return {
    document,
    problems,
    lineCache,
    getLine,

    isSolved(problem) {
      const request = findAnswerComparison(problem);
      const result = request && comparisons.get(request.key);
      return result?.status === 'checked' && result.reminder !== 'particularSolution';
    },

    findMissingComparison(problem) {
      let line: Line | null = getLine(problem.endIndex - 1);
      while (line?.verdict === null && !line.missingComparison) line = line.above;
      const request = line?.missingComparison ?? findAnswerComparison(problem);
      return request && !comparisons.has(request.key) ? request : null;
    },

    listUsedComparisons() {
      const keys = new Set([
        ...document.steps.flatMap((_, index) => getLine(index).comparisonKeys),
        ...problems.map((problem) => findAnswerComparison(problem)?.key),
      ]);
      return new Map([...comparisons].filter(([key]) => keys.has(key)));
    },
  };
}
