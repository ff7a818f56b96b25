import type { SymbolDefinition } from '../derivation/model';
import { serializeSymbols } from '../derivation/stepSymbols';
import type { AngleUnit } from '../document/document';
import type { ComparisonRequest } from './line';

/** Leaves out the symbols that neither formula mentions, so that declaring one checks nothing again. */
export function createComparisonRequest(
  previousSource: string,
  nextSource: string,
  conditions: readonly string[],
  declaredSymbols: readonly SymbolDefinition[],
  angleUnit: AngleUnit,
): ComparisonRequest {
  const sources = [previousSource, nextSource, ...conditions].join('\n');
  const symbols = declaredSymbols.filter(({ name }) => sources.includes(name));
  const key = `${sources}\n${angleUnit}${symbols.length > 0 ? serializeSymbols(symbols) : ''}`;
  return { key, previousSource, nextSource, conditions, symbols, angleUnit };
}
