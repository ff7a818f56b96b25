import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Definition, Definitions } from '../../lib/definitions/definition';
import { Formula } from '../formula/Formula';
import { MathText } from '../formula/MathText';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const FONT_SIZE = 20;

interface DefinitionListProps {
  definitions: Definitions;
  onInsert: (definition: Definition) => void;
  /** Opens the Definitions section. */
  onAdd: () => void;
}

/** The definitions that are in force on the current line. */
export function DefinitionList({
  definitions,
  onInsert,
  onAdd,
}: DefinitionListProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      <SectionTitle>Definitions</SectionTitle>
      {definitions.length === 0 && (
        <MathText
          text="Give a name a value, such as $g := 9.81$, and use it in later lines."
          variant="caption"
          color="textMuted"
        />
      )}
      {definitions.map((definition) => (
        <View key={definition.name} style={[styles.row, { borderBottomColor: colors.border }]}>
          <View style={styles.formula}>
            <Formula source={definition.source} fontSize={FONT_SIZE} />
          </View>
          <Button
            label="Insert"
            aria-label={`Insert ${definition.name}`}
            variant="plain"
            onPress={() => onInsert(definition)}
          />
        </View>
      ))}
      <View style={styles.action}>
        <Button label="Define for every problem" variant="secondary" onPress={onAdd} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
  },
  formula: { flex: 1 },
  action: { paddingVertical: spacing.md },
});
