import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import { CANVAS_OVERLAP } from './canvasMetrics';

interface DetectorProps {
  gesture: ComposedGesture;
  /** Whether vertical swipes move the formula rather than the page. */
  isVerticallyScrollable: boolean;
}

interface TouchAreaProps extends DetectorProps {
  /** Keeps `children` inside the canvas, and out of its overlap with the view above. */
  isClipped: boolean;
  children: ReactNode;
}

const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return use(ContentContext);
}

const Detector = memo(function Detector(props: DetectorProps): ReactElement {
  const { gesture, isVerticallyScrollable } = props;
  return (
    <GestureDetector gesture={gesture} touchAction={isVerticallyScrollable ? 'none' : 'pan-y'}>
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
export function TouchArea({ isClipped, children, ...props }: TouchAreaProps): ReactElement {
  const content = (
    <View style={[styles.drawnArea, isClipped && styles.clipped]}>
      <View style={styles.origin}>{children}</View>
    </View>
  );
  return (
    <ContentContext value={content}>
      <Detector {...props} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  drawnArea: { ...StyleSheet.absoluteFill, top: CANVAS_OVERLAP },
  clipped: { overflow: 'hidden' },
  origin: { ...StyleSheet.absoluteFill, top: -CANVAS_OVERLAP },
});
