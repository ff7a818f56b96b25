import { getOperatorBefore } from '../edits/operators';
import { areExpressionsEqual } from '../expression/equality';
import { createOperatorMark, type DiffMark } from './diffMarks';
import { isInfix, listChildNodes, type DiffNode, type TreeDiff } from './diffNode';

interface InfixTokens {
  readonly operands: DiffNode[];
  /** `position` is the number of operands to the left of the operator. */
  readonly operators: {
    readonly name: string;
    readonly mark: DiffMark;
    readonly position: number;
  }[];
}

function collectTokens(node: DiffNode, tokens: InfixTokens): InfixTokens {
  if (!isInfix(node.expression)) {
    tokens.operands.push(node);
    return tokens;
  }
  listChildNodes(node).forEach((child, index) => {
    const name = getOperatorBefore(node.expression, index);
    const position = tokens.operands.length;
    if (name) tokens.operators.push({ name, position, mark: createOperatorMark(node.path, index) });
    collectTokens(child, tokens);
  });
  return tokens;
}

/**
 * The diff of two formulas that read the same from left to right but for one operator, or null.
 * Such an edit regroups the tree: `a + b + c` becomes `a*b + c`.
 */
export function diffSingleOperator(previous: DiffNode, next: DiffNode): TreeDiff | null {
  const before = collectTokens(previous, { operands: [], operators: [] });
  const after = collectTokens(next, { operands: [], operators: [] });
  const hasSameOperands =
    before.operands.length === after.operands.length &&
    before.operands.every((operand, index) => {
      const other = after.operands[index];
      return other && areExpressionsEqual(operand.expression, other.expression);
    });
  const hasSamePositions =
    before.operators.length === after.operators.length &&
    before.operators.every(({ position }, index) => position === after.operators[index]?.position);
  if (!hasSameOperands || !hasSamePositions) return null;

  const removed = before.operators.filter(
    ({ name }, index) => name !== after.operators[index]?.name,
  );
  const added = after.operators.filter(({ name }, index) => name !== before.operators[index]?.name);
  if (removed.length !== 1) return null;
  return {
    removed: removed.map(({ mark }) => mark),
    added: added.map(({ mark }) => mark),
    matches: before.operands.map(({ path }, index) => ({
      previousPath: path,
      nextPath: after.operands[index]?.path ?? path,
      isIdentical: true,
    })),
  };
}
