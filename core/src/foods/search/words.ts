import { PHRASES, SAME_WORDS } from './vocabulary';

// Letters that Unicode does not take apart into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  let plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/-/g, ' ');
  for (const [phrase, word] of PHRASES) plain = plain.replace(phrase, word);
  return plain.match(/\d+(?:[.,/⁄]\d+)?%?|\p{L}[\p{L}\p{M}]*/gu) ?? [];
}

/** Singular and plural get one stem, which need not be a word: "berry" and "berries" give "berri". */
function stemOf(word: string): string {
  if (word.length < 3) return word;
  const singular = word.length > 3 && /[^s]s$/.test(word) ? word.slice(0, -1) : word;
  return singular.length > 3 ? singular.replace(/(ch|sh|ss|x|o|i)e$/, '$1').replace(/y$/, 'i') : singular;
}

const SPELLINGS = new Map(SAME_WORDS.flatMap((group) => group.map((word) => [stemOf(word), group] as const)));

/** What a word is matched by: the same for its plural and its other spellings. */
export function termOf(word: string): string {
  const stem = stemOf(word);
  const usual = SPELLINGS.get(stem)?.[0];
  return usual === undefined ? stem : stemOf(usual);
}

export const spellingsOf = (term: string): string[] => SPELLINGS.get(term) ?? [];

/** Roughly how a word sounds. Most misspellings keep it: "avacado", "brocolli", "zukini". */
export const soundOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/[cq]/g, 'k')
    .replace(/z/g, 's')
    .replace(/(?!^)[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
