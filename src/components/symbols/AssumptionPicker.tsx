import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ASSUMPTIONS, type Assumption } from '../../lib/derivation/model';
import { listImpliedAssumptions } from '../../lib/symbols/assumptions';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface AssumptionPickerProps {
  assumptions: readonly Assumption[];
  error: string | null | undefined;
  onToggle: (assumption: Assumption) => void;
}

export function AssumptionPicker({
  assumptions,
  error,
  onToggle,
}: AssumptionPickerProps): ReactElement {
  const impliedAssumptions = listImpliedAssumptions(assumptions);

  function renderChip(assumption: Assumption): ReactElement {
    const isChecked = assumptions.includes(assumption);
    const isImplied = impliedAssumptions.includes(assumption);
    // Every state has an icon, so a tap does not move the chips.
    const uncheckedIcon = isImplied ? CornerDownRight : Circle;
    return (
      <Chip
        key={assumption}
        role="checkbox"
        aria-checked={isChecked}
        accessibilityHint={isImplied ? 'Follows from the other assumptions' : undefined}
        label={assumption}
        tone={isChecked ? 'accent' : 'neutral'}
        icon={isChecked ? Check : uncheckedIcon}
        onPress={() => onToggle(assumption)}
      />
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textMuted">
        Assumptions
      </Text>
      <View style={styles.chips}>{ASSUMPTIONS.map(renderChip)}</View>
      {error ? (
        <Banner tone="error" message={error} />
      ) : (
        <Text variant="caption" color="textMuted">
          {impliedAssumptions.length > 0
            ? `It is then also ${impliedAssumptions.join(', ')}.`
            : 'Assumptions allow more simplifications: √(x²) is x once x is positive.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
