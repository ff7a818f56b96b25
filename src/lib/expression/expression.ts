/**
 * The immutable syntax tree of a formula. It is shaped like the display, and building one never
 * computes or reorders. Every compound node stores its sub-expressions in `children`, so one path
 * scheme addresses all of them.
 */
export type Expression = LeafNode | CompoundNode;

export type LeafNode =
  | NumberNode
  | MixedNumberNode
  | RepeatingDecimalNode
  | ApproximationNode
  | SymbolNode
  | DependentVariableNode
  | ConstantNode
  | PlaceholderNode
  | StringNode
  | TypedSignNode;

export type CompoundNode =
  | GroupNode
  | SumNode
  | ProductNode
  | QuotientNode
  | PowerNode
  | RelationNode
  | DisjunctionNode
  | SystemNode
  | DefinitionNode
  | CallNode
  | UndefinedCallNode
  | KeywordNode
  | SequenceNode
  | MatrixNode
  | ArrayNode
  | TransposeNode
  | IndexNode
  | ScaledNode
  | QuantityNode
  | PrimedCallNode
  | PrimedGroupNode
  | NablaNode
  | TypedRowNode;

export type Sign = '+' | '-' | '±' | '∓';

export type RelationOperator = '=' | '!=' | '<' | '<=' | '>' | '>=';

export type ConstantName =
  | 'pi'
  | 'e'
  | 'i'
  | 'oo'
  | 'zoo'
  | 'nan'
  | 'EulerGamma'
  | 'GoldenRatio'
  | 'TribonacciConstant'
  | 'Catalan'
  | 'True'
  | 'False'
  | 'None'
  | 'EmptySet'
  | 'UniversalSet'
  | 'Naturals'
  | 'Naturals0'
  | 'Integers'
  | 'Rationals'
  | 'Reals'
  | 'Complexes';

/** An unsigned literal: `2`, `0.5`, `1e-3`. */
export interface NumberNode {
  readonly kind: 'number';
  readonly text: string;
}

/** `1 1/2`. Each part is an unsigned integer literal. */
export interface MixedNumberNode {
  readonly kind: 'mixedNumber';
  readonly whole: string;
  readonly numerator: string;
  readonly denominator: string;
}

/** `0.1[6]`, which is 0.1666…. `prefix` includes the decimal point: `0.` for `0.[3]`. */
export interface RepeatingDecimalNode {
  readonly kind: 'repeatingDecimal';
  readonly prefix: string;
  readonly period: string;
}

/** `Approx("1.4142135623731", 6)`: an unsigned literal that is shown rounded, and used in full. */
export interface ApproximationNode {
  readonly kind: 'approximation';
  readonly text: string;
  /** The number of significant digits that are shown. */
  readonly digitCount: number;
}

/** The primes of y″ or the dots of ẍ. */
export interface DerivativeMark {
  readonly style: 'prime' | 'dot';
  readonly order: number;
}

/**
 * A function that is written without its arguments: the y and the y″ of y″ + y = 0, which are
 * `y⟨x⟩` and `y''⟨x⟩`. With a mark it has exactly one variable.
 */
export interface DependentVariableNode {
  readonly kind: 'dependentVariable';
  readonly name: string;
  readonly variables: readonly string[];
  readonly mark: DerivativeMark | null;
}

export interface SymbolNode {
  readonly kind: 'symbol';
  readonly name: string;
}

export interface ConstantNode {
  readonly kind: 'constant';
  readonly name: ConstantName;
}

/** `□`: a required operand that has no value yet. */
export interface PlaceholderNode {
  readonly kind: 'placeholder';
}

/** A quoted option value, such as the `"+"` of `dir="+"`. */
export interface StringNode {
  readonly kind: 'string';
  readonly value: string;
}

/**
 * Typed brackets that the structure does not require: `(a*b) + c`. Required brackets have no node:
 * `(a + b) - c` is a sum whose first child is a sum.
 */
export interface GroupNode {
  readonly kind: 'group';
  readonly children: readonly [Expression];
}

/** `signs[index]` precedes `children[index]`. A negation, `-x`, is a sum with one term. */
export interface SumNode {
  readonly kind: 'sum';
  readonly signs: readonly Sign[];
  readonly children: readonly Expression[];
}

/** Two or more factors. */
export interface ProductNode {
  readonly kind: 'product';
  readonly children: readonly Expression[];
}

export interface QuotientNode {
  readonly kind: 'quotient';
  readonly children: readonly [numerator: Expression, denominator: Expression];
}

