import { ParseError } from '../../expression/parseError';
import type { Translator } from './itemReader';
import type { LatexItem } from './latexItems';
import { SYMBOL_COMMANDS } from './symbols';
import {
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

function isRelationSign({ kind, name }: LatexItem): boolean {
  return /^([=<>]|[<>!]=)$/.test((kind === 'command' ? SYMBOL_COMMANDS.get(name) : name) ?? '');
}

/** Drops the spaces and the sentence's punctuation at the end of a cell. */
function trimCell(cell: Cell): Cell {
  return cell.slice(0, cell.findLastIndex((item) => !isCharacter(item, ' ', ',', '.', ';')) + 1);
}

function readRows({ name, children }: LatexItem): Cell[][] {
  const hasColumnArgument = name === 'array' || name.endsWith('at');
  const start = hasColumnArgument ? children.findIndex(({ kind }) => kind === 'group') + 1 : 0;
  return splitItems(children.slice(start), (item) => isCommand(item, '\\'))
    .filter((row) => printItems(row) !== '')
    .map((row) => splitItems(row, (item) => isCharacter(item, '&')).map(trimCell));
}

function getNestedMatrix(cell: Cell): LatexItem | undefined {
  const [first, ...others] = cell.filter((item) => !isCharacter(item, ' '));
  return first?.kind === 'environment' && first.name === 'bmatrix' && others.length === 0
    ? first
    : undefined;
}

function isArray(rows: readonly Cell[][]): boolean {
  return rows.length > 0 && rows.flat().every(getNestedMatrix);
}

/** Nested lists. A matrix of matrices is an array, in which a single row is a single axis. */
function translateGrid(item: LatexItem, translator: Translator): Translation {
  const rows = readRows(item);
  const hasBlocks = isArray(rows);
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

/** A piecewise function if each row has a value and a condition, and a system otherwise. */
export function translateCases(item: LatexItem, { translate }: Translator): Translation {
  const cells = readRows(item);
  // In an aligned system, the second cell continues the first: `x &= 1`.
  const isPiecewise = cells.every(([value = [], ...condition]) => {
    const first = condition.flat().find((part) => !isCharacter(part, ' '));
    return (
      first && !isRelationSign(first) && !isCharacter(first, '+') && !value.some(isRelationSign)
    );
  });
  const rows = cells.map((row) => row.map(translate));
  if (!isPiecewise)
    return joinTranslations(
      item,
      '(',
      joinWithCommas(
        item,
        rows.map((row) => row.flat()),
      ),
      ')',
    );
  const pieces = rows.map(([value = [], ...condition]) =>
    joinTranslations(item, '(', value, ', ', condition.flat(), ')'),
  );
  return joinTranslations(item, ' Piecewise(', joinWithCommas(item, pieces), ')');
}

export function translateEnvironment(item: LatexItem, translator: Translator): Translation {
  if (/^[dr]?cases$/.test(item.name)) return translateCases(item, translator);
  const hasRelation = item.name === 'array' && item.children.some(isRelationSign);
  if (LINES_PATTERN.test(item.name) || hasRelation) {
    return readRows(item).flatMap((row) =>
      joinTranslations(item, translator.translate(row.flat()), '\n'),
    );
  }
  if (!MATRIX_PATTERN.test(item.name) && item.name !== 'array') {
    throw new ParseError(`Termwise can’t read the LaTeX environment ${item.name}`, item.span);
  }
  const matrix = joinTranslations(
    item,
    isArray(readRows(item)) ? 'Array(' : 'Matrix(',
    translateGrid(item, translator),
    ')',
  );
  if (item.name === 'vmatrix') return joinTranslations(item, '{Determinant(', matrix, ')}');
  return item.name === 'Vmatrix'
    ? joinTranslations(item, '{norm(', matrix, ')}')
    : joinTranslations(item, '{', matrix, '}');
}
