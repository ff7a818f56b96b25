import { DefinitionError } from '../definitions/expandDefinitions';
import { serializeSymbols } from '../derivation/stepSymbols';
import type { AngleUnit } from '../document/document';
import { expandSource } from '../operations/resolveTarget';
import type { ComparisonRequest, Line } from './line';

/**
 * The request holds the values of defined names, so changing one checks its lines again. It leaves
 * out the symbols that neither formula mentions, so declaring one checks nothing again. Null if
 * `definitions` cannot be applied.
 */
export function createComparisonRequest(
  writtenPrevious: string,
  writtenNext: string,
  writtenConditions: readonly string[],
  { symbols: declaredSymbols, definitions }: Pick<Line, 'symbols' | 'definitions'>,
  angleUnit: AngleUnit,
): ComparisonRequest | null {
  try {
    const previousSource = expandSource(writtenPrevious, definitions);
    const nextSource = expandSource(writtenNext, definitions);
    const conditions = writtenConditions.map((condition) => expandSource(condition, definitions));
    const sources = [previousSource, nextSource, ...conditions].join('\n');
    const symbols = declaredSymbols.filter(({ name }) => sources.includes(name));
    const key = `${sources}\n${angleUnit}${symbols.length > 0 ? serializeSymbols(symbols) : ''}`;
    return { key, previousSource, nextSource, conditions, symbols, angleUnit };
  } catch (error) {
    if (error instanceof DefinitionError) return null;
    throw error;
  }
}
