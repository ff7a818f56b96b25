import {
  createContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuard, useTouchLayer } from './DoubleTapGuard';
import { OverlayQueueContext } from './overlayQueue';
import { durations, opacities } from './tokens';
import { useOverlayPresentation } from './useOverlayPresentation';
import { useTheme } from './useTheme';

type BackHandler = (() => void) | undefined;

/** A page inside an overlay sets this ref to have the back button return to the previous page. */
export const PageBackContext = createContext<Ref<BackHandler>>(null);

/** True inside an overlay until its opening animation has ended. */
export const IsOverlayOpeningContext = createContext(false);

/** True inside an overlay during its closing animation. */
export const IsOverlayClosingContext = createContext(false);

interface OverlayProps {
  isVisible: boolean;
  /** Called for a tap on the backdrop, and for Android's back button on the first page. */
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
  const { isFirstInQueue, childQueue, modalProps } = useOverlayPresentation(isVisible);
  const pageBackRef = useRef<BackHandler>(undefined);
  const [isOpening, setIsOpening] = useState(true);
  if (!isFirstInQueue && !isOpening) setIsOpening(true);
  const touchLayer = useTouchLayer();
  const { width, height } = useWindowDimensions();
  const { isDark } = useTheme();
  const isSliding = !useReducedMotion() && animation === 'slide';

  function goBack(): void {
    (pageBackRef.current ?? onClose)();
  }

  if (!isFirstInQueue) return null;
  const dimmedOpacity = isDark ? opacities.darkBackdrop : opacities.backdrop;
  return (
    <Modal
      {...modalProps}
      onModalShow={() => setIsOpening(false)}
      onBackButtonPress={goBack}
      // The default backdrop is an unnamed button, on which a screen reader would start.
      customBackdrop={<View style={styles.backdrop} />}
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
      <GestureHandlerRootView
        onAccessibilityEscape={goBack}
        onTouchEndCapture={touchLayer.recordTap}
      >
        {/* On Android the root view ignores `pointerEvents`, so no tap reaches the backdrop. */}
        <Pressable
          testID="overlay-backdrop"
          accessible={false}
          importantForAccessibility="no"
          tabIndex={-1}
          disabled={!isVisible}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          // The second tap of a double tap must not repeat the action that closed the overlay.
          pointerEvents={isVisible ? 'box-none' : 'none'}
          style={styles.content}
        >
          <OverlayQueueContext value={childQueue}>
            <PageBackContext value={pageBackRef}>
              <IsOverlayOpeningContext value={isOpening}>
                <IsOverlayClosingContext value={!isVisible}>{children}</IsOverlayClosingContext>
              </IsOverlayOpeningContext>
            </PageBackContext>
          </OverlayQueueContext>
        </KeyboardAvoidingView>
        <DoubleTapGuard layerId={touchLayer.id} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  content: { flex: 1 },
});
