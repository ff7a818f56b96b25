import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { DoubleTapGuard, useTouchLayer } from './DoubleTapGuard';
import { useTheme } from './useTheme';

interface ScreenProps {
  children: ReactNode;
  /** The sides that get safe-area padding. Omit `bottom` if a bar or list extends to that side. */
  edges?: readonly Edge[];
}

export function Screen({ children, edges }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const touchLayer = useTouchLayer();
  return (
    <SafeAreaView
      edges={edges}
      onTouchEndCapture={touchLayer.recordTap}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
      <DoubleTapGuard layerId={touchLayer.id} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
