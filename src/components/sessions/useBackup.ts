import moment from 'moment';
import { LAST_BACKUP_KEY } from '../../services/store/fileStore';
import { useFileStore, useSessionStore } from '../app/AppContext';

interface Backup {
  /** When the last backup was made, in the user's words. */
  readonly status: string;
  readonly isDisabled: boolean;
  backUpSessions(): Promise<void>;
}

/** With no-break spaces, so that a narrow row wraps before the date and not in it. */
function formatDate(timestamp: string): string {
  return moment(timestamp).format('ll').replaceAll(' ', '\u00a0');
}

export function useBackup(): Backup {
  const backupTime = useSessionStore((state) => state.preferences?.[LAST_BACKUP_KEY]);
  const hasSessions = useSessionStore((state) => state.summaries.length > 0);
  const task = useFileStore((state) => state.task);
  const backUpSessions = useFileStore((state) => state.backUpSessions);
  const lastBackup = backupTime ? `Last backup: ${formatDate(backupTime)}` : 'No backup yet';
  return {
    status: task === 'backingUp' ? 'Making the backup…' : lastBackup,
    isDisabled: task !== null || !hasSessions,
    backUpSessions,
  };
}
