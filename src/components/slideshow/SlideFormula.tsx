import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { getDiffHighlights } from '../../lib/diff/diffMarks';
import type { Expression } from '../../lib/expression/expression';
import { fitFormulaInBox, type BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';
import { FormulaSvg } from '../formula/FormulaSvg';
import { FormulaTransition } from '../formula/FormulaTransition';

/** Slow enough for a class to follow, and shorter than the fastest slide. */
const TRANSITION_MS = 450;
/** How long the added parts stay green after the transition. */
const HIGHLIGHT_MS = 900;

interface SlideFormulaProps {
  expression: Expression;
  marks: readonly string[];
  tone: 'added' | 'removed';
  box: BoxFitOptions;
  /** The formula that this one is animated from when it mounts. */
  fromExpression?: Expression | null;
}

function FadingLayer({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(HIGHLIGHT_MS, withTiming(0, { duration: TRANSITION_MS })));
  }, [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

export function SlideFormula({
  expression,
  marks,
  tone,
  box,
  fromExpression,
}: SlideFormulaProps): ReactElement {
  const [hasTransitionEnded, setHasTransitionEnded] = useState(false);
  const fitted = useMemo(() => fitFormulaInBox(expression, box), [expression, box]);
  const highlights = useMemo(
    () => getDiffHighlights(expression, marks, tone),
    [expression, marks, tone],
  );

  if (fromExpression && !hasTransitionEnded) {
    return (
      <FormulaTransition
        from={fitFormulaInBox(fromExpression, box)}
        to={fitted}
        fromExpression={fromExpression}
        toExpression={expression}
        duration={TRANSITION_MS}
        keepsHighlights
        onEnd={() => setHasTransitionEnded(true)}
      />
    );
  }
  if (tone === 'removed')
    return <FormulaSvg {...fitted} color="textMuted" highlights={highlights} />;
  return (
    <View>
      <FormulaSvg {...fitted} />
      {fromExpression && (
        <FadingLayer>
          <FormulaSvg {...fitted} highlights={highlights} />
        </FadingLayer>
      )}
    </View>
  );
}
