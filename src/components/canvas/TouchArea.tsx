import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

interface DetectorProps {
  gesture: ComposedGesture;
  /** Whether vertical swipes move the formula rather than the page. */
  isVerticallyScrollable: boolean;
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
export function TouchArea({
  children,
  ...props
}: DetectorProps & { children: ReactNode }): ReactElement {
  return (
    <ContentContext value={children}>
      <Detector {...props} />
    </ContentContext>
  );
}
