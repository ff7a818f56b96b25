import { getFunctionDefinition } from '../expression/functionTable';
import { isSourceKeyword } from '../expression/names';
import { moveCursor } from './moveCursor';
import { listTokensIn, scanTokens, type Token } from './scanTokens';
import { findSlot, getFunctionName } from './templates';
import {
  DEFAULT_VARIABLE_MARKS,
  getSelectedText,
  PLACEHOLDER_TEXT,
  type TextBuffer,
} from './textBuffer';

const [OPENING_MARK, CLOSING_MARK] = DEFAULT_VARIABLE_MARKS;

/** The names that are usually the variable, likeliest first. The first one is the default. */
const INDEX_NAMES = [...'nkijmr'];
const VARIABLE_NAMES = [...'xtθ', 'theta', ...'nhuyzrs'];

/** A key's integral, sum, product or limit over one variable. */
const BINDER_TEMPLATE_PATTERN = /^((?:Integral|Limit|Sum|Product)\(□, \(?)([a-z])(?=\)|, □)/;

export function markDefaultVariable(template: string): string {
  return template.replace(BINDER_TEMPLATE_PATTERN, `$1${OPENING_MARK}$2${CLOSING_MARK}`);
}

function isVariableName({ kind, text }: Token): boolean {
  return kind === 'operand' && /^([A-Za-z]\w*|[Α-ορ-ω])$/.test(text) && !isSourceKeyword(text);
}

function chooseVariable(bodyTokens: readonly Token[], likelyNames: readonly string[]): string {
  const likelyName = likelyNames.find((name) => bodyTokens.some(({ text }) => text === name));
  return likelyName ?? bodyTokens.findLast(isVariableName)?.text ?? likelyNames[0] ?? '';
}

/** Sets each variable that the user has not set to the likeliest variable of its body. */
export function updateDefaultVariables(buffer: TextBuffer): TextBuffer {
  if (!buffer.text.includes(OPENING_MARK)) return buffer;
  const tokens = scanTokens(buffer.text);
  const variables = tokens.filter(({ text }) => text.startsWith(OPENING_MARK));
  return variables.reduceRight((current, variable) => {
    const template = findSlot(tokens, variable)?.template;
    const [body] = template?.slots ?? [];
    if (!template || !body) return current;
    const isSeries = getFunctionDefinition(getFunctionName(template)).binder === 'series';
    const name = chooseVariable(
      listTokensIn(tokens, body),
      isSeries ? INDEX_NAMES : VARIABLE_NAMES,
    );
    const text = OPENING_MARK + name + CLOSING_MARK;
    const shift = (offset: number): number =>
      offset >= variable.end ? offset + text.length - variable.text.length : offset;
    return {
      text: current.text.slice(0, variable.start) + text + current.text.slice(variable.end),
      start: shift(current.start),
      end: shift(current.end),
    };
  }, buffer);
}

/** A number cannot be the selected variable, so it goes to the blank after it: the lower limit. */
export function skipDefaultVariable(buffer: TextBuffer, typedText: string): TextBuffer {
  const isOnVariable = /^‹[^›]*›$/.test(getSelectedText(buffer));
  if (!isOnVariable || !/^[-\d.∞π]/.test(typedText)) return buffer;
  const next = moveCursor(buffer, 'right');
  return next && getSelectedText(next) === PLACEHOLDER_TEXT ? next : buffer;
}
