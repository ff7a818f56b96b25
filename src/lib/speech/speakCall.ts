import type { CallNode, Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { FUNCTION_WORDS } from './vocabulary';

/** The recursive steps of speaking, passed in by `speakExpression`. */
export interface Speaker {
  speak(node: Expression): string;
  /** Speaks `node`, then "end `constructName`" if a listener could not tell where it stops. */
  speakEnclosed(node: Expression, constructName: string): string;
}

const INFIX_WORDS: ReadonlyMap<string, string> = new Map([
  ['And', 'and'],
  ['Or', 'or'],
  ['Union', 'union'],
  ['Intersection', 'intersection'],
  ['Complement', 'without'],
  ['Contains', 'is in'],
]);

const DERIVATIVE_WORDS: ReadonlyMap<string, string> = new Map([
  ['2', 'the second derivative'],
  ['3', 'the third derivative'],
]);

/** A variable and its bounds, from `x` or `(x, a, b)`. */
function speakRange(range: Expression, speaker: Speaker): string[] {
  return (range.kind === 'tuple' ? range.children : [range]).map(speaker.speak);
}

function speakBounds(lower: string | undefined, upper: string | undefined): string {
  return lower && upper ? ` from ${lower} to ${upper}` : '';
}

function speakIntegral(body: Expression, ranges: readonly Expression[], speaker: Speaker): string {
  return ranges.reduce((integrand, range) => {
    const [variable, lower, upper] = speakRange(range, speaker);
    return `the integral${speakBounds(lower, upper)} of ${integrand} d ${variable}`;
  }, speaker.speak(body));
}

function speakSeries(
  noun: string,
  body: Expression,
  ranges: readonly Expression[],
  speaker: Speaker,
): string {
  const heads = ranges.map((range) => {
    const [variable, lower, upper] = speakRange(range, speaker);
    return `the ${noun} over ${variable}${speakBounds(lower, upper)} of `;
  });
  return heads.reverse().join('') + speaker.speakEnclosed(body, noun);
}

function speakDerivative(
  body: Expression,
  ranges: readonly Expression[],
  speaker: Speaker,
): string {
  return ranges.reduce((operand, range) => {
    const [variable, order] = speakRange(range, speaker);
    const head = order
      ? (DERIVATIVE_WORDS.get(order) ?? `the derivative of order ${order}`)
      : 'the derivative';
    return `${head} of ${operand} with respect to ${variable}`;
  }, speaker.speak(body));
}

function speakLimit(body: Expression, args: readonly Expression[], speaker: Speaker): string {
  const [variable, point] = args.slice(0, 2).map(speaker.speak);
  const direction = args[2]?.kind === 'keyword' ? args[2].children[0] : args[2];
  const sign = direction?.kind === 'string' ? direction.value : '';
  const side = sign === '+' ? ' from the right' : sign === '-' ? ' from the left' : '';
  return `the limit as ${variable} approaches ${point}${side} of ${speaker.speakEnclosed(body, 'limit')}`;
}

function speakPiecewise(pieces: readonly Expression[], speaker: Speaker): string {
  const cases = pieces.map((piece) => {
    const [value, condition] = speakRange(piece, speaker);
    return condition === 'true' ? `${value} otherwise` : `${value} if ${condition}`;
  });
  return `cases: ${cases.join('; ')}`;
}

function speakInterval(args: readonly Expression[], speaker: Speaker): string {
  const [lower, upper, ...flags] = args.map(speaker.speak);
  const describeEnd = (index: number): string =>
    flags[index] === 'true' ? 'exclusive' : 'inclusive';
  return `the interval from ${lower} ${describeEnd(0)} to ${upper} ${describeEnd(1)}`;
}

/** The wording of a call that has a notation of its own, or null. */
function speakNotation({ name, children }: CallNode, speaker: Speaker): string | null {
  const [first, ...others] = children;
  const [second] = others;
  if (!first) return null;
  if (name === 'Piecewise') return speakPiecewise(children, speaker);
  if (name === 'factorial' && getChildren(first).length === 0)
    return `${speaker.speak(first)} factorial`;
  if (!second) return null;
  switch (name) {
    case 'Integral':
      return speakIntegral(first, others, speaker);
    case 'Sum':
    case 'Product':
      return speakSeries(name.toLowerCase(), first, others, speaker);
    case 'Derivative':
      return speakDerivative(first, others, speaker);
    case 'Limit':
      return speakLimit(first, others, speaker);
    case 'Interval':
      return speakInterval(children, speaker);
    case 'Subs':
      return `${speaker.speak(first)}, evaluated at ${others.map(speaker.speak).join(' equals ')}`;
    case 'log':
      return `log base ${speaker.speak(second)} of ${speaker.speakEnclosed(first, 'log')}`;
    case 'root':
      return `the root of index ${speaker.speak(second)} of ${speaker.speakEnclosed(first, 'root')}`;
    case 'binomial':
      return `${speaker.speakEnclosed(first, 'top')} choose ${speaker.speakEnclosed(second, 'binomial')}`;
    default: {
      const infixWord = INFIX_WORDS.get(name);
      return infixWord ? children.map(speaker.speak).join(` ${infixWord} `) : null;
    }
  }
}

/** "f of x", with an audible end when the arguments are more than one word. */
export function speakApplication(
  words: string,
  args: readonly Expression[],
  speaker: Speaker,
): string {
  const noun = words.replace(/^the (square |cube )?/, '');
  const spokenArguments = args.map((argument, index) =>
    index === args.length - 1 ? speaker.speakEnclosed(argument, noun) : speaker.speak(argument),
  );
  return args.length === 0 ? words : `${words} of ${spokenArguments.join(' and ')}`;
}

export function speakCall(call: CallNode, speaker: Speaker): string {
  const words = FUNCTION_WORDS.get(call.name) ?? call.name.replaceAll('_', ' ');
  return speakNotation(call, speaker) ?? speakApplication(words, call.children, speaker);
}
