import type { RelationOperator } from '../../expression/expression';
import { hasApproximation } from '../../expression/notation';
import {
  createFenced,
  createJoinedRow,
  createOperator,
  createRow,
  createSeparatedRow,
  createTable,
  withOperator,
  withPath,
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

const APPROXIMATION_SIGN = '≈';

/** Builds `operand`, after ≈ if it shows a rounded number. */
export function buildValue(operand: Operand, minPrecedence?: Precedence): MathmlNode {
  const mathml = buildOperand(operand, minPrecedence);
  if (!hasApproximation(operand.expression)) return mathml;
  const sign = createOperator(APPROXIMATION_SIGN, 'REL', { linebreak: 'nobreak' });
  return createRow(withPath(sign, operand.path), mathml);
}

/** Beside a rounded number = is ≈. Any other sign stays, and the rounded side gets its own ≈. */
export function buildRelation(
  { path, children }: Operand,
  operators: readonly RelationOperator[],
): Notation {
  const sides = children.map((side, index) => {
    const isBesideEquals = operators[index - 1] === '=' || operators[index] === '=';
    return (isBesideEquals ? buildOperand : buildValue)(side, Precedence.sum);
  });
  const mathml = createSeparatedRow(sides, (index) => {
    const operator = operators[index - 1];
    if (operator === undefined) return null;
    const isApproximate =
      operator === '=' &&
      children.slice(index - 1, index + 1).some(({ expression }) => hasApproximation(expression));
    const sign = isApproximate ? APPROXIMATION_SIGN : RELATION_SIGNS[operator];
    return withOperator(createOperator(sign, 'REL'), path, index);
  });
  return { mathml, precedence: Precedence.relation };
}

export const DEFINITION_SIGN = ':=';

export function buildDefinition({ children }: Operand): Notation {
  const sides = children.map((side) => buildValue(side, Precedence.sum));
  const mathml = createJoinedRow(sides, createOperator(DEFINITION_SIGN, 'REL'));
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
