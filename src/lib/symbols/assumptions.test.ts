import { findContradiction, listImpliedAssumptions, toggleAssumption } from './assumptions';

describe('listImpliedAssumptions', () => {
  it('follows implications transitively', () => {
    expect(listImpliedAssumptions(['integer', 'commutative'])).toEqual([
      'real',
      'complex',
      'rational',
      'finite',
    ]);
  });

  it('treats nonzero as real, as SymPy does', () => {
    expect(listImpliedAssumptions(['nonzero'])).toContain('real');
  });
});

describe('findContradiction', () => {
  it('refuses positive with negative', () => {
    expect(findContradiction(['positive', 'negative', 'commutative'])).toBe(
      'A symbol can’t be both positive and negative',
    );
  });

  it('names the assumption that contradicts a noncommutative symbol', () => {
    expect(findContradiction(['real'])).toBe(
      'Every real number is commutative: turn off real first',
    );
  });

  it('accepts a noncommutative symbol with no other assumption', () => {
    expect(findContradiction([])).toBeNull();
  });
});

describe('toggleAssumption', () => {
  it('adds an absent assumption', () => {
    expect(toggleAssumption(['commutative'], 'real')).toEqual(['real', 'commutative']);
  });

  it('removes a present assumption', () => {
    expect(toggleAssumption(['real', 'commutative'], 'real')).toEqual(['commutative']);
  });
});
