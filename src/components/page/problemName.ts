import type { Problem } from '../../lib/document/problems';

export function getProblemName({ kind, number }: Problem): string {
  return kind === 'definitions' ? 'Definitions' : `Problem ${number}`;
}
