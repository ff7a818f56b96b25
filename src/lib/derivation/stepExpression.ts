import type { Expression } from '../expression/expression';
import { ParseError, parseSource } from '../expression/parseSource';

interface SourceHolder {
  readonly source: string;
}

const expressionsByStep = new WeakMap<SourceHolder, Expression | null>();

/** Returns null if `source` is not canonical source, as in a damaged row. */
export function parseStoredSource(source: string): Expression | null {
  try {
    return parseSource(source);
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

/** Returns the same tree on every call, or null if the step is unreadable. */
export function getStepExpression(step: SourceHolder): Expression | null {
  const cached = expressionsByStep.get(step);
  if (cached !== undefined) return cached;
  const expression = parseStoredSource(step.source);
  expressionsByStep.set(step, expression);
  return expression;
}

/**
 * Like `getStepExpression`, but null without a parse if the source lacks `text`. A search through
 * all steps uses this, so that opening a long page parses only the lines that are drawn.
 */
export function findExpressionWithText(step: SourceHolder, text: string): Expression | null {
  return step.source.includes(text) ? getStepExpression(step) : null;
}

/** Makes `getStepExpression(step)` return `expression`, so caches keyed by that tree stay valid. */
export function cacheStepExpression<Step extends SourceHolder>(
  step: Step,
  expression: Expression,
): Step {
  expressionsByStep.set(step, expression);
  return step;
}
