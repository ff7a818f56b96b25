import { parseSource } from './parseSource';
import { getChildIndex, getNode, getParentPath, listPaths, replaceNode } from './path';
import { printSource } from './printSource';

describe('paths', () => {
  it('are listed in pre-order', () => {
    expect(listPaths(parseSource('a*b + c'))).toEqual(['', '0', '0.0', '0.1', '1']);
  });

  it.each([
    ['0.12', '0'],
    ['3', ''],
    ['', null],
  ])('give %j the parent %j', (path, expected) => {
    expect(getParentPath(path)).toBe(expected);
  });

  it('end with the child index', () => {
    expect(getChildIndex('0.12')).toBe(12);
  });

  it('throw when they are not in the tree', () => {
    expect(() => getNode(parseSource('a + b'), '0.3')).toThrow('path "0.3" not found in tree');
  });
});

describe('replaceNode', () => {
  it('shares the subtrees off the path', () => {
    const root = parseSource('a*b + c');
    expect(getNode(replaceNode(root, '1', parseSource('z')), '0')).toBe(getNode(root, '0'));
  });

  it('drops a group whose brackets become required', () => {
    expect(printSource(replaceNode(parseSource('2*(x)'), '1.0', parseSource('a + b')))).toBe(
      '2*(a + b)',
    );
  });
});
