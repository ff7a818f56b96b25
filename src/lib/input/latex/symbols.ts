import { GREEK_LETTER_NAMES } from '../../expression/names';
import { GREEK_LETTERS } from '../tokens/scanTokens';
import type { LatexItem } from './latexItems';

/** For each typed text, the commands that stand for it. */
const COMMANDS_BY_TEXT: Record<string, string> = {
  '': `displaystyle textstyle scriptstyle limits nolimits nonumber notag hline ! middle rm it bf $ mathclose
       big Big bigg Bigg bigl bigr Bigl Bigr biggl biggr Biggl Biggr small large Large LARGE huge Huge`,
  ' ': ', ; : > space enspace thinspace medspace thickspace',
  '\n': '\\ cr newline quad qquad',
  '*': 'cdot times ast cdotp bullet',
  '/': 'div',
  '±': 'pm',
  '∓': 'mp',
  '=': 'equiv coloneqq triangleq',
  '!=': 'ne neq',
  '<': 'lt',
  '>': 'gt',
  '<=': 'le leq leqslant leqq',
  '>=': 'ge geq geqslant geqq',
  '≈': 'approx',
  '∇': 'nabla',
  '⟨': 'langle',
  '⟩': 'rangle',
  '⊂': 'subset',
  '⊆': 'subseteq',
  '∘': 'circ',
  '...': 'dots ldots cdots vdots ddots',
  '->': 'to rightarrow longrightarrow',
  '↦': 'mapsto',
  '⇒': 'Rightarrow Longrightarrow implies therefore',
  '⇔': 'Leftrightarrow Longleftrightarrow iff',
  '∧': 'land wedge',
  '∨': 'lor vee',
  '¬': 'lnot neg',
  '⊕': 'oplus',
  '⊗': 'otimes',
  '∈': 'in',
  '∉': 'notin',
  ℕ: 'N',
  ℤ: 'Z',
  ℚ: 'Q',
  ℝ: 'R',
  ℂ: 'C',
  '∪': 'cup',
  '∩': 'cap',
  '∖': 'setminus backslash smallsetminus',
  '△': 'triangle',
  '∅': 'emptyset varnothing',
  '∞': 'infty',
  '∂': 'partial',
  '∫': 'int',
  '∫∫': 'iint',
  '∫∫∫': 'iiint',
  '∑': 'sum',
  '∏': 'prod',
  '√': 'surd',
  '□': 'square Box',
  '|': 'vert lvert rvert mid',
  '‖': '| Vert lVert rVert',
  '⌊': 'lfloor',
  '⌋': 'rfloor',
  '⌈': 'lceil',
  '⌉': 'rceil',
  ' [': 'lbrack',
  ']': 'rbrack',
  '%': '%',
  '°': 'degree',
  "'": 'prime',
  _: '_',
  ' mod ': 'bmod mod',
  ' hbar ': 'hbar',
  ' d': 'dd dif',
  ' l': 'ell',
  ' i': 'imath',
  ' ε': 'varepsilon',
  ' θ': 'vartheta',
  ' κ': 'varkappa',
  ' ρ': 'varrho',
  ' φ': 'varphi',
};

/** The typed text of each command that takes no argument. */
export const SYMBOL_COMMANDS: ReadonlyMap<string, string> = new Map([
  [' ', ' '],
  ['\n', ' '],
  ...Object.entries(COMMANDS_BY_TEXT).flatMap(([text, commands]) =>
    commands.split(/\s+/).map((command): [string, string] => [command, text]),
  ),
  ...GREEK_LETTER_NAMES.flatMap((name, index): [string, string][] => [
    [name, ` ${GREEK_LETTERS.charAt(index)}`],
    [name.charAt(0).toUpperCase() + name.slice(1), ` ${GREEK_LETTERS.charAt(index).toUpperCase()}`],
  ]),
]);

export function isRelationSign({ kind, name }: LatexItem): boolean {
  return /^([=<>]|[<>!]=)$/.test((kind === 'command' ? SYMBOL_COMMANDS.get(name) : name) ?? '');
}

/** Whether `items` have a relation sign outside every group and environment. */
export function hasRelationSign(items: readonly LatexItem[]): boolean {
  return items.some((item) =>
    item.kind === 'fenced' ? hasRelationSign(item.children) : isRelationSign(item),
  );
}

/** The typed text of the words that `\text` holds in formulas. */
export const TEXT_WORDS: ReadonlyMap<string, string> = new Map([
  ...['if', 'for', 'when', 'where', 'with'].map((word): [string, string] => [word, '\n']),
  ['or', ' or '],
  ['and', ' and '],
  ['otherwise', ' True '],
  ['else', ' True '],
  ['elsewhere', ' True '],
  ['no solution', '∅'],
  ['undefined', ' nan '],
]);

export const NUMBER_SET_LETTERS: ReadonlyMap<string, string> = new Map([
  ['N', 'ℕ'],
  ['Z', 'ℤ'],
  ['Q', 'ℚ'],
  ['R', 'ℝ'],
  ['C', 'ℂ'],
]);

export const BLACKBOARD_LETTERS: ReadonlyMap<string, string> = new Map([
  ...NUMBER_SET_LETTERS,
  ['U', ' UniversalSet '],
]);
