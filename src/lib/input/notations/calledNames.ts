import { isConstantName, isGreekLetterName, isUndefinedFunctionName } from '../../expression/names';
import { findFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { isOperandEnd } from '../tokens/tokenKinds';
import { skipAtom } from './lookahead';

/** `N(t)` and `N(1 - p)` mean a count, while `N(pi)` and `N(x/3, 5)` are SymPy's numeric value. */
function isAtCountName(parser: InputParser): boolean {
  if (parser.peek().text !== 'N') return false;
  let hasVariable = false;
  for (let offset = 1, end = skipAtom(parser, 1); offset < end; offset++) {
    if (parser.isAt(',', offset)) return false;
    const { kind, text } = parser.peek(offset);
    hasVariable ||=
      kind === 'name' && !isConstantName(text) && (text === 'N' || !findFunction(text));
  }
  return hasVariable;
}

/** The function that the name at the cursor calls. `γ(x - v*t)` is a product, unlike `Γ(x)`. */
export function findCalledFunction(parser: InputParser): string | undefined {
  const token = parser.peek();
  const isGreekCharacter = isGreekLetterName(token.text) && !/[a-z]/i.test(parser.getText(token));
  if (isGreekCharacter && token.text !== 'Gamma' && token.text !== 'zeta') return undefined;
  return isConstantName(token.text) || isAtCountName(parser) ? undefined : findFunction(token.text);
}

function isUndefinedFunction(parser: InputParser, name: string): boolean {
  // A name that has a derivative is a function in `y(0)`, and a factor in `y(y + 1)`.
  if (parser.differentiatedNames.has(name) && parser.isAt(')', 3)) return true;
  const hasOneLetter = parser.peek(2).kind === 'name' && parser.isAt(')', 3);
  const isDefinition = parser.isAt('=', 4) && !isOperandEnd(parser.peek(-1));
  if ((parser.context.isLatex || isDefinition) && hasOneLetter && !isConstantName(name))
    return true;
  const isKnownQuantity =
    name.length > 1 && parser.context.knownNames.has(name) && !/^[fgh][\d_]/.test(name);
  return isUndefinedFunctionName(name) && !isKnownQuantity;
}

/** Whether the name at the cursor, which a `(` follows, is called instead of multiplied. */
export function isCalledName(parser: InputParser): boolean {
  return (
    findCalledFunction(parser) !== undefined || isUndefinedFunction(parser, parser.peek().text)
  );
}
