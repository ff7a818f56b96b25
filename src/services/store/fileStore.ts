import moment from 'moment';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createExportFileName } from '../../lib/export/exportFileName';
import { FILE_EXTENSION, FILE_MIME_TYPE, SessionFileError } from '../../lib/sessionFile/format';
import { readSessionFile } from '../../lib/sessionFile/readSessionFile';
import { writeSessionFile, type SessionEntry } from '../../lib/sessionFile/writeSessionFile';
import { formatCount } from '../../utils/formatCount';
import { createEntries } from '../files/createEntries';
import { describeImport, SINGLE_IMPORT_MESSAGES } from '../files/describeImport';
import { importRecords } from '../files/importRecords';
import type { IncomingFile } from '../files/incomingFileService';
import type { ShareService } from '../sharing/shareService';
import type { EditorStore, Notice } from './editorStore';
import type { SessionStore } from './sessionStore';

/** The preference with the time at which a backup of every session last went to the share sheet. */
export const LAST_BACKUP_KEY = 'lastBackupAt';

const READ_FAILED_MESSAGE =
  'This file couldn’t be read. Save it to this device, then choose it with “Open a file”.';
const SHARE_FAILED_MESSAGE = 'Could not share the file. Free some space and try again.';

interface FileNotice {
  readonly tone: Notice['tone'] | 'warning';
  readonly message: string;
}

interface FileState {
  readonly task: 'opening' | 'backingUp' | null;
  /** How the last task ended. */
  readonly notice: FileNotice | null;
  /** A file with one session opens it in the editor store, and resolves to its id. Never rejects. */
  openFile(file: IncomingFile): Promise<string | null>;
  backUpSessions(): Promise<void>;
  /** Resolves to a message for the user if it fails, and otherwise to null. */
  shareSession(sessionId: string): Promise<string | null>;
  dismissNotice(): void;
}

export type FileStore = StoreApi<FileState>;

interface FileDependencies {
  readonly sharing: ShareService;
  readonly createId: () => string;
  readonly sessionStore: SessionStore;
  readonly editorStore: EditorStore;
}

function describeError(error: unknown, otherMessage: string): string {
  if (error instanceof SessionFileError) return error.message;
  console.warn('session file task failed', error);
  return otherMessage;
}

/** The share sheet does not tell whether the user cancelled it, so this promises nothing. */
function describeBackup(sessionCount: number, faults: readonly string[]): FileNotice {
  if (faults.length > 0) {
    const message = `The backup leaves out ${formatCount(faults.length, 'session')}. ${faults[0]}`;
    return { tone: 'warning', message };
  }
  const message = `Made a backup of ${formatCount(sessionCount, 'session')}. It is safe once you have saved or sent it off this device.`;
  return { tone: 'info', message };
}

/** Session files: opening one, sharing a session, and backing up all of them. */
export function createFileStore(dependencies: FileDependencies): FileStore {
  const { sharing, createId, sessionStore, editorStore } = dependencies;
  const { loadSessions, openSession, setPreference } = sessionStore.getState();
  let previousTask: Promise<unknown> = Promise.resolve();

  /** Tasks run in turn, so that a file which arrives twice is added once. */
  function runTask<Result>(
    task: FileState['task'],
    failureMessage: string,
    run: () => Promise<Result>,
  ): Promise<Result | null> {
    const result = previousTask.then(async () => {
      store.setState({ task, notice: null });
      try {
        return await run();
      } catch (error) {
        store.setState({
          notice: { tone: 'error', message: describeError(error, failureMessage) },
        });
        return null;
      } finally {
        store.setState({ task: null });
      }
    });
    previousTask = result;
    return result;
  }

  async function openFile(file: IncomingFile): Promise<string | null> {
    const records = readSessionFile(await file.readBytes());
    // A file that launched the app can be read before the list is.
    if (sessionStore.getState().listStatus !== 'ready') await loadSessions();
    const { listError } = sessionStore.getState();
    if (listError !== null) throw new SessionFileError('The file wasn’t opened.');
    const outcomes = await importRecords(records, sessionStore, createId);
    const [first] = outcomes;
    if (!first || outcomes.length > 1) {
      store.setState({ notice: { tone: 'info', message: describeImport(outcomes) } });
      return null;
    }
    await openSession(first.sessionId);
    const message = SINGLE_IMPORT_MESSAGES[first.kind];
    if (message) {
      editorStore.getState().dispatch({ type: 'showNotice', notice: { tone: 'info', message } });
    }
    return first.sessionId;
  }

  function shareEntries(fileName: string, entries: readonly SessionEntry[]): Promise<void> {
    const content = writeSessionFile(entries);
    return sharing.shareFile({ fileName, mimeType: FILE_MIME_TYPE, content });
  }

  async function backUpSessions(): Promise<void> {
    const startTime = moment();
    const { entries, faults } = await createEntries(
      sessionStore.getState().summaries,
      sessionStore,
    );
    await shareEntries(
      `Termwise-backup-${startTime.format('YYYY-MM-DD')}.${FILE_EXTENSION}`,
      entries,
    );
    setPreference(LAST_BACKUP_KEY, startTime.toISOString());
    store.setState({ notice: describeBackup(entries.length, faults) });
  }

  const store = createStore<FileState>((set) => ({
    task: null,
    notice: null,
    openFile: (file) => runTask('opening', READ_FAILED_MESSAGE, () => openFile(file)),
    async backUpSessions() {
      await runTask('backingUp', SHARE_FAILED_MESSAGE, backUpSessions);
    },

    async shareSession(sessionId) {
      const summaries = sessionStore.getState().summaries.filter(({ id }) => id === sessionId);
      const fileName = createExportFileName(summaries[0]?.title ?? '', FILE_EXTENSION);
      try {
        await shareEntries(fileName, (await createEntries(summaries, sessionStore)).entries);
        return null;
      } catch (error) {
        return describeError(error, SHARE_FAILED_MESSAGE);
      }
    },

    dismissNotice: () => set({ notice: null }),
  }));
  return store;
}
