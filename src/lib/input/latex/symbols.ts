import { GREEK_LETTER_NAMES, GREEK_VARIANT_NAMES } from '../../expression/names';

function listCommands(commandsBySpelling: Record<string, string>): [string, string][] {
  return Object.entries(commandsBySpelling).flatMap(([spelling, commands]) =>
    commands.split(/\s+/).map((command): [string, string] => [command, spelling]),
  );
}

/** The spelling of each command that takes no argument. */
export const SIGN_COMMANDS: ReadonlyMap<string, string> = new Map(
  listCommands({
    '': `displaystyle textstyle scriptstyle limits nolimits nonumber notag hline ! middle rm it bf $
         big Big bigg Bigg bigl bigr Bigl Bigr biggl biggr Biggl Biggr small large Large LARGE huge
         Huge , ; : > space enspace thinspace medspace thickspace mathop mathclose ensuremath cancel
         bcancel underline boxed mathcal mathscr mathfrak`,
    '\n': '\\ cr newline quad qquad',
    '*': 'ast',
    '·': 'cdot cdotp bullet',
    '×': 'times',
    '÷': 'div',
    '±': 'pm',
    '∓': 'mp',
    '=': 'equiv',
    ':=': 'coloneq coloneqq triangleq',
    '!=': 'ne neq',
    '<': 'lt',
    '>': 'gt',
    '<=': 'le leq leqslant leqq',
    '>=': 'ge geq geqslant geqq',
    '≈': 'approx simeq',
    '∇': 'nabla',
    '⟨': 'langle',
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
    '∪': 'cup',
    '∩': 'cap',
    '∖': 'setminus backslash smallsetminus',
    '△': 'triangle',
    '∂': 'partial',
    '∫': 'int',
    '∫ ∫': 'iint',
    '∫ ∫ ∫': 'iiint',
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
    '[': 'lbrack',
    ']': 'rbrack',
    '\\set {': '{ lbrace',
    '}': '} rbrace',
    ':': 'colon',
    '%': '%',
    '°': 'degree',
    "'": 'prime',
    _: '_',
    '\\lim': 'lim',
    '\\mod': 'bmod',
    'log _ 10': 'lg',
    EmptySet: 'emptyset varnothing',
    oo: 'infty',
    hbar: 'hbar',
    d: 'dd dif',
    l: 'ell',
    i: 'imath',
    kappa: 'varkappa',
  }),
);

export const GREEK_COMMANDS: ReadonlySet<string> = new Set([
  ...GREEK_LETTER_NAMES.flatMap((name) => [name, name.charAt(0).toUpperCase() + name.slice(1)]),
  ...GREEK_VARIANT_NAMES,
]);

/** The modifier that each accent or font adds to the name of one letter. */
export const MODIFIER_COMMANDS: ReadonlyMap<string, string> = new Map(
  listCommands({
    hat: 'hat widehat',
    tilde: 'tilde widetilde',
    bar: 'bar',
    vec: 'vec overrightarrow',
    bold: 'mathbf boldsymbol bm',
  }),
);

/** The spelling of each superscript that is not an exponent, without its braces and spaces. */
export const SUPERSCRIPT_SUFFIXES: ReadonlyMap<string, string> = new Map(
  listCommands({
    '°': '\\circ',
    "'": '\\prime',
    "' '": '\\prime\\prime',
    "' ' '": '\\prime\\prime\\prime',
    '. adjoint ( )': '\\dagger',
    '. T': '\\top \\intercal \\mathrmT \\mathsfT \\textT \\rmT',
  }),
);
