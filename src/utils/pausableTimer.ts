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

  function unschedule(): void {
    if (!scheduled) return;
    clearTimeout(scheduled.handle);
    if (pending) pending.remainingMs -= Date.now() - scheduled.startTime;
    scheduled = null;
  }

  function schedule(): void {
    if (!pending || isPaused) return;
    const { remainingMs, callback } = pending;
    const handle = setTimeout(() => {
      stop();
      callback();
    }, remainingMs);
    scheduled = { handle, startTime: Date.now() };
  }

  function stop(): void {
    unschedule();
    pending = null;
  }

  return {
    start(delayMs, callback) {
      unschedule();
      pending = { remainingMs: delayMs, callback };
      schedule();
    },
    stop,
    setPaused(value) {
      unschedule();
      isPaused = value;
      schedule();
    },
  };
}
