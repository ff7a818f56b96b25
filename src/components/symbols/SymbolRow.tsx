import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSymbol } from '../../lib/expression/builders';
import { listSymbolProperties, type SymbolEntry } from '../../lib/symbols/symbolEntries';
import { BoxedFormula } from '../formula/BoxedFormula';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

const NAME_BOX = { width: 48, height: sizes.touchTarget, fontSize: 26 };

interface SymbolRowProps {
  entry: SymbolEntry;
  onEdit: () => void;
  onInsert: () => void;
  onDelete: () => void;
}

export function SymbolRow({ entry, onEdit, onInsert, onDelete }: SymbolRowProps): ReactElement {
  const { colors } = useTheme();
  const { name } = entry.definition;
  const symbol = useMemo(() => createSymbol(name), [name]);
  const properties = listSymbolProperties(entry.definition);
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.row, { borderBottomColor: colors.border }]}>
        <Touchable
          aria-label={`Edit ${name}: ${properties.join(', ') || 'no assumptions'}`}
          onPress={onEdit}
          style={styles.summary}
        >
          <View style={styles.name}>
            <BoxedFormula expression={symbol} {...NAME_BOX} />
          </View>
          <View style={styles.properties}>
            {properties.map((property) => (
              <Chip key={property} label={property} tone="accent" />
            ))}
            {properties.length === 0 && (
              <Text variant="caption" color="textMuted">
                Tap to add assumptions
              </Text>
            )}
          </View>
        </Touchable>
        <Button label="Insert" aria-label={`Insert ${name}`} variant="plain" onPress={onInsert} />
        <IconButton
          icon={Trash2}
          label={`Delete ${name}`}
          color="textMuted"
          disabled={!entry.isDeclared}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: NAME_BOX.width, height: NAME_BOX.height, justifyContent: 'center' },
  deleteButton: { marginRight: -spacing.md },
  properties: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
