import { getStepExpression } from '../derivation/stepExpression';
import type { Problem } from '../document/problems';
import { isEmptyStep } from '../document/step';
import type { Expression } from '../expression/expression';
import { hasApproximation } from '../expression/notation';
import { getChildPath, type Path } from '../expression/path';
import { isRelational } from '../expression/validation';
import { findProblemTitle, type Derivation, type DerivationStep } from '../page/derivation';
import type { Line } from '../page/line';
import { getRemark, getVisibleLabel, isContinuation, listNewConditions } from '../page/lineText';
import { getVerdictText, type VerdictText } from '../page/verdictText';
import { typesetExpression } from '../typeset/typesetExpression';
import type { Paper } from './paper';
import { listStepAssumptions } from './stepAssumptions';

export interface WorksheetOptions {
  /** As it is printed under the title. */
  readonly date: string;
  readonly paper: Paper;
  readonly showsVerdicts: boolean;
}

/** Where a formula stands in relation to the column in which the relation signs line up. */
export type RowAlignment =
  /** Its own sign, that of the node at `path`, is in the column. */
  | { readonly kind: 'relation'; readonly path: Path }
  /** It continues the line above, after an = in the column. */
  | { readonly kind: 'continuation' }
  /** It is a rounded value, whose own leading ≈ is in the column. */
  | { readonly kind: 'approximation' }
  /** The next row continues it, so it ends at the column. */
  | { readonly kind: 'leftSide' }
  | { readonly kind: 'standalone' };

/** A line of the page as a document shows it. Its texts may hold `$…$`. */
export interface WorksheetRow {
  readonly line: Line;
  /** Null for a line that has only a note, or whose source is unreadable. */
  readonly expression: Expression | null;
  readonly alignment: RowAlignment;
  /** The formula of the line above, if it shares this row as the left side. */
  readonly leftSide: Expression | null;
  readonly note: string | null;
  readonly label: string | null;
  /** Canonical source of the conditions that start here. */
  readonly conditions: readonly string[];
  /** Those that the problem has not yet stated. */
  readonly assumptions: ReturnType<typeof listStepAssumptions>;
  readonly verdict: VerdictText | null;
  readonly remark: string | null;
}

/** A problem, or the Definitions section. */
export interface WorksheetSection {
  readonly heading: string | null;
  readonly isSolved: boolean;
  readonly rows: readonly WorksheetRow[];
}

/** The first relation of `expression` that is written on its first line. */
function findRelationPath(expression: Expression, path: Path): Path | null {
  if (expression.kind === 'disjunction') {
    const [first] = expression.children;
    return first ? findRelationPath(first, getChildPath(path, 0)) : null;
  }
  const isMembership = expression.kind === 'call' && expression.name === 'Contains';
  const isRelation = expression.kind === 'relation' || expression.kind === 'definition';
  return isRelation || isMembership ? path : null;
}

function getAlignment(line: Line, expression: Expression | null): RowAlignment {
  if (!expression) return { kind: 'standalone' };
  if (isContinuation(line)) return { kind: 'continuation' };
  const path = findRelationPath(expression, '');
  if (path !== null) return { kind: 'relation', path };
  const isRounded = !isRelational(expression) && hasApproximation(expression);
  return { kind: isRounded ? 'approximation' : 'standalone' };
}

function continuesRow({ line, alignment }: WorksheetRow, previous: WorksheetRow): boolean {
  if (previous.alignment.kind !== 'standalone' || line.above !== previous.line) return false;
  if (alignment.kind === 'continuation') return true;
  const status = line.verdict?.status;
  return alignment.kind === 'approximation' && status === 'checked';
}

/** Whether anything is written beside or under the row's formula. */
function isAnnotated({ label, conditions, assumptions, verdict, remark }: WorksheetRow): boolean {
  return Boolean(label || conditions.length || assumptions.length || verdict || remark);
}

/** Writes `a`, then `= b`, as `a = b`, unless words come between them or `a` is too wide. */
function joinRows(rows: readonly WorksheetRow[], maxLeftWidth: number): WorksheetRow[] {
  const joinedRows: WorksheetRow[] = [];
  for (const row of rows) {
    const previous = joinedRows.at(-1);
    const leftSide = previous && continuesRow(row, previous) ? previous.expression : null;
    if (!previous || !leftSide || typesetExpression(leftSide).width > maxLeftWidth) {
      joinedRows.push(row);
    } else if (isAnnotated(previous) || row.note) {
      joinedRows.splice(-1, 1, { ...previous, alignment: { kind: 'leftSide' } }, row);
    } else {
      joinedRows.splice(-1, 1, { ...row, leftSide, note: previous.note });
    }
  }
  return joinedRows;
}

function listRows(
  lines: readonly Line[],
  stepsByLine: ReadonlyMap<Line, DerivationStep>,
  showsVerdicts: boolean,
): WorksheetRow[] {
  const statedSymbols = new Set<Line['symbols'][number]>();
  return lines.map((line) => {
    const step = stepsByLine.get(line);
    // "n is an integer" is among the step's symbols, but the page states it as a condition.
    const symbols = (step?.symbols ?? []).filter(
      (symbol) => line.symbols.includes(symbol) && !statedSymbols.has(symbol),
    );
    for (const symbol of symbols) statedSymbols.add(symbol);
    const expression = step ? getStepExpression(line.step) : null;
    return {
      line,
      expression,
      alignment: getAlignment(line, expression),
      leftSide: null,
      note: line.step.note,
      label: getVisibleLabel(line),
      conditions: listNewConditions(line),
      assumptions: step ? listStepAssumptions({ ...step, symbols }) : [],
      verdict: showsVerdicts ? getVerdictText(line.verdict) : null,
      remark: getRemark(line),
    };
  });
}

/** What every document shows, one problem at a time, for formulas of up to `width` em. */
export function* generateSections(
  { page, problems, steps }: Derivation,
  { showsVerdicts }: WorksheetOptions,
  width: number,
): Generator<WorksheetSection> {
  const stepsByLine = new Map(steps.map((step) => [step.line, step]));
  const listLines = ({ startIndex, endIndex }: Problem): Line[] =>
    Array.from({ length: endIndex - startIndex }, (_, offset) =>
      page.getLine(startIndex + offset),
    ).filter(({ step }) => !isEmptyStep(step) || step.note);

  for (const problem of problems) {
    const rows = joinRows(listRows(listLines(problem), stepsByLine, showsVerdicts), width / 2);
    if (rows.length === 0 && problem.title === null) continue;
    const heading = findProblemTitle(page, problem.startIndex);
    yield { heading, isSolved: showsVerdicts && page.isSolved(problem), rows };
  }
}
