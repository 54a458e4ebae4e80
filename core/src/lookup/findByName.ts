import { wordsOf } from '../foods/search/words';

/**
 * The entries in which each word of the query starts a word. Those whose own name starts with the query come
 * first, then other matches by name, then matches by the other name, each in the table's order.
 */
export function findByName<Named extends { name: string; alsoCalled?: string }>(
  table: readonly Named[],
  query: string,
): Named[] {
  const typed = wordsOf(query);
  if (typed.length === 0) return [];
  const holdsAll = (words: string[]): boolean =>
    typed.every((part) => words.some((word) => word.startsWith(part)));
  const ranks: [Named[], Named[], Named[]] = [[], [], []];
  for (const entry of table) {
    const words = wordsOf(entry.name);
    if (words.join(' ').startsWith(typed.join(' '))) ranks[0].push(entry);
    else if (holdsAll(words)) ranks[1].push(entry);
    else if (holdsAll([...words, ...wordsOf(entry.alsoCalled ?? '')])) ranks[2].push(entry);
  }
  return ranks.flat();
}
