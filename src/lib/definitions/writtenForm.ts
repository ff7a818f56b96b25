import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, mapChildren, splitPath, type Path } from '../expression/path';
import type { Definitions } from './definition';
import { DefinitionError, findWrittenNode, tryExpansion } from './expandDefinitions';

function restoreNode(node: Expression): Expression {
  return findWrittenNode(node) ?? mapChildren(node, restoreNode);
}

/**
 * Gives each value that `expandDefinitions` put in, and that an operation left untouched, its name
 * back. Returns `result` itself if the names would mean something else where they now stand.
 */
export function restoreNames(result: Expression, definitions: Definitions): Expression {
  const restored = restoreNode(result);
  const expanded = tryExpansion(restored, definitions);
  const isSame = !(expanded instanceof DefinitionError) && areExpressionsEqual(expanded, result);
  return isSame ? restored : result;
}

/** The longest prefix of `path` that addresses the same part in a formula and in its expansion. */
export function findSharedPath(written: Expression, expanded: Expression, path: Path): Path {
  let [writtenNode, expandedNode, sharedPath] = [written, expanded, ''];
  for (const index of splitPath(path)) {
    const isAlike = writtenNode.kind === expandedNode.kind && !findWrittenNode(expandedNode);
    const writtenChild = getChildren(writtenNode)[index];
    const expandedChild = getChildren(expandedNode)[index];
    if (!isAlike || !writtenChild || !expandedChild) break;
    [writtenNode, expandedNode] = [writtenChild, expandedChild];
    sharedPath = getChildPath(sharedPath, index);
  }
  return sharedPath;
}
