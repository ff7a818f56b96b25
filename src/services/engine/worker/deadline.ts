const SIGINT = 2;
/** Python may decline an interrupt, so it is repeated, with time in between for cleanup code. */
const INTERRUPT_INTERVAL_MS = 20;

/**
 * Python polls for an interrupt at fixed intervals of bytecode, so the poll count measures work
 * done. SymPy polls about this often on a server core, the reference machine.
 */
export const REFERENCE_POLLS_PER_MS = 25;

/** Arithmetic on large integers takes time without polling, so the extension has a limit. */
export const MAX_DEADLINE_EXTENSION_MS = 2000;

/**
 * Stands in for a SharedArrayBuffer, which a file: page lacks. Pyodide polls index 0.
 *
 * It signals once `deadlineMs` has passed and Python has done the work that the reference machine
 * does in that time. A slow or busy CPU therefore gets about as far as a fast one.
 */
export function createDeadlineBuffer(deadlineMs: number): Int32Array {
  let interruptTime = performance.now() + deadlineMs;
  const latestInterruptTime = interruptTime + MAX_DEADLINE_EXTENSION_MS;
  let remainingPollCount = deadlineMs * REFERENCE_POLLS_PER_MS;

  function readSignal(): number {
    const now = performance.now();
    remainingPollCount -= 1;
    const isExtended = remainingPollCount > 0 && now < latestInterruptTime;
    if (now < interruptTime || isExtended) return 0;
    interruptTime = now + INTERRUPT_INTERVAL_MS;
    return SIGINT;
  }

  // Pyodide writes 0 after each read, so the property needs a setter.
  return Object.defineProperty({} as Int32Array, 0, { get: readSignal, set: () => undefined });
}
