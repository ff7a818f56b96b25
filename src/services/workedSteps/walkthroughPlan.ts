import type { WorkedSolution, WorkedStepsRequest } from './findWorkedSteps';

/** A worked solution, and how it is to be shown on the page. */
export interface WalkthroughPlan {
  /** A hint first only says what to do. Steps start by showing the first one. */
  readonly kind: 'hint' | 'steps';
  readonly request: Omit<WorkedStepsRequest, 'signal'>;
  readonly solution: WorkedSolution;
  /** True if it starts from an earlier line, because the current one rests on a mistake. */
  readonly skipsMistake: boolean;
  /** True if it takes the place of the walkthrough that is open. */
  readonly isAlternative?: true;
}
