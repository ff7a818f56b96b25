import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPaintLayers, type FormulaHighlight } from '../../lib/typeset/highlights';
import { getDrawnSize, getLayoutBounds, type FormulaLayout } from '../../lib/typeset/layout';
import type { ColorName } from '../ui/tokens';
import { FormulaPainting } from './FormulaPainting';

interface FormulaSvgProps {
  layout: FormulaLayout;
  fontSize: number;
  color?: ColorName;
  highlights?: readonly FormulaHighlight[];
}

const NO_HIGHLIGHTS: readonly FormulaHighlight[] = [];

/** Draws `layout` in a view of exactly its size. Highlights paint slightly outside that view. */
export function FormulaSvg({
  layout,
  fontSize,
  color = 'text',
  highlights = NO_HIGHLIGHTS,
}: FormulaSvgProps): ReactElement {
  const layers = useMemo(() => listPaintLayers(layout, highlights), [layout, highlights]);
  const bounds = useMemo(() => getLayoutBounds(layout), [layout]);
  return (
    <View style={[styles.formula, getDrawnSize({ layout, fontSize })]}>
      <FormulaPainting layers={layers} bounds={bounds} fontSize={fontSize} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ formula: { pointerEvents: 'none' } });
