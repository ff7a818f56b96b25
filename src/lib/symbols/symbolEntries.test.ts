import { createScalar } from '../../../test/support/symbolFixtures';
import { listSymbolEntries } from './symbolEntries';

describe('listSymbolEntries', () => {
  it('lists typed names beside the declared ones', () => {
    const entries = listSymbolEntries([createScalar('y', 'real')], new Set(['x']));

    expect(entries).toMatchObject([
      { definition: { name: 'x' }, isDeclared: false, isUsed: true },
      { definition: { name: 'y' }, isDeclared: true, isUsed: false },
    ]);
  });
});
