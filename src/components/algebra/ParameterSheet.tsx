import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { useMathForm } from '../mathField/mathFormStore';
import { SheetPanel, type SheetPanelProps } from '../ui/SheetPanel';
import { spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import type { ContentRange } from '../ui/useRevealedRange';
import type { FieldDefinition } from './ParameterField';

/** In a shorter window, the keypad leaves room for the fields only. */
const MIN_HEIGHT_FOR_OPERAND = 700;

interface ParameterSheetProps extends Omit<SheetPanelProps, 'children'> {
  operand: ReactNode;
  notice: ReactNode;
  fields: readonly FieldDefinition[];
  /** `onFocus` is for the field to call when it becomes active. */
  renderField: (field: FieldDefinition, onFocus: () => void) => ReactNode;
  /** The field that has an error. */
  invalidName?: string;
  footer: ReactNode;
}

/** Consecutive fields with the same `rowIndex` share a row. */
function groupIntoRows(fields: readonly FieldDefinition[]): FieldDefinition[][] {
  const rows: FieldDefinition[][] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    const sharesRow = field.rowIndex !== undefined && lastRow?.[0]?.rowIndex === field.rowIndex;
    if (sharesRow) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

/** Lays out a form inside a `MathForm`, and keeps the active field clear of the keypad. */
export function ParameterSheet(props: ParameterSheetProps): ReactElement {
  const { operand, notice, fields, renderField, invalidName, footer, ...panelProps } = props;
  const isTyping = useStore(useMathForm().store, ({ activeField }) => activeField !== null);
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_OPERAND;
  const hasRoomForOperand = !useIsPhoneLandscape() && !(isTyping && isShortWindow);
  const [activeRowName, setActiveRowName] = useState('');
  const [rowRanges, setRowRanges] = useState<Partial<Record<string, ContentRange>>>({});

  const [introHeight, setIntroHeight] = useState(0);
  const rows = groupIntoRows(fields);
  const invalidRow = rows.find((row) => row.some(({ name }) => name === invalidName));
  const range = rowRanges[invalidRow?.[0]?.name ?? (isTyping ? activeRowName : '')];

  function recordRange(rowName: string, { nativeEvent }: LayoutChangeEvent): void {
    const { y, height } = nativeEvent.layout;
    setRowRanges((ranges) => ({
      ...ranges,
      [rowName]: { top: y, bottom: y + height + spacing.sm },
    }));
  }

  return (
    <SheetPanel
      {...panelProps}
      isAboveKeypad={isTyping}
      revealedRange={range && { top: introHeight + range.top, bottom: introHeight + range.bottom }}
    >
      <View onLayout={({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height)}>
        {hasRoomForOperand && <View style={styles.introItem}>{operand}</View>}
        {notice && <View style={styles.introItem}>{notice}</View>}
      </View>
      <View style={styles.rows}>
        {rows.map((row) => {
          const rowName = row[0]?.name ?? '';
          return (
            <View
              key={rowName}
              style={styles.row}
              onLayout={(event) => recordRange(rowName, event)}
            >
              {row.map((field) => (
                <View key={field.name} style={styles.cell}>
                  {renderField(field, () => setActiveRowName(rowName))}
                </View>
              ))}
            </View>
          );
        })}
        {footer}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  introItem: { paddingBottom: spacing.md },
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minWidth: 0 },
});
