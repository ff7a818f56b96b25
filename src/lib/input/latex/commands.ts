import { findFunction } from '../../expression/names';
import { emitLetter, REFUSALS } from '../lexer/signs';
import { createUnmatchedError, scanEnvironment } from './environments';
import { scanFence } from './fences';
import type { LatexScanner } from './latexScanner';
import {
  emitFunction,
  findNumberSet,
  scanBlackboard,
  scanLiteralName,
  scanModified,
  scanOperatorName,
  scanStyled,
} from './names';
import { GREEK_COMMANDS, MODIFIER_COMMANDS, SIGN_COMMANDS } from './symbols';
import { scanUnitCommand } from './units';

/** Scans the arguments of `command`, whose name has just been consumed. */
type CommandRule = (scanner: LatexScanner, command: string) => void;

const COMMAND = /\\([A-Za-z]+|[^]?)/y;
const CONGRUENCE_SIGN = /\\equiv/g;

/** A command that the grammar knows as `operator`, followed by each argument in braces. */
function defineOperator(operator: string, argumentCount: number): CommandRule {
  return (scanner) => {
    scanner.emit('operator', operator);
    for (let count = 0; count < argumentCount; count++) scanner.scanArgument();
  };
}

function scanRoot(scanner: LatexScanner): void {
  const span = scanner.getSpan();
  const next = scanner.skipSpaces();
  scanner.emit('operator', next === '[' ? '\\root' : '√', span);
  if (next === '(') return;
  if (scanner.match(/\[/y)) {
    scanner.emitSpelling('{', span);
    scanner.scanSequence(/\]/y);
    scanner.match(/\]/y);
    scanner.emitSpelling('}', span);
  }
  scanner.scanArgument();
}

/** `\dot{x}` and `\ddot{x}`. */
function scanDots(scanner: LatexScanner, command: string): void {
  const tokens = scanner.capture(() => scanner.scanArgument());
  scanner.emitAll(tokens.length === 3 ? tokens.slice(1, 2) : tokens);
  scanner.emitSpelling('˙ '.repeat(command.length - 2), scanner.getSpan(scanner.offset - 1));
}

function scanConjugate(scanner: LatexScanner): void {
  scanner.emitSpelling('{ conjugate (');
  scanner.scanArgument();
  scanner.emitSpelling(') }', scanner.getSpan(scanner.offset - 1));
}

function scanNegatedSign(scanner: LatexScanner): void {
  const sign = scanner.match(/ *(?:(=)|\\in(?![A-Za-z]))/y);
  if (!sign) throw scanner.createError('Termwise can only read \\not before = or \\in');
  scanner.emit('operator', sign[1] ? '!=' : '∉');
}

/** `\underset{x \to 0}{\lim}` is a limit. Under anything else, the script is a remark. */
function scanUnderset(scanner: LatexScanner): void {
  const scriptOffset = scanner.offset;
  scanner.readRawArgument();
  const isLimit = scanner.match(/ *\{ *\\(?:lim|operatorname *\{lim\}) *\}/y);
  if (!isLimit) return scanner.scanContent();
  const end = scanner.offset;
  scanner.emitSpelling('\\lim _');
  scanner.offset = scriptOffset;
  scanner.scanArgument();
  scanner.offset = end;
}

/** The label of `\underbrace{x}_{a}` is a remark. */
function scanBraced(scanner: LatexScanner): void {
  scanner.scanContent();
  if (scanner.match(/ *[_^]/y)) scanner.readRawArgument();
}

const RULES_BY_COMMANDS: Record<string, CommandRule> = {
  'frac dfrac tfrac cfrac nicefrac sfrac': defineOperator('\\frac', 2),
  'binom dbinom tbinom': defineOperator('\\binom', 2),
  mathinner: defineOperator('\\interval', 1),
  pmod: defineOperator('\\pmod', 1),
  mod: (scanner) =>
    scanner.emit('operator', scanner.hasMatch(CONGRUENCE_SIGN) ? '\\pmod' : '\\mod'),
  sqrt: scanRoot,
  left: scanFence,
  begin: (scanner) => scanEnvironment(scanner),
  'dot ddot dddot': scanDots,
  overline: scanConjugate,
  not: scanNegatedSign,
  underset: scanUnderset,
  'underbrace overbrace': scanBraced,
  operatorname: scanOperatorName,
  mathnormal: scanLiteralName,
  mathbb: scanBlackboard,
  SI: scanUnitCommand,
  'text textrm textit textbf mbox mathrm mathit mathsf': scanStyled,
  // `v\mathopen{[}k\mathclose{]}` is an entry, and `\mathbin{\times}` is a Cartesian product.
  mathopen: (scanner) => scanner.emitSpelling(scanner.match(/\{\[\}/y) ? '\\entry [' : ''),
  mathbin: (scanner) => scanner.emitSpelling(scanner.match(/\{\\times\}/y) ? '⨉' : ''),
  'overset stackrel label tag color textcolor hspace phantom': (scanner) =>
    scanner.readRawArgument(),
  resizebox: (scanner) => {
    scanner.readRawArgument();
    scanner.readRawArgument();
  },
  'end right': (scanner, command) => {
    throw createUnmatchedError(`\\${command}`, scanner.getSpan());
  },
};

const COMMAND_RULES: ReadonlyMap<string, CommandRule> = new Map(
  Object.entries(RULES_BY_COMMANDS).flatMap(([commands, rule]) =>
    commands.split(' ').map((command) => [command, rule] as const),
  ),
);

/** Scans the command at the offset, with its arguments. */
export function scanCommand(scanner: LatexScanner): void {
  const command = scanner.match(COMMAND)?.[1] ?? '';
  const rule = COMMAND_RULES.get(command);
  if (rule) return rule(scanner, command);
  if (GREEK_COMMANDS.has(command)) return emitLetter(scanner, command);
  const spelling =
    command.trim() === '' ? '' : (SIGN_COMMANDS.get(command) ?? findNumberSet(command));
  if (spelling !== undefined) {
    const refusal = REFUSALS.get(spelling);
    if (refusal) throw scanner.createError(refusal);
    scanner.listDepth += Number(spelling === '\\set {') - Number(spelling === '}');
    return scanner.emitSpelling(spelling);
  }
  const modifier = MODIFIER_COMMANDS.get(command);
  if (modifier) return scanModified(scanner, command, modifier);
  if (findFunction(command)) return emitFunction(scanner, command);
  throw scanner.createError(`Termwise can’t read the LaTeX command \\${command}`);
}
