import { isBindableConstantName, listBinderNames } from './binders';
import type { CompoundNode, Expression, LeafNode } from './expression';
import { isSourceKeyword, isUndefinedFunctionName } from './names';
import type { TextSpan } from './parseError';
import { getChildPath, type Path } from './path';
import { needsBrackets } from './precedence';
import { getPunctuation, printMark } from './punctuation';

const SHADOWED_CONSTANTS = { e: 'exp(1)', i: 'sqrt(-1)' };

function printLeaf(node: LeafNode, boundNames: readonly string[]): string {
  switch (node.kind) {
    case 'number':
    case 'typedSign':
      return node.text;
    case 'mixedNumber':
      return `${node.whole} ${node.numerator}/${node.denominator}`;
    case 'repeatingDecimal':
      return `${node.prefix}[${node.period}]`;
    case 'approximation':
      return `Approx("${node.text}", ${node.digitCount})`;
    case 'dependentVariable':
      return `${node.name}${printMark(node.mark)}⟨${node.variables.join(', ')}⟩`;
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

function printFunctionName(name: string): string {
  return isUndefinedFunctionName(name) ? name : `Function("${name}")`;
}

function isSingleToken(node: Expression): boolean {
  return node.kind === 'number' || (node.kind === 'symbol' && node.name.length === 1);
}

function printHead(node: CompoundNode): string {
  switch (node.kind) {
    case 'call':
    case 'keyword':
      return node.name;
    case 'undefinedCall':
      return printFunctionName(node.name);
    case 'primedCall': {
      // Typed `y'(0)` is a call, while `y'(x + 1)` is a product.
      const isCallWhenTyped = node.name.length === 1 && isSingleToken(node.children[0]);
      return (isCallWhenTyped ? node.name : printFunctionName(node.name)) + printMark(node.mark);
    }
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

  let depth = 0;
  // In a deeper system, a comma would separate arguments or bind looser than `or`.
  const commaSystemDepth = root.kind === 'disjunction' ? 1 : 0;

  function appendChildren(node: CompoundNode, path: Path, boundNames: readonly string[]): void {
    const declaredNames = listBinderNames(node).filter(isBindableConstantName);
    const innerNames = declaredNames.length > 0 ? [...boundNames, ...declaredNames] : boundNames;
    const { opening, getSeparator, closing } = getPunctuation(node);
    const isJoinedByAnd = node.kind === 'system' && depth > commaSystemDepth;
    source += printHead(node) + opening;
    depth++;
    node.children.forEach((child, index) => {
      const isBracketed = needsBrackets(node, index);
      if (index > 0) source += isJoinedByAnd ? ' and ' : getSeparator(index);
      if (isBracketed) source += '(';
      appendNode(child, spans ? getChildPath(path, index) : '', innerNames);
      if (isBracketed) source += ')';
    });
    depth--;
    const hasBar = node.kind === 'matrix' && node.barIndex !== undefined;
    source += hasBar ? `]], bar=${node.barIndex})` : closing;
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
