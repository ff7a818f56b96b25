import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FileBanner } from '../sessions/FileBanner';
import { useBackup } from '../sessions/useBackup';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { spacing } from '../ui/tokens';

export function BackupCard(): ReactElement {
  const { status, isDisabled, backUpSessions } = useBackup();
  return (
    <Card style={styles.card}>
      <MenuRow
        label="Back up all sessions"
        description={status}
        icon={Archive}
        disabled={isDisabled}
        onPress={backUpSessions}
      />
      <FileBanner style={styles.banner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: spacing.xs },
  banner: { marginBottom: spacing.md },
});
