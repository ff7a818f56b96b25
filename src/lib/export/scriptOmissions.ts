import type { Expression } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';

/** The engine refuses larger powers too. */
const MAX_POWER_DIGIT_COUNT = 200_000;

/** The strings that the engine accepts too: a limit's direction, a decimal, and a named option. */
const INERT_STRING_PATTERN = /^(\+|-|\+-|\d*\.?\d+(e[+-]?\d+)?)$/;
const OPTION_KEYWORDS = ['domain', 'hint', 'method', 'ord', 'order'];
const OPTION_PATTERN = /^[A-Za-z0-9][\w-]*$/;

/** SymPy evaluates a string argument as Python, so `simplify("exit")` would be code. */
function hasEvaluatedString(node: Expression): boolean {
  if (node.kind === 'string') return !INERT_STRING_PATTERN.test(node.value);
  const [value] =
    node.kind === 'keyword' && OPTION_KEYWORDS.includes(node.name) ? node.children : [];
  if (value?.kind === 'string') return !OPTION_PATTERN.test(value.value);
  return getChildren(node).some(hasEvaluatedString);
}

/** The floating-point value of plain arithmetic, or NaN for anything else. */
function estimateValue(node: Expression): number {
  const values = getChildren(node).map(estimateValue);
  const [first = NaN, second = NaN] = values;
  switch (node.kind) {
    case 'number':
      return Number(node.text);
    case 'group':
      return first;
    case 'sum':
      return values.reduce(
        (total, value, index) => (node.signs[index] === '-' ? total - value : total + value),
        0,
      );
    case 'product':
      return values.reduce((total, value) => total * value, 1);
    case 'quotient':
      return first / second;
    case 'power':
      return first ** second;
    default:
      return NaN;
  }
}

function isOversizedPower(node: Expression): boolean {
  if (node.kind !== 'power') return false;
  const [base = NaN, exponent = NaN] = node.children.map(estimateValue);
  const magnitude = Math.min(Math.abs(base), Number.MAX_VALUE);
  return base !== 0 && Math.abs(exponent * Math.log10(magnitude)) > MAX_POWER_DIGIT_COUNT;
}

/**
 * Why `root` must stay out of a script, completing "Left out because …", or null. A placeholder has
 * no Python form, and `9**9**9` would not end. Any other failure is left for SymPy to report.
 */
export function findOmissionReason(root: Expression): string | null {
  if (hasPlaceholder(root)) return 'it has a blank to fill in';
  if (hasEvaluatedString(root)) return 'it has text that SymPy would run as code';
  return hasNode(root, isOversizedPower) ? 'it is too large to compute' : null;
}
