import { createDegrees } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import type { TextSpan } from '../../expression/parseError';
import { getChildren, hasNode, mapChildren } from '../../expression/path';
import type { InputContext } from '../inputContext';
import { bracketSpan, insertAt } from '../readingHints';

/** A larger number of radians is more than a full turn, so it is probably meant as degrees. */
const MAX_USUAL_RADIANS = 2 * Math.PI;

export function takesAngle(node: Expression): boolean {
  return node.kind === 'call' && /^(sin|cos|tan|cot|sec|csc)$/.test(node.name);
}

function isPlainNumber({ kind }: Expression): boolean {
  return kind === 'number' || kind === 'mixedNumber';
}

function isNumericArithmetic(node: Expression): boolean {
  const isOperation = ['sum', 'product', 'quotient', 'group'].includes(node.kind);
  return isOperation ? getChildren(node).every(isNumericArithmetic) : isPlainNumber(node);
}

/**
 * `angle` in the session's unit. In degrees, a plain number gets the sign, also as a term of a sum
 * that has no π. Any other angle that looks like degrees stays in radians, with a hint.
 */
export function resolveAngle(
  angle: Expression,
  spans: Map<Expression, TextSpan>,
  { angleUnit, hints, text }: InputContext,
): Expression {
  function addSign(term: Expression): Expression {
    if (!isPlainNumber(term)) return term;
    const [degrees, span] = [createDegrees(term), spans.get(term)];
    if (span) spans.set(degrees, span);
    return degrees;
  }
  const span = spans.get(angle);
  const terms = angle.kind === 'sum' ? angle.children : [angle];
  if (angleUnit === 'degrees' && terms.some(isPlainNumber)) {
    if (hasNode(angle, (node) => node.kind === 'constant' && node.name === 'pi')) return angle;
    const resolved = angle.kind === 'sum' ? mapChildren(angle, addSign) : addSign(angle);
    if (span) spans.set(resolved, span);
    return resolved;
  }
  const isLarge =
    terms.length === 1 &&
    terms.some((term) => term.kind === 'number' && Number(term.text) > MAX_USUAL_RADIANS);
  if (span && (angleUnit === 'degrees' ? isNumericArithmetic(angle) : isLarge)) {
    const edits = [...(isLarge ? [] : bracketSpan(span)), ...insertAt(span.end, '°')];
    hints.add(`Read ${text.slice(span.start, span.end)} in radians`, 'Use degrees', edits);
  }
  return angle;
}
