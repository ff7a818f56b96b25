import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, radii, shadows, sizes, spacing } from './tokens';
import { useSheetLayout } from './useSheetLayout';
import { useTheme } from './useTheme';

const DISMISS_DISTANCE = 80;

/** Receives the bounds of a sheet in the window, for a screen that shows something beside it. */
export const SheetBoundsContext = createContext<((bounds: LayoutRectangle) => void) | null>(null);

export interface SheetFrameProps {
  /** `content` fits the children. `tall` and `full` keep one height while the children change. */
  height?: 'content' | 'tall' | 'full';
  isCentered?: boolean;
  /** A downward drag on it closes the sheet. */
  header: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's surface: its position and size in the window, and the drag that closes it. */
export function SheetFrame({
  height = 'content',
  isCentered = false,
  header,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isAtSide, isFloating, width } = useSheetLayout();
  const reportBounds = use(SheetBoundsContext);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dismissGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: durations.medium }));
    });

  return (
    <View
      style={[
        styles.container,
        isCentered ? styles.centeredContainer : isAtSide && styles.sideContainer,
        {
          paddingTop: insets.top + spacing.sm,
          paddingBottom: isFloating ? insets.bottom + spacing.sm : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Animated.View
        onLayout={({ nativeEvent }) => reportBounds?.(nativeEvent.layout)}
        style={[
          styles.surface,
          isFloating && styles.floatingSurface,
          height === 'tall' && { height: isFloating ? sizes.tallTabletSheet : sizes.tallSheet },
          height === 'full' && styles.fullHeight,
          {
            maxWidth: isCentered ? sizes.centeredSheet : width,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {header}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sideContainer: { alignItems: 'flex-end', marginRight: spacing.sm },
  centeredContainer: { justifyContent: 'center' },
  surface: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floatingSurface: {
    maxHeight: sizes.tallTabletSheet,
    borderWidth: sizes.border,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl + spacing.xs,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
