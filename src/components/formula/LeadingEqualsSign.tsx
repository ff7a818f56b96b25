import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SizedLayout } from '../../lib/typeset/layout';
import { EQUALS_SIGN_WIDTH_EM, getEqualsSignLayout } from './equalsSignLayout';
import { FormulaSvg } from './FormulaSvg';

/** Draws "=" to the left of its parent view, on the baseline of the formula in that view. */
export function LeadingEqualsSign({ layout, fontSize }: SizedLayout): ReactElement {
  const sign = getEqualsSignLayout();
  const left = -(EQUALS_SIGN_WIDTH_EM + (sign.glyphs[0]?.box.x ?? 0)) * fontSize;
  const top = (layout.baseline - sign.baseline) * fontSize;
  return (
    <View testID="equals-sign" style={[styles.sign, { left, top }]}>
      <FormulaSvg layout={sign} fontSize={fontSize} />
    </View>
  );
}

const styles = StyleSheet.create({ sign: { position: 'absolute', pointerEvents: 'none' } });
