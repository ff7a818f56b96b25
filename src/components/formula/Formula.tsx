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

function SourceText({ source, expression }: FormulaContent): ReactElement {
  return (
    <Text variant="source" color="textMuted" numberOfLines={MAX_FALLBACK_LINE_COUNT}>
      {expression ? printSource(expression) : source}
    </Text>
  );
}

/** Typesets a tree or canonical source. One that cannot be typeset shows as source text. */
export function Formula(props: FormulaProps): ReactElement {
  const { expression, source } = props;
  const tree = useMemo(
    () => (source === undefined ? expression : parseStoredSource(source)),
    [expression, source],
  );
  const fallback = <SourceText {...props} />;
  if (!tree) return fallback;
  return (
    <FormulaErrorBoundary expression={tree} fallback={fallback}>
      <FittedFormula {...props} expression={tree} />
    </FormulaErrorBoundary>
  );
}
