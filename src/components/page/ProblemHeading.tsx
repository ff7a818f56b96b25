import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../lib/document/problems';
import { getStep } from '../../lib/document/step';
import { speakMathText } from '../../lib/mathText/mathText';
import { useDispatch, useStores } from '../app/AppContext';
import { MathText } from '../formula/MathText';
import { Chip } from '../ui/Chip';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { LINE_INDENT } from './pageMetrics';
import { getProblemName } from './problemName';

interface ProblemHeadingProps {
  problem: Problem;
  isFirst: boolean;
  isSolved: boolean;
}

const BADGE_ICON_SIZE = 13;

export function ProblemHeading({ problem, isFirst, isSolved }: ProblemHeadingProps): ReactElement {
  const { colors } = useTheme();
  const { editor } = useStores();
  const dispatch = useDispatch();
  const { kind, title, number, startIndex, endIndex } = problem;
  const name = getProblemName(problem);
  const spokenParts = [name, title && speakMathText(title), isSolved && 'solved'];

  function openOptions(): void {
    const { document, currentIndex } = editor.getState();
    const isCurrent = currentIndex >= startIndex && currentIndex < endIndex;
    const stepId = isCurrent ? undefined : getStep(document, endIndex - 1).id;
    dispatch({ type: 'openSheet', sheet: 'problemOptions', stepId });
  }

  return (
    <View style={!isFirst && [styles.divider, { borderTopColor: colors.border }]}>
      <Touchable
        testID="problem-heading"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint="Opens the problem’s options"
        onPress={openOptions}
        style={styles.heading}
      >
        <View style={styles.gutter}>
          <View style={[styles.badge, { backgroundColor: colors.surfaceMuted }]}>
            {kind === 'definitions' ? (
              <Bookmark size={BADGE_ICON_SIZE} color={colors.textMuted} />
            ) : (
              <Text variant="captionStrong" color="textMuted" allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
        </View>
        <MathText
          text={title ?? name}
          variant="heading"
          color={title === null && kind === 'problem' ? 'textMuted' : 'text'}
          style={styles.title}
        />
        {isSolved && (
          <View>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <Chip icon={Check} label="Solved" tone="accent" />
            </MaxFontScaleContext>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: sizes.border, marginTop: spacing.sm, paddingTop: spacing.xs },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  gutter: { width: LINE_INDENT, alignItems: 'flex-start' },
  badge: {
    minWidth: spacing.xl,
    height: spacing.xl,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  title: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.sm },
});
