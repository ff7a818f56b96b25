import { DefinitionError, tryExpansion } from '../definitions/expandDefinitions';
import { getStepExpression } from '../derivation/stepExpression';
import { isPlainSymbol, listUsedNames } from '../derivation/stepSymbols';
import { convertIntegerConditions, type Premises } from '../document/conditions';
import type { Step } from '../document/document';
import { getProblemAt, type Problem } from '../document/problems';
import { isEmptyStep } from '../document/step';
import type { Line } from './line';
import { getStepLabel } from './lineText';
import type { Page } from './page';

/** A step as the exports present it. */
export interface DerivationStep extends Premises, Pick<Step, 'source' | 'label' | 'note'> {
  /** 0 for "Start". Empty lines are not counted. */
  readonly index: number;
  /** The heading of the problem that this step starts, unless it is the only one and untitled. */
  readonly heading: string | null;
  readonly line: Line;
}

/** The input of every export. */
export interface Derivation {
  readonly title: string;
  readonly page: Page;
  /** The problems that are exported. */
  readonly problems: readonly Problem[];
  /** "Start", which only the script shows, and then the steps of `problems` that hold a formula. */
  readonly steps: readonly DerivationStep[];
}

/** "Problem 2", "2. Solve for x" or "Definitions". It may hold `$…$`. */
function formatHeading({ kind, number, title }: Problem): string {
  if (kind === 'definitions') return title ?? 'Definitions';
  return title === null ? `Problem ${number}` : `${number}. ${title}`;
}

/** What the problem of the step at `index` is called, unless it is the only one and untitled. */
export function findProblemTitle({ document, problems }: Page, index: number): string | null {
  const problem = getProblemAt(document, index);
  return problems.length > 1 ? formatHeading(problem) : problem.title;
}

/** The problem's title if `line` is its first line, and otherwise null. */
export function findHeading(page: Page, line: Line): string | null {
  return line.above || line.index === 0 ? null : findProblemTitle(page, line.index);
}

/** The indexes of the steps that hold a formula, from "Start" on. */
export function listWrittenIndexes({ document }: Page): number[] {
  return document.steps.flatMap((step, index) => (isEmptyStep(step) ? [] : [index]));
}

/** "Start" is left out once a step follows it. */
export function omitStart<Item>(items: readonly Item[]): readonly Item[] {
  return items.length > 1 ? items.slice(1) : items;
}

/** `symbols` are the declared ones that the step uses. */
function createDerivationStep(page: Page, stepIndex: number, index: number): DerivationStep {
  const line = page.getLine(stepIndex);
  const { source, note } = line.step;
  const { conditions, symbols } = convertIntegerConditions(line);
  const expression = symbols.length > 0 ? getStepExpression(line.step) : null;
  const expanded = expression && tryExpansion(expression, line.definitions);
  const formula = expanded instanceof DefinitionError ? expression : expanded;
  const usedNames = formula ? listUsedNames(formula, conditions) : new Set();
  return {
    index,
    source,
    label: getStepLabel(line.step),
    note,
    conditions,
    symbols: symbols.filter((symbol) => usedNames.has(symbol.name) && !isPlainSymbol(symbol)),
    heading: findHeading(page, line),
    line,
  };
}

/** The whole session, or else `problem` after the Definitions section, which it may depend on. */
export function createDerivation(title: string, page: Page, problem?: Problem): Derivation {
  const problems = page.problems.filter(
    (item) => !problem || item === problem || item.kind === 'definitions',
  );
  const isExported = (stepIndex: number): boolean =>
    stepIndex === 0 || problems.includes(getProblemAt(page.document, stepIndex));
  const steps = listWrittenIndexes(page).flatMap((stepIndex, index) =>
    isExported(stepIndex) ? createDerivationStep(page, stepIndex, index) : [],
  );
  return { title, page, problems, steps };
}
