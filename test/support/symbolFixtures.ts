import type { Assumption, SymbolDefinition } from '../../src/lib/derivation/model';

export function createScalar(name: string, ...assumptions: Assumption[]): SymbolDefinition {
  return {
    name,
    kind: 'scalar',
    assumptions: ['commutative', ...assumptions],
    rows: null,
    cols: null,
  };
}

export function createMatrixSymbol(name: string, rows: number, cols: number): SymbolDefinition {
  return { name, kind: 'matrix', assumptions: [], rows, cols };
}
