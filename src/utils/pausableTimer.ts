interface PausableTimer {
  /** Replaces the pending callback, if any. The delay elapses only while the timer is not paused. */
  start(delayMs: number, callback: () => void): void;
  stop(): void;
  setPaused(isPaused: boolean): void;
}

export function createPausableTimer(): PausableTimer {
  let pending: { remainingMs: number; callback: () => void } | null = null;
  let scheduled: { handle: ReturnType<typeof setTimeout>; startTime: number } | null = null;
  let isPaused = false;

  function cancelTimeout(): void {
    if (!scheduled) return;
    clearTimeout(scheduled.handle);
    if (pending) pending.remainingMs -= Date.now() - scheduled.startTime;
    scheduled = null;
  }

  function scheduleTimeout(): void {
    if (!pending || isPaused) return;
    const { remainingMs, callback } = pending;
    const handle = setTimeout(() => {
      stop();
      callback();
    }, remainingMs);
    scheduled = { handle, startTime: Date.now() };
  }

  function stop(): void {
    cancelTimeout();
    pending = null;
  }

  return {
    start(delayMs, callback) {
      cancelTimeout();
      pending = { remainingMs: delayMs, callback };
      scheduleTimeout();
    },
    stop,
    setPaused(value) {
      cancelTimeout();
      isPaused = value;
      scheduleTimeout();
    },
  };
}
