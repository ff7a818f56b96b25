import { use, useEffect, useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createOverlayQueue, OverlayQueueContext } from './overlayQueue';
import { durations, opacities } from './tokens';
import { useTheme } from './useTheme';

interface OverlayProps {
  isVisible: boolean;
  /** Called for a tap on the backdrop, Android's back button and Escape. */
  onClose: () => void;
  animation: 'slide' | 'fade';
  /** A popover leaves the content behind it at full brightness. */
  isBackdropClear?: boolean;
  children: ReactNode;
}

/**
 * The modal layer under sheets, dialogs and popovers. Its children fill the window above the
 * keyboard. To show one overlay on top of another, render it inside the other.
 */
export function Overlay({
  isVisible,
  onClose,
  animation,
  isBackdropClear = false,
  children,
}: OverlayProps): ReactElement | null {
  const id = useId();
  const queue = use(OverlayQueueContext);
  const [childQueue] = useState(createOverlayQueue);
  const isFirstInQueue = useStore(queue, (state) => state.overlayIds[0] === id);
  const isPresented = useRef(false);
  const { width, height } = useWindowDimensions();
  const { isDark } = useTheme();
  const isSliding = !useReducedMotion() && animation === 'slide';

  useEffect(() => {
    if (isVisible) queue.getState().enqueue(id);
    else if (!isPresented.current) queue.getState().remove(id);
  }, [id, isVisible, isFirstInQueue, queue]);
  useEffect(() => () => queue.getState().remove(id), [id, queue]);

  if (!isFirstInQueue) return null;
  const dimmedOpacity = isDark ? opacities.darkBackdrop : opacities.backdrop;
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={() => {
        isPresented.current = true;
      }}
      onModalHide={() => {
        isPresented.current = false;
        queue.getState().remove(id);
      }}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={isSliding ? durations.medium : durations.short}
      animationOutTiming={durations.short}
      backdropTransitionInTiming={durations.short}
      backdropTransitionOutTiming={durations.short}
      backdropOpacity={isBackdropClear ? 0 : dimmedOpacity}
      deviceWidth={width}
      deviceHeight={height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <OverlayQueueContext value={childQueue}>
        <GestureHandlerRootView style={styles.layer} onAccessibilityEscape={onClose}>
          <KeyboardAvoidingView behavior="padding" style={styles.layer}>
            {children}
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </OverlayQueueContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
