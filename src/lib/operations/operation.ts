import type { Definitions } from '../definitions/definition';
import type { StepDraft, SymbolDefinition } from '../derivation/model';
import { getSelectedExpression, type Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import type { AngleUnit } from '../input/parseInput';
import type { ParameterDefinition, ParameterTexts, ParameterValues } from './parameters';
import type { OperationPlan } from './plan';

/** An equation on an earlier line of the page, as it is written there. */
export interface EarlierEquation {
  readonly equation: Expression;
  /** Canonical source of the conditions of its line. */
  readonly conditions: readonly string[];
  /** Whether it belongs to the system that the current line was derived from. */
  readonly isPremise: boolean;
}

/** What an operation is applied to. A null `selection` stands for the whole formula. */
export interface OperationTarget {
  readonly root: Expression;
  readonly selection: Selection | null;
  readonly symbols: readonly SymbolDefinition[];
  /** Canonical source of the current step's conditions. */
  readonly conditions: readonly string[];
  /** The unit in which results give angles. Radians if it is absent. */
  readonly angleUnit?: AngleUnit;
  /** The definitions in force. `resolveTarget` has applied them to `root` and `conditions`. */
  readonly definitions?: Definitions;
  /** Nearest first. It is a function, since it derives every earlier line of the page. */
  readonly listEarlierEquations?: () => readonly EarlierEquation[];
  /** The target as the page shows it, if it was resolved. */
  readonly written?: OperationTarget;
}

export interface OperationInput {
  readonly target: OperationTarget;
  readonly values: ParameterValues;
  /** False while the Unevaluated toggle is on. */
  readonly evaluate: boolean;
}

export interface OperationDefinition {
  readonly id: string;
  readonly label: string;
  /** `rewrite` and `calculus` are in the Transform sheet, the others in the type menu. */
  readonly section: 'rewrite' | 'calculus' | 'type' | 'bothSides';
  readonly parameters: readonly ParameterDefinition[];
  isApplicable(target: OperationTarget): boolean;
  /** Describes the work without doing it. Throws `OperationError` to refuse. */
  createPlan(input: OperationInput): OperationPlan;
}

/** An operation with its parameters filled in, which one tap can run. */
export interface OperationCall {
  readonly label: string;
  readonly operationId: string;
  readonly parameters: ParameterTexts;
}

export interface ChangedOutcome {
  readonly status: 'changed';
  readonly draft: StepDraft;
  /** The part of the formula that the operation produced. */
  readonly replacement: Expression;
  readonly selection: Selection | null;
  readonly note?: string;
  /** An alternative to this outcome: it runs on the same target and amends this step. */
  readonly followUp?: OperationCall;
}

export function getSelection(target: OperationTarget): Selection {
  return target.selection ?? { path: '' };
}

export function getOperand(target: OperationTarget): Expression {
  return getSelectedExpression(target.root, getSelection(target));
}
