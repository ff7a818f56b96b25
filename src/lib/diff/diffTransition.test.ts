import fc from 'fast-check';

import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { typesetExpression } from '../typeset/typesetExpression';
import { planTransition, type TransitionPart, type TransitionRole } from './diffTransition';

function planTrees(previous: Expression, next: Expression, maxWidthEm?: number) {
  return planTransition(
    { expression: previous, layout: typesetExpression(previous, { maxWidthEm }) },
    { expression: next, layout: typesetExpression(next, { maxWidthEm }) },
  );
}

function planSources(previous: string, next: string, maxWidthEm?: number) {
  return planTrees(parseSource(previous), parseSource(next), maxWidthEm);
}

function listGlyphs(parts: TransitionPart[], ...roles: TransitionRole[]) {
  return parts
    .filter((part) => roles.includes(part.role))
    .flatMap((part) => part.layers.flatMap((layer) => layer.glyphs));
}

it('slides the terms after an inserted one to the right', () => {
  const kept = planSources('a + c', 'a + b + c').filter((part) => part.role === 'kept');
  expect(kept.map((part) => Math.sign(part.shift.x)).sort()).toEqual([0, 1]);
});

it('fades out the replaced term alone', () => {
  const glyphs = listGlyphs(planSources('x + y', 'x + z'), 'removed', 'leaving');
  expect(glyphs.map((glyph) => glyph.path)).toEqual(['1']);
});

it('slides an argument into its new function', () => {
  expect(listGlyphs(planSources('x + 1', 'sqrt(x + 1)'), 'kept')).toHaveLength(3);
});

it('slides no piece of a bracket that grows', () => {
  const parts = planSources('Matrix([[1], [2], [3]])', 'Matrix([[1/a], [2/a], [3/a]])');
  expect(listGlyphs(parts, 'kept').filter((glyph) => glyph.path === '')).toEqual([]);
});

it('uses few parts when a long formula reflows', () => {
  const sum = Array.from({ length: 200 }, (_, index) => `x**${index}`).join(' + ');
  expect(planSources(sum, `a*b*c + ${sum}`, 15).length).toBeLessThanOrEqual(17);
});

it('ends with each glyph of the next formula drawn once', () => {
  const property = fc.property(expressionArbitrary, expressionArbitrary, (previous, next) => {
    const glyphs = listGlyphs(planTrees(previous, next), 'kept', 'entering', 'addedPlain');
    const expectedCount = typesetExpression(next).glyphs.length;
    expect([glyphs.length, new Set(glyphs).size]).toEqual([expectedCount, expectedCount]);
  });
  fc.assert(property, { seed: 2027, numRuns: 100 });
});

it("paints an unchanged radicand over the new root's highlight", () => {
  const roles = planSources('x + 1', 'sqrt(x + 1)').map((part) => part.role);
  expect(roles.indexOf('kept')).toBeGreaterThan(roles.indexOf('added'));
});
