import type { SessionStorage, StorageWrite } from './sessionStorage';

export const RETRY_DELAY_MS = 3000;

interface WriteQueue {
  enqueue(write: StorageWrite): void;
  /** Writes now. Resolves when the queue is empty or an attempt has failed; never rejects. */
  flush(): Promise<void>;
}

interface WriteQueueListener {
  /** Every queued write is stored. */
  onDrained(): void;
  onError(error: unknown): void;
}

/**
 * Deletions go first, and a deleted session's other writes are skipped, so that deleting sessions
 * frees space on a full disk. The stored result is the same as in queue order.
 */
function planBatch(writes: readonly StorageWrite[]): StorageWrite[] {
  const deletions = writes.filter((write) => write.kind === 'deleteSession');
  const deletedIds = new Set(deletions.map(({ sessionId }) => sessionId));
  const saves = writes.filter(
    (write) =>
      write.kind === 'savePreference' ||
      (write.kind === 'saveSession' && !deletedIds.has(write.session.id)),
  );
  return [...deletions, ...saves];
}

/**
 * Keeps writes in order until they are stored. Each attempt applies the whole queue in one
 * transaction, so the database always holds a state that the app was in.
 */
export function createWriteQueue(
  storage: SessionStorage,
  listener: WriteQueueListener,
): WriteQueue {
  const writes: StorageWrite[] = [];
  let activeAttempt: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainQueue(): Promise<void> {
    // Yielding first puts all the writes of one user action in the same transaction.
    await Promise.resolve();
    try {
      while (writes.length > 0) {
        const batchSize = writes.length;
        await storage.applyWrites(planBatch(writes));
        writes.splice(0, batchSize);
      }
    } catch (error) {
      activeAttempt = null;
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      listener.onError(error);
      return;
    }
    activeAttempt = null;
    listener.onDrained();
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    activeAttempt ??= drainQueue();
    return activeAttempt;
  }

  return {
    enqueue(write) {
      writes.push(write);
      void flush();
    },
    flush,
  };
}
