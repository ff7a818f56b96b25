import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface KeyGridProps {
  /** In reading order. */
  keys: readonly ReactElement[];
  rowCount: number;
}

/** Fills its container with `rowCount` rows of keys. Any longer rows are the first. */
export function KeyGrid({ keys, rowCount }: KeyGridProps): ReactElement {
  const getRowStart = (rowIndex: number): number => Math.ceil((rowIndex * keys.length) / rowCount);
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
