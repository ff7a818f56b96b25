import type { LineComparison } from '../../src/lib/checks/comparison';
import type { Document } from '../../src/lib/document/document';
import type { ComparisonRequest } from '../../src/lib/page/line';
import { createPage, type Page } from '../../src/lib/page/page';

export function createComparison(status: LineComparison['status']): LineComparison {
  switch (status) {
    case 'checked':
      return { status, provisos: [], reminder: null };
    case 'implied':
      return { status, provisos: [], reminder: 'checkSolutions', falseRoot: null };
    case 'differs': {
      const values = { previousValue: null, nextValue: null };
      return { status, evidence: { change: 'value', point: null, ...values, wrongPart: null } };
    }
    default:
      return { status };
  }
}

/** Every comparison that the page of `document` asks for, as `compare` answers it. */
export function collectComparisons(
  document: Document,
  compare: (request: ComparisonRequest) => LineComparison['status'],
): Map<string, LineComparison> {
  const comparisons = new Map<string, LineComparison>();
  let page: Page = createPage(document, comparisons);
  for (const problem of page.problems) {
    for (let request; (request = page.findMissingComparison(problem));) {
      comparisons.set(request.key, createComparison(compare(request)));
      page = createPage(document, comparisons, page.lineCache);
    }
  }
  return comparisons;
}
