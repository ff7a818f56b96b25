import { useMemo, type ReactElement } from 'react';

import { parseStoredSource } from '../../lib/derivation/stepExpression';
import type { Expression } from '../../lib/expression/expression';
import { printSource } from '../../lib/expression/printSource';
import { Text } from '../ui/Text';
import { FittedFormula, type FittedFormulaProps } from './FittedFormula';
import { FormulaErrorBoundary } from './FormulaErrorBoundary';

type FormulaContent =
  { expression: Expression; source?: undefined } | { source: string; expression?: undefined };

type FormulaProps = FormulaContent & Omit<FittedFormulaProps, 'expression'>;

const MAX_FALLBACK_LINE_COUNT = 3;
/** The bitmaps of a formula take about 10 kB for each character of its source. */
const MAX_TYPESET_SOURCE_LENGTH = 5000;

function SourceText({ source }: { source: string }): ReactElement {
  return (
    <Text variant="source" color="textMuted" numberOfLines={MAX_FALLBACK_LINE_COUNT}>
      {source.slice(0, MAX_TYPESET_SOURCE_LENGTH)}
    </Text>
  );
}

/** Typesets a tree or canonical source. One that is too long or fails to typeset shows as text. */
export function Formula(props: FormulaProps): ReactElement {
  const { expression, source } = props;
  const { tree, text } = useMemo(
    () =>
      source === undefined
        ? { tree: expression, text: printSource(expression) }
        : { tree: parseStoredSource(source), text: source },
    [expression, source],
  );
  const fallback = <SourceText source={text} />;
  if (!tree || text.length > MAX_TYPESET_SOURCE_LENGTH) return fallback;
  return (
    <FormulaErrorBoundary expression={tree} fallback={fallback}>
      <FittedFormula {...props} expression={tree} />
    </FormulaErrorBoundary>
  );
}
