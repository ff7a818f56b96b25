const SIGINT = 2;
/** Python may decline an interrupt, so it is repeated, with time in between for cleanup code. */
const INTERRUPT_INTERVAL_MS = 20;

/**
 * Stands in for a SharedArrayBuffer, which a file: page lacks. Pyodide polls index 0, which holds a
 * signal once `deadlineMs` has elapsed.
 */
export function createDeadlineBuffer(deadlineMs: number): Int32Array {
  let interruptTime = performance.now() + deadlineMs;

  function readSignal(): number {
    const now = performance.now();
    if (now < interruptTime) return 0;
    interruptTime = now + INTERRUPT_INTERVAL_MS;
    return SIGINT;
  }

  // Pyodide writes 0 after each read, so the property needs a setter.
  return Object.defineProperty({} as Int32Array, 0, { get: readSignal, set: () => undefined });
}
