import { insertAtCaret, prefixCaretInput, type Caret } from '../edits/caret';
import { createEditResult, refuseEdit, type EditResult } from '../edits/editResult';
import { formatLabelText } from '../edits/labelText';
import { createSumOfTerms, getSignedTerms } from '../edits/operands';
import { getSelectedExpression, replaceSelection, type Selection } from '../edits/selection';
import { PLACEHOLDER } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { ParseError } from '../expression/parseError';
import { getChildren, replaceNode, withChildren } from '../expression/path';
import { listSymbolNames } from '../expression/symbols';

/** Where typed or pasted input is inserted in a formula. */
export type TypingTarget =
  | { readonly kind: 'selection'; readonly selection: Selection }
  | { readonly kind: 'caret'; readonly caret: Caret };

export const WHOLE_FORMULA: TypingTarget = { kind: 'selection', selection: { path: '' } };

export function isWholeFormula(target: TypingTarget): boolean {
  return target.kind === 'selection' && target.selection.path === '' && !target.selection.range;
}

export function getTargetPath(target: TypingTarget): string {
  return target.kind === 'caret' ? target.caret.path : target.selection.path;
}

/** The text to parse for `text` typed at `target`. It ends with `text`. */
export function completeInput(target: TypingTarget, text: string): string {
  return target.kind === 'caret' ? prefixCaretInput(target.caret, text) : text;
}

/** Whether `next` is a new problem rather than a new form of `previous`. */
function isUnrelated(previous: Expression, next: Expression): boolean {
  const previousNames = new Set(listSymbolNames(previous));
  return !listSymbolNames(next).some((name) => previousNames.has(name));
}

/** The only pair of children in which two nodes differ, followed down as far as there is one. */
function findChangedPair(previous: Expression, next: Expression): [Expression, Expression] {
  const [previousChildren, nextChildren] = [getChildren(previous), getChildren(next)];
  const hasSameShape =
    previousChildren.length === nextChildren.length &&
    areExpressionsEqual(withChildren(previous, nextChildren), next);
  const changedPairs = previousChildren.flatMap((child, index) => {
    const nextChild = nextChildren[index];
    return nextChild && !areExpressionsEqual(child, nextChild) ? [[child, nextChild] as const] : [];
  });
  const [pair] = changedPairs;
  return hasSameShape && pair && changedPairs.length === 1
    ? findChangedPair(...pair)
    : [previous, next];
}

function describeReplacement(previous: Expression, next: Expression): string {
  if (next.kind === 'placeholder') return `Delete ${formatLabelText(previous)}`;
  if (previous.kind === 'placeholder') return `Fill in ${formatLabelText(next)}`;
  return `Replace ${formatLabelText(previous)} with ${formatLabelText(next)}`;
}

/** The terms that `next` has beyond all of those of `previous`, if they are adjacent. */
function findInsertedTerms(previous: Expression, next: Expression): Expression | null {
  const [oldTerms, newTerms] = [getSignedTerms(previous), getSignedTerms(next)];
  const insertedCount = newTerms.length - oldTerms.length;
  if (insertedCount <= 0) return null;
  const index = newTerms.findIndex(({ sign, term }, termIndex) => {
    const oldTerm = oldTerms[termIndex];
    return oldTerm?.sign !== sign || !areExpressionsEqual(oldTerm.term, term);
  });
  const insertedTerms = newTerms.splice(index, insertedCount);
  const isRestUnchanged = areExpressionsEqual(createSumOfTerms(newTerms), previous);
  return isRestUnchanged ? createSumOfTerms(insertedTerms) : null;
}

function describeInput(root: Expression, target: TypingTarget, input: Expression): string {
  if (target.kind === 'caret') return `Insert ${formatLabelText(input).replace(/^□ ?| ?□$/g, '')}`;
  if (!isWholeFormula(target)) {
    return describeReplacement(getSelectedExpression(root, target.selection), input);
  }
  const [previous, next] = findChangedPair(root, input);
  const insertedTerms = findInsertedTerms(previous, next);
  if (insertedTerms) return `Insert ${formatLabelText(insertedTerms)}`;
  if (previous !== root) return describeReplacement(previous, next);
  return isUnrelated(root, input) ? 'New formula' : 'Edit formula';
}

/** Puts `input` at `target`, in brackets where the meaning needs them. */
export function insertInput(root: Expression, target: TypingTarget, input: Expression): EditResult {
  const label = describeInput(root, target, input);
  if (target.kind === 'selection') {
    return createEditResult(replaceSelection(root, target.selection, input), label);
  }
  try {
    return createEditResult(insertAtCaret(root, target.caret, input), label);
  } catch (error) {
    if (error instanceof ParseError) return refuseEdit(error.message);
    throw error;
  }
}

/** Puts `typed`, which need not be a formula, at `target` without joining it to its neighbours. */
export function insertTypedFormula(
  root: Expression,
  target: TypingTarget,
  typed: Expression,
): Expression {
  const { expression, selection } =
    target.kind === 'selection'
      ? replaceSelection(root, target.selection, PLACEHOLDER)
      : insertAtCaret(root, target.caret, PLACEHOLDER);
  return replaceNode(expression, selection.path, typed);
}
