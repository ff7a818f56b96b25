import { isBindableConstantName, listBinderVariables } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { findFunction, splitName } from '../expression/names';
import { findParent, listNodes, type Path } from '../expression/path';
import { getBoundNamesAt, listSymbolNames } from '../expression/symbols';
import { isSyntaxWord } from '../expression/vocabulary';
import { GREEK_LETTERS } from './greekLetters';
import { createFunctionName, createIdentifier, withLatexCommand, type MathmlNode } from './mathml';
import { createName } from './notations/name';

/** A stem, then digits or one subscript. */
const SIMPLE_NAME_PATTERN = /^([A-Za-z]+)(?:\d*|_([A-Za-z]+|[1-9]\d*|0))$/;
/** An accent on one letter pastes back as that name. A prime and ⁻¹ paste back as operations. */
const ACCENT_PATTERN = /^([^_\d]+)_(?:hat|bar|tilde|vec|bold)(?=_|$)/;

/** The facts about a whole formula that decide how one of its names is written. */
export interface NameContext {
  readonly root: Expression;
  readonly symbolNames: ReadonlySet<string>;
  /** Which of `e` and `i` the formula shows as constants. */
  readonly constantNames: ReadonlySet<string>;
  /** Names of the symbols that have an index: the `a` of `a[n]`. */
  readonly indexedNames: ReadonlySet<string>;
  readonly hasDifferentials: boolean;
}

export function createNameContext(root: Expression): NameContext {
  const nodes = listNodes(root);
  const callNames = new Set(nodes.flatMap((node) => (node.kind === 'call' ? node.name : [])));
  const constantNames = nodes.flatMap((node) => (node.kind === 'constant' ? node.name : []));
  const indexedNodes = nodes.flatMap((node) => (node.kind === 'index' && node.children[0]) || []);
  return {
    root,
    symbolNames: new Set(listSymbolNames(root)),
    constantNames: new Set([...constantNames, ...(callNames.has('exp') ? ['e'] : [])]),
    indexedNames: new Set(
      indexedNodes.flatMap((node) => (node.kind === 'symbol' ? node.name : [])),
    ),
    hasDifferentials: callNames.has('Integral') || callNames.has('Derivative'),
  };
}

/** Whether the name's usual spelling pastes back as something else, wherever it stands. */
function isAmbiguousName(accentedName: string, { symbolNames }: NameContext): boolean {
  const name = accentedName.replace(ACCENT_PATTERN, '$1');
  const parts = splitName(name);
  if (parts.modifiers.length > 0) return true;
  // Greek indexes paste back one by one: R_μν.
  const hasGreekIndexes =
    parts.subscripts.length > 1 && parts.subscripts.every((part) => GREEK_LETTERS.has(part));
  if (hasGreekIndexes) return isSyntaxWord(parts.stem);
  const [, stem, subscript] = SIMPLE_NAME_PATTERN.exec(name) ?? [];
  if (!stem || isSyntaxWord(stem) || (subscript && isSyntaxWord(subscript))) return true;
  // `x2` and `x_2` are both typeset as x₂.
  const [, digits] = /^[A-Za-z]+_?(\d+)$/.exec(name) ?? [];
  if (digits === undefined) return false;
  return (
    /^0\d/.test(digits) || (symbolNames.has(stem + digits) && symbolNames.has(`${stem}_${digits}`))
  );
}

/** Whether the sign that binds `name` is written before, and so covers, the node at `path`. */
function isVisiblyBound(name: string, root: Expression, path: Path): boolean {
  const position = findParent(root, path);
  if (!position) return false;
  // The last range of a call is written first, outside the others.
  const isBound = listBinderVariables(position.parent).some(
    ({ node, argumentIndex }) =>
      node.kind === 'symbol' &&
      node.name === name &&
      (argumentIndex === 0 || position.index <= argumentIndex),
  );
  return isBound || isVisiblyBound(name, root, position.parentPath);
}

/** The factor after the node at `path`, or after the power of which it is the base. */
function findNextFactor(root: Expression, path: Path): Expression | undefined {
  const position = findParent(root, path);
  if (!position) return undefined;
  const { parent, parentPath, index } = position;
  if (parent.kind === 'power' && index === 0) return findNextFactor(root, parentPath);
  return parent.kind === 'product' ? parent.children[index + 1] : undefined;
}

/** Whether the symbol and the factor after it read as one: dπ, Δx², N(π + 1). */
function combinesWithNextFactor(name: string, root: Expression, path: Path): boolean {
  const nextFactor = findNextFactor(root, path);
  // Before a symbol, the product has a dot or needs none.
  return ['d', 'Delta', 'N'].includes(name) && !!nextFactor && nextFactor.kind !== 'symbol';
}

/** Whether the node at `path` is an exponent, or a range's order or limit. */
function isSuperscript(root: Expression, path: Path): boolean {
  const position = findParent(root, path);
  if (position?.parent.kind === 'group') return isSuperscript(root, position.parentPath);
  return (
    position !== null && ['power', 'tuple'].includes(position.parent.kind) && position.index > 0
  );
}

/** Whether the name `x_k` would paste back as the entry `x[k]`. */
function readsAsEntry(name: string, path: Path, { root, indexedNames }: NameContext): boolean {
  const [, stem = '', subscript] = /^(.+)_([A-Za-z]{1,2})$/.exec(name) ?? [];
  if (!subscript) return false;
  const boundNames = getBoundNamesAt(root, path);
  return indexedNames.has(stem) || [...subscript].some((letter) => boundNames.has(letter));
}

/** Whether the symbol at `path` would paste back as a constant, an operator, a transpose or an entry. */
function isAmbiguousSymbol(name: string, path: Path, context: NameContext): boolean {
  const { root, constantNames, hasDifferentials } = context;
  if (isBindableConstantName(name)) {
    return constantNames.has(name) || !isVisiblyBound(name, root, path);
  }
  if (name === 'T' && isSuperscript(root, path)) return true;
  if (name === 'd' && hasDifferentials) return true;
  if (combinesWithNextFactor(name, root, path)) return true;
  return isAmbiguousName(name, context) || readsAsEntry(name, path, context);
}

/** `\mathnormal{…}` looks like any variable, and pastes back as exactly that name. */
function createLiteralName(name: string): MathmlNode {
  const isDrawn =
    /^[^_]+_[^_]+$/.test(name) &&
    splitName(name).modifiers.every((modifier) => modifier === 'prime');
  const isWord = name.length > 1 && !GREEK_LETTERS.has(name) && !isDrawn;
  return withLatexCommand(isWord ? createIdentifier(name) : createName(name), 'mathnormal');
}

/** The marked form of the symbol at `path`, or null if its usual form pastes back. */
export function markSymbolName(name: string, path: Path, context: NameContext): MathmlNode | null {
  return isAmbiguousSymbol(name, path, context) ? createLiteralName(name) : null;
}

/** The marked form of an undefined function's name, or null if its usual form pastes back. */
export function markFunctionName(name: string): MathmlNode | null {
  if (/^[fgh](_inv)?(_[1-9])?$/.test(name)) return null;
  if (GREEK_LETTERS.has(name)) return withLatexCommand(createName(name), 'operatorname');
  const isPlainWord =
    /^(?![dei]$)[A-Za-z]+$/.test(name) && !findFunction(name) && !isSyntaxWord(name);
  return isPlainWord
    ? createFunctionName(name)
    : withLatexCommand(createLiteralName(name), 'operatorname');
}
