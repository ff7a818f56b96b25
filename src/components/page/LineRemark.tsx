import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Line } from '../../lib/page/line';
import { getRemark } from '../../lib/page/lineText';
import { findRecomputeCall } from '../../lib/page/outdatedResult';
import { useStores } from '../app/AppContext';
import { MathText } from '../formula/MathText';
import { PillButton } from '../ui/PillButton';
import { spacing } from '../ui/tokens';

interface LineRemarkProps {
  line: Line;
  style?: StyleProp<ViewStyle>;
}

/** The text under a line, with the offer to compute an outdated result again. */
export function LineRemark({ line, style }: LineRemarkProps): ReactElement | null {
  const { algebra } = useStores();
  const remark = getRemark(line);
  if (!remark) return null;
  return (
    <View style={[styles.remark, style]}>
      <MathText text={remark} variant="caption" color={line.definitionError ? 'removed' : 'text'} />
      {findRecomputeCall(line) && (
        <View style={styles.action}>
          <PillButton
            label="Recompute"
            icon={RefreshCw}
            onPress={() => void algebra.getState().recomputeLine(line.step.id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { gap: spacing.sm },
  action: { flexDirection: 'row' },
});
