import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSymbol } from '../../lib/expression/builders';
import { printSource } from '../../lib/expression/printSource';
import { speakMathText } from '../../lib/mathText/mathText';
import type { WalkthroughPlan } from '../../services/workedSteps/walkthroughPlan';
import { createMethodTask, type MethodChoice } from '../../services/workedSteps/walkthroughTasks';
import { useStores } from '../app/AppContext';
import { MathText } from '../formula/MathText';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

interface Option {
  readonly label: string;
  readonly isChosen: boolean;
  readonly choice: MethodChoice;
}

function listOptionGroups({ solution }: WalkthroughPlan): Record<string, Option[]> {
  return {
    Unknown: solution.unknowns.map((unknown) => ({
      label: `Solve for $${printSource(createSymbol(unknown))}$`,
      isChosen: unknown === solution.unknown,
      choice: { unknown },
    })),
    Method: solution.methods.map(({ id, label }) => ({
      label,
      isChosen: id === solution.methodId,
      choice: { methodId: id },
    })),
  };
}

/** The other ways to work a problem, if it has any: by method, and by what it is solved for. */
export function MethodChoices({ plan }: { plan: WalkthroughPlan }): ReactElement {
  const { colors } = useTheme();
  const { algebra } = useStores();

  function renderOption({ label, isChosen, choice }: Option): ReactElement {
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={speakMathText(label)}
        aria-checked={isChosen}
        onPress={() => isChosen || algebra.getState().runTask(createMethodTask(plan, choice))}
        style={styles.option}
      >
        <View style={[styles.pill, { backgroundColor: isChosen ? colors.accent : colors.surface }]}>
          <MathText text={label} variant="captionStrong" color={isChosen ? 'onAccent' : 'text'} />
        </View>
      </Touchable>
    );
  }

  const groups = Object.entries(listOptionGroups(plan)).filter(([, { length }]) => length > 1);
  return (
    <>
      {groups.map(([name, options]) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.row}>
          {options.map(renderOption)}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + spacing.xxs },
  option: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
  },
});
