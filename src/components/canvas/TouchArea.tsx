import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

interface TouchAreaProps {
  gesture: ComposedGesture;
  children: ReactNode;
}

const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return use(ContentContext);
}

const Detector = memo(function Detector({ gesture }: { gesture: ComposedGesture }): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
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
export function TouchArea({ gesture, children }: TouchAreaProps): ReactElement {
  return (
    <ContentContext value={children}>
      <Detector gesture={gesture} />
    </ContentContext>
  );
}
