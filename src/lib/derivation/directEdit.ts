import type { Step } from './model';

const DIRECT_OPERATION_NAMES: ReadonlySet<string> = new Set(['type', 'edit', 'resizeMatrix']);

/** Whether the user changed `step`'s formula in place, as opposed to moving or transforming it. */
export function isDirectEdit(step: Step): boolean {
  return DIRECT_OPERATION_NAMES.has(step.operation.name);
}
