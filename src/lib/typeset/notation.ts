import type { Expression } from '../expression/expression';
import type { Path } from '../expression/path';
import { createCommaSeparatedRow, createParenthesized, withPath, type MathmlNode } from './mathml';

/** How tightly a typeset notation holds together, loosest first. */
export enum Precedence {
  /** `p or q`, `p ∧ q`, `x ↦ y`. */
  connective,
  relation,
  /** `a + b`, `−a`, `A ∪ B`. */
  sum,
  product,
  /** `∑ k`, `lim f`, `d/dx f`: the operand would absorb a following factor. */
  prefixOperator,
  /** `sin x`, `ln(x + 1)`. */
  application,
  /** `x²`, `n!`, a fraction or a root: a factor without brackets, but not the base of a power. */
  factor,
  atom,
}

export interface Notation {
  readonly mathml: MathmlNode;
  readonly precedence: Precedence;
  /** A form that a factor can safely follow: `sin(x)` for `sin x`. */
  readonly closedMathml?: MathmlNode;
}

/** An expression node at its position in the formula. */
export interface Operand {
  readonly expression: Expression;
  readonly path: Path;
  readonly children: readonly Operand[];
  /** Builds the node's notation, not yet marked with its path. Call it at most once per use. */
  readonly buildNotation: () => Notation;
}

/** Returns null, without building any argument, if the arguments do not fit the notation. */
export type CallNotationBuilder = (call: Operand) => Notation | null;

export type CallNotations = Readonly<Record<string, CallNotationBuilder>>;

export function createAtom(mathml: MathmlNode): Notation {
  return { mathml, precedence: Precedence.atom };
}

/** Builds `operand`, in brackets if it binds looser than `minPrecedence`. */
export function buildOperand(
  operand: Operand,
  minPrecedence: Precedence = Precedence.connective,
): MathmlNode {
  const { mathml, precedence } = operand.buildNotation();
  return withPath(precedence < minPrecedence ? createParenthesized(mathml) : mathml, operand.path);
}

export function buildOperandList(operands: readonly Operand[]): MathmlNode {
  return createCommaSeparatedRow(operands.map((operand) => buildOperand(operand)));
}

export function getChildOperand(parent: Operand, index: number): Operand {
  const child = parent.children[index];
  if (!child) throw new RangeError(`node at path "${parent.path}" has no child at index ${index}`);
  return child;
}

export function isKeyword(operand: Operand): boolean {
  return operand.expression.kind === 'keyword';
}

export function isCallTo(operand: Operand, name: string): boolean {
  return operand.expression.kind === 'call' && operand.expression.name === name;
}

export function isConstant(operand: Operand, name: string): boolean {
  return operand.expression.kind === 'constant' && operand.expression.name === name;
}

export function isTuple({ expression, children }: Operand, length: number): boolean {
  return expression.kind === 'tuple' && children.length === length;
}

/** A sign before a single term: `−a`. */
export function isSignedTerm({ expression, children }: Operand): boolean {
  return expression.kind === 'sum' && children.length === 1;
}

/** The value of an unsigned integer literal, or null for any other node. */
export function getIntegerValue({ expression }: Operand): number | null {
  const isInteger = expression.kind === 'number' && /^\d+$/.test(expression.text);
  return isInteger ? Number(expression.text) : null;
}

/** A notation for calls with exactly one positional argument. */
export function defineUnary(build: (argument: Operand) => Notation): CallNotationBuilder {
  return ({ children }) => {
    const [argument] = children;
    return argument && children.length === 1 && !isKeyword(argument) ? build(argument) : null;
  };
}

/** A notation for calls with exactly two positional arguments. */
export function defineBinary(
  build: (first: Operand, second: Operand) => Notation | null,
): CallNotationBuilder {
  return ({ children }) => {
    const [first, second] = children;
    const isBinary = children.length === 2 && !children.some(isKeyword);
    return first && second && isBinary ? build(first, second) : null;
  };
}
