/** SymPy's abbreviations, as the words that a user would say. */
const WORDS_BY_ABBREVIATION: ReadonlyMap<string, string> = new Map(
  Object.entries({
    arg: 'argument',
    coeffs: 'coefficients',
    col: 'column',
    dir: 'direction',
    dps: 'digits',
    eps: 'tolerance',
    eq: 'equation',
    ex: 'expression',
    exp: 'exponent',
    expr: 'expression',
    fun: 'function',
    func: 'function',
    funcs: 'functions',
    gen: 'variable',
    gens: 'variables',
    ics: 'initial conditions',
    inf: 'lower bound',
    lhs: 'left side',
    log: 'logarithms',
    mul: 'products',
    noconds: 'no conditions',
    param: 'parameter',
    pos: 'position',
    rhs: 'right side',
    seq: 'sequence',
    seqs: 'sequences',
    sol: 'solution',
    sup: 'upper bound',
    sym: 'symbol',
    syms: 'symbols',
    tol: 'tolerance',
    vars: 'variables',
    wrt: 'with respect to',
  }),
);

/** A symbol such as `x0` or `nu` keeps its case, and words start with a capital. */
export function formatParameterLabel(name: string): string {
  const words = name
    .split(/[_ ]/)
    .map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word)
    .join(' ');
  return words.length > 3 ? words.charAt(0).toUpperCase() + words.slice(1) : name;
}
