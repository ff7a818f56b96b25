import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { KeyButton } from './KeyButton';
import type { KeyDefinition } from './keyDefinition';
import { KeyGrid } from './KeyGrid';
import { useKeypadMetrics } from './keypadMetrics';
import { MathKey } from './MathKey';
import { createMatrixKey, MATRIX_KEYS } from './mathKeys';

const MAX_SIZE = 10;

interface SizeStepperProps {
  unit: 'row' | 'column';
  count: number;
  onChange: (count: number) => void;
}

function SizeStepper({ unit, count, onChange }: SizeStepperProps): ReactElement {
  const { colors } = useTheme();
  const countText = formatCount(count, unit);
  return (
    <View style={styles.stepper}>
      <KeyButton
        label={`Fewer ${unit}s`}
        aria-valuetext={countText}
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
      >
        <Minus size={sizes.icon} color={colors.text} />
      </KeyButton>
      <View style={styles.count}>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {countText}
        </Text>
      </View>
      <KeyButton
        label={`More ${unit}s`}
        aria-valuetext={countText}
        disabled={count >= MAX_SIZE}
        onPress={() => onChange(count + 1)}
      >
        <Plus size={sizes.icon} color={colors.text} />
      </KeyButton>
    </View>
  );
}

interface MatrixPageProps {
  doneKey: ReactElement;
  onPress: (definition: KeyDefinition) => void;
}

/** Keys for the common sizes, and steppers for any other. */
export function MatrixPage({ doneKey, onPress }: MatrixPageProps): ReactElement {
  const { isWide } = useKeypadMetrics();
  const [rowCount, setRowCount] = useState(2);
  const [columnCount, setColumnCount] = useState(3);
  const sizedKey = createMatrixKey(rowCount, columnCount);
  const keys = MATRIX_KEYS.map((definition) => (
    <MathKey key={definition.label} definition={definition} onPress={onPress} />
  ));
  return (
    <View style={isWide ? styles.row : styles.column}>
      <KeyGrid keys={keys} rowCount={2} />
      <View style={styles.row}>
        <View style={styles.steppers}>
          <SizeStepper unit="row" count={rowCount} onChange={setRowCount} />
          <SizeStepper unit="column" count={columnCount} onChange={setColumnCount} />
        </View>
        <View style={styles.column}>
          <KeyButton
            label={`Insert ${sizedKey.label}`}
            tone="bright"
            onPress={() => onPress(sizedKey)}
          >
            <Text variant="captionStrong" color="accent" allowFontScaling={false}>
              Insert
            </Text>
          </KeyButton>
          {doneKey}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  steppers: { flex: 3 },
  stepper: { flex: 1, flexDirection: 'row' },
  count: { flex: 2, alignItems: 'center', justifyContent: 'center' },
});
