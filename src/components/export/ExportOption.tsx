import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ExportTask } from '../../services/sharing/exportTasks';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import type { IconComponent } from '../ui/icon';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useTheme } from '../ui/useTheme';
import type { ExportControls, ExportStatus, ExportTarget } from './useExport';

export interface ExportOptionProps {
  target: ExportTarget;
  task: ExportTask;
  controls: ExportControls;
  icon: IconComponent;
  label: string;
  description: string;
  disabled?: boolean;
}

function ExportProgress({ percentage }: { percentage: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      {percentage > 0 && percentage < 100 && (
        <Text variant="captionStrong" color="accent" style={styles.percentage}>
          {percentage}%
        </Text>
      )}
      <ActivityIndicator accessibilityLabel="Exporting" color={colors.accent} />
    </View>
  );
}

function ExportMessage({ status }: { status: ExportStatus }): ReactElement | null {
  if (status.state === 'failed') return <Banner tone="error" message={status.message} />;
  if (status.state === 'running' || !status.warning) return null;
  return <Banner tone="warning" message={status.warning} />;
}

/** A row that starts an export, and shows its progress and then its outcome. */
export function ExportOption({
  target,
  task,
  controls,
  disabled = false,
  ...rowProps
}: ExportOptionProps): ReactElement {
  const status = controls.status?.target === target ? controls.status : null;
  const isRunning = status?.state === 'running';
  const isCopied = status?.state === 'copied';
  useAnnouncement(isCopied ? 'Copied' : null);
  return (
    <>
      <MenuRow
        {...rowProps}
        aria-busy={isRunning}
        disabled={disabled || (controls.status?.state === 'running' && !isRunning)}
        onPress={isRunning ? undefined : () => void controls.startExport(target, task)}
        trailing={
          isRunning ? (
            <ExportProgress percentage={status.percentage} />
          ) : (
            isCopied && <Chip icon={Check} label="Copied" tone="accent" />
          )
        }
      />
      {status && <ExportMessage status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  percentage: { fontVariant: ['tabular-nums'] },
});
