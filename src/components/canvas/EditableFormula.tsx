import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { getEdgeBox } from '../../lib/edits/caretGeometry';
import type { Selection } from '../../lib/edits/selection';
import { getStructuralHash } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import type { FormulaCursor } from '../../lib/typing/preview';
import type { Size } from '../../utils/geometry';
import { ACTIONS_GAP, isLongFormula, PREVIOUS_STEP_HEIGHTS } from './canvasArrangement';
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
import { TouchArea } from './TouchArea';
import { useCanvasActions } from './useCanvasActions';
import { useCanvasLayout } from './useCanvasLayout';
import { useOperatorPopover } from './useOperatorPopover';
import { useRevealEditedPart } from './useRevealEditedPart';
import { useTouchGestures } from './useTouchGestures';
import { ZoomChip } from './ZoomChip';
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
  const previousStep = usePreviousStep();
  const content = { canvas, footerHeight, isTyping, hasPreviousStep: previousStep !== null };
  const { sized, control, frame, previousStepDetail, isCompact, maxActionsTop } = useCanvasLayout(
    expression,
    content,
  );
  const { layout } = sized;
  const { viewport, getCurrentBox, reveal } = control;
  const { width, height: visibleHeight } = frame.area;
  useRevealEditedPart({ sized, selection, cursor, visibleHeight, reveal });

  const actions = useCanvasActions(expression);
  const { canvasRef, ...popover } = useOperatorPopover(expression, layout, getCurrentBox);
  const part = { expression, selection, actions, onOperatorPress: popover.open };
  const { tap, longPress } = useTouchGestures({ ...part, layout, getFormulaBox: getCurrentBox });
  const gesture = useMemo(
    () => Gesture.Race(control.gesture, longPress, tap),
    [control.gesture, longPress, tap],
  );
  const [drag, setDrag] = useState<Drag | null>(null);
  const editable = selection && !isTyping ? { expression, sized, selection, longPress } : null;
  const hasActions = (selection || cursor) && !isTyping && !drag;
  const attachment = { frame, viewport };
  const previousStepRow =
    previousStep && previousStepDetail !== 'none' && !drag ? (
      <FormulaAttachment
        {...attachment}
        edge="top"
        offset={-PREVIOUS_STEP_HEIGHTS[previousStepDetail]}
      >
        <PreviousStep {...previousStep} badge={badge} detail={previousStepDetail} width={width} />
      </FormulaAttachment>
    ) : null;

  return (
    <View ref={canvasRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <TouchArea gesture={gesture}>
        {previousStepRow}
        <ZoomLayer frame={frame} control={control} layoutWidth={layout.width}>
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
            // A new formula ends any drag, whose paths refer to the old one.
            <Fragment key={getStructuralHash(expression)}>
              <DragLayer
                {...editable}
                maxWidth={width}
                drag={drag}
                onDragChange={setDrag}
                onDrop={actions.applyEdit}
              />
              {!drag && <SelectionHandles {...editable} onSelect={actions.select} />}
            </Fragment>
          )}
        </ZoomLayer>
      </TouchArea>
      {drag?.drop && (
        <FormulaAttachment {...attachment} edge="top" offset={DROP_PREVIEW_OFFSET} minTop={0}>
          <DropPreview
            result={drag.drop.result}
            width={width}
            showsFormula={!isLongFormula(layout)}
          />
        </FormulaAttachment>
      )}
      {hasActions && (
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
      <ZoomChip control={control} />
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
