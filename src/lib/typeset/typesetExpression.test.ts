import fc from 'fast-check';

import { expressionArbitrary } from '../../../test/support/expressionArbitrary';
import type { Box } from '../../utils/geometry';
import { createCall, createSymbol, PLACEHOLDER } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { getChildren, getNode, listPaths } from '../expression/path';
import type { FormulaLayout } from './layout';
import { typesetExpression } from './typesetExpression';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

/** In em. */
const INK_TOLERANCE = 0.15;

const LONG_SUM = Array.from({ length: 30 }, (_, index) => `x**${index + 2}`).join(' + ');

function typesetSource(source: string, maxWidthEm?: number): FormulaLayout {
  return typesetExpression(parseSource(source), { maxWidthEm });
}

function getBox(layout: FormulaLayout, path: string): Box {
  return layout.nodeBoxes.get(path)![0]!;
}

function isFiniteBox({ x, y, width, height }: Box): boolean {
  return [x, y, width, height].every(Number.isFinite);
}

function listPathsWithoutBox(expression: Expression, layout: FormulaLayout): string[] {
  return listPaths(expression).filter((path) => {
    const boxes = layout.nodeBoxes.get(path);
    return !boxes?.length || !boxes.every(isFiniteBox);
  });
}

function listOperatorKeys(root: Expression): string[] {
  return listPaths(root).flatMap((path) => {
    const node = getNode(root, path);
    if (!['sum', 'product', 'quotient', 'power', 'relation'].includes(node.kind)) return [];
    const firstIndex = node.kind === 'sum' && node.signs[0] !== '+' ? 0 : 1;
    return getChildren(node)
      .map((_, index) => `${path}#${index}`)
      .slice(firstIndex);
  });
}

