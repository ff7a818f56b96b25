import { isConstantName, isGreekLetterName, isUndefinedFunctionName } from '../../expression/names';
import type { Token } from '../../expression/tokens';
import { findFunction } from '../functionNames';
import type { InputParser } from '../inputParser';

/** The function that the name before `(` calls. `γ(x - v*t)` is a product, unlike `Γ(x)`. */
export function findCalledFunction(parser: InputParser, token: Token): string | undefined {
  const isGreekCharacter = isGreekLetterName(token.text) && !/[a-z]/i.test(parser.getText(token));
  if (isGreekCharacter && token.text !== 'Gamma' && token.text !== 'zeta') return undefined;
  return isConstantName(token.text) ? undefined : findFunction(token.text);
}

function isUndefinedFunction(parser: InputParser, name: string): boolean {
  // A name that has a derivative is a function in `y(0)`, and a factor in `y(y + 1)`.
  if (parser.differentiatedNames.has(name) && parser.isAt(')', 3)) return true;
  const hasOneLetter = parser.peek(2).kind === 'name' && parser.isAt(')', 3);
  if (parser.context.isLatex && hasOneLetter && !isConstantName(name)) return true;
  const isKnownQuantity =
    name.length > 1 && parser.context.knownNames.has(name) && !/^[fgh][\d_]/.test(name);
  return isUndefinedFunctionName(name) && !isKnownQuantity;
}

/** Whether the name at the cursor, which a `(` follows, is called instead of multiplied. */
export function isCalledName(parser: InputParser): boolean {
  const token = parser.peek();
  return findCalledFunction(parser, token) !== undefined || isUndefinedFunction(parser, token.text);
}
