import { findMatrixShape, type DeclaredSymbol } from '../expression/matrixShape';
import type { Definitions } from './definition';

/** `symbols`, with what typed text must know of each defined name in place of a symbol of that name. */
export function declareDefinedNames(
  symbols: readonly DeclaredSymbol[],
  definitions: Definitions,
): readonly DeclaredSymbol[] {
  return definitions.reduce((declared, { name, parameters, value }) => {
    const shape = parameters.length === 0 ? findMatrixShape(value, declared) : null;
    const [rows, cols] = shape ?? [null, null];
    const kind = parameters.length > 0 ? 'function' : shape ? 'matrix' : 'value';
    return [...declared.filter((symbol) => symbol.name !== name), { name, kind, rows, cols }];
  }, symbols);
}
