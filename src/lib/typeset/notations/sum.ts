import type { Sign } from '../../expression/expression';
import { createOperator, createSeparatedRow, withOperator } from '../mathml';
import { buildOperand, Precedence, type Notation, type Operand } from '../notation';

export function buildSum({ path, children }: Operand, signs: readonly Sign[]): Notation {
  const terms = children.map((term) => buildOperand(term, Precedence.product));
  const mathml = createSeparatedRow(terms, (index) => {
    const sign = signs[index] ?? '+';
    if (index === 0 && sign === '+' && terms.length > 1) return null;
    const text = sign === '-' ? '−' : sign;
    const operator =
      index === 0
        ? createOperator(text, 'ORD', { linebreak: 'nobreak' })
        : createOperator(text, 'BIN');
    return withOperator(operator, path, index, true);
  });
  return { mathml, precedence: Precedence.sum };
}
