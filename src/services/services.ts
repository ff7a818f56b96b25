import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createClipboardService, type ClipboardService } from './clipboardService';
import type { MathEngine } from './engine/mathEngine';
import { createIncomingFileService, type IncomingFileService } from './files/incomingFileService';
import { createHapticsService, type HapticsService } from './hapticsService';
import { createScreenReaderService, type ScreenReaderService } from './screenReaderService';
import { createKeyboardService, type KeyboardService } from './keyboardService';
import { createShareService, type ShareService } from './sharing/shareService';
import { createDiskReserve } from './storage/diskReserve';
import type { SessionStorage } from './storage/sessionStorage';
import { createSqliteStorage, type DiskReserve } from './storage/sqliteStorage';

const DATABASE_NAME = 'termwise.db';

/** Every dependency that does I/O. An entry point creates them and passes them to the app. */
export interface Services {
  readonly engine: MathEngine;
  readonly storage: SessionStorage;
  readonly sharing: ShareService;
  readonly incomingFiles: IncomingFileService;
  readonly clipboard: ClipboardService;
  readonly haptics: HapticsService;
  readonly screenReader: ScreenReaderService;
  readonly keyboard: KeyboardService;
  readonly createId: () => string;
}

export function createDeviceServices(
  engine: MathEngine,
  diskReserve: DiskReserve = createDiskReserve(),
): Services {
  return {
    engine,
    storage: createSqliteStorage(() => openDatabaseAsync(DATABASE_NAME), diskReserve),
    sharing: createShareService(),
    incomingFiles: createIncomingFileService(),
    clipboard: createClipboardService(),
    haptics: createHapticsService(),
    screenReader: createScreenReaderService(),
    keyboard: createKeyboardService(requireOptionalNativeModule('HardwareKeys')),
    createId: randomUUID,
  };
}
