import { isBindableConstantName, listBinderNames } from './binders';
import type { CompoundNode, Expression, LeafNode } from './expression';
import { isSourceKeyword, isUndefinedFunctionName } from './names';
import type { TextSpan } from './parseError';
import { getChildPath, type Path } from './path';
import { needsBrackets } from './precedence';
import { getPunctuation } from './punctuation';

const SHADOWED_CONSTANTS = { e: 'exp(1)', i: 'sqrt(-1)' };

function printLeaf(node: LeafNode, boundNames: readonly string[]): string {
  switch (node.kind) {
    case 'number':
      return node.text;
    case 'string':
      return `"${node.value}"`;
    case 'placeholder':
      return '□';
    case 'symbol':
      return isSourceKeyword(node.name) && !boundNames.includes(node.name)
        ? `Symbol("${node.name}")`
        : node.name;
    case 'constant':
      return isBindableConstantName(node.name) && boundNames.includes(node.name)
        ? SHADOWED_CONSTANTS[node.name]
        : node.name;
  }
}

function printHead(node: CompoundNode): string {
  switch (node.kind) {
    case 'call':
    case 'keyword':
      return node.name;
    case 'undefinedCall':
      return isUndefinedFunctionName(node.name) ? node.name : `Function("${node.name}")`;
    case 'matrix':
      return 'Matrix';
    case 'array':
      return 'Array';
    default:
      return '';
  }
}

function printTree(root: Expression, spans: Map<Path, TextSpan> | null): string {
  let source = '';

  function appendChildren(node: CompoundNode, path: Path, boundNames: readonly string[]): void {
    const declaredNames = listBinderNames(node).filter(isBindableConstantName);
    const innerNames = declaredNames.length > 0 ? [...boundNames, ...declaredNames] : boundNames;
    const { opening, getSeparator, closing } = getPunctuation(node);
    source += printHead(node) + opening;
    node.children.forEach((child, index) => {
      const isBracketed = needsBrackets(node, index);
      if (index > 0) source += getSeparator(index);
      if (isBracketed) source += '(';
      appendNode(child, spans ? getChildPath(path, index) : '', innerNames);
      if (isBracketed) source += ')';
    });
    source += closing;
  }

  function appendNode(node: Expression, path: Path, boundNames: readonly string[]): void {
    const start = source.length;
    if ('children' in node) appendChildren(node, path, boundNames);
    else source += printLeaf(node, boundNames);
    spans?.set(path, { start, end: source.length });
  }

  appendNode(root, '', []);
  return source;
}

/**
 * Canonical source, which `parseSource` reads back as the same tree. The one exception is the
 * constant `i` or `e` inside a binder of that name, which reads back as `sqrt(-1)` or `exp(1)`.
 */
export function printSource(node: Expression): string {
  return printTree(node, null);
}

/** Canonical source, with the span of every node. A span excludes the node's required brackets. */
export function printSourceWithSpans(node: Expression): {
  source: string;
  spans: Map<Path, TextSpan>;
} {
  const spans = new Map<Path, TextSpan>();
  return { source: printTree(node, spans), spans };
}
