import { createDegrees, createNumber, createQuotient, createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isCallOf } from '../operations/nodes';
import { substituteExpression } from '../operations/substitution';
import type { Claim } from './claims';
import { isStatement } from './lineProtocol';

const TRIGONOMETRIC_NAMES = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'];
const ANGLE_CALL_NAMES = [...TRIGONOMETRIC_NAMES, ...TRIGONOMETRIC_NAMES.map((name) => `a${name}`)];
const ONE_DEGREE = expandNotation(createDegrees(createNumber(1)));

function hasAngle(line: Expression): boolean {
  return hasNode(
    line,
    (node) => isCallOf(node, ANGLE_CALL_NAMES) || (node.kind === 'constant' && node.name === 'pi'),
  );
}

/** Takes the numbers of `line` to be degrees, so that `x = 60` becomes `x/1° = 60`. */
function readInDegrees(line: Expression, other: Expression): Expression {
  if (!isStatement(line)) return expandNotation(createDegrees(line));
  return listFreeSymbols(other)
    .map(createSymbol)
    .reduce(
      (result: Expression, symbol) =>
        substituteExpression(result, symbol, createQuotient(symbol, ONE_DEGREE)),
      line,
    );
}

/** `claim`, and its reading in degrees if only one line shows that its numbers are angles. */
export function listDegreeClaims(claim: Claim): Claim[] {
  const [previous, next] = claim;
  if (hasAngle(previous) === hasAngle(next)) return [claim];
  if (hasAngle(next)) return [claim, [readInDegrees(previous, next), next]];
  const inDegrees: Claim = [previous, readInDegrees(next, previous)];
  const solvesForAngle =
    isStatement(previous) &&
    hasNode(
      previous,
      (node) => isCallOf(node, TRIGONOMETRIC_NAMES) && listFreeSymbols(node).length > 0,
    );
  return solvesForAngle ? [inDegrees, claim] : [claim, inDegrees];
}
