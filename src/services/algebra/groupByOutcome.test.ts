import { createDraft } from '../../../test/support/sessionFixtures';
import { getOperation } from '../../lib/operations/catalog';
import type { AlgebraOutcome } from './algebraTask';
import { groupByOutcome } from './groupByOutcome';

const simplify = getOperation('simplify');
const expand = getOperation('expand');

function createChangedOutcome(source: string): AlgebraOutcome {
  const draft = createDraft(source);
  return { status: 'changed', draft, replacement: draft.expression, selection: null };
}

describe('groupByOutcome', () => {
  it('sets aside the later of two operations with the same result', () => {
    const outcomes = { simplify: createChangedOutcome('2*x'), expand: createChangedOutcome('2*x') };

    expect(groupByOutcome([simplify, expand], outcomes).repeated).toEqual([expand]);
  });

  it('treats an operation with no outcome yet as distinct', () => {
    expect(groupByOutcome([simplify], {}).distinct).toEqual([simplify]);
  });
});
