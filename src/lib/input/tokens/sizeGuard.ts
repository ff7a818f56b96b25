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
import { getDepthChange } from './tokenKinds';

/** Apart from brackets, a node is written with at most one token of its own and one separator. */
const MAX_TOKEN_COUNT = 2 * MAX_NODE_COUNT;

/** Operators that make a node each time. */
const NODE_OPERATORS: ReadonlySet<string> = new Set(['**', '/', '□', '√', '°', '%']);

/** Operators of which a run makes one node, loosest first. A separator only ends the other runs. */
const SEPARATOR_PRECEDENCE = 0;
const PRECEDENCES: ReadonlyMap<string, number> = new Map(
  [[',', ';', '\n', 'or'], RELATION_OPERATORS, SIGNS, ['*']].flatMap((operators, precedence) =>
    operators.map((operator): [string, number] => [operator, precedence]),
  ),
);

/**
 * Refuses oversized input while it is scanned, several times sooner than its finished tree could.
 * It counts nodes as they are written, which is a lower bound for canonical source, so the tree is
 * still checked.
 */
export class SizeGuard {
  nodeCount = 0;
  private tokenCount = 0;
  private isAfterNumber = false;
  /** By precedence, whether a run is open inside the innermost brackets. */
  private openRuns: boolean[] = [];
  private readonly outerRuns: boolean[][] = [];

  /** Counts the next token. Throws a ParseError if it takes the input past a limit. */
  addToken(token: Token): void {
    const depthChange = getDepthChange(token);
    if (depthChange > 0) {
      if (this.outerRuns.push(this.openRuns) > MAX_BRACKET_DEPTH)
        throw new ParseError(TOO_DEEP_MESSAGE, token);
      this.openRuns = [];
    } else if (depthChange < 0) {
      this.openRuns = this.outerRuns.pop() ?? [];
    } else if (token.kind !== 'string') {
      this.tokenCount++;
      if (token.kind === 'operator') this.countOperator(token.text);
      else this.nodeCount++;
      // The subscript of `x_{1}` becomes part of the name.
      if (token.text.endsWith('_')) this.nodeCount--;
      if (token.kind === 'name' && this.isAfterNumber) this.countOperator('*');
    }
    this.isAfterNumber = token.kind === 'number';
    if (this.nodeCount > MAX_NODE_COUNT || this.tokenCount > MAX_TOKEN_COUNT)
      throw new ParseError(TOO_MANY_NODES_MESSAGE, token);
  }

  private countOperator(text: string): void {
    if (NODE_OPERATORS.has(text)) this.nodeCount++;
    // The node of the option `n=6` has been counted at its name.
    const canBeOption = text === '=' && this.outerRuns.length > 0;
    const precedence = canBeOption ? SEPARATOR_PRECEDENCE : PRECEDENCES.get(text);
    if (precedence === undefined) return;
    if (precedence !== SEPARATOR_PRECEDENCE && !this.openRuns[precedence]) this.nodeCount++;
    this.openRuns[precedence] = true;
    this.openRuns.fill(false, precedence + 1);
  }
}
