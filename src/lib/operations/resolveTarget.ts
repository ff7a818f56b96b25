import {
  NO_DEFINITIONS,
  omitDefinitions,
  readDefinition,
  type Definitions,
} from '../definitions/definition';
import { expandDefinitions } from '../definitions/expandDefinitions';
import { findSharedPath } from '../definitions/writtenForm';
import { parseStoredSource } from '../derivation/stepExpression';
import { splitPath } from '../expression/path';
import { printSource } from '../expression/printSource';
import type { OperationTarget } from './operation';

/** An operation on a definition works on its value, in which the parameters are variables. */
export function selectDefinedValue(target: OperationTarget): OperationTarget {
  const { root, selection, definitions = NO_DEFINITIONS } = target;
  if (root.kind !== 'definition') return target;
  const [sideIndex, ...indexes] = splitPath(selection?.path ?? '');
  return {
    ...target,
    root: root.children[1],
    selection: sideIndex === 1 ? { ...selection, path: indexes.join('.') } : null,
    definitions: omitDefinitions(definitions, readDefinition(root)?.parameters ?? []),
  };
}

/** Throws like `expandDefinitions`. An unreadable `source` stays as it is. */
export function expandSource(source: string, definitions: Definitions): string {
  if (definitions.length === 0 && !source.includes(':=')) return source;
  const formula = parseStoredSource(source);
  return formula ? printSource(expandDefinitions(formula, definitions)) : source;
}

/**
 * The target that operations, worked steps and plots receive: `written` with the value of each
 * defined name in its place. A selection inside a defined call grows to that call.
 * Throws like `expandDefinitions`.
 */
export function resolveTarget(written: OperationTarget): OperationTarget {
  const target = selectDefinedValue(written);
  const { selection, definitions = NO_DEFINITIONS } = target;
  if (target === written && definitions.length === 0) return written;
  const root = expandDefinitions(target.root, definitions);
  const path = findSharedPath(target.root, root, selection?.path ?? '');
  return {
    ...target,
    root,
    selection: selection && (path === selection.path ? selection : { path }),
    conditions: target.conditions.map((condition) => expandSource(condition, definitions)),
    written,
  };
}
