import type { RelationOperator } from '../../expression/expression';
import {
  createFenced,
  createJoinedRow,
  createOperator,
  createSeparatedRow,
  createTable,
  withOperator,
  type MathmlNode,
} from '../mathml';
import { buildOperand, Precedence, type Notation, type Operand } from '../notation';

export const RELATION_SIGNS: Readonly<Record<RelationOperator, string>> = {
  '=': '=',
  '!=': '≠',
  '<': '<',
  '<=': '≤',
  '>': '>',
  '>=': '≥',
};

/** Spaced wider than a relation's sign, and preferred to it as a line break. */
export function createConnective(text: string): MathmlNode {
  // MathJax adds a relation's own 0.28 em to `rspace`.
  return createOperator(text, 'REL', {
    lspace: '0.55em',
    rspace: '0.27em',
    linebreak: 'goodbreak',
  });
}

export function buildRelation(
  { path, children }: Operand,
  operators: readonly RelationOperator[],
): Notation {
  const sides = children.map((side) => buildOperand(side, Precedence.sum));
  const mathml = createSeparatedRow(sides, (index) => {
    const operator = operators[index - 1];
    if (operator === undefined) return null;
    return withOperator(createOperator(RELATION_SIGNS[operator], 'REL'), path, index);
  });
  return { mathml, precedence: Precedence.relation };
}

export function buildDisjunction({ children }: Operand): Notation {
  const alternatives = children.map((child) => buildOperand(child, Precedence.relation));
  const mathml = createJoinedRow(alternatives, createConnective('or'));
  return { mathml, precedence: Precedence.connective };
}

/** One relation per line, behind a brace. */
export function buildSystem({ children }: Operand): Notation {
  const rows = children.map((relation) => [buildOperand(relation)]);
  return {
    mathml: createFenced('{', createTable(rows, 'left'), ''),
    precedence: Precedence.relation,
  };
}
