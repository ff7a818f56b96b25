import {
  isBindableConstantName,
  isSeries,
  listBinderNames,
  listBinderVariables,
} from '../../expression/binders';
import { createSymbol } from '../../expression/builders';
import type { CallNode, Expression, SymbolNode } from '../../expression/expression';
import { isGreekLetterName } from '../../expression/names';
import type { TextSpan } from '../../expression/parseError';
import { getChildren, listNodes, withChildren } from '../../expression/path';
import { listSymbolNames } from '../../expression/symbols';
import type { InputContext } from '../inputContext';
import { resolveAngle, takesAngle } from './angles';
import { addNodeHints, type WrittenFormula } from './nodeHints';

/** What the calls around a node declare. */
interface Bindings {
  /** Variables of any sum, integral or the like. Among them, `i` and `e` are not constants. */
  readonly names: readonly string[];
  /** Variables of sums and products only. */
  readonly indexNames: readonly string[];
}

/** The letters that each name is indexed by: n for the a of `a_{n+1}`. */
function listIndexLetters(root: Expression): Map<string, Set<string>> {
  const lettersByStem = new Map<string, Set<string>>();
  for (const node of listNodes(root)) {
    const [stem, ...indexes] = node.kind === 'index' ? node.children : [];
    if (stem?.kind !== 'symbol') continue;
    const letters = lettersByStem.get(stem.name) ?? new Set();
    indexes.flatMap(listSymbolNames).forEach((name) => letters.add(name));
    lettersByStem.set(stem.name, letters);
  }
  return lettersByStem;
}

function extendBindings(call: CallNode, bindings: Bindings): Bindings {
  const variables = listBinderVariables(call).map(({ node }) => node);
  if (variables.length === 0) return bindings;
  const constantNames = variables.flatMap((node) => (node.kind === 'constant' ? node.name : []));
  const indexNames = isSeries(call) ? [...constantNames, ...listBinderNames(call)] : [];
  return {
    names: [...bindings.names, ...constantNames],
    indexNames: [...bindings.indexNames, ...indexNames],
  };
}

/**
 * The one pass after parsing. It decides what needs the whole formula, and adds the hints for names:
 * which `i` and `e` are variables, which symbols are functions or entries, and which numbers are degrees.
 *
 * @param dependencies The variables of each differentiated symbol. Otherwise `dy/dx` would be 0.
 */
export function resolveNames(
  formula: WrittenFormula,
  dependencies: ReadonlyMap<string, readonly string[]>,
  context: InputContext,
): Expression {
  const { root, spans } = formula;
  const variableNames = new Set(
    dependencies.size > 0 ? listNodes(root).flatMap(listBinderNames) : [],
  );
  let lettersByStem: Map<string, Set<string>> | undefined;

  /** `x_k` is the entry `x[k]` inside a sum over k, and beside another entry such as `x_{k+1}`. */
  function readEntry({ name }: SymbolNode, { indexNames }: Bindings): Expression | null {
    const [, stem, subscript = ''] =
      /^([^_]+(?:_(?:hat|bar|tilde|vec|bold|prime))*)_([A-Za-z]{1,2})$/.exec(name) ?? [];
    if (
      !stem ||
      context.knownNames.has(name) ||
      !formula.hasName(name) ||
      isGreekLetterName(subscript)
    )
      return null;
    const indexLetters = (lettersByStem ??= listIndexLetters(root)).get(stem);
    const isEntry = [...subscript].some(
      (letter) => indexNames.includes(letter) || indexLetters?.has(letter),
    );
    return isEntry ? { kind: 'index', children: [stem, ...subscript].map(createSymbol) } : null;
  }

  /** A name that is also differentiated or integrated by is a function only as a derivative's operand. */
  function readDependent(name: string, isDifferentiated: boolean): Expression | null {
    const variables = dependencies.get(name);
    if (!variables || (variableNames.has(name) && !isDifferentiated)) return null;
    return { kind: 'dependentVariable', name, variables, mark: null };
  }

  function resolveLeaf(
    node: Expression,
    bindings: Bindings,
    isDifferentiated: boolean,
  ): Expression {
    if (node.kind === 'constant' && isBindableConstantName(node.name)) {
      return bindings.names.includes(node.name)
        ? createSymbol(node.name)
        : (readDependent(node.name, isDifferentiated) ?? node);
    }
    if (node.kind !== 'symbol') return node;
    return (
      readDependent(node.name, isDifferentiated) ??
      (node.name.includes('_') ? readEntry(node, bindings) : null) ??
      node
    );
  }

  function resolveCompound(node: Expression, bindings: Bindings): Expression {
    const isCall = node.kind === 'call';
    const innerBindings = isCall ? extendBindings(node, bindings) : bindings;
    const written = getChildren(node);
    const children = written.map((child, index) => {
      if (node.kind === 'definition' && index === 0) return child;
      addNodeHints(formula, child, node, index, context);
      return resolveNode(child, innerBindings, isCall && index === 0 && node.name === 'Derivative');
    });
    if (children[0] && takesAngle(node)) children[0] = resolveAngle(children[0], spans, context);
    return children.every((child, index) => child === written[index])
      ? node
      : withChildren(node, children);
  }

  function copySpan(written: Expression, resolved: Expression): Expression {
    const span: TextSpan | undefined = resolved === written ? undefined : spans.get(written);
    if (span) spans.set(resolved, span);
    return resolved;
  }

  function resolveNode(
    node: Expression,
    bindings: Bindings,
    isDifferentiated: boolean,
  ): Expression {
    return copySpan(
      node,
      'children' in node
        ? resolveCompound(node, bindings)
        : resolveLeaf(node, bindings, isDifferentiated),
    );
  }

  addNodeHints(formula, root, null, 0, context);
  return resolveNode(root, { names: [...context.boundNames], indexNames: [] }, false);
}
