import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';
import { useBackup } from './useBackup';

export function BackupRow(): ReactElement {
  const { status, isDisabled, backUpSessions } = useBackup();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.status}>
          {status}
        </Text>
        <Button
          variant="link"
          label="Back up all sessions"
          disabled={isDisabled}
          onPress={backUpSessions}
          style={styles.button}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  status: { flex: 1 },
  button: { maxWidth: '55%', paddingHorizontal: 0 },
});
