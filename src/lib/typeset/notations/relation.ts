import type { RelationOperator } from '../../expression/expression';
import {
  createFenced,
  createOperator,
  createSeparatedRow,
  createTable,
  withOperator,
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
  const separator = createOperator('or', 'REL', { lspace: '0.6em', rspace: '0.6em' });
  const mathml = createSeparatedRow(alternatives, (index) => (index === 0 ? null : separator));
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
