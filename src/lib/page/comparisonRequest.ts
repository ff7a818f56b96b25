import { omitDefinitions, type Definitions } from '../definitions/definition';
import { DefinitionError, expandDefinitions } from '../definitions/expandDefinitions';
import { parseStoredSource } from '../derivation/stepExpression';
import { serializeSymbols } from '../derivation/stepSymbols';
import type { AngleUnit } from '../document/document';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { expandSource } from '../operations/resolveTarget';
import type { ComparisonRequest, Line } from './line';

/**
 * After `x := 3`, the lines `2*x = 4` and `x = 5` are both false, which would make them equivalent.
 * So where the values leave an equation no unknown, the letters of both lines are its unknowns.
 */
function releaseUnknowns(
  previousSource: string,
  nextSource: string,
  definitions: Definitions,
): Definitions {
  if (definitions.length === 0) return definitions;
  const [previous, next] = [parseStoredSource(previousSource), parseStoredSource(nextSource)];
  if (!previous || !next || !isRelational(previous)) return definitions;
  if (listFreeSymbols(expandDefinitions(previous, definitions)).length > 0) return definitions;
  const nextNames = listFreeSymbols(next);
  return omitDefinitions(
    definitions,
    listFreeSymbols(previous).filter((name) => nextNames.includes(name)),
  );
}

/**
 * The request holds the values of defined names, so changing one checks its lines again. It leaves
 * out the symbols that neither formula mentions, so declaring one checks nothing again. Null if
 * the definitions of `line` cannot be applied.
 */
export function createComparisonRequest(
  writtenPrevious: string,
  writtenNext: string,
  writtenConditions: readonly string[],
  line: Pick<Line, 'symbols' | 'definitions'>,
  angleUnit: AngleUnit,
  comparesRows = false,
): ComparisonRequest | null {
  try {
    const definitions = releaseUnknowns(writtenPrevious, writtenNext, line.definitions);
    const previousSource = expandSource(writtenPrevious, definitions);
    const nextSource = expandSource(writtenNext, definitions);
    const conditions = writtenConditions.map((condition) => expandSource(condition, definitions));
    const sources = [previousSource, nextSource, ...conditions].join('\n');
    const symbols = line.symbols.filter(({ name }) => sources.includes(name));
    const key = `${sources}\n${angleUnit}${symbols.length > 0 ? serializeSymbols(symbols) : ''}`;
    const request = { key, previousSource, nextSource, conditions, symbols, angleUnit };
    return comparesRows ? { ...request, key: `${key}\nrows`, comparesRows } : request;
  } catch (error) {
    if (error instanceof DefinitionError) return null;
    throw error;
  }
}
