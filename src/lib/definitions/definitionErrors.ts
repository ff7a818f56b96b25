import type { Expression } from '../expression/expression';
import {
  addDefinition,
  listDefinitionReferences,
  listReachableNames,
  readDefinition,
  type Definition,
  type Definitions,
} from './definition';
import { DefinitionError, tryExpansion } from './expandDefinitions';

/** Why `definition` would be circular beside `definitions`, in the user's words, or null. */
function findCycleError(definition: Definition, definitions: Definitions): string | null {
  const { name } = definition;
  const link = listDefinitionReferences(definition).find((other) =>
    listReachableNames([other], definitions).includes(name),
  );
  if (link === undefined) return null;
  return link === name
    ? `This definition is circular: ${name} is defined with itself`
    : `This definition is circular: ${name} needs ${link}, which is defined with ${name}`;
}

/** Why `definitions` cannot be applied to `formula`, or why it cannot join them. Null if it can. */
export function findDefinitionError(formula: Expression, definitions: Definitions): string | null {
  const definition = readDefinition(formula);
  const cycleError = definition && findCycleError(definition, definitions);
  if (cycleError) return cycleError;
  const result =
    definition && formula.kind === 'definition'
      ? tryExpansion(formula.children[0], addDefinition(definitions, definition))
      : tryExpansion(formula, definitions);
  return result instanceof DefinitionError ? result.message : null;
}
