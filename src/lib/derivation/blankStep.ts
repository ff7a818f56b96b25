import type { Step } from './model';

/** Whether `step` is the `0` that a new session starts with. */
export function isBlankStep(step: Step | null): boolean {
  return step?.index === 0 && step.source === '0';
}
