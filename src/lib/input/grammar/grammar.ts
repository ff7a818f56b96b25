import { parseFactor } from './arithmetic';
import { defineSeries, parseIntegral, parseLimit, parseSpokenDerivative } from './bigOperators';
import {
  defineFence,
  parseArgument,
  parseRoundBrackets,
  parseSizedBars,
  parseSquareBrackets,
} from './brackets';
import {
  isAtBracketedDerivative,
  parsePartialDerivative,
  parseSlashedDerivative,
} from './derivatives';
import { parseEvaluation } from './evaluation';
import { isAtBracedFraction, parseBinomial, parseFraction, parseNumber } from './fractions';
import {
  defineRadical,
  parseIndexedRoot,
  parseMarkedFunction,
  parseRaisedRoot,
  parseSquareRoot,
} from './functions';
import { parseName } from './names';
import type { Grammar, OperandRule, SuffixRule } from './parser';
import { parseBracketedOrder, parseDependentVariable, parseMarks } from './primes';
import { parseBraces, parseMarkedInterval, parseSet } from './sets';
import {
  parseDegrees,
  parseEntry,
  parseFactorial,
  parseMember,
  parsePercent,
  parseRaisedT,
  parseSubscript,
} from './suffixes';
import { parseCases, parseMatrix } from './tables';
import { parseNabla } from './vectors';

const OPERAND_RULES: Record<string, OperandRule> = {
  '(': (parser) =>
    isAtBracketedDerivative(parser) ? parseSlashedDerivative(parser) : parseRoundBrackets(parser),
  '[': parseSquareBrackets,
  '{': (parser) => (isAtBracedFraction(parser) ? parseFraction(parser) : parseBraces(parser)),
  '|': defineFence('|'),
  '‖': defineFence('‖', 'norm'),
  '⌊': defineFence('⌋', 'floor'),
  '⌈': defineFence('⌉', 'ceiling'),
  // Each placeholder is its own object, because spans are keyed by node.
  '□': (parser) => parser.record({ kind: 'placeholder' }, parser.advance()),
  '√': parseSquareRoot,
  '∛': defineRadical('cbrt'),
  '∜': defineRadical('root', 4),
  '**': parseRaisedRoot,
  '∫': parseIntegral,
  '∑': defineSeries('Sum'),
  '∏': defineSeries('Product'),
  '∂': parsePartialDerivative,
  '∇': parseNabla,
  '¬': (parser) => {
    const first = parser.advance();
    return parser.finishCall('Not', [parseFactor(parser)], first);
  },
  '\\lim': parseLimit,
  '\\derivative': parseSpokenDerivative,
  '\\frac': parseFraction,
  '\\binom': parseBinomial,
  '\\root': parseIndexedRoot,
  '\\bars': parseSizedBars,
  '\\set': parseSet,
  '\\interval': parseMarkedInterval,
  '\\matrix': parseMatrix,
  '\\cases': parseCases,
  '\\evaluate': (parser) => {
    const first = parser.advance();
    return parseEvaluation(parser, parseArgument(parser), first);
  },
};

const SUFFIX_RULES: Record<string, SuffixRule> = {
  '!': parseFactorial,
  '°': parseDegrees,
  '%': parsePercent,
  "'": parseMarks,
  '˙': parseMarks,
  '⟨': parseDependentVariable,
  '[': parseEntry,
  '\\entry': parseEntry,
  _: parseSubscript,
  '.': parseMember,
  '**': (parser, operand, first) =>
    parseRaisedT(parser, operand, first) ?? parseBracketedOrder(parser, operand, first),
};

/**
 * The operands of typed input and of LaTeX. A rule here works wherever an operand can stand. The
 * operators between operands are in `arithmetic.ts` and `infix.ts`.
 */
export const GRAMMAR: Grammar = {
  operandsByKind: {
    number: parseNumber,
    name: parseName,
    symbol: (parser) => parser.parseNamedLeaf(),
    function: parseMarkedFunction,
    undefinedFunction: parseMarkedFunction,
    string: (parser) =>
      parser.record({ kind: 'string', value: parser.peek().text }, parser.advance()),
  },
  operandsByOperator: new Map(Object.entries(OPERAND_RULES)),
  suffixes: new Map(Object.entries(SUFFIX_RULES)),
};
