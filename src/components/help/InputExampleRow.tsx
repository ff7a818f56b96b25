import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseInput } from '../../lib/input/parseInput';
import { Formula } from '../formula/Formula';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const FONT_SIZE = 18;

export function InputExampleRow({ text }: { text: string }): ReactElement {
  const result = parseInput(text, new Set());
  return (
    <View style={styles.row}>
      <Text variant="source" color="textMuted" style={styles.text}>
        {text}
      </Text>
      {result.ok && <Formula expression={result.expression} fontSize={FONT_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
