import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OperationDefinition } from '../../lib/operations/operation';
import { Chip } from '../ui/Chip';
import { SectionTitle } from '../ui/SectionTitle';
import { spacing } from '../ui/tokens';

interface OperationChipsProps {
  title: string;
  operations: readonly OperationDefinition[];
  onPress: (operation: OperationDefinition) => void;
}

export function OperationChips({
  title,
  operations,
  onPress,
}: OperationChipsProps): ReactElement | null {
  if (operations.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chips}>
        {operations.map((operation) => (
          <Chip key={operation.id} label={operation.label} onPress={() => onPress(operation)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.xs },
});
