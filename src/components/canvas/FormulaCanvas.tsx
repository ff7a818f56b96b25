import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCaretCursor } from '../../lib/typing/preview';
import type { Size } from '../../utils/geometry';
import { useEditorStore, useTypingStore } from '../app/AppContext';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { EmptyState } from '../ui/EmptyState';
import { EditableFormula } from './EditableFormula';

interface FormulaCanvasProps {
  onIsolate: () => void;
  /** Shown beside the label of the current step. */
  badge?: ReactNode;
  /** Floats over the bottom edge, so that the formula stays in position when it comes and goes. */
  footer?: ReactNode;
}

/** The current formula, or the preview of what is being typed into it, with its touch editing. */
export function FormulaCanvas({ onIsolate, badge, footer }: FormulaCanvasProps): ReactElement {
  const [canvas, setCanvas] = useState<Size | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const expression = useEditorStore((state) => state.expression);
  const selection = useEditorStore((state) => state.selection);
  const caret = useEditorStore((state) => state.caret);
  const preview = useTypingStore((state) => state.preview);
  const isTyping = useTypingStore((state) => state.mode !== 'off' || state.run !== null);
  const formula = useMemo(
    () =>
      preview ??
      (expression && { expression, selection, cursor: caret && getCaretCursor(expression, caret) }),
    [preview, expression, selection, caret],
  );

  return (
    <View
      testID="canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one in the stack can report an empty size.
        if (layout.width > 0) setCanvas({ width: layout.width, height: layout.height });
      }}
    >
      {formula && canvas && (
        <FormulaErrorBoundary
          expression={formula.expression}
          fallback={
            <EmptyState
              icon={TriangleAlert}
              title="This formula can’t be drawn"
              message="You can still edit it in the source line, or undo the step."
            />
          }
        >
          <EditableFormula
            {...formula}
            isTyping={isTyping}
            canvas={canvas}
            footerHeight={footerHeight}
            badge={badge}
            onIsolate={onIsolate}
          />
        </FormulaErrorBoundary>
      )}
      <View
        style={styles.footer}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
