import { RELATION_OPERATORS } from '../../expression/constructors';
import {
  MAX_BRACKET_DEPTH,
  MAX_NODE_COUNT,
  TOO_DEEP_MESSAGE,
  TOO_MANY_NODES_MESSAGE,
} from '../../expression/limits';
import { ParseError } from '../../expression/parseError';
import { SIGNS } from '../../expression/parser';
import type { Token } from '../../expression/tokens';
import { getDepthChange, isOperandEnd } from './tokenKinds';

/** Apart from brackets, a node is written with at most one token of its own and one separator. */
export const MAX_TOKEN_COUNT = 2 * MAX_NODE_COUNT;

/** Operators that make a node each time. */
const NODE_OPERATORS: ReadonlySet<string> = new Set([
  '**',
  '/',
  '□',
  '√',
  '°',
  '%',
  '∑',
  '∏',
  '⌊',
  '⌈',
]);

/** Operators of which a run makes one node, loosest first. A separator only ends the other runs. */
const SEPARATOR_PRECEDENCE = 0;
const PRECEDENCES: ReadonlyMap<string, number> = new Map(
  [[',', ';', '\n', 'or'], RELATION_OPERATORS, SIGNS, ['*']].flatMap((operators, precedence) =>
    operators.map((operator): [string, number] => [operator, precedence]),
  ),
);

interface BracketLevel {
  /** By precedence, whether a run is open directly inside these brackets. */
  readonly openRuns: boolean[];
  /** Whether a comma would make these brackets a node. It does not in a call. */
  canBeTuple: boolean;
}

/**
 * Refuses oversized input while it is scanned, several times sooner than its finished tree could.
 * It counts nodes as they are written, which is a lower bound for canonical source, so the tree is
 * still checked.
 */
export class SizeGuard {
  nodeCount = 0;
  private tokenCount = 0;
  private previous: Token | undefined;
  private level: BracketLevel = { openRuns: [], canBeTuple: false };
  private readonly outerLevels: BracketLevel[] = [];

  /** Counts the next token. Throws a ParseError if it takes the input past a limit. */
  addToken(token: Token): void {
    // The comma of `(1,000)` separates digits.
    if (this.level.canBeTuple && this.previous?.text === ',' && !/^\d{3}/.test(token.text)) {
      this.nodeCount++;
      this.level.canBeTuple = false;
    }
    const depthChange = getDepthChange(token);
    if (depthChange > 0) {
      if (this.outerLevels.push(this.level) > MAX_BRACKET_DEPTH)
        throw new ParseError(TOO_DEEP_MESSAGE, token);
      const canBeTuple = token.text === '(' && !isOperandEnd(this.previous);
      this.level = { openRuns: [], canBeTuple };
    } else if (depthChange < 0) {
      this.level = this.outerLevels.pop() ?? { openRuns: [], canBeTuple: false };
    } else if (token.kind !== 'string') {
      this.tokenCount++;
      if (token.kind === 'operator') this.countOperator(token.text);
      else this.nodeCount++;
      // The subscript of `x_{1}` becomes part of the name.
      if (token.text.endsWith('_')) this.nodeCount--;
      if (token.kind === 'name' && this.previous?.kind === 'number') this.countOperator('*');
    }
    this.previous = token;
    if (this.nodeCount > MAX_NODE_COUNT || this.tokenCount > MAX_TOKEN_COUNT)
      throw new ParseError(TOO_MANY_NODES_MESSAGE, token);
  }

  private countOperator(text: string): void {
    const { level } = this;
    if (NODE_OPERATORS.has(text)) this.nodeCount++;
    // The node of the option `n=6` has been counted at its name.
    const canBeOption = text === '=' && this.outerLevels.length > 0;
    const precedence = canBeOption ? SEPARATOR_PRECEDENCE : PRECEDENCES.get(text);
    if (precedence === undefined) return;
    if (precedence !== SEPARATOR_PRECEDENCE && !level.openRuns[precedence]) this.nodeCount++;
    level.openRuns[precedence] = true;
    level.openRuns.fill(false, precedence + 1);
  }
}
