import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { findNodeError } from '../expression/validation';
import { NO_DEFINITIONS } from './definition';
import { findDefinitionError } from './definitionErrors';

/** `f(x) := x**2` for `f(x) = x**2`. Null if `formula` is no equation that could define a name. */
export function convertToDefinition(formula: Expression): Expression | null {
  if (formula.kind !== 'relation' || formula.operators.join() !== '=') return null;
  const [head, value] = formula.children;
  if (!head || !value) return null;
  const definition: Expression = { kind: 'definition', children: [expandNotation(head), value] };
  const error = findNodeError(definition) ?? findDefinitionError(definition, NO_DEFINITIONS);
  return error ? null : definition;
}
