/** Pairs of lines whose truth is known without the checker: by construction, or in doubles. */
import fc from 'fast-check';
import { createNumber, getOppositeSign } from '../../src/lib/expression/builders';
import type { Expression, RelationOperator } from '../../src/lib/expression/expression';
import { parseSource } from '../../src/lib/expression/parseSource';
import {
  getChildren,
  getNode,
  hasNode,
  listPaths,
  replaceNode,
} from '../../src/lib/expression/path';
import { listPlusMinusBranches } from '../../src/lib/expression/plusMinus';
import { printSource } from '../../src/lib/expression/printSource';
import { isRelational } from '../../src/lib/expression/validation';
import {
  compileCondition,
  compileExpression,
  type Scope,
} from '../../src/lib/plot/compileExpression';
import { DERIVATION_TEMPLATES } from '../fixtures/derivationTemplates';

export interface GeneratedPair {
  readonly previous: string;
  readonly next: string;
  readonly isRight: boolean;
}

const OTHER_OPERATORS: Record<RelationOperator, RelationOperator[]> = {
  '=': [],
  '!=': [],
  '<': ['<=', '>'],
  '<=': ['<', '>='],
  '>': ['>=', '<'],
  '>=': ['>', '<='],
};
const X_VALUES = Array.from({ length: 201 }, (_, index) => index - 100);
const Y_VALUES = Array.from({ length: 21 }, (_, index) => index - 10);
const VALUE_POINTS = [0.3, 0.7, 1.1];

function createScope(values: Readonly<Record<string, number>>): Scope {
  return new Map(Object.entries(values).map(([name, value]) => [name, () => value]));
}

function fillTemplate(template: string, scope: Scope): string {
  const source = template.replace(/\{(.*?)\}/g, (_, arithmetic: string) => {
    const value = compileExpression(parseSource(arithmetic), scope)(0);
    return value < 0 ? `(${value})` : String(value);
  });
  return printSource(parseSource(source));
}

/** The slips that can be made in `node` itself: a number, a sign, a lost term or a relation. */
function listSlips(node: Expression): Expression[] {
  switch (node.kind) {
    case 'number':
      return [Number(node.text) + 1, 2 * Number(node.text)].map(createNumber);
    case 'sum':
      return node.signs.map((_, flipped) => ({
        ...node,
        signs: node.signs.map((sign, index) => (index === flipped ? getOppositeSign(sign) : sign)),
      }));
    case 'relation':
      return node.operators.flatMap((operator, changed) =>
        OTHER_OPERATORS[operator].map((other) => ({
          ...node,
          operators: node.operators.map((item, index) => (index === changed ? other : item)),
        })),
      );
    case 'product':
    case 'quotient':
    case 'power':
    case 'call':
    case 'disjunction':
      return getChildren(node).slice(0, 1);
    default:
      return [];
  }
}

function listTruths(line: Expression): boolean[] {
  // The templates list the solutions for `x` with commas, and number them.
  const source = printSource(line);
  const listed = source.includes('y') ? source : source.replace(/_\d/g, '').replace(', ', ' or ');
  const branches = listPlusMinusBranches(parseSource(listed));
  return Y_VALUES.flatMap((y) => {
    const scope = new Map([...createScope({ y }), ['x', (x: number) => x]]);
    const predicates = branches.map((branch) => compileCondition(branch, scope));
    return X_VALUES.map((x) => predicates.some((holds) => holds(x)));
  });
}

/** Whether `mutant` provably says something else than the right line `original`. */
function isWrong(mutant: Expression, original: Expression): boolean {
  if (isRelational(original)) {
    const expected = listTruths(original);
    return listTruths(mutant).some((truth, index) => truth !== expected[index]);
  }
  const errors = VALUE_POINTS.map((x) => {
    const scope = createScope({ x, y: x + 1, C: 0 });
    return compileExpression(mutant, scope)(0) - compileExpression(original, scope)(0);
  });
  const hasConstant = hasNode(original, (node) => node.kind === 'symbol' && node.name === 'C');
  const offset = hasConstant ? (errors[0] ?? 0) : 0;
  return errors.some((error) => Math.abs(error - offset) > 1e-6);
}

function listWrongLines(source: string): string[] {
  const line = parseSource(source);
  return listPaths(line)
    .flatMap((path) => listSlips(getNode(line, path)).map((slip) => replaceNode(line, path, slip)))
    .filter((mutant) => isWrong(mutant, line))
    .map((mutant) => printSource(mutant));
}

/** A right pair from each of `derivationCount` derivations, and one wrong variant of it. */
export function generatePairs(derivationCount: number, seed: number): GeneratedPair[] {
  const choices = fc.record({
    numbers: fc.shuffledSubarray([2, 3, 4, 5, 6, 7, 8, 9], { minLength: 4, maxLength: 4 }),
    lineIndex: fc.noBias(fc.nat()),
    slipIndex: fc.noBias(fc.nat()),
  });
  return fc.sample(choices, { seed, numRuns: derivationCount }).flatMap((choice, index) => {
    const [first = 0, second = 0, c = 0, d = 0] = choice.numbers;
    const scope = createScope({ a: Math.max(first, second), b: Math.min(first, second), c, d });
    const template = DERIVATION_TEMPLATES[index % DERIVATION_TEMPLATES.length] ?? [];
    const start = choice.lineIndex % (template.length - 1);
    const [previous = '', next = ''] = template
      .slice(start)
      .map((line) => fillTemplate(line, scope));
    const wrongLines = listWrongLines(next);
    const wrongLine = wrongLines[choice.slipIndex % wrongLines.length];
    return [
      { previous, next, isRight: true },
      ...(wrongLine === undefined ? [] : [{ previous, next: wrongLine, isRight: false }]),
    ];
  });
}
