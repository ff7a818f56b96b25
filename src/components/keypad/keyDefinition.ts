import type { KeyCommand } from '../../lib/typing/keyCommand';

/** Interface text, or canonical source that is typeset. `isWord` sets one letter as small as several. */
export type KeyFace =
  { readonly text: string; readonly isWord?: boolean } | { readonly source: string };

export interface KeyDefinition {
  /** The accessible name. */
  readonly label: string;
  readonly face: KeyFace;
  readonly command: KeyCommand;
}

/** A key that inserts `text`, and shows it typeset unless `face` is given. */
export function createTemplateKey(
  label: string,
  text: string,
  face: KeyFace = { source: text },
): KeyDefinition {
  return { label, face, command: { kind: 'template', text } };
}

export function createOperatorKey(label: string, text: string, faceText = text): KeyDefinition {
  return { label, face: { text: faceText }, command: { kind: 'operator', text } };
}

export function createPostfixKey(
  label: string,
  text: string,
  face: KeyFace = { text },
): KeyDefinition {
  return { label, face, command: { kind: 'postfix', text } };
}

export function createPowerKey(label: string, exponent: string, face: KeyFace): KeyDefinition {
  return { label, face, command: { kind: 'power', exponent } };
}

export function isDigitKey({ label }: KeyDefinition): boolean {
  return /^\d$/.test(label);
}
