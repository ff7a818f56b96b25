import {
  createContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Expression } from '../../lib/expression/expression';
import type { SizedLayout } from '../../lib/typeset/layout';
import type { FormulaRegion } from '../../lib/typeset/regions';
import type { Point } from '../../utils/geometry';
import { DraggedPart } from './DraggedPart';

interface LiftedEquation {
  readonly sized: SizedLayout;
  readonly region: FormulaRegion;
  /** The top left corner of its formula, in the window. */
  readonly origin: Point;
}

/** The current line, as an earlier equation is dragged over it. Points are in the window. */
interface LineDropTarget {
  hover(equation: Expression, point: Point): void;
  end(equation: Expression, point: Point, isReleased: boolean): void;
}

export interface LineDrag {
  /** The finger's distance from where it started. */
  readonly offset: SharedValue<Point>;
  readonly dropTargetRef: RefObject<LineDropTarget | null>;
  /** Draws `lifted` above the page, or removes it. */
  setLifted(lifted: LiftedEquation | null): void;
}

export const LineDragContext = createContext<LineDrag | null>(null);

/** Connects the earlier lines in `children` with the current one, and draws the dragged equation. */
export function LineDragArea({ children }: { children: ReactNode }): ReactElement {
  const areaRef = useRef<View>(null);
  const dropTargetRef = useRef<LineDropTarget>(null);
  const offset = useSharedValue<Point>({ x: 0, y: 0 });
  const [card, setCard] = useState<(LiftedEquation & { left: number; top: number }) | null>(null);
  const lineDrag = useMemo(
    (): LineDrag => ({
      offset,
      dropTargetRef,
      setLifted: (lifted) =>
        areaRef.current?.measureInWindow((x, y) =>
          setCard(lifted && { ...lifted, left: lifted.origin.x - x, top: lifted.origin.y - y }),
        ),
    }),
    [offset],
  );

  return (
    <View ref={areaRef} collapsable={false} style={styles.area}>
      <LineDragContext value={lineDrag}>{children}</LineDragContext>
      {card && (
        <View style={[styles.card, { left: card.left, top: card.top }]}>
          <DraggedPart sized={card.sized} region={card.region} offset={offset} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: { position: 'absolute', pointerEvents: 'none' },
});
