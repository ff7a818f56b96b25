import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import type { IconComponent } from '../ui/icon';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useTheme } from '../ui/useTheme';
import type { ExportStatus, ExportTarget } from './useExport';

interface ExportOptionProps {
  target: ExportTarget;
  status: ExportStatus;
  icon: IconComponent;
  label: string;
  description: string;
  onPress: () => void;
}

export function ExportOption({
  target,
  status,
  onPress,
  ...rowProps
}: ExportOptionProps): ReactElement {
  const { colors } = useTheme();
  const isRunning = status.state === 'running' && status.target === target;
  const isCopied = status.state === 'copied' && status.target === target;
  const percentage = isRunning ? status.percentage : 0;
  useAnnouncement(isCopied ? 'Copied' : null);

  const progress = (
    <View style={styles.progress}>
      <Text variant="captionStrong" color="accent" style={styles.percentage}>
        {percentage}%
      </Text>
      <ActivityIndicator accessibilityLabel="Exporting" color={colors.accent} />
    </View>
  );
  return (
    <MenuRow
      {...rowProps}
      aria-busy={isRunning}
      disabled={status.state === 'running' && !isRunning}
      onPress={isRunning ? undefined : onPress}
      trailing={
        isRunning ? progress : isCopied && <Chip icon={Check} label="Copied" tone="accent" />
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  percentage: { fontVariant: ['tabular-nums'] },
});
