import { flattenArray } from '../../../utils/flatMapArray';
import { ParseError } from '../../expression/parseError';
import type { Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { hasRelationSign, isRelationSign } from './symbols';
import {
  getText,
  isBlank,
  isCharacter,
  isCommand,
  joinTranslations,
  joinWithCommas,
  printItems,
  splitItems,
  type Translation,
} from './translation';

type Cell = readonly LatexItem[];

const MATRIX_PATTERN = /^([pbBvV]?matrix|smallmatrix)$/;
const LINES_PATTERN =
  /^(align|aligned|alignat|alignedat|eqnarray|equation|displaymath|math|gather|gathered|split|multline)$/;

/** The condition `n even`, which would read as a product. */
const PARITY_PATTERN = /^[^=<>∈∧∨¬]*\b(even|odd)\s*$/;

/** Drops the spaces and the sentence's punctuation at the end of a cell. */
function trimCell(cell: Cell): Cell {
  return cell.slice(0, cell.findLastIndex((item) => !isCharacter(item, ' ', ',', '.', ';')) + 1);
}

function readRows({ name, children }: LatexItem): Cell[][] {
  const hasColumnArgument = name === 'array' || name.endsWith('at');
  const start = hasColumnArgument ? children.findIndex(({ kind }) => kind === 'group') + 1 : 0;
  return splitItems(children.slice(start), (item) => isCommand(item, '\\'))
    .filter((row) => !isBlank(row))
    .map((row) => splitItems(row, (item) => isCharacter(item, '&')).map(trimCell));
}

/** The environment that is all of `items`, apart from spaces. */
export function findLoneEnvironment(items: readonly LatexItem[]): LatexItem | undefined {
  const isVisible = (item: LatexItem): boolean => !isCharacter(item, ' ');
  const first = items.find(isVisible);
  return first?.kind === 'environment' && first === items.findLast(isVisible) ? first : undefined;
}

function getNestedMatrix(cell: Cell): LatexItem | undefined {
  const environment = findLoneEnvironment(cell);
  return environment?.name === 'bmatrix' ? environment : undefined;
}

function isArray(item: LatexItem): boolean {
  const rows = item.name === 'bmatrix' ? readRows(item) : [];
  return rows.length > 0 && rows.flat().every(getNestedMatrix);
}

/** Nested lists. A `bmatrix` of them is an array, in which a single row is a single axis. */
export function translateGrid(item: LatexItem, translator: Translator): Translation {
  const rows = readRows(item);
  const hasBlocks = isArray(item);
  const encloseParts = (parts: Translation[]): Translation =>
    joinTranslations(item, '[', joinWithCommas(item, parts), ']');
  const translateCell = (cell: Cell): Translation => {
    const block = hasBlocks ? getNestedMatrix(cell) : undefined;
    return block
      ? translateGrid(block, translator)
      : joinTranslations(item, cell.length > 0 ? translator.translate(cell) : '□');
  };
  const lists = rows.map((row) => encloseParts(row.map(translateCell)));
  return hasBlocks && lists.length === 1 ? lists.flat() : encloseParts(lists);
}

/** Drops the equation's number from the row `x + y = 3 & (1)` or `x + y = 3 \quad (1)`. */
function removeEquationNumber(row: readonly Cell[]): readonly Cell[] {
  const lastCell = row.at(-1) ?? [];
  const start = lastCell.findLastIndex((item) => isCommand(item, 'quad', 'qquad')) + 1;
  if (!/^(\\\w+ *)?\(\d+\)$/.test(printItems(lastCell.slice(start)))) return row;
  const cells =
    start === 0 ? row.slice(0, -1) : [...row.slice(0, -1), lastCell.slice(0, start - 1)];
  const equation = trimCell(flattenArray(cells));
  const last = equation.at(-1);
  const isComplete = last && !isRelationSign(last) && !isCharacter(last, '+', '-');
  return isComplete && hasRelationSign(equation) ? cells : row;
}

/** Without `&`, a row's condition follows a comma, a wide space or a word: `1, \quad x > 0`. */
function separateCondition(row: readonly Cell[]): readonly Cell[] {
  const [cell = []] = row;
  const isGap = (item: LatexItem): boolean =>
    isCharacter(item, ',') || isCommand(item, 'quad', 'qquad');
  const [value = [], ...others] = splitItems(cell, isGap);
  return row.length > 1 ||
    others.length === 0 ||
    hasRelationSign(value) ||
    value.some((item) => isCommand(item, 'in'))
    ? row
    : [value, cell.slice(value.length + 1)];
}

/** A piecewise function if each row has a value and a condition, and a system otherwise. */
export function translateCases(item: LatexItem, { translate }: Translator): Translation {
  const cells = readRows(item).map(removeEquationNumber).map(separateCondition);
  // In an aligned system, the second cell continues the first: `x &= 1`.
  const isPiecewise = cells.every(([value = [], ...condition]) => {
    const first = flattenArray(condition).find((part) => !isCharacter(part, ' '));
    const hasRelation = splitItems(value, isRelationSign).length > 1;
    return first && !isRelationSign(first) && !isCharacter(first, '+') && !hasRelation;
  });
  const rows = cells.map((row) => row.map(translate));
  if (!isPiecewise)
    return joinTranslations(item, '(', joinWithCommas(item, rows.map(flattenArray)), ')');
  if (rows.some(([, ...condition]) => PARITY_PATTERN.test(getText(flattenArray(condition))))) {
    throw new ParseError('Write “n even” as n mod 2 = 0, and “n odd” as n mod 2 = 1', item.span);
  }
  const pieces = rows.map(([value = [], ...condition]) =>
    joinTranslations(item, '(', value, ', ', flattenArray(condition), ')'),
  );
  return joinTranslations(item, ' Piecewise(', joinWithCommas(item, pieces), ')');
}

export function translateEnvironment(item: LatexItem, translator: Translator): Translation {
  if (/^[dr]?cases$/.test(item.name)) return translateCases(item, translator);
  const hasRelation = item.name === 'array' && hasRelationSign(item.children);
  if (LINES_PATTERN.test(item.name) || hasRelation) {
    return readRows(item).flatMap((row) =>
      joinTranslations(item, translator.translate(flattenArray(removeEquationNumber(row))), '\n'),
    );
  }
  if (!MATRIX_PATTERN.test(item.name) && item.name !== 'array') {
    throw new ParseError(`Termwise can’t read the LaTeX environment ${item.name}`, item.span);
  }
  const matrix = joinTranslations(
    item,
    isArray(item) ? 'Array(' : 'Matrix(',
    translateGrid(item, translator),
    ')',
  );
  if (item.name === 'vmatrix') return joinTranslations(item, '{Determinant(', matrix, ')}');
  return item.name === 'Vmatrix'
    ? joinTranslations(item, '{norm(', matrix, ')}')
    : joinTranslations(item, '{', matrix, '}');
}
