import { getChildPath, type Path } from '../expression/path';
import type { FormulaLayout, OperatorBox } from './layout';

/** Finds a node's parts in constant time, because a diff can highlight thousands of nodes. */
interface LayoutIndex {
  /** Indexes into `layout.glyphs` of what each node draws itself, apart from its operators. */
  readonly nodeGlyphs: ReadonlyMap<Path, readonly number[]>;
  /** The same for each operator, by the path of the child that it precedes. */
  readonly operatorGlyphs: ReadonlyMap<Path, readonly number[]>;
  /** Each operator, by the path of the child that it precedes. */
  readonly operators: ReadonlyMap<Path, OperatorBox>;
}

const indexesByLayout = new WeakMap<FormulaLayout, LayoutIndex>();

function createLayoutIndex(layout: FormulaLayout): LayoutIndex {
  const nodeGlyphs = new Map<Path, number[]>();
  const operatorGlyphs = new Map<Path, number[]>();
  layout.glyphs.forEach(({ path, operatorIndex }, glyphIndex) => {
    const glyphsByPath = operatorIndex === null ? nodeGlyphs : operatorGlyphs;
    const key = operatorIndex === null ? path : getChildPath(path, operatorIndex);
    const glyphIndexes = glyphsByPath.get(key) ?? [];
    glyphIndexes.push(glyphIndex);
    glyphsByPath.set(key, glyphIndexes);
  });
  const operators = new Map(
    layout.operators.map((operator) => [getChildPath(operator.path, operator.index), operator]),
  );
  return { nodeGlyphs, operatorGlyphs, operators };
}

export function getLayoutIndex(layout: FormulaLayout): LayoutIndex {
  const index = indexesByLayout.get(layout) ?? createLayoutIndex(layout);
  indexesByLayout.set(layout, index);
  return index;
}
