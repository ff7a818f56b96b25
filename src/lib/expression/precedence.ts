import type { CompoundNode, Expression } from './expression';

const Precedence = {
  disjunction: 0,
  system: 1,
  relation: 2,
  sum: 3,
  product: 4,
  /** A unit follows the whole of a power: `10**8⟦m/s⟧`. */
  quantity: 5,
  power: 6,
  /** `30°`, `20%`. */
  scaled: 7,
  atom: 8,
} as const;

function getPrecedence(node: Expression): number {
  switch (node.kind) {
    case 'disjunction':
    case 'system':
    case 'relation':
    case 'sum':
    case 'product':
    case 'quantity':
    case 'power':
      return Precedence[node.kind];
    case 'quotient':
      return Precedence.product;
    case 'mixedNumber':
    case 'typedRow':
      return Precedence.sum;
    case 'degrees':
    case 'percent':
      return Precedence.scaled;
    default:
      return Precedence.atom;
  }
}

function isNumeral({ kind }: Expression): boolean {
  return kind === 'number' || kind === 'repeatingDecimal';
}

function wouldNeedBrackets(parent: Expression, childIndex: number, child: Expression): boolean {
  const precedence = getPrecedence(child);
  switch (parent.kind) {
    case 'disjunction':
    case 'system':
    case 'relation':
      return precedence <= Precedence[parent.kind];
    case 'sum':
      // A sign applies to the whole of a mixed number: `-1 1/2`.
      return precedence <= Precedence.sum && child.kind !== 'mixedNumber';
    case 'product':
      // `a/b*c` reads left to right, so only a leading quotient goes without brackets.
      return precedence <= Precedence.product && !(childIndex === 0 && child.kind === 'quotient');
    case 'quotient':
      return precedence <= (childIndex === 0 ? Precedence.sum : Precedence.product);
    case 'power':
      return precedence <= (childIndex === 0 ? Precedence.scaled : Precedence.quantity);
    case 'quantity':
      return precedence <= Precedence.quantity;
    case 'transpose':
    case 'index':
      return childIndex === 0 && (precedence < Precedence.atom || isNumeral(child));
    case 'degrees':
    case 'percent':
      return precedence < Precedence.atom;
    default:
      return false;
  }
}

/** Whether source text must bracket `parent.children[childIndex]` to read back as this tree. */
export function needsBrackets(parent: Expression, childIndex: number): boolean {
  const child = 'children' in parent ? parent.children[childIndex] : undefined;
  return child !== undefined && wouldNeedBrackets(parent, childIndex, child);
}

/** Unwraps each child that is a group whose brackets the structure requires anyway. */
export function dropRequiredGroups<Node extends CompoundNode>(node: Node): Node {
  if (!node.children.some((child) => child.kind === 'group')) return node;
  const children = node.children.map((child, index) =>
    child.kind === 'group' && wouldNeedBrackets(node, index, child.children[0])
      ? child.children[0]
      : child,
  );
  return { ...node, children };
}
