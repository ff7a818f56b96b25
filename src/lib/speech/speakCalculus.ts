import type { Expression } from '../expression/expression';
import { speakItems, type Speaker } from './speaker';

const DERIVATIVE_WORDS: ReadonlyMap<string, string> = new Map([
  ['2', 'the second derivative'],
  ['3', 'the third derivative'],
]);

/** A single bound is the upper one. */
function speakBounds([first, second]: readonly string[]): string {
  if (first === undefined) return '';
  return second === undefined ? ` to ${first}` : ` from ${first} to ${second}`;
}

export function speakIntegral(
  body: Expression,
  ranges: readonly Expression[],
  speaker: Speaker,
): string {
  return ranges.reduce((integrand, range) => {
    const [variable, ...bounds] = speakItems(range, speaker);
    return `the integral${speakBounds(bounds)} of ${integrand} d ${variable}`;
  }, speaker.speak(body));
}

export function speakSeries(
  noun: string,
  body: Expression,
  ranges: readonly Expression[],
  speaker: Speaker,
): string {
  const heads = ranges.map((range) => {
    const [variable, ...bounds] = speakItems(range, speaker);
    return `the ${noun} over ${variable}${speakBounds(bounds)} of `;
  });
  return heads.reverse().join('') + speaker.speakEnclosed(body, noun);
}

export function speakDerivative(
  body: Expression,
  ranges: readonly Expression[],
  speaker: Speaker,
): string {
  return ranges.reduce((operand, range, index) => {
    // An order is in the variable's tuple, `(x, 2)`, or is the number after the variable, `x, 2`.
    if (range.kind === 'number') return operand;
    const next = ranges[index + 1];
    const [variable, order = next?.kind === 'number' ? speaker.speak(next) : null] = speakItems(
      range,
      speaker,
    );
    const head = order
      ? (DERIVATIVE_WORDS.get(order) ?? `the derivative of order ${order}`)
      : 'the derivative';
    return `${head} of ${operand} with respect to ${variable}`;
  }, speaker.speak(body));
}

export function speakLimit(
  body: Expression,
  args: readonly Expression[],
  speaker: Speaker,
): string {
  const [variable, point] = args.slice(0, 2).map(speaker.speak);
  const direction = args[2]?.kind === 'keyword' ? args[2].children[0] : args[2];
  const sign = direction?.kind === 'string' ? direction.value : '';
  const side = sign === '+' ? ' from the right' : sign === '-' ? ' from the left' : '';
  return `the limit as ${variable} approaches ${point}${side} of ${speaker.speakEnclosed(body, 'limit')}`;
}
