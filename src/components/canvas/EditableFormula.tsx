import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getEdgeBox } from '../../lib/edits/caretGeometry';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { fitFormula } from '../../lib/typeset/fitFormula';
import type { FormulaCursor } from '../../lib/typing/preview';
import { Chip } from '../ui/Chip';
import { spacing } from '../ui/tokens';
import {
  ACTIONS_GAP,
  arrangeCanvas,
  CANVAS_MARGIN,
  FONT_SIZES,
  PREVIOUS_STEP_HEIGHTS,
  type Size,
} from './canvasArrangement';
import { CaretMark } from './CaretMark';
import { CurrentFormula } from './CurrentFormula';
import { DragLayer, type Drag } from './DragLayer';
import { DROP_PREVIEW_OFFSET, DropPreview } from './DropPreview';
import { FormulaAccessibility } from './FormulaAccessibility';
import { FormulaAttachment } from './FormulaAttachment';
import { OperatorPopover } from './OperatorPopover';
import { PreviousStep, usePreviousStep } from './PreviousStep';
import { SelectionActions } from './SelectionActions';
import { SelectionHandles } from './SelectionHandles';
import { useCanvasActions } from './useCanvasActions';
import { useOperatorPopover } from './useOperatorPopover';
import { useRevealEditedPart } from './useRevealEditedPart';
import { useTouchGestures } from './useTouchGestures';
import { useViewport } from './useViewport';
import { ZoomLayer } from './ZoomLayer';

interface EditableFormulaProps {
  expression: Expression;
  selection: Selection | null;
  cursor: FormulaCursor | null;
  isTyping: boolean;
  canvas: Size;
  footerHeight: number;
  badge: ReactNode;
  onIsolate: () => void;
}

export function EditableFormula(props: EditableFormulaProps): ReactElement {
  const { expression, selection, cursor, isTyping, canvas, footerHeight, badge, onIsolate } = props;
  const width = canvas.width - 2 * CANVAS_MARGIN;
  const fitted = useMemo(
    () => fitFormula(expression, { width, ...FONT_SIZES }),
    [expression, width],
  );
  const { layout, fontSize } = fitted;
  const previousStep = usePreviousStep();
  const { frame, previousStepDetail, isCompact, maxActionsTop } = arrangeCanvas({
    canvas,
    formula: { width: layout.width * fontSize, height: layout.height * fontSize },
    footerHeight,
    isTyping,
    hasPreviousStep: previousStep !== null,
  });
  const control = useViewport(frame);
  const { viewport, settledZoom, getCurrentBox, reveal } = control;
  const sized = useMemo(
    () => ({ layout, fontSize: fontSize * settledZoom }),
    [layout, fontSize, settledZoom],
  );
  useRevealEditedPart({
    sized: fitted,
    selection,
    cursor,
    visibleHeight: frame.area.height,
    reveal,
  });

  const actions = useCanvasActions(expression);
  const { canvasRef, ...popover } = useOperatorPopover(expression, layout, getCurrentBox);
  const part = { expression, selection, actions, onOperatorPress: popover.open };
  const { tap, longPress } = useTouchGestures({ ...part, layout, getFormulaBox: getCurrentBox });
  const [drag, setDrag] = useState<Drag | null>(null);
  const editable = selection && !isTyping ? { expression, sized, selection, longPress } : null;
  const attachment = { frame, viewport };

  return (
    <View ref={canvasRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(control.gesture, longPress, tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {previousStep && previousStepDetail !== 'none' && !drag && (
            <FormulaAttachment
              {...attachment}
              edge="top"
              offset={-PREVIOUS_STEP_HEIGHTS[previousStepDetail]}
            >
              <PreviousStep
                {...previousStep}
                badge={badge}
                detail={previousStepDetail}
                width={width}
              />
            </FormulaAttachment>
          )}
          <ZoomLayer frame={frame} control={control}>
            <FormulaAccessibility {...part}>
              <CurrentFormula
                expression={expression}
                sized={sized}
                selection={selection}
                isTyping={isTyping}
              />
            </FormulaAccessibility>
            {cursor && (
              <CaretMark
                box={getEdgeBox(layout, cursor.path, cursor.side)}
                fontSize={sized.fontSize}
              />
            )}
            {editable && (
              <DragLayer
                {...editable}
                maxWidth={width}
                drag={drag}
                onDragChange={setDrag}
                onDrop={actions.applyEdit}
              />
            )}
            {editable && !drag && <SelectionHandles {...editable} onSelect={actions.select} />}
          </ZoomLayer>
        </View>
      </GestureDetector>
      {drag?.drop && (
        <FormulaAttachment {...attachment} edge="top" offset={DROP_PREVIEW_OFFSET} minTop={0}>
          <DropPreview result={drag.drop.result} width={width} />
        </FormulaAttachment>
      )}
      {(selection || cursor) && !isTyping && !drag && (
        <FormulaAttachment
          {...attachment}
          edge="bottom"
          offset={ACTIONS_GAP}
          maxTop={maxActionsTop}
        >
          <SelectionActions
            {...part}
            isCompact={isCompact}
            canvasWidth={canvas.width}
            onIsolate={onIsolate}
          />
        </FormulaAttachment>
      )}
      {settledZoom !== 1 && (
        <View style={styles.zoomChip}>
          <Chip
            icon={Scan}
            label={`${Math.round(settledZoom * 100)}%`}
            aria-label="Reset zoom"
            onPress={control.resetZoom}
          />
        </View>
      )}
      {popover.target && (
        <OperatorPopover
          target={popover.target}
          isVisible={popover.isVisible}
          onEdit={actions.applyEdit}
          onClose={popover.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ zoomChip: { position: 'absolute', top: 0, right: spacing.lg } });
