import { createNumber } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { insertAt } from '../readingHints';
import type { Token } from '../token';
import { parseArgument } from './brackets';
import { isAtStackedDerivative, parseStackedDerivative } from './derivatives';
import type { InputParser } from './parser';

/** The ways to write the fraction of a mixed number, after its whole part. `n` is an integer. */
const FRACTION_FORMS = ['n / n', '\\and n / n', '\\frac { n } { n }', '{ n } / { n }'].map((form) =>
  form.split(' '),
);

function isInteger({ kind, text }: Token): boolean {
  return kind === 'number' && /^\d+$/.test(text);
}

/** The form of the fraction that makes the integer at the cursor a mixed number, if there is one. */
function findFractionForm(parser: InputParser): readonly string[] | undefined {
  const next = parser.peek(1);
  if (next.kind !== 'number' && next.text !== '{' && !next.text.startsWith('\\')) return undefined;
  const form = FRACTION_FORMS.find((parts) =>
    parts.every((part, index) =>
      part === 'n' ? isInteger(parser.peek(index + 1)) : parser.isAt(part, index + 1),
    ),
  );
  // The number belongs to what precedes it in `x^2 1/2`, `1/2 1/3` and `x = 1 and 1/2`.
  const previous = parser.peek(-1);
  const isTaken =
    previous.text === '**' ||
    (previous.text === '/' && !previous.isSpaced && (form?.[0] === 'n' || form?.[0] === '\\and')) ||
    (previous.text === '=' && form?.[0] === '\\and');
  return isTaken || parser.scope.isSpacedList || !isInteger(parser.peek()) ? undefined : form;
}

/** `2`, `0.1[6]`, and the mixed numbers `1 1/2`, `1½` and `1\frac{1}{2}`. */
export function parseNumber(parser: InputParser): Expression {
  const form = findFractionForm(parser) ?? [];
  const [numerator, denominator] = form.flatMap((part, index) =>
    part === 'n' ? parser.peek(index + 1).text : [],
  );
  const token = parser.advance();
  const { text } = token;
  if (text.endsWith(']')) {
    const [prefix = '', period = ''] = text.split(/[[\]]/);
    return parser.record({ kind: 'repeatingDecimal', prefix, period }, token);
  }
  // Canonical source can hold `1 3/2`, which is no product either.
  const isMixed =
    numerator && denominator && (form[0] === 'n' || Number(numerator) < Number(denominator));
  if (!isMixed) return parser.record(createNumber(text), token);
  parser.skip(form.length);
  if (form[0] === '\\frac') {
    const fraction = `${numerator}/${denominator}`;
    parser.context.hints.add(
      `Read ${text} ${fraction} as ${text} + ${fraction}`,
      'Multiply them',
      insertAt(token.end, '*'),
    );
  }
  return parser.record({ kind: 'mixedNumber', whole: text, numerator, denominator }, token);
}

/** Whether the keypad's fraction `{a}/{b}` is at the cursor. The braces of `x^{2}/{3}` are a script. */
export function isAtBracedFraction(parser: InputParser): boolean {
  const end = parser.skipAtom(0);
  const isScript = /^(\*\*|[_√∛∜])$/.test(parser.peek(-1).text);
  return parser.isAt('/', end) && parser.isAt('{', end + 1) && !isScript && !parser.context.isLatex;
}

/** `\frac{a}{b}` and `{a}/{b}`: one operand, which is a derivative if both halves start with a d. */
export function parseFraction(parser: InputParser): Expression {
  const first = parser.peek();
  const isCommand = parser.accept('\\frac');
  // The keypad spells a stored quotient of products with d in the same way.
  const canBeDerivative = isCommand || !parser.context.knownNames.has('d');
  if (
    canBeDerivative &&
    isAtStackedDerivative(parser, 0, parser.skipAtom(0) + Number(!isCommand))
  ) {
    return parseStackedDerivative(parser, first);
  }
  const numerator = parseArgument(parser);
  if (!isCommand) parser.accept('/');
  return parser.finishNode(
    { kind: 'quotient', children: [numerator, parseArgument(parser)] },
    first,
  );
}

export function parseBinomial(parser: InputParser): Expression {
  const first = parser.advance();
  return parser.finishNode(
    { kind: 'call', name: 'binomial', children: [parseArgument(parser), parseArgument(parser)] },
    first,
  );
}
