import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { addDegreeSigns, hasPi, isAngle, markAngleNumbers } from '../operations/angles';
import type { Claim } from './claims';
import { isStatement } from './lineProtocol';

/**
 * In a session in degrees, a student's `x = 60` means 60°. Returns that reading of `claim`, if it
 * has one, and then `claim` itself. `angleNames` are the symbols that stand for angles.
 */
export function listDegreeClaims(claim: Claim, angleNames: readonly string[]): Claim[] {
  const [previous, next] = claim;
  if (!isStatement(previous)) {
    const mayBeAngle = (isAngle(previous) || hasPi(previous)) && !hasPi(next);
    return mayBeAngle ? [claim, [previous, expandNotation(addDegreeSigns(next))]] : [claim];
  }
  const markLine = (line: Expression): Expression =>
    expandNotation(markAngleNumbers(line, angleNames));
  const marked: Claim = [markLine(previous), markLine(next)];
  return marked.some((line, index) => line !== claim[index]) ? [marked, claim] : [claim];
}
