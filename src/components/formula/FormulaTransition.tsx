import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { planTransition } from '../../lib/diff/diffTransition';
import type { Expression } from '../../lib/expression/expression';
import { getDrawnSize, type SizedLayout } from '../../lib/typeset/layout';
import { durations } from '../ui/tokens';
import { TransitionLayer } from './TransitionLayer';

interface FormulaTransitionProps {
  from: SizedLayout;
  to: SizedLayout;
  fromExpression: Expression;
  toExpression: Expression;
  /** In milliseconds. */
  duration?: number;
  /** Whether the added parts stay green at the end, rather than fading to the text colour. */
  keepsHighlights?: boolean;
  onEnd?: () => void;
}

const EASING = Easing.inOut(Easing.quad);

/**
 * The animated diff, in a view of `to`'s size on which `from` starts centred: unchanged parts
 * slide, removed parts fade out in red and added parts fade in green. It plays once per mount, so
 * give it a `key` per step. Under Reduce Motion it shows the last frame at once.
 */
export function FormulaTransition({
  from,
  to,
  fromExpression,
  toExpression,
  duration = durations.medium,
  keepsHighlights = false,
  onEnd,
}: FormulaTransitionProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const notifyEnd = useEffectEvent(() => onEnd?.());
  const parts = useMemo(
    () =>
      planTransition(
        { expression: fromExpression, layout: from.layout },
        { expression: toExpression, layout: to.layout },
      ),
    [fromExpression, from.layout, toExpression, to.layout],
  );

  useEffect(() => {
    const handleEnd = (): void => notifyEnd();
    progress.set(
      withTiming(1, { duration, easing: EASING }, (isFinished) => {
        if (isFinished) scheduleOnRN(handleEnd);
      }),
    );
    return () => cancelAnimation(progress);
  }, [duration, progress]);

  return (
    <View style={[styles.transition, getDrawnSize(to)]}>
      {parts.map((part, index) => (
        <TransitionLayer
          key={index}
          part={part}
          from={from}
          to={to}
          progress={progress}
          keepsHighlights={keepsHighlights}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ transition: { pointerEvents: 'none' } });
