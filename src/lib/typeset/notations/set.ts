import {
  createCommaSeparatedRow,
  createFenced,
  createOperator,
  createRow,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  buildOperandList,
  getChildOperand,
  isCallTo,
  isConstant,
  isKeyword,
  isSignedTerm,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

const OPEN_FLAG_NAMES = ['left_open', 'right_open'];

export function createSet(content: MathmlNode): Notation {
  return { mathml: createFenced('{', content, '}'), precedence: Precedence.atom };
}

function isInfinite(bound: Operand): boolean {
  return isConstant(isSignedTerm(bound) ? getChildOperand(bound, 0) : bound, 'oo');
}

/** Reads the left and right flags, positional or named. Returns null for any other option. */
function readOpenFlags(options: readonly Operand[]): boolean[] | null {
  const flags = [false, false];
  for (const [position, option] of options.entries()) {
    const { expression } = option;
    const isNamed = expression.kind === 'keyword';
    const index = isNamed ? OPEN_FLAG_NAMES.indexOf(expression.name) : position;
    const value = isNamed ? getChildOperand(option, 0) : option;
    const isBoolean = isConstant(value, 'True') || isConstant(value, 'False');
    if (flags[index] === undefined || !isBoolean) return null;
    flags[index] = isConstant(value, 'True');
  }
  return flags;
}

function buildInterval({ children: [start, end, ...options] }: Operand): Notation | null {
  const flags = readOpenFlags(options);
  if (!start || !end || isKeyword(end) || !flags) return null;
  const [isLeftOpen, isRightOpen] = flags;
  const mathml = createFenced(
    isLeftOpen || isInfinite(start) ? '(' : '[',
    buildOperandList([start, end]),
    isRightOpen || isInfinite(end) ? ')' : ']',
  );
  return { mathml, precedence: Precedence.atom };
}

function createMembership(variable: Operand, set: Operand): MathmlNode {
  return createRow(
    buildOperand(variable, Precedence.sum),
    createOperator('∈', 'REL'),
    buildOperand(set, Precedence.sum),
  );
}

function createSetBuilder(element: MathmlNode, condition: MathmlNode): Notation {
  return createSet(createRow(element, createOperator('∣', 'REL'), condition));
}

/** `ImageSet(Lambda(n, 2*n), Integers)` is {2n ∣ n ∈ ℤ}. */
function buildImageSet({ children: [mapping, ...baseSets] }: Operand): Notation | null {
  if (!mapping || !isCallTo(mapping, 'Lambda') || mapping.children.length !== 2) return null;
  const signature = getChildOperand(mapping, 0);
  const hasSeveralVariables = signature.expression.kind === 'tuple' && baseSets.length > 1;
  const variables = hasSeveralVariables ? signature.children : [signature];
  if (variables.length !== baseSets.length) return null;

  const memberships = baseSets.map((set, index) =>
    createMembership(variables[index] ?? signature, set),
  );
  const element = buildOperand(getChildOperand(mapping, 1));
  return createSetBuilder(element, createCommaSeparatedRow(memberships));
}

/** `ConditionSet(x, x > 0, Reals)` is {x ∈ ℝ ∣ x > 0}. */
function buildConditionSet({ children }: Operand): Notation | null {
  const [variable, condition, baseSet] = children;
  if (!variable || !condition || children.length > 3 || children.some(isKeyword)) return null;
  const element = baseSet ? createMembership(variable, baseSet) : buildOperand(variable);
  return createSetBuilder(element, buildOperand(condition));
}

export const SET_NOTATIONS: CallNotations = {
  FiniteSet: ({ children }) => createSet(buildOperandList(children)),
  Interval: buildInterval,
  ImageSet: buildImageSet,
  ConditionSet: buildConditionSet,
};
