import { createTarget } from '../../../test/support/operationCases';
import { listSuggestionCandidates } from './suggestions';

it.each([
  ['(x**2 - 1)/(x - 1)', ['simplify', 'factor', 'expand']],
  ['sin(x)**2 - 1', ['factor', 'expand', 'simplify']],
  ['4**x - 1', ['factor', 'expand', 'simplify']],
])('previews Simplify first only where it is quick: %s', (source, expectedIds) => {
  const ids = listSuggestionCandidates(createTarget(source)).map((call) => call.operationId);
  expect(ids.slice(0, 3)).toEqual(expectedIds);
});

it('does not preview Solve on a Lagrangian, which is no differential equation', () => {
  const target = createTarget('L = m*x˙⟨t⟩**2/2 - k*x⟨t⟩**2/2');
  expect(listSuggestionCandidates(target).map((call) => call.operationId)).not.toContain('solve');
});