export interface PowerNode {
  readonly kind: 'power';
  readonly children: readonly [base: Expression, exponent: Expression];
}

/** `operators[index]` stands between `children[index]` and `children[index + 1]`. */
export interface RelationNode {
  readonly kind: 'relation';
  readonly operators: readonly RelationOperator[];
  readonly children: readonly Expression[];
}

/** `x = 1 or x = 2`. It binds looser than a system: `x = 1, y = 2 or x = 2, y = 1`. */
export interface DisjunctionNode {
  readonly kind: 'disjunction';
  readonly children: readonly Expression[];
}

/** Relations that hold together: `x + y = 3, x - y = 1`. */
export interface SystemNode {
  readonly kind: 'system';
  readonly children: readonly Expression[];
}

/** `g := 9.81` or `f(x) := x**2`. It is always a whole formula, and it is not a relation. */
export interface DefinitionNode {
  readonly kind: 'definition';
  readonly children: readonly [head: Expression, value: Expression];
}

/**
 * A known function under SymPy's name and argument order: `sqrt(x)`, `Abs(x)`, `factor(…)`,
 * `Integral(f, (x, 0, 1))`, `Limit(f, x, 0, dir="+")`, `Piecewise((x, x > 0), (0, True))`.
 */
export interface CallNode {
  readonly kind: 'call';
  readonly name: string;
  readonly children: readonly Expression[];
}

/** A function that has no definition: `f(x)`, `Function("y")(x)`. */
export interface UndefinedCallNode {
  readonly kind: 'undefinedCall';
  readonly name: string;
  readonly children: readonly Expression[];
}

/** A keyword argument of a call: `dir="+"`. */
export interface KeywordNode {
  readonly kind: 'keyword';
  readonly name: string;
  readonly children: readonly [Expression];
}

/** `(a, b)` or `[a, b]`. */
export interface SequenceNode {
  readonly kind: 'tuple' | 'list';
  readonly children: readonly Expression[];
}

/** `children` holds the entries in row-major order. */
export interface MatrixNode {
  readonly kind: 'matrix';
  readonly rowCount: number;
  readonly columnCount: number;
  /** In an augmented matrix, the number of columns before the bar. It does not change the value. */
  readonly barIndex?: number;
  readonly children: readonly Expression[];
}

/** An N-dimensional array. `children` holds the entries in row-major order. */
export interface ArrayNode {
  readonly kind: 'array';
  readonly shape: readonly number[];
  readonly children: readonly Expression[];
}

/** `A.T`. */
export interface TransposeNode {
  readonly kind: 'transpose';
  readonly children: readonly [Expression];
}

/** `A[0, 1]`: the indexed operand, then its indexes. */
export interface IndexNode {
  readonly kind: 'index';
  readonly children: readonly Expression[];
}

/** `30°` or `20%`. */
export interface ScaledNode {
  readonly kind: 'degrees' | 'percent';
  readonly children: readonly [Expression];
}

/** `9.81⟦m/s^2⟧`, which is shown as 9.81 m/s². `unit` is the text that `printUnit` gives. */
export interface QuantityNode {
  readonly kind: 'quantity';
  readonly unit: string;
  readonly children: readonly [magnitude: Expression];
}

/** The derivative of an undefined function, at its argument: `f'(x)`, `f''(2)`, `x˙(0)`. */
export interface PrimedCallNode {
  readonly kind: 'primedCall';
  readonly name: string;
  readonly mark: DerivativeMark;
  readonly children: readonly [argument: Expression];
}

/** `(x**2)'⟨x⟩`, which is shown as (x²)′. The brackets belong to this node. */
export interface PrimedGroupNode {
  readonly kind: 'primedGroup';
  readonly variable: string;
  readonly order: number;
  readonly children: readonly [Expression];
}

export type NablaOperator = 'gradient' | 'divergence' | 'curl' | 'laplacian';

/** `∇(f)`, `∇·(F)`, `∇×(F)` or `∇²(f)`. The brackets belong to this node. */
export interface NablaNode {
  readonly kind: 'nabla';
  readonly operator: NablaOperator;
  readonly children: readonly [Expression];
}

/** Typing that is not yet a formula, with its parts in the order typed. It is only ever drawn. */
export interface TypedRowNode {
  readonly kind: 'typedRow';
  readonly children: readonly Expression[];
}

/** An operator, a bracket or unreadable characters in a `typedRow`. */
export interface TypedSignNode {
  readonly kind: 'typedSign';
  readonly text: string;
}
