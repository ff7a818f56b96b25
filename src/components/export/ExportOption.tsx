import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ExportTask } from '../../services/sharing/exportTasks';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import type { IconComponent } from '../ui/icon';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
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

/** At the end of the row, so that it shows even if the message under the row is out of view. */
function ExportBadge({ status }: { status: ExportStatus }): ReactElement | null {
  const { colors } = useTheme();
  switch (status.state) {
    case 'running':
      return <ExportProgress percentage={status.percentage} />;
    case 'copied':
      return <Chip icon={Check} label="Copied" tone="accent" />;
    case 'failed':
      return <CircleAlert size={sizes.icon} color={colors.removed} />;
    case 'shared':
      return status.warning ? <TriangleAlert size={sizes.icon} color={colors.warning} /> : null;
  }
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
  useAnnouncement(status?.state === 'copied' ? 'Copied' : null);
  return (
    <>
      <MenuRow
        {...rowProps}
        aria-busy={isRunning}
        disabled={disabled || (controls.status?.state === 'running' && !isRunning)}
        onPress={isRunning ? undefined : () => void controls.startExport(target, task)}
        trailing={status && <ExportBadge status={status} />}
      />
      {status && <ExportMessage status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  percentage: { fontVariant: ['tabular-nums'] },
});
