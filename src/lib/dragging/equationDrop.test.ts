import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import {
  createDropCall,
  findSystemEquationPath,
  previewDrop,
  type DraggedEquation,
} from './equationDrop';

function describeDrop(dragged: DraggedEquation, source: string, path: string): string {
  const earlier = dragged.kind === 'earlier' ? [dragged.equation] : [];
  const target = {
    root: parseSource(source),
    selection: { path },
    symbols: [],
    conditions: [],
    listEarlierEquations: () =>
      earlier.map((equation) => ({ equation, conditions: [], isPremise: false })),
  };
  const result = previewDrop(target, createDropCall(dragged, path));
  return result.ok ? printSource(result.expression) : result.message;
}

function dragEarlier(source: string): DraggedEquation {
  return { kind: 'earlier', equation: parseSource(source) };
}

it('substitutes one equation of a system into another', () => {
  expect(describeDrop({ kind: 'system', path: '1' }, 'x + y = 9, y = 2*x', '0')).toBe(
    'x + 2*x = 9',
  );
});

it('substitutes an earlier equation into the equation that it is dropped on', () => {
  expect(describeDrop(dragEarlier('z = 4'), 'x + z = 9, y = 2*z', '1')).toBe('y = 2*4');
});

it('says what to do if neither side appears in the other equation', () => {
  expect(describeDrop({ kind: 'system', path: '0' }, 'x + y = 9, x - y = 1', '1')).toContain(
    'Isolate an unknown in equation 1 first',
  );
});

it('refuses an earlier equation that shares no letter', () => {
  expect(describeDrop(dragEarlier('z = 4'), 'x + y = 9', '')).toBe(
    'Choose another equation that shares a letter with this one',
  );
});

it.each([
  ['y = 2*x, x + y = 9', '1.0.1', '1'],
  ['y = 2*x, x > 0', '1.0', null],
  ['y = 2*x, x + y = 9', '', null],
  ['y = 2*x', '1', null],
])('finds in %s the equation around the path "%s"', (source, path, expected) => {
  expect(findSystemEquationPath(parseSource(source), path)).toBe(expected);
});
