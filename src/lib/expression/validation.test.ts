import { parseSource } from './parseSource';
import { replaceNode } from './path';
import { findTreeError } from './validation';

function createPiecewise(conditionSource: string) {
  return replaceNode(parseSource('Piecewise((1, x > 0))'), '0.1', parseSource(conditionSource));
}

it('accepts alternatives as an argument', () => {
  expect(findTreeError(createPiecewise('x > 0 or y < 0'))).toBeNull();
});

it('refuses a system among the alternatives of an argument', () => {
  expect(findTreeError(createPiecewise('x > 0, y > 0 or x < 0'))).toMatch(/write And/);
});
