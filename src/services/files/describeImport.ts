import { formatCount } from '../../utils/formatCount';
import type { ImportOutcome } from './importRecords';

/** Shown in the session that a file with one session opens. */
export const SINGLE_IMPORT_MESSAGES: Record<ImportOutcome['kind'], string | null> = {
  added: null,
  identical: 'You already had this session, so nothing was added',
  copied: 'This file differs from your session, so it opened as a copy. Yours is unchanged.',
};

/** Shown on the list after a file with several sessions. */
export function describeImport(outcomes: readonly ImportOutcome[]): string {
  const countOutcomes = (kind: ImportOutcome['kind']): number =>
    outcomes.filter((outcome) => outcome.kind === kind).length;
  const [identicalCount, copyCount] = [countOutcomes('identical'), countOutcomes('copied')];
  if (identicalCount === outcomes.length) {
    return 'You already have every session in this file, so nothing was added.';
  }
  const sentences = [`Added ${formatCount(outcomes.length - identicalCount, 'session')}.`];
  if (copyCount > 0) {
    const copies = copyCount === 1 ? 'is marked as a copy' : 'are marked as copies';
    sentences.push(`${copyCount.toLocaleString('en-US')} differed from yours and ${copies}.`);
  }
  if (identicalCount > 0) {
    sentences.push(`Skipped ${formatCount(identicalCount, 'session')} that you already had.`);
  }
  return sentences.join(' ');
}
