import { listBinderNames } from '../../expression/binders';
import type { Sign } from '../../expression/expression';
import { listFreeSymbols } from '../../expression/symbols';
import { createOperator, createSeparatedRow, withOperator } from '../mathml';
import { buildOperand, isCallTo, Precedence, type Notation, type Operand } from '../notation';

/** Calls whose body has no closing mark. */
export const OPEN_BINDER_NAMES = ['Sum', 'Product', 'Limit'];

/** The variables whose typeset scope is still open at the right end of `term`. */
function listOpenVariables(term: Operand): string[] {
  const lastFactor = (term.expression.kind === 'product' && term.children.at(-1)) || term;
  const isOpen = OPEN_BINDER_NAMES.some((name) => isCallTo(lastFactor, name));
  return isOpen ? listBinderNames(lastFactor.expression) : [];
}

/** Whether a later term would read as part of the body of `terms[index]`, as in ∑ k + k. */
function capturesLaterTerm(term: Operand, index: number, terms: readonly Operand[]): boolean {
  return listOpenVariables(term).some((name) =>
    terms.slice(index + 1).some(({ expression }) => listFreeSymbols(expression).includes(name)),
  );
}

export function buildSum({ path, children }: Operand, signs: readonly Sign[]): Notation {
  const terms = children.map((term, index) =>
    buildOperand(
      term,
      capturesLaterTerm(term, index, children) ? Precedence.atom : Precedence.product,
    ),
  );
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
