import { listBinderNames } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { findParent, hasNode, type Path } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { OPEN_BINDER_NAMES } from './notations/sum';

/** The empty string for any node but a call. */
function getCallName(node: Expression): string {
  return node.kind === 'call' ? node.name : '';
}

/** The term of a sum that is written directly after the node at `path`, with no bracket between. */
function findNextTerm(root: Expression, path: Path): Expression | undefined {
  const position = findParent(root, path);
  if (!position) return undefined;
  const { parent, parentPath, index } = position;
  if (parent.kind === 'sum') return parent.children[index + 1];
  const isLastFactor = parent.kind === 'product' && index === parent.children.length - 1;
  const isBody = index === 0 && [...OPEN_BINDER_NAMES, 'Derivative'].includes(getCallName(parent));
  return isLastFactor || isBody ? findNextTerm(root, parentPath) : undefined;
}

/** Whether the next term would paste back as part of the body of `call`, which is at `path`. */
export function capturesNextTerm(root: Expression, path: Path, call: Expression): boolean {
  const term = OPEN_BINDER_NAMES.includes(getCallName(call)) && findNextTerm(root, path);
  if (!term) return false;
  // A sum, limit or integral declares its variable before using it, and so ends the body.
  const isUsedBy = (node: Expression, name: string): boolean =>
    listBinderNames(node).includes(name) &&
    ![...OPEN_BINDER_NAMES, 'Integral'].includes(getCallName(node));
  return listBinderNames(call).some(
    (name) => listFreeSymbols(term).includes(name) || hasNode(term, (node) => isUsedBy(node, name)),
  );
}
