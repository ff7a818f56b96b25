import type { Problem } from '../document/problems';
import { getStep } from '../document/step';
import { PARTIAL_EDIT } from '../edits/editResult';
import type { Page } from './page';

/** One item of the page's list. `key` is stable while the item is on the page. */
export type PageRow = { readonly key: string } & (
  | { readonly kind: 'heading'; readonly problem: Problem }
  | { readonly kind: 'line' | 'currentLine'; readonly index: number; readonly problem: Problem }
  /** Stands for `lineCount` lines, of which the first has the id `stepId`. */
  | { readonly kind: 'collapsed'; readonly stepId: string; readonly lineCount: number }
);

const MIN_COLLAPSED_LINE_COUNT = 2;

function isChanged(page: Page, index: number): boolean {
  const { operation, isIntentionalChange } = getStep(page.document, index);
  // Checking the step first leaves most lines underived.
  const canBeChanged = isIntentionalChange || operation.name === PARTIAL_EDIT.name;
  return canBeChanged && page.getLine(index).verdict?.status === 'changed';
}

/** A change that the next line changes again. The line above the current one always shows. */
function isCollapsible(page: Page, problem: Problem, index: number, currentIndex: number): boolean {
  const { note, customLabel } = getStep(page.document, index);
  if (note || customLabel || index + 1 >= problem.endIndex) return false;
  if (index === currentIndex || index + 1 === currentIndex) return false;
  return isChanged(page, index) && isChanged(page, index + 1);
}

/** `expandedStepIds` holds the `stepId` of each collapsed row that the user has opened. */
export function listPageRows(
  page: Page,
  currentIndex: number,
  expandedStepIds: ReadonlySet<string>,
): PageRow[] {
  const rows: PageRow[] = [];

  function appendLine(index: number, problem: Problem): void {
    const kind = index === currentIndex ? 'currentLine' : 'line';
    rows.push({ kind, key: getStep(page.document, index).id, index, problem });
  }

  for (const problem of page.problems) {
    const { startIndex, endIndex } = problem;
    if (startIndex === 1 && currentIndex === 0) appendLine(0, problem);
    rows.push({ kind: 'heading', key: `heading ${problem.number}`, problem });
    for (let index = startIndex; index < endIndex;) {
      let lineCount = 0;
      while (isCollapsible(page, problem, index + lineCount, currentIndex)) lineCount += 1;
      const stepId = getStep(page.document, index).id;
      if (lineCount >= MIN_COLLAPSED_LINE_COUNT && !expandedStepIds.has(stepId)) {
        rows.push({ kind: 'collapsed', key: `collapsed ${stepId}`, stepId, lineCount });
        index += lineCount;
      } else {
        const lastIndex = index + lineCount;
        for (; index <= lastIndex; index += 1) appendLine(index, problem);
      }
    }
  }
  return rows;
}