describe.each([undefined, 8])('generated trees with maxWidthEm %s', (maxWidthEm) => {
  function checkLayouts(check: (expression: Expression, layout: FormulaLayout) => void) {
    const property = fc.property(expressionArbitrary, (expression) =>
      check(expression, typesetExpression(expression, { maxWidthEm })),
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it('gives every node a box', () => {
    checkLayouts((expression, layout) => {
      expect(listPathsWithoutBox(expression, layout)).toEqual([]);
    });
  });

  it('gives every operator exactly one box', () => {
    checkLayouts((expression, { operators }) => {
      const keys = operators.map(({ path, index }) => `${path}#${index}`);
      expect(keys.sort()).toEqual(listOperatorKeys(expression).sort());
    });
  });

  it('keeps every glyph inside the layout', () => {
    checkLayouts((_, { glyphs, width, height }) => {
      const overhangs = glyphs.flatMap(({ box }) => [
        -box.x,
        -box.y,
        box.x + box.width - width,
        box.y + box.height - height,
      ]);
      expect(Math.max(...overhangs)).toBeLessThan(INK_TOLERANCE);
    });
  });

  it('draws every glyph from the math font', () => {
    checkLayouts((_, { glyphs }) => {
      expect(glyphs.filter((glyph) => glyph.fallbackText)).toEqual([]);
    });
  });
});

describe('calls with any arguments', () => {
  const names = `sin log exp sqrt cbrt root Abs factorial binomial Integral Sum Product Limit
    Derivative Piecewise Interval FiniteSet ImageSet ConditionSet Union And Not Contains Lambda
    Dict Subs Order CRootOf Float Rational Determinant Inverse Identity conjugate besselj
    KroneckerDelta constructor`.split(/\s+/);
  const oddArguments = [
    'x',
    '2',
    'True',
    '(x,)',
    '(x, 0)',
    '(x, 0, 1)',
    '(□, □, □, □)',
    'Lambda(x, x)',
  ]
    .map((source) => parseSource(source))
    .concat(
      PLACEHOLDER,
      { kind: 'tuple', children: [] },
      { kind: 'string', value: '+' },
      { kind: 'keyword', name: 'dir', children: [PLACEHOLDER] },
      { kind: 'matrix', rowCount: 0, columnCount: 0, children: [] },
    );

  it.each(names)('gives every node of %s a box', (name) => {
    const args = fc.array(fc.constantFrom(...oddArguments), { maxLength: 4 });
    const property = fc.property(args, (children) => {
      const call = createCall(name, children);
      expect(listPathsWithoutBox(call, typesetExpression(call))).toEqual([]);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  });
});

describe('geometry', () => {
  it('puts an exponent above and to the right of its base', () => {
    const layout = typesetSource('x**2');
    expect(getBox(layout, '1').x).toBeGreaterThan(getBox(layout, '0').x);
    expect(getBox(layout, '1').y).toBeLessThan(getBox(layout, '0').y);
  });

  it('puts the fraction bar between the numerator and the denominator', () => {
    const layout = typesetSource('a/b');
    const bar = layout.operators[0]!.box;
    expect(bar.y).toBeGreaterThan(getBox(layout, '0').y + getBox(layout, '0').height);
    expect(bar.y + bar.height).toBeLessThan(getBox(layout, '1').y);
  });

  it('gives an invisible product a zero-width box at its right factor', () => {
    const layout = typesetSource('2*x');
    expect(layout.operators[0]!.box).toMatchObject({ x: getBox(layout, '1').x, width: 0 });
  });

  it('assigns required brackets to the node that they enclose', () => {
    const paths = typesetSource('(a + b)*c').glyphs.map((glyph) => glyph.path);
    expect(paths).toEqual(['0', '0.0', '0', '0.1', '0', '1']);
  });

  it('gives a subscripted base of a power one box', () => {
    expect(typesetSource('x_1**2').nodeBoxes.get('0')).toHaveLength(1);
  });

  it('clips the extenders of tall brackets to the height of the matrix', () => {
    const layout = typesetSource('Matrix([[1], [2], [3], [4], [5], [6], [7], [8]])');
    expect(getBox(layout, '').height).toBeCloseTo(layout.height, 1);
  });

  it('returns a character outside the math font as text', () => {
    const { glyphs } = typesetExpression(createSymbol('ж'));
    expect(glyphs.map((glyph) => glyph.fallbackText?.content)).toEqual(['ж']);
  });

  it('typesets a tree nested 100 deep', () => {
    const layout = typesetSource(`${'sin('.repeat(99)}x${')'.repeat(99)}`);
    expect(layout.nodeBoxes.size).toBe(100);
  });
});

describe('wrapping', () => {
  it('wraps a long sum within maxWidthEm', () => {
    expect(typesetSource(LONG_SUM, 15).width).toBeLessThanOrEqual(15);
  });

  it('gives a wrapped node one box per line', () => {
    const layout = typesetSource('a + b + c + d + x + y', 8);
    expect(layout.nodeBoxes.get('')).toHaveLength(2);
  });

  it('wraps a long integer', () => {
    expect(typesetSource('9'.repeat(200), 15).width).toBeLessThanOrEqual(15);
  });

  it('breaks a disjunction at "or" rather than inside an equation', () => {
    const layout = typesetSource('x = -1/2 - sqrt(3)*i/2 or x = -1/2 + sqrt(3)*i/2', 14);
    expect([layout.nodeBoxes.get('0')!.length, layout.nodeBoxes.get('1')!.length]).toEqual([1, 1]);
  });

  it('does not wrap the entries of a matrix', () => {
    expect(typesetSource(`Matrix([[${LONG_SUM}, 1]])`, 15).isWrapped).toBe(false);
  });
});

describe('memoization', () => {
  it('returns the same layout for every width that the tree fits', () => {
    const expression = parseSource('x + 1');
    expect(typesetExpression(expression, { maxWidthEm: 10 })).toBe(typesetExpression(expression));
  });

  it('returns the same layout for an equal tree', () => {
    expect(typesetExpression(parseSource('x + 2'))).toBe(typesetExpression(parseSource('x + 2')));
  });

  it('does not return a wrapped layout for a greater width', () => {
    const expression = parseSource(LONG_SUM);
    typesetExpression(expression, { maxWidthEm: 10 });
    expect(typesetExpression(expression).isWrapped).toBe(false);
  });
});
