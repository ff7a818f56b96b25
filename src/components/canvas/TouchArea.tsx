import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { CANVAS_OVERLAP } from './canvasMetrics';

interface DetectorProps {
  gesture: ComposedGesture;
}

interface TouchAreaProps extends DetectorProps {
  /** Whether vertical swipes go to `gesture` rather than to the page. */
  takesVerticalSwipes: boolean;
  /** Keeps `children` inside the canvas, and out of its overlap with the view above. */
  isClipped: boolean;
  children: ReactNode;
}

const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return use(ContentContext);
}

const Detector = memo(function Detector({ gesture }: DetectorProps): ReactElement {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="formula-touch-area" collapsable={false} style={StyleSheet.absoluteFill}>
        <Content />
      </View>
    </GestureDetector>
  );
});

/**
 * Fills the canvas and detects `gesture`. `GestureDetector` reconfigures every native handler when
 * its props change, so `children`, which change on each keystroke, bypass it through a context.
 */
export function TouchArea(props: TouchAreaProps): ReactElement {
  const { gesture, takesVerticalSwipes, isClipped, children } = props;
  const content = (
    <View
      style={[
        styles.drawnArea,
        isClipped && styles.clipped,
        takesVerticalSwipes && styles.unscrollable,
      ]}
    >
      <View style={styles.origin}>{children}</View>
    </View>
  );
  return (
    <ContentContext value={content}>
      <Detector gesture={gesture} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  drawnArea: { ...StyleSheet.absoluteFill, top: CANVAS_OVERLAP },
  clipped: { overflow: 'hidden' },
  // A browser reads the detector's `touchAction` only when the gesture is attached.
  unscrollable: { touchAction: 'none' },
  origin: { ...StyleSheet.absoluteFill, top: -CANVAS_OVERLAP },
});
