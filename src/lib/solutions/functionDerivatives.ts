import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { mapChildren } from '../expression/path';

/** The derivative of each function at `u`, as canonical source. */
const DERIVATIVE_SOURCES = new Map([
  ['sin', 'cos(u)'],
  ['cos', '-sin(u)'],
  ['tan', 'sec(u)**2'],
  ['cot', '-csc(u)**2'],
  ['sec', 'sec(u)*tan(u)'],
  ['csc', '-csc(u)*cot(u)'],
  ['asin', '1/sqrt(1 - u**2)'],
  ['acos', '-1/sqrt(1 - u**2)'],
  ['atan', '1/(1 + u**2)'],
  ['acot', '-1/(1 + u**2)'],
  ['sinh', 'cosh(u)'],
  ['cosh', 'sinh(u)'],
  ['tanh', 'sech(u)**2'],
  ['asinh', '1/sqrt(u**2 + 1)'],
  ['atanh', '1/(1 - u**2)'],
  ['Abs', 'u/Abs(u)'],
  ['exp', 'exp(u)'],
  ['log', '1/u'],
  ['sqrt', '1/(2*sqrt(u))'],
  ['cbrt', '1/(3*cbrt(u)**2)'],
]);

/** The derivative of the function `name` at `argument`, or null if the table has none. */
export function getFunctionDerivative(name: string, argument: Expression): Expression | null {
  const source = DERIVATIVE_SOURCES.get(name);
  const fillTemplate = (node: Expression): Expression =>
    node.kind === 'symbol' ? argument : mapChildren(node, fillTemplate);
  return source === undefined ? null : fillTemplate(parseSource(source));
}
