import type { Token } from '../token';

/** The bracket after a term of a sequence: `(n)`, `(n + 1)`, `(k - 2)`, or the `(0)` of a condition. */
const ARGUMENT_PATTERN = /^\( (?:([nk](?: [+-] \d+)?)|\d+) \)/;
const MAX_ARGUMENT_TOKEN_COUNT = 5;

/** The names that stand before two different indexes in an equation, and nowhere as a factor. */
export function findSequenceNames(tokens: readonly Token[]): Set<string> {
  if (!tokens.some(({ text }) => text === '=')) return new Set();
  const indexesByName = new Map<string, Set<string>>();
  const factorNames = new Set(['n', 'k']);
  tokens.forEach(({ kind, text: name }, tokenIndex) => {
    if (kind !== 'name' || factorNames.has(name)) return;
    const following = tokens.slice(tokenIndex + 1, tokenIndex + 1 + MAX_ARGUMENT_TOKEN_COUNT);
    const match = ARGUMENT_PATTERN.exec(following.map(({ text }) => text).join(' '));
    if (!match) factorNames.add(name);
    else if (match[1])
      indexesByName.set(name, (indexesByName.get(name) ?? new Set()).add(match[1]));
  });
  const names = [...indexesByName].flatMap(([name, indexes]) => (indexes.size > 1 ? name : []));
  return new Set(names.filter((name) => !factorNames.has(name)));
}
