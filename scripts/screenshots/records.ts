import type { SessionRecord } from '../../src/lib/document/sessionRecord';
import { createSeedRecord } from '../../test/e2e/support/seeding';
import { createDraft } from '../../test/support/sessionFixtures';

export const LONG_TITLE =
  'Problem set 7: partial fractions, improper integrals and the comparison test';

const REWRITE = { name: 'rewrite', claimsEquivalence: true };

/** Its last step has a mistake, so that History shows both verdicts. */
export function createHomeworkRecord(): SessionRecord {
  return createSeedRecord('Completing the square', [
    createDraft('x**2 + 6*x + 5 = 0', {
      label: 'Typed',
      operation: { name: 'type', claimsEquivalence: false },
    }),
    createDraft('x**2 + 6*x = -5', { label: 'Move 5 to the right', operation: REWRITE }),
    createDraft('x**2 + 6*x + 9 = -5 + 9', { label: 'Add 9 to both sides', operation: REWRITE }),
    createDraft('(x + 3)**2 = -5 + 9', { label: 'Factor', operation: REWRITE }),
    createDraft('(x + 3)**2 = 14'),
  ]);
}

/** Its title, label, formula and conditions are all too long for a phone. */
export function createOverflowRecord(): SessionRecord {
  const terms = Array.from({ length: 14 }, (_, index) => `${index + 2}*x**${index + 2}`);
  return createSeedRecord(LONG_TITLE, [
    `(${terms.join(' + ')})/(x - 1)`,
    createDraft(terms.map((term) => `${term}/(x - 1)`).join(' + '), {
      label: 'Divide every term of the numerator by the denominator',
      operation: REWRITE,
      addedConditions: ['x != 1', 'x > -3'],
    }),
  ]);
}
