import { COST } from './costs';
import type { FoodIndex, Term } from './foodIndex';
import type { QueryWord } from './query';
import { soundOf, termOf } from './words';

const LONGEST_WORD = 24;

function addTypos(
  matches: Map<Term, number>,
  text: string,
  { spellings }: FoodIndex,
  mostEdits: number,
): void {
  const add = (term: Term, cost: number): void => {
    if (cost < (matches.get(term) ?? Infinity)) matches.set(term, cost);
  };

  // Two neighbours swapped are one slip of the fingers, but two edits to the library.
  for (let at = 0; at < text.length - 1; at++) {
    const term = spellings.get(
      text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2),
    );
    if (term) add(term, COST.typo - COST.soundsAlike);
  }

  const sound = soundOf(text);
  for (const [spelling, [term, edits]] of spellings.fuzzyGet(text, mostEdits)) {
    const soundsAlike = soundOf(spelling) === sound;
    const startsAlike = spelling[0] === text[0];
    // In a short word, one edit too many makes another word.
    const shortest = edits === 1 ? (startsAlike ? 4 : 5) : startsAlike ? 7 : 8;
    if (text.length < shortest - (soundsAlike ? 1 : 0)) continue;
    add(term, (edits === 1 ? COST.typo : COST.twoTypos) - (soundsAlike ? COST.soundsAlike : 0));
  }
}

/**
 * The terms that a word can stand for, each with its cost. A word that the index knows is taken for a typo
 * only when `doubting`, so that "beer" does not bring up beef.
 */
function lookUp(word: QueryWord, index: FoodIndex, doubting: boolean): Map<Term, number> {
  const { text } = word;
  const matches = new Map<Term, number>();
  const prefixCost = COST.prefix + (index.tier === 'further' ? COST.furtherPrefix : 0);
  for (const term of word.needed ? index.spellings.atPrefix(text).values() : []) {
    // "chick" is more often the start of chicken than of chickpeas.
    matches.set(term, prefixCost + Math.ceil(COST.rarePrefix / Math.sqrt(term.foods.length)));
  }
  const exact = index.terms.get(termOf(text));
  if (exact) matches.set(exact, 0);

  if (!word.needed || text.length < 3 || text.length > LONGEST_WORD) return matches;
  if (index.termsElsewhere.has(termOf(text))) return matches;
  if (matches.size === 0) addTypos(matches, text, index, text.length > 5 ? 2 : 1);
  else if (doubting && text.length > 3) addTypos(matches, text, index, 1);
  return matches;
}

const MAX_REMEMBERED = 200;
const remembered = new WeakMap<FoodIndex, Map<string, Map<Term, number>>>();

/** Remembers its answers, since each keystroke asks again for the words before the last. */
export function matchesOf(word: QueryWord, index: FoodIndex, doubting: boolean): Map<Term, number> {
  const answers = remembered.get(index) ?? new Map<string, Map<Term, number>>();
  remembered.set(index, answers);
  if (answers.size >= MAX_REMEMBERED) answers.clear();
  const key = `${word.text} ${word.needed} ${doubting}`;
  const matches = answers.get(key) ?? lookUp(word, index, doubting);
  answers.set(key, matches);
  return matches;
}
