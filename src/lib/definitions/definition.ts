import type { Expression } from '../expression/expression';
import { listNodes } from '../expression/path';
import { printSource } from '../expression/printSource';
import { hasPlaceholder, listFreeSymbols } from '../expression/symbols';

/** What a line with `:=` defines. Values and functions share one namespace. */
export interface Definition {
  readonly name: string;
  /** Empty for a value. */
  readonly parameters: readonly string[];
  /** As written. The names in it are looked up where the definition is used. */
  readonly value: Expression;
  /** Canonical source of the whole line. */
  readonly source: string;
}

/** The definitions in force, oldest first. No two have the same name, and none is circular. */
export type Definitions = readonly Definition[];

export const NO_DEFINITIONS: Definitions = [];

/** Null unless `formula` is a definition with no unfilled slot. */
export function readDefinition(formula: Expression): Definition | null {
  if (formula.kind !== 'definition' || hasPlaceholder(formula)) return null;
  const [head, value] = formula.children;
  if (head.kind !== 'symbol' && head.kind !== 'undefinedCall') return null;
  const parameters = head.kind === 'symbol' ? [] : head.children.flatMap(listFreeSymbols);
  return { name: head.name, parameters, value, source: printSource(formula) };
}

export function findDefinition(definitions: Definitions, name: string): Definition | undefined {
  return definitions.find((definition) => definition.name === name);
}

export function omitDefinitions(definitions: Definitions, names: readonly string[]): Definitions {
  const kept = definitions.filter(({ name }) => !names.includes(name));
  return kept.length === definitions.length ? definitions : kept;
}

/** `definition` replaces an earlier one of its name. */
export function addDefinition(definitions: Definitions, definition: Definition): Definitions {
  return [...omitDefinitions(definitions, [definition.name]), definition];
}

/** The free variables and the user's functions in `formula`, or in its value if it is a definition. */
function listReferences(formula: Expression): string[] {
  if (formula.kind === 'definition') {
    const [head, value] = formula.children;
    const parameters = head.kind === 'undefinedCall' ? listFreeSymbols(head) : [];
    return listReferences(value).filter((name) => !parameters.includes(name));
  }
  const functionNames = listNodes(formula).flatMap((node) =>
    node.kind === 'undefinedCall' || node.kind === 'primedCall' || node.kind === 'dependentVariable'
      ? [node.name]
      : [],
  );
  return [...listFreeSymbols(formula), ...functionNames];
}

export function listDefinitionReferences({ value, parameters }: Definition): string[] {
  return listReferences(value).filter((name) => !parameters.includes(name));
}

/** `names`, and every name that their definitions refer to, directly or through others. */
export function listReachableNames(names: readonly string[], definitions: Definitions): string[] {
  const reached = new Set(names);
  // A set's iterator also visits the entries that are added on the way.
  for (const name of reached) {
    const definition = findDefinition(definitions, name);
    if (definition) listDefinitionReferences(definition).forEach((other) => reached.add(other));
  }
  return [...reached];
}

/** The definitions that the value of `formula` depends on. */
export function listUsedDefinitions(formula: Expression, definitions: Definitions): Definitions {
  if (definitions.length === 0) return definitions;
  const names = listReachableNames(listReferences(formula), definitions);
  return definitions.filter(({ name }) => names.includes(name));
}
