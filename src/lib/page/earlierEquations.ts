import { getStepExpression } from '../derivation/stepExpression';
import type { EarlierEquation } from '../operations/operation';
import { isEquation } from '../operations/statements';
import type { Page } from './page';

/** The equations of every line before `index`, nearest first. A system gives each of its own. */
export function listEarlierEquations(page: Page, index: number): EarlierEquation[] {
  const { origin } = page.getLine(index);
  const lines = Array.from({ length: index }, (_, lineIndex) => page.getLine(lineIndex));
  return lines.reverse().flatMap((line) => {
    const formula = getStepExpression(line.step);
    const parts = formula?.kind === 'system' ? formula.children : formula ? [formula] : [];
    return parts.filter(isEquation).map((equation) => ({
      equation,
      conditions: [...line.conditions, ...line.unconfirmedConditions],
      isPremise: line.index === origin?.index && parts.length > 1,
    }));
  });
}
