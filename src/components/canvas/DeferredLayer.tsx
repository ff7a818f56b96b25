import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A layer over its parent. `children` are mounted and unmounted in a background render, so that
 * neither delays the frame that shows an edit. They are updated and hidden at once.
 */
export function DeferredLayer({
  children,
}: {
  children: ReactElement | null;
}): ReactElement | null {
  const deferredChildren = useDeferredValue(children, null);
  if (!deferredChildren) return null;
  return (
    <View style={[styles.layer, !children && styles.hidden]}>{children ?? deferredChildren}</View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
