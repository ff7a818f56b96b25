import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { SizedLayout } from '../../lib/typeset/layout';
import { getRegionBoxes, getRegionGlyphs, type FormulaRegion } from '../../lib/typeset/regions';
import { padBox, scaleBox, type Point } from '../../utils/geometry';
import { FormulaPainting } from '../formula/FormulaPainting';
import { radii, shadows, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { getBoxStyle } from './boxStyle';

interface DraggedPartProps {
  sized: SizedLayout;
  region: FormulaRegion;
  /** The finger's distance from where it started. */
  offset: SharedValue<Point>;
}

/** A copy of `region` on a card, raised above the finger so that both it and the formula show. */
export function DraggedPart({
  sized: { layout, fontSize },
  region,
  offset,
}: DraggedPartProps): ReactElement | null {
  const { colors } = useTheme();
  const followingStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const regionBox = getRegionBoxes(layout, region).at(-1);
  if (!regionBox) return null;
  const layers = [{ tone: null, boxes: [], glyphs: getRegionGlyphs(layout, region) }];
  const card = padBox(scaleBox(regionBox, fontSize), spacing.sm, spacing.xs);
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.accent };
  return (
    <Animated.View style={[styles.part, followingStyle]}>
      <View style={[styles.card, getBoxStyle(card), cardColors]} />
      <FormulaPainting layers={layers} bounds={regionBox} fontSize={fontSize} color="accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute', top: -sizes.touchTarget, pointerEvents: 'none' },
  card: { borderWidth: sizes.focusBorder, borderRadius: radii.key, boxShadow: shadows.floating },
});
