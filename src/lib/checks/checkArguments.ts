import type { SymbolDefinition } from '../derivation/model';
import { parseStoredSource } from '../derivation/stepExpression';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasPlaceholder } from '../expression/symbols';
import { listAngleNames } from '../operations/angles';
import { hasCallOf } from '../operations/nodes';
import { writeRealRoots } from '../operations/rootReadings';
import type { CheckArguments, Decimal, Reading, Statement } from './checkProtocol';
import { listClaims, type Claim } from './claims';
import type { Proviso } from './comparison';
import { listNewDecimals, nameDecimals } from './decimals';
import { listDegreeClaims } from './degreeClaims';
import { createStatement, createValues, isStatement } from './lineProtocol';
import { isNewWork } from './newWork';
import { HOLE_NAME, listParts } from './parts';
import { hasTooManyAlternatives } from './setNotation';

const COMPLEX_FUNCTION_NAMES = ['re', 'im', 'arg', 'conjugate'];

interface CheckOptions {
  readonly symbols?: readonly SymbolDefinition[];
  readonly angleUnit?: 'radians' | 'degrees';
  readonly comparesRows?: boolean;
}

/** Returns null if a line is incomplete, or if `next` makes something new. */
export function createCheckArguments(
  previous: Expression,
  next: Expression,
  conditions: readonly string[],
  { symbols = [], angleUnit = 'radians', comparesRows = false }: CheckOptions = {},
): CheckArguments | null {
  if (hasPlaceholder(previous) || hasPlaceholder(next)) return null;
  if ([previous, next].some(hasTooManyAlternatives)) return null;
  if (isNewWork(previous, next)) return null;
  const usesDegrees = angleUnit === 'degrees';
  const angleNames = usesDegrees ? [previous, next].flatMap(listAngleNames) : [];
  const decimals = listNewDecimals(previous, next);
  const readings = listClaims(previous, next)
    .flatMap((claim) => (usesDegrees ? listDegreeClaims(claim, angleNames) : [claim]))
    .flatMap((claim) => listRootReadings(claim, symbols, decimals));
  const [firstReading] = readings;
  if (!firstReading) return null;
  return {
    readings,
    decimals,
    parts: listParts(previous, next, firstReading.kind),
    holeName: HOLE_NAME,
    conditions: createConditionStatements(conditions),
    hasComplexVariables: [previous, next].some((line) => hasCallOf(line, COMPLEX_FUNCTION_NAMES)),
    usesDegrees,
    comparesRows,
  };
}

/** `x**(1/3)` is the real root, as at school, unless only the principal root makes a line right. */
function listRootReadings(
  claim: Claim,
  symbols: readonly SymbolDefinition[],
  decimals: readonly Decimal[],
): Reading[] {
  const real: Claim = [writeRealRoots(claim[0], symbols), writeRealRoots(claim[1], symbols)];
  const isAmbiguous = real.some((line, index) => line !== claim[index]);
  return [
    createReading(real, decimals, null),
    isAmbiguous ? createReading(claim, decimals, { kind: 'principalRoots' }) : null,
  ].filter((reading) => reading !== null);
}

/** Returns null for a statement that is not made of comparisons. */
function createReading(
  [previousLine, writtenLine]: Claim,
  decimals: readonly Decimal[],
  proviso: Proviso | null,
): Reading | null {
  const nextLine = nameDecimals(writtenLine, decimals);
  if (!isStatement(previousLine)) {
    return {
      kind: 'values',
      previous: createValues(previousLine),
      next: createValues(nextLine),
      proviso,
    };
  }
  const [previous, next] = [createStatement(previousLine), createStatement(nextLine)];
  return previous && next && { kind: 'statements', previous, next, proviso };
}

/** The statements of the `conditions` that consist of comparisons. */
function createConditionStatements(conditions: readonly string[]): Statement[] {
  return conditions
    .map(parseStoredSource)
    .map((condition) => condition && createStatement(expandNotation(condition)))
    .filter((statement) => statement !== null);
}
