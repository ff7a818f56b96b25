import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface KeyGridProps {
  /** In reading order. */
  keys: readonly ReactElement[];
  rowCount: number;
}

/** Fills its container with `rowCount` rows of equal keys. */
export function KeyGrid({ keys, rowCount }: KeyGridProps): ReactElement {
  const columnCount = Math.ceil(keys.length / rowCount);
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
