import { File, Paths } from 'expo-file-system';
import type { DiskReserve } from './sqliteStorage';

/** SQLite's write-ahead log is checkpointed at about this size. */
const RESERVE_BYTE_COUNT = 4 * 1024 * 1024;
/** With less free space than this, the reserve would itself help to fill the disk. */
const MIN_FREE_BYTE_COUNT = 4 * RESERVE_BYTE_COUNT;

/** A file beside the database, in the directory that is excluded from backups. */
export function createDiskReserve(): DiskReserve {
  const getFile = (): File => new File(Paths.document, 'SQLite', 'reserve');
  return {
    allocate() {
      const file = getFile();
      if (file.exists || Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT) return;
      file.create();
      file.write(new Uint8Array(RESERVE_BYTE_COUNT));
    },

    release() {
      const file = getFile();
      if (file.exists) file.delete();
    },
  };
}
