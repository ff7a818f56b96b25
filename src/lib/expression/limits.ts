/** Size limits of a formula. They apply to typed input and to engine results alike. */
export const MAX_SOURCE_LENGTH = 50_000;
export const MAX_NODE_COUNT = 10_000;
export const MAX_DEPTH = 100;

/** Bounds the parser's call stack. A matrix entry is three brackets deep, but one tree level. */
export const MAX_BRACKET_DEPTH = 3 * MAX_DEPTH;

export const TOO_LONG_MESSAGE = 'This formula is too long: the limit is 50,000 characters';
export const TOO_MANY_NODES_MESSAGE = 'This formula has too many parts: the limit is 10,000';
export const TOO_DEEP_MESSAGE = 'This formula is nested too deeply: the limit is 100 levels';
