export const PLACEHOLDER_MESSAGE = 'Fill in every □ first';

/** A refusal. `message` is in the user's words, and belongs beside `parameterName` if it is set. */
export class OperationError extends Error {
  readonly parameterName: string | undefined;

  constructor(message: string, parameterName?: string) {
    super(message);
    this.name = 'OperationError';
    this.parameterName = parameterName;
  }
}
