import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AlgebraTask } from '../../services/algebra/algebraTask';
import { useAlgebraStore, useDispatch, useServices } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useTheme } from '../ui/useTheme';

/** A spinner that shows for less than this is only a flicker. */
const SPINNER_DELAY_MS = 120;
const CANCEL_DELAY_MS = 2000;

function useHasRunFor(task: AlgebraTask | null, delayMs: number): boolean {
  const [overdueTask, setOverdueTask] = useState<AlgebraTask | null>(null);
  useEffect(() => {
    if (!task) return;
    const timer = setTimeout(() => setOverdueTask(task), delayMs);
    return () => {
      clearTimeout(timer);
      setOverdueTask(null);
    };
  }, [task, delayMs]);
  return task !== null && task === overdueTask;
}

interface EngineStatusProps {
  /** Shows the confirmation of Cancel, in a sheet that covers the Editor's notice. */
  onCancelled?: (message: string) => void;
}

/** Shows that the engine is loading, is busy or has failed, and otherwise nothing. */
export function EngineStatus({ onCancelled }: EngineStatusProps): ReactElement | null {
  const { colors } = useTheme();
  const { engine } = useServices();
  const { state, cause } = useStore(engine.status);
  const task = useAlgebraStore((algebra) => algebra.runningTask);
  const cancelTask = useAlgebraStore((algebra) => algebra.cancelTask);
  const dispatch = useDispatch();
  const isBusy = useHasRunFor(task, SPINNER_DELAY_MS);
  const canCancel = useHasRunFor(task, CANCEL_DELAY_MS);
  useAnnouncement(canCancel ? `${task?.label} is still running. You can cancel it.` : null);

  function cancelWithNotice(): void {
    const message = `${task?.label} was cancelled. The formula is unchanged.`;
    cancelTask();
    if (onCancelled) onCancelled(message);
    else dispatch({ type: 'showNotice', notice: { tone: 'info', message } });
  }

  if (state === 'failed') {
    return (
      <Banner
        tone="error"
        message={`The math engine couldn’t start, but editing still works. ${cause}`}
        action={{ label: 'Retry', onPress: engine.retry }}
      />
    );
  }
  if (state === 'ready' && !isBusy) return null;
  return (
    <View role="status" style={[styles.status, isBusy && { backgroundColor: colors.surfaceMuted }]}>
      <ActivityIndicator size="small" color={isBusy ? colors.accent : colors.textMuted} />
      <Text variant="caption" color="textMuted" style={styles.label}>
        {state === 'loading' ? 'Loading math engine…' : `${task?.label}…`}
      </Text>
      {canCancel && (
        <Button label="Cancel" variant="plain" onPress={cancelWithNotice} style={styles.cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  cancel: { marginRight: -spacing.md },
});
