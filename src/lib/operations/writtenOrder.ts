import type { SymbolDefinition } from '../derivation/model';
import { createSumOfTerms, getFactors, getSignedTerms } from '../edits/operands';
import { createProduct } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren, hasNode, listNodes, mapChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { getOrderFreeKey } from './reordering';
import { isNoncommutative } from './valueType';

function isNumber(node: Expression): boolean {
  return !hasNode(
    expandNotation(node),
    ({ kind }) => kind === 'symbol' || kind === 'undefinedCall',
  );
}

/** The same for like terms, such as `2*x*y` and `y*x/3`. */
function getLikeTermKey(term: Expression): string {
  const listKeys = (part: Expression): string[] =>
    getFactors(part)
      .filter((factor) => !isNumber(factor))
      .map(getOrderFreeKey)
      .sort();
  const [numerator, denominator] = term.kind === 'quotient' ? term.children : [term];
  return `${listKeys(numerator).join()}/${denominator ? listKeys(denominator).join() : ''}`;
}

function getSymbolsKey(term: Expression): string {
  return listFreeSymbols(term).sort().join();
}

/** The index of the written term that `term` came from, or -1. */
function findOrigin(term: Expression, writtenTerms: readonly Expression[]): number {
  const index = writtenTerms.map(getLikeTermKey).indexOf(getLikeTermKey(term));
  return index >= 0 ? index : writtenTerms.map(getSymbolsKey).indexOf(getSymbolsKey(term));
}

function sortByRank<Item>(items: readonly Item[], ranks: readonly number[]): Item[] {
  return items
    .map((item, index) => ({ item, rank: ranks[index] ?? 0 }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Puts the terms and factors of `result`, which SymPy has sorted, in the order of `written`. */
export function followWrittenOrder(
  result: Expression,
  written: Expression,
  symbols: readonly SymbolDefinition[],
): Expression {
  const writtenNodes = listNodes(written);
  /** Sorts `items` by the first written node of `kind` that has an origin for each of `parts`. */
  function sortLikeWritten<Item>(
    kind: 'sum' | 'product',
    items: readonly Item[],
    parts: readonly Expression[],
  ): readonly Item[] {
    const origins = writtenNodes
      .filter((node) => node.kind === kind)
      .map((node) => parts.map((part) => findOrigin(part, getChildren(node))))
      .find((indexes) => !indexes.includes(-1));
    return origins ? sortByRank(items, origins) : items;
  }

  function visitNode(original: Expression): Expression {
    const node = mapChildren(original, visitNode);
    if (node.kind === 'sum') {
      return createSumOfTerms(sortLikeWritten('sum', getSignedTerms(node), node.children));
    }
    if (node.kind !== 'product' || isNoncommutative(node, symbols)) return node;
    const numbers = node.children.filter(isNumber);
    const factors = node.children.filter((factor) => !isNumber(factor));
    return createProduct([...numbers, ...sortLikeWritten('product', factors, factors)]);
  }
  return visitNode(result);
}
