import { formatLabelText } from '../edits/labelText';
import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import { removeRedundantBrackets } from './removeRedundantBrackets';
import type { SolutionStep } from './solutionProtocol';

export interface WorkedStep {
  readonly label: string;
  /** What the problem has become. */
  readonly expression: Expression;
  /** Canonical source of every condition that the solution needs at this step. */
  readonly conditions: readonly string[];
}

export function readSolutionStep({ label, source, conditions }: SolutionStep): WorkedStep {
  return {
    label: label.replace(/\$([^$]+)\$/g, (_, math: string) => formatLabelText(parseSource(math))),
    expression: removeRedundantBrackets(parseSource(source)),
    conditions: conditions.map((condition) => printSource(parseSource(condition))),
  };
}
