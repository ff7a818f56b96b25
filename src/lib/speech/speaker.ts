import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';

/** The recursive steps of speaking, passed in by `speakExpression`. */
export interface Speaker {
  speak(node: Expression): string;
  /** Speaks `node`, then "end `constructName`" if a listener could not tell where it stops. */
  speakEnclosed(node: Expression, constructName: string): string;
}

/** Whether `node` is spoken as one value. `1e3` is not: it is spoken as a product. */
export function isSingleValue(node: Expression): boolean {
  if (node.kind === 'number' || node.kind === 'approximation') return !node.text.includes('e');
  if (node.kind === 'degrees' || node.kind === 'percent') return isSingleValue(node.children[0]);
  return node.kind !== 'mixedNumber' && getChildren(node).length === 0;
}

export function speakBracketed(text: string): string {
  return `open bracket ${text} close bracket`;
}

/** The items of a tuple such as `(x, a, b)`, or else `node` alone. */
export function speakItems(node: Expression, speaker: Speaker): string[] {
  return (node.kind === 'tuple' ? node.children : [node]).map(speaker.speak);
}
