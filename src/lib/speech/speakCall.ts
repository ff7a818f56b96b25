import type { CallNode, Expression } from '../expression/expression';
import { speakDerivative, speakIntegral, speakLimit, speakSeries } from './speakCalculus';
import { isSingleValue, speakBracketed, speakItems, type Speaker } from './speaker';
import { FUNCTION_WORDS } from './vocabulary';

const INFIX_WORDS: ReadonlyMap<string, string> = new Map([
  ['And', 'and'],
  ['Or', 'or'],
  ['Union', 'union'],
  ['Intersection', 'intersection'],
  ['Complement', 'without'],
  ['Contains', 'is in'],
  ['dot', 'dot'],
  ['cross', 'cross'],
]);

const VECTOR_PRODUCT_NAMES = ['dot', 'cross'];
const OPEN_FLAG_NAMES = ['left_open', 'right_open'];

function speakPiecewise(pieces: readonly Expression[], speaker: Speaker): string {
  const cases = pieces.map((piece) => {
    const [value, condition] = speakItems(piece, speaker);
    if (condition === undefined) return value;
    return condition === 'true' ? `${value} otherwise` : `${value} if ${condition}`;
  });
  return `cases: ${cases.join('; ')}, end cases,`;
}

/** Whether the flag at `index`, positional or named, is `True`. */
function isOpenFlagSet(options: readonly Expression[], index: number): boolean {
  return options.some((option, optionIndex) => {
    const isNamed = option.kind === 'keyword';
    const value = isNamed ? option.children[0] : option;
    const isFlag = isNamed ? option.name === OPEN_FLAG_NAMES[index] : optionIndex === index;
    return isFlag && value.kind === 'constant' && value.name === 'True';
  });
}

function speakInterval(args: readonly Expression[], speaker: Speaker): string {
  const [lower, upper] = args.slice(0, 2).map((bound, index) => {
    const text = speaker.speak(bound);
    if (/^(minus )?infinity$/.test(text)) return text;
    return `${text} ${isOpenFlagSet(args.slice(2), index) ? 'exclusive' : 'inclusive'}`;
  });
  return `the interval from ${lower} to ${upper}`;
}

function speakInfix({ name, children }: CallNode, speaker: Speaker): string | null {
  const word = INFIX_WORDS.get(name);
  if (word === undefined) return null;
  const operands = children.map((child) => {
    const isInfix =
      child.kind === 'disjunction' ||
      (child.kind === 'call' && INFIX_WORDS.has(child.name)) ||
      (child.kind === 'sum' && VECTOR_PRODUCT_NAMES.includes(name));
    return isInfix ? speakBracketed(speaker.speak(child)) : speaker.speak(child);
  });
  return operands.join(` ${word} `);
}

/** The wording of a call that has a notation of its own, or null. */
function speakNotation(call: CallNode, speaker: Speaker): string | null {
  const { name, children } = call;
  const [first, ...others] = children;
  const [second, third] = others;
  if (!first) return null;
  if (name === 'Limit') return speakLimit(first, others, speaker);
  if (name === 'Interval') return speakInterval(children, speaker);
  if (children.some(({ kind }) => kind === 'keyword')) return null;
  if (name === 'Piecewise') return speakPiecewise(children, speaker);
  if (name === 'factorial' && isSingleValue(first)) return `${speaker.speak(first)} factorial`;
  if (!second) return null;
  switch (name) {
    case 'Integral':
      return speakIntegral(first, others, speaker);
    case 'Sum':
    case 'Product':
      return speakSeries(name.toLowerCase(), first, others, speaker);
    case 'Derivative':
      return speakDerivative(first, others, speaker);
    case 'Subs':
      return `the value at ${others.map(speaker.speak).join(' equals ')} of ${speaker.speakEnclosed(first, 'value')}`;
    case 'log':
      return `log base ${speaker.speak(second)} of ${speaker.speakEnclosed(first, 'log')}`;
    case 'root':
      if (third) return null;
      return `the root of index ${speaker.speak(second)} of ${speaker.speakEnclosed(first, 'root')}`;
    case 'binomial':
      return `${speaker.speakEnclosed(first, 'top')} choose ${speaker.speakEnclosed(second, 'binomial')}`;
    default:
      return speakInfix(call, speaker);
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
