import { listTransforms } from './catalog';
import type { OperationCall, OperationDefinition, OperationTarget } from './operation';
import { listSuggestionCandidates } from './suggestions';

export function isPreviewedTransform({ section, parameters }: OperationDefinition): boolean {
  return section === 'rewrite' && parameters.length === 0;
}

/** Lists the suggestion candidates first, then the remaining rows of the Transform sheet. */
export function listPreviewCalls(target: OperationTarget): OperationCall[] {
  const candidates = listSuggestionCandidates(target);
  const transforms = listTransforms(target)
    .filter(isPreviewedTransform)
    .filter(({ id }) => candidates.every(({ operationId }) => operationId !== id))
    .map(({ id, label }) => ({ label, operationId: id, parameters: {} }));
  return [...candidates, ...transforms];
}
