import { parseStoredSource } from '../derivation/stepExpression';
import { isEmptyStep } from '../document/step';
import { splitMathText } from '../mathText/mathText';
import {
  breakIntoLines,
  isRelationSign,
  measureMathml,
  splitAtRelation,
  type MeasuredLine,
} from '../typeset/latexLines';
import { escapeLatexText } from '../typeset/latexText';
import { createElement, createOperator, createText, type MathmlNode } from '../typeset/mathml';
import { buildLatexMathml, printLatex, printLatexMathml } from '../typeset/printLatex';
import { listUndrawableCharacters } from './latexCharacters';
import type { RowExtent } from './relationColumn';
import type { WorksheetRow } from './worksheet';

/** In em. The narrowest text of LaTeX's `article` class is 32.5 em wide. */
export const LATEX_FORMULA_WIDTH = 30;
/** In em, which is most of a page. */
const MAX_FORMULA_HEIGHT = 44;
/** A longer tag wraps in a box. A command counts as one character. */
const MAX_TAG_LENGTH = 32;
const COMMAND_PATTERN = /\\[A-Za-z]+/g;

/** A row's formula as the two cells of `align`. */
export interface SplitRow extends RowExtent {
  readonly row: WorksheetRow;
  readonly leftNodes: readonly MathmlNode[];
  readonly rightNodes: readonly MathmlNode[];
  readonly height: number;
}

export function printMathText(text: string): string {
  return splitMathText(text)
    .map((part) =>
      part.kind === 'math' ? `$${printLatex(part.expression)}$` : escapeLatexText(part.text),
    )
    .join('');
}

function splitFormula(row: WorksheetRow): [MathmlNode[], MathmlNode[]] {
  const { line, expression, alignment, leftSide } = row;
  if (!expression) return [[], isEmptyStep(line.step) ? [] : [createText(line.step.source)]];
  const mathml = buildLatexMathml(expression);
  const leftNodes = leftSide ? [buildLatexMathml(leftSide)] : [];
  switch (alignment.kind) {
    case 'relation':
      return splitAtRelation(mathml) ?? [[], [mathml]];
    case 'continuation':
      return [leftNodes, [createOperator('=', 'REL'), mathml]];
    case 'leftSide':
      return [[mathml], []];
    case 'approximation':
    case 'standalone':
      return [leftNodes, [mathml]];
  }
}

export function splitRow(row: WorksheetRow): SplitRow {
  const [leftNodes, rightNodes] = splitFormula(row);
  const [left, right] = [measureMathml(leftNodes), measureMathml(rightNodes)];
  const height = Math.max(left.height, right.height);
  return { row, leftNodes, rightNodes, left: left.width, right: right.width, height };
}

function printNodes(nodes: readonly MathmlNode[]): string {
  return printLatexMathml(createElement('mrow', nodes));
}

/** A line that has nowhere to break shrinks to `maxWidth` em, and to the height of a page. */
function printFittedLine({ nodes, width, height }: MeasuredLine, maxWidth: number): string {
  const scale = Math.min(maxWidth / width, MAX_FORMULA_HEIGHT / height);
  if (scale >= 1) return printNodes(nodes);
  const signCount = isRelationSign(nodes[0]) ? 1 : 0;
  const content = `\\ensuremath{\\displaystyle ${printNodes(nodes.slice(signCount))}}`;
  const box = `\\resizebox{${(scale * width).toFixed(1)}em}{!}{${content}}`;
  return `${printNodes(nodes.slice(0, signCount))} ${box}`.trim();
}

/** The lines of `align` for the formula, whose relation signs are `column` em from the left. */
function printFormulaLines(split: SplitRow, column: number): string[] {
  const { leftNodes, rightNodes, left, right, height } = split;
  const isAligned = left <= column;
  const leftCell = isAligned ? printNodes(leftNodes) : '';
  const maxWidth = LATEX_FORMULA_WIDTH - column;
  const nodes = isAligned ? rightNodes : [...leftNodes, ...rightNodes];
  const doesFit = right + (isAligned ? 0 : left) <= maxWidth && height <= MAX_FORMULA_HEIGHT;
  if (doesFit) return [`${leftCell} &${printNodes(nodes)}`.trim()];
  return breakIntoLines(nodes, maxWidth).map((line, index) => {
    const latex = printFittedLine(line, maxWidth);
    if (index === 0) return `${leftCell} &${latex}`.trim();
    return isRelationSign(line.nodes[0]) ? `&${latex}` : `&\\quad ${latex}`;
  });
}

function printCondition(source: string): string {
  const condition = parseStoredSource(source);
  return condition ? `$${printLatex(condition)}$` : escapeLatexText(source);
}

function printWords({ label, conditions, assumptions }: WorksheetRow): string {
  const premises = [
    ...conditions.map(printCondition),
    ...assumptions.map(
      ({ symbol, description }) => `$${printLatex(symbol)}$ is ${escapeLatexText(description)}`,
    ),
  ];
  const phrases = [
    ...(label ? [printMathText(label)] : []),
    ...(premises.length > 0 ? [`where~${premises.join('; ')}`] : []),
  ];
  return phrases.join(', ');
}

function printVerdict({ verdict }: WorksheetRow): string {
  if (!verdict) return '';
  const label = escapeLatexText(verdict.label);
  if (verdict.mark === 'warning') return `\\textbf{${label}}`;
  return verdict.mark === 'check' ? `\\checkmark{} ${label}`.trim() : `\\textit{${label}}`;
}

/** The row's label, conditions and verdict, in the right margin. */
function printTag(row: WorksheetRow): string {
  // A bare check mark stays on the line of the last word.
  const separator = row.verdict?.label ? '\\quad ' : '~~';
  const text = [printWords(row), printVerdict(row)].filter((part) => part !== '').join(separator);
  if (text === '') return '';
  // The box of a character's code is several letters wide.
  const hasCodes = listUndrawableCharacters(text).length > 0;
  return hasCodes || text.replace(COMMAND_PATTERN, '.').length > MAX_TAG_LENGTH
    ? ` \\tag*{\\parbox[t]{0.3\\linewidth}{\\raggedleft\\small ${text}}}`
    : ` \\tag*{\\small ${text}}`;
}

/** The row's lines of `align`. The last has its tag, and no line break. */
export function printRow(split: SplitRow, column: number): string {
  const lines = printFormulaLines(split, column).map((line) => `  ${line}`);
  return lines.join(' \\\\\n') + printTag(split.row);
}
