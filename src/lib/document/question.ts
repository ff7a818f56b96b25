import { getStepExpression } from '../derivation/stepExpression';
import { formatLabelText } from '../edits/labelText';
import type { Expression } from '../expression/expression';
import { isRelational } from '../expression/validation';
import type { Document, Step } from './document';
import { isEmptyStep } from './step';

/** Calls whose plain text would show their source, by the words for them. */
const CALL_NOUNS: ReadonlyMap<string, string> = new Map([
  ['Integral', 'Integral'],
  ['Derivative', 'Derivative'],
  ['Limit', 'Limit'],
  ['Sum', 'Sum'],
  ['Product', 'Product'],
  ['Determinant', 'Determinant'],
]);

/** A SymPy class or a list, which plain text spells as source does. */
const SOURCE_SPELLING_PATTERN = /[A-Z][a-z]\w*\(|[["]/;

/** The first formula that is no definition, or else the first definition. Null on a blank page. */
export function findQuestion({ steps }: Document): Step | null {
  const isWritten = (step: Step, index: number): boolean => index > 0 && !isEmptyStep(step);
  // Searching the text saves parsing a line after every change.
  const question = steps.find(
    (step, index) => isWritten(step, index) && !step.source.includes(':='),
  );
  return question ?? steps.find(isWritten) ?? null;
}

function describeFormula(formula: Expression): string {
  if (formula.kind === 'matrix') return `${formula.rowCount}×${formula.columnCount} matrix`;
  if (formula.kind === 'system') return formula.children.map(describeFormula).join(', ');
  const text = formatLabelText(formula);
  if (!SOURCE_SPELLING_PATTERN.test(text)) return text;
  const noun = formula.kind === 'call' && CALL_NOUNS.get(formula.name);
  const operand = formula.kind === 'call' && formula.children[0];
  if (noun && operand) {
    const isMatrix = operand.kind === 'matrix';
    const operandText = isMatrix ? `a ${describeFormula(operand)}` : formatLabelText(operand);
    return SOURCE_SPELLING_PATTERN.test(operandText) ? noun : `${noun} of ${operandText}`;
  }
  const [leftSide] = formula.kind === 'relation' ? formula.children : [];
  if (leftSide?.kind === 'call' && CALL_NOUNS.has(leftSide.name)) return describeFormula(leftSide);
  if (text.includes('Matrix(')) return 'Matrices';
  return isRelational(formula) ? 'Equation' : 'Expression';
}

/** The question in plain text, such as "x² + 6x = 0" or "Integral of sin(x)". Null if there is none. */
export function describeQuestion(document: Document): string | null {
  const question = findQuestion(document);
  const formula = question && getStepExpression(question);
  return formula && describeFormula(formula);
}
