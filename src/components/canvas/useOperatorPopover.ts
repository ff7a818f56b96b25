import { useEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import type { OperatorPosition } from '../../lib/edits/operators';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { getLayoutBounds, type FormulaLayout } from '../../lib/typeset/layout';
import { scaleBox, type Box } from '../../utils/geometry';
import type { PopoverTarget } from './OperatorPopover';

interface OperatorPopoverControl {
  /** For the view that `getFormulaBox` is relative to. */
  readonly canvasRef: RefObject<View | null>;
  /** Kept after closing, while the popover fades out. */
  readonly target: PopoverTarget | null;
  readonly isVisible: boolean;
  open(position: OperatorPosition): void;
  close(): void;
}

export function useOperatorPopover(
  root: Expression,
  layout: FormulaLayout,
  getFormulaBox: () => Box,
): OperatorPopoverControl {
  const canvasRef = useRef<View>(null);
  const [target, setTarget] = useState<PopoverTarget | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && target && !areExpressionsEqual(target.root, root)) setIsOpen(false);

  // The anchor is in window coordinates, which a rotation invalidates.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', () => setIsOpen(false));
    return () => subscription.remove();
  }, []);

  function open(position: OperatorPosition): void {
    const operator = layout.operators.find(
      ({ path, index }) => path === position.path && index === position.index,
    );
    const formulaBox = getFormulaBox();
    const box = scaleBox(operator?.box ?? getLayoutBounds(layout), formulaBox.width / layout.width);
    canvasRef.current?.measureInWindow((x, y) => {
      const anchor = { ...box, x: x + formulaBox.x + box.x, y: y + formulaBox.y + box.y };
      setTarget({ root, position, anchor, formulaBottom: y + formulaBox.y + formulaBox.height });
      setIsOpen(true);
    });
  }

  return { canvasRef, target, isVisible: isOpen, open, close: () => setIsOpen(false) };
}
