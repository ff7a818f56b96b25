import { use, useImperativeHandle, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Overlay, PageBackContext } from './Overlay';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { durations, radii, sizes, spacing } from './tokens';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';
import { useSheetLayout } from './useSheetLayout';
import { useTheme } from './useTheme';

const DISMISS_DISTANCE = 80;

interface SheetPanelProps extends SheetHeaderProps {
  /** `content` fits the children. `tall` and `full` keep one height while the children change. */
  height?: 'content' | 'tall' | 'full';
  /** False if the children scroll on their own, as a virtualized list does. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content, except where the keyboard would leave no room. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  ...props
}: SheetPanelProps & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible} onClose={props.onClose} animation="slide">
      <SheetPanel {...props} />
    </Overlay>
  );
}

/** A sheet's surface. Render several in turn inside one `Overlay` for a sheet with pages. */
export function SheetPanel({
  height = 'content',
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isAtSide, width } = useSheetLayout();
  const isFooterScrolled = useIsPhoneLandscape() && isScrollable;
  const { onClose, onBack } = headerProps;
  useImperativeHandle(use(PageBackContext), () => onBack);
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
        isAtSide && styles.sideContainer,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.panel,
          styles[height],
          { maxWidth: width, backgroundColor: colors.surface, paddingBottom: insets.bottom },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
            {footer && isFooterScrolled ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollView>
        ) : (
          children
        )}
        {footer && !isFooterScrolled ? (
          <View style={[styles.body, styles.footer]}>{footer}</View>
        ) : null}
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
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {},
  tall: { height: sizes.tallSheet },
  full: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl + spacing.xs,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
