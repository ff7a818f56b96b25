import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from '../app/AppContext';
import { PillButton } from '../ui/PillButton';
import { spacing } from '../ui/tokens';

/** The ways on from the current line, under its card. */
export function LineActions(): ReactElement {
  const dispatch = useDispatch();
  return (
    <View style={styles.actions}>
      <PillButton
        label="Next line"
        icon={CornerDownLeft}
        isMain
        onPress={() => dispatch({ type: 'nextLine' })}
      />
      <PillButton
        label="New problem"
        icon={Plus}
        onPress={() => dispatch({ type: 'newProblem' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
