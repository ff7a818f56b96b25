import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakMathText } from '../../lib/mathText/mathText';
import type { Walkthrough } from '../../services/store/editor/editorState';
import { useDispatch, useServices } from '../app/AppContext';
import { Formula } from '../formula/Formula';
import { MathText } from '../formula/MathText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useTheme } from '../ui/useTheme';
import { MethodChoices } from './MethodChoices';
import { LINE_INDENT } from './pageMetrics';

const ICON_SIZE = 18;
const FORMULA_FONT_SIZE = 20;

function getTitle({ plan: { kind, solution }, shownCount }: Walkthrough): string {
  if (kind === 'hint') return solution.steps[0]?.title ?? '';
  return `${shownCount} of ${solution.steps.length} steps`;
}

/** A hint, or the progress of Show steps, with the buttons that give away more. */
export function WalkthroughCard({ walkthrough }: { walkthrough: Walkthrough }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const dispatch = useDispatch();
  const { plan, shownCount } = walkthrough;
  const isHint = plan.kind === 'hint';
  const Icon = isHint ? Lightbulb : ListOrdered;
  const title = getTitle(walkthrough);
  const sentence = isHint ? plan.solution.steps[0]?.hint : null;
  const remainingCount = plan.solution.steps.length - shownCount;
  useAnnouncement(isHint ? speakMathText(`Hint: ${title}. ${sentence}`) : null);

  function revealSteps(stepCount: number): void {
    if (dispatch({ type: 'revealSteps', stepCount })) haptics.signalCommit();
  }

  return (
    <View testID="walkthrough" style={[styles.card, { backgroundColor: colors.accentBackground }]}>
      <View style={styles.header}>
        <View style={styles.icon}>
          <Icon size={ICON_SIZE} color={colors.accent} />
        </View>
        <MathText text={title} variant="heading" color="accent" style={styles.title} />
        <IconButton
          icon={X}
          iconSize={sizes.smallIcon}
          label={isHint ? 'Close the hint' : 'Close the steps'}
          color="accent"
          onPress={() => dispatch({ type: 'closeWalkthrough' })}
        />
      </View>
      <View style={styles.body}>
        {plan.skipsMistake && (
          <View style={styles.origin}>
            <Text variant="caption">From your last correct line</Text>
            <Formula expression={plan.request.target.root} fontSize={FORMULA_FONT_SIZE} />
          </View>
        )}
        {sentence ? <MathText text={sentence} /> : null}
        <MethodChoices plan={plan} />
        <View style={styles.buttons}>
          {remainingCount > 0 && (
            <Button
              label={isHint ? 'Show this step' : 'Next step'}
              variant="link"
              onPress={() => revealSteps(1)}
            />
          )}
          {remainingCount > 1 && (
            <Button
              label="Show all steps"
              variant="link"
              onPress={() => revealSteps(remainingCount)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingBottom: spacing.xs, borderRadius: radii.card },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  icon: {
    width: LINE_INDENT,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  body: { marginTop: -spacing.xs, paddingLeft: LINE_INDENT, paddingRight: spacing.md },
  origin: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.sm },
  // The buttons' padding would indent their labels.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
});
