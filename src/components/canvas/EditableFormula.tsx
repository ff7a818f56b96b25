import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { findSystemEquationPath } from '../../lib/dragging/equationDrop';
import { getEdgeBox } from '../../lib/edits/caretGeometry';
import { getStructuralHash } from '../../lib/expression/equality';
import type { FormulaHighlight } from '../../lib/typeset/highlights';
import type { TypingPreview } from '../../lib/typing/preview';
import { LeadingEqualsSign } from '../formula/LeadingEqualsSign';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { CANVAS_OVERLAP, isLongFormula, type CanvasBounds } from './canvasMetrics';
import { CaretMark } from './CaretMark';
import { CurrentFormula } from './CurrentFormula';
import { DragLayer } from './DragLayer';
import { DropOutline } from './DropOutline';
import { DropPreview } from './DropPreview';
import { FormulaAccessibility } from './FormulaAccessibility';
import { OperatorPopover } from './OperatorPopover';
import { SelectionActions } from './SelectionActions';
import { SelectionHandles } from './SelectionHandles';
import { TouchArea } from './TouchArea';
import { useCanvasActions } from './useCanvasActions';
import { useCanvasLayout } from './useCanvasLayout';
import { useEquationDrop } from './useEquationDrop';
import { useOperatorPopover } from './useOperatorPopover';
import { usePartDrag } from './usePartDrag';
import { useRevealEditedPart } from './useRevealEditedPart';
import { useTouchGestures } from './useTouchGestures';
import { ZoomChip } from './ZoomChip';
import { ZoomLayer } from './ZoomLayer';

/** What the page arranges around the current line, so that nothing covers the formula. */
export interface CanvasParts {
  readonly canvas: ReactNode;
  readonly zoomChip?: ReactNode;
  /** The selection's actions, or the preview of a drop. */
  readonly controls?: ReactNode;
}

export interface EditableFormulaProps extends TypingPreview {
  isTyping: boolean;
  bounds: CanvasBounds;
  hasEqualsSign: boolean;
  highlights: readonly FormulaHighlight[];
  renderParts: (parts: CanvasParts) => ReactElement;
}

export function EditableFormula(props: EditableFormulaProps): ReactElement {
  const { expression, selection, cursor, isTyping, bounds, hasEqualsSign } = props;
  const { sized, frame, canvasHeight, control } = useCanvasLayout(
    expression,
    bounds,
    hasEqualsSign,
  );
  const { layout } = sized;
  const { getCurrentBox: getFormulaBox, reveal, overflow } = control;
  useRevealEditedPart({ sized, selection, cursor, visibleHeight: canvasHeight, reveal });

  const { colors } = useTheme();
  const actions = useCanvasActions(expression);
  const { canvasRef, ...popover } = useOperatorPopover(expression, layout, getFormulaBox);
  const part = { expression, selection, actions, onOperatorPress: popover.open };
  const { drop: equationDrop, dropTarget: equationTarget } = useEquationDrop({
    expression,
    layout,
    actions,
    canvasRef,
    getFormulaBox,
  });
  const {
    gesture: pan,
    drag,
    offset,
    allowAnyDirection,
  } = usePartDrag({
    expression,
    layout,
    selection,
    isEnabled: !isTyping,
    maxWidth: frame.area.width,
    getFormulaBox,
    equationTarget,
    onDrop: actions.applyEdit,
  });
  const { tap, longPress } = useTouchGestures({
    ...part,
    layout,
    getFormulaBox,
    onLongPress: allowAnyDirection,
  });
  const gesture = useMemo(
    () => Gesture.Race(Gesture.Simultaneous(pan, longPress), control.gesture, tap),
    [pan, longPress, control.gesture, tap],
  );

  function renderControls(): ReactNode {
    const drop = equationDrop ?? drag?.drop;
    if (drop) {
      const showsFormula = !isLongFormula(layout);
      return <DropPreview result={drop.result} bounds={bounds} showsFormula={showsFormula} />;
    }
    return (selection || cursor) && !isTyping ? <SelectionActions {...part} /> : null;
  }

  // The dragged part is raised above the canvas.
  const isClipped = !(drag || equationDrop) || overflow.x || overflow.y;
  const isEquationSelected =
    selection !== null && findSystemEquationPath(expression, selection.path) === selection.path;
  const draggedEquation = equationDrop && drag && drag.equation;
  const canvas = (
    <View
      ref={canvasRef}
      testID="canvas"
      collapsable={false}
      style={{ height: canvasHeight, marginTop: -CANVAS_OVERLAP }}
    >
      <TouchArea
        gesture={gesture}
        takesVerticalSwipes={overflow.y || isEquationSelected}
        isClipped={isClipped}
      >
        <ZoomLayer frame={frame} control={control} layoutWidth={layout.width}>
          {hasEqualsSign && <LeadingEqualsSign {...sized} />}
          <FormulaAccessibility {...part}>
            <CurrentFormula
              expression={expression}
              sized={sized}
              selection={draggedEquation ?? drag?.part ?? selection}
              highlights={props.highlights}
              isTyping={isTyping}
            />
          </FormulaAccessibility>
          {cursor && !drag && (
            <CaretMark
              box={getEdgeBox(layout, cursor.path, cursor.side)}
              fontSize={sized.fontSize}
            />
          )}
          {equationDrop && <DropOutline drop={equationDrop} fontSize={sized.fontSize} />}
          {drag && (
            <DragLayer drag={drag} equation={draggedEquation} offset={offset} sized={sized} />
          )}
          {selection && !isTyping && !drag && (
            <SelectionHandles
              // A new formula ends a handle's drag, whose paths refer to the old one.
              key={getStructuralHash(expression)}
              expression={expression}
              sized={sized}
              selection={selection}
              canvasGestures={[longPress, pan]}
              onSelect={actions.select}
            />
          )}
        </ZoomLayer>
      </TouchArea>
      {overflow.y && <View style={[styles.edge, { backgroundColor: colors.border }]} />}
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
  const zoomChip = control.settledZoom !== 1 && <ZoomChip control={control} />;
  return props.renderParts({ canvas, zoomChip, controls: renderControls() });
}

const styles = StyleSheet.create({
  // Shows that a formula which is cut off there scrolls inside the canvas.
  edge: { height: sizes.border, marginTop: 'auto' },
});
