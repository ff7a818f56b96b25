import type { SymbolDefinition } from '../derivation/model';
import type { Expression } from '../expression/expression';
import { getFunctionDefinition } from '../expression/functionTable';
import { expandNotation, isNotationNode } from '../expression/notation';
import { hasNode } from '../expression/path';

export type ValueType = 'scalar' | 'matrix' | 'array' | 'other';

const SCALAR_CONSTANT_NAMES = new Set([
  ...['pi', 'e', 'i', 'oo', 'EulerGamma', 'GoldenRatio', 'TribonacciConstant', 'Catalan'],
]);

function combineTypes(types: readonly ValueType[]): ValueType {
  return (['other', 'array', 'matrix'] as const).find((type) => types.includes(type)) ?? 'scalar';
}

/** What kind of value `node` has, judging by its syntax and the symbols' definitions. */
export function getValueType(node: Expression, symbols: readonly SymbolDefinition[]): ValueType {
  const getType = (child: Expression): ValueType => getValueType(child, symbols);
  if (isNotationNode(node)) return getType(expandNotation(node));
  switch (node.kind) {
    case 'number':
    case 'placeholder':
    case 'undefinedCall':
    case 'index':
      return 'scalar';
    case 'constant':
      return SCALAR_CONSTANT_NAMES.has(node.name) ? 'scalar' : 'other';
    case 'symbol':
      return symbols.find(({ name }) => name === node.name)?.kind ?? 'scalar';
    case 'matrix':
    case 'array':
      return node.kind;
    case 'transpose':
      return 'matrix';
    case 'group':
    case 'sum':
    case 'product':
    case 'quotient':
    case 'power':
    case 'quantity':
      return combineTypes(node.children.map(getType));
    case 'call': {
      const { result = 'scalar' } = getFunctionDefinition(node.name);
      return result === 'operand' ? combineTypes(node.children.slice(0, 1).map(getType)) : result;
    }
    default:
      return 'other';
  }
}

/** Whether the order matters when `node` is multiplied by another such value. */
export function isNoncommutative(node: Expression, symbols: readonly SymbolDefinition[]): boolean {
  const noncommutativeNames = symbols
    .filter(({ kind, assumptions }) => kind === 'scalar' && !assumptions.includes('commutative'))
    .map(({ name }) => name);
  return (
    getValueType(node, symbols) !== 'scalar' ||
    hasNode(node, (part) => part.kind === 'symbol' && noncommutativeNames.includes(part.name))
  );
}
