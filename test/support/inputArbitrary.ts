import fc from 'fast-check';

function splitFragments(text: string): string[] {
  return text.trim().split(/\s+/);
}

const WORDS = 'of to from as in if for mod and or the times over squared integrate sum limit root';

/** Pieces of every notation that the text lexer knows. */
const TEXT_FRAGMENTS = [
  ...'xydefitTUC102.,;:()[]{}|^_+-*/=<!\'"% \n×÷·≈√∫∑∂□°²₁½πΔΣ∈∪¬∧⇒‖⌊⌋˙⟨⟩②•&\u0305\u0302',
  ...splitFragments(`
    sin log ln lim N( dx d/dx -> => || +- 1,000 0.5 1e-3 0.[3] x10^ "a" .T .det() np. Matrix( Symbol("d")
    Function("y") Function( Eq( Approx( Sum[ y' ⟨x⟩ f^-1( (mod k=1 (1) 1. a) Solve {1}/{2}`),
  ...splitFragments(WORDS).map((word) => ` ${word} `),
];

/** Pieces of every notation that the LaTeX lexer knows. */
const LATEX_FRAGMENTS = [
  ..."xdT12.,:()[]{}{}|^_+-='% \n&$",
  ...splitFragments(String.raw`
    \frac \sqrt \sqrt[ \left( \right) \left| \right| \left. \left\{ \right. \{ \} \\ \, \! \quad \over
    \text{ \text{if} \mathrm{ \operatorname{ \operatorname{Array} \mathnormal{ \mathbb{ \mathbf{u} \vec
    \hat \dot \overline \mathinner{ \mathopen{[} \mathclose{]} \underset \underbrace \not \binom \max
    \begin{cases} \end{cases} \begin{bmatrix} \end{bmatrix} \begin{aligned} \end{aligned} \mid \in \times
    \int \sum \lim \to \partial \Delta \equiv \pmod \approx ^\circ {}^ {,} \frac{d}{dx} \sin \unknown`),
];

function createTextArbitrary(
  fragments: readonly string[],
  maxLength: number,
): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength, size: 'max' });
}

/** Arbitrary input, mostly made of up to `maxFragmentCount` pieces of real notation. */
export function createInputArbitrary(maxFragmentCount: number): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 4, arbitrary: createTextArbitrary(TEXT_FRAGMENTS, maxFragmentCount) },
    { weight: 4, arbitrary: createTextArbitrary(LATEX_FRAGMENTS, maxFragmentCount) },
    {
      weight: 1,
      arbitrary: createTextArbitrary([...TEXT_FRAGMENTS, ...LATEX_FRAGMENTS], maxFragmentCount),
    },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
}
