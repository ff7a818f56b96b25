import { ASSUMPTIONS, type Assumption } from '../derivation/model';

/** The direct implications among SymPy's assumptions. */
const IMPLICATIONS: Record<Assumption, readonly Assumption[]> = {
  positive: ['nonzero'],
  negative: ['nonzero'],
  nonzero: ['real'],
  integer: ['rational'],
  rational: ['real'],
  real: ['complex'],
  complex: ['finite', 'commutative'],
  finite: [],
  commutative: [],
};

function listConsequences(assumption: Assumption): Assumption[] {
  return IMPLICATIONS[assumption].flatMap((implied) => [implied, ...listConsequences(implied)]);
}

/** Returns the assumptions that follow from `assumptions` and are not among them. */
export function listImpliedAssumptions(assumptions: readonly Assumption[]): Assumption[] {
  const consequences = assumptions.flatMap(listConsequences);
  return ASSUMPTIONS.filter((name) => consequences.includes(name) && !assumptions.includes(name));
}

/** Returns a message for the user if no value satisfies all `assumptions`, and otherwise null. */
export function findContradiction(assumptions: readonly Assumption[]): string | null {
  if (assumptions.includes('positive') && assumptions.includes('negative')) {
    return 'A symbol can’t be both positive and negative';
  }
  if (assumptions.includes('commutative')) return null;
  const cause = assumptions.find((name) => listConsequences(name).includes('commutative'));
  return cause ? `Every ${cause} number is commutative: turn off ${cause} first` : null;
}

/** What sets a scalar apart from a plain symbol, in the user's words: `positive`, `noncommutative`. */
export function listScalarProperties(assumptions: readonly Assumption[]): string[] {
  const properties = assumptions.filter((assumption) => assumption !== 'commutative');
  return assumptions.includes('commutative') ? properties : [...properties, 'noncommutative'];
}

export function toggleAssumption(
  assumptions: readonly Assumption[],
  toggled: Assumption,
): Assumption[] {
  return ASSUMPTIONS.filter((name) => assumptions.includes(name) !== (name === toggled));
}
