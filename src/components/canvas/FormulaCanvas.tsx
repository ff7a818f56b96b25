import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormulaHighlight } from '../../lib/typeset/highlights';
import { getCaretCursor } from '../../lib/typing/preview';
import { useEditorStore } from '../app/AppContext';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { UNREADABLE_STEP_MESSAGE } from '../history/UnreadableStep';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/tokens';
import { EditableFormula, type EditableFormulaProps } from './EditableFormula';

type FormulaCanvasProps = Pick<
  EditableFormulaProps,
  'bounds' | 'hasEqualsSign' | 'highlights' | 'renderParts'
>;

const UNDRAWABLE_MESSAGE =
  'This formula can’t be drawn. You can still edit it in the source line, or undo the change.';

/** The current formula, or the preview of what is being typed into it, with its touch editing. */
export function FormulaCanvas(props: FormulaCanvasProps): ReactElement {
  const expression = useEditorStore((state) => state.expression);
  const selection = useEditorStore((state) => state.selection);
  const caret = useEditorStore((state) => state.caret);
  const preview = useEditorStore((state) => state.typing?.preview);
  const isTyping = useEditorStore((state) => state.mode !== 'off' || state.typing !== null);
  const formula = useMemo(
    () =>
      preview ??
      (expression && { expression, selection, cursor: caret && getCaretCursor(expression, caret) }),
    [preview, expression, selection, caret],
  );

  // The paths of `props.highlights` do not apply to a preview.
  const highlights = useMemo((): readonly FormulaHighlight[] => {
    if (!preview) return props.highlights;
    return preview.fault ? [{ region: preview.fault, tone: 'removed' }] : [];
  }, [preview, props.highlights]);

  function renderMessage(message: string): ReactElement {
    const canvas = (
      <View style={styles.message}>
        <Banner tone="warning" message={message} />
      </View>
    );
    return props.renderParts({ canvas });
  }

  if (!formula) return renderMessage(UNREADABLE_STEP_MESSAGE);
  return (
    <FormulaErrorBoundary
      expression={formula.expression}
      fallback={renderMessage(UNDRAWABLE_MESSAGE)}
    >
      <EditableFormula {...props} {...formula} highlights={highlights} isTyping={isTyping} />
    </FormulaErrorBoundary>
  );
}

const styles = StyleSheet.create({ message: { padding: spacing.sm } });
