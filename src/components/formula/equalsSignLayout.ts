import { parseSource } from '../../lib/expression/parseSource';
import type { FormulaLayout } from '../../lib/typeset/layout';
import { typesetExpression } from '../../lib/typeset/typesetExpression';

/** The sign with the space after it. */
export const EQUALS_SIGN_WIDTH_EM = 1.06;

let cachedLayout: FormulaLayout | undefined;

/** The layout of `x = x` with only its sign drawn, which leaves the first `x` as an offset. */
export function getEqualsSignLayout(): FormulaLayout {
  if (!cachedLayout) {
    const layout = typesetExpression(parseSource('x = x'));
    const glyphs = layout.glyphs.filter(({ operatorIndex }) => operatorIndex !== null);
    cachedLayout = { ...layout, glyphs };
  }
  return cachedLayout;
}
