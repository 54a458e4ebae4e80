import { COST } from './costs';
import type { FoodIndex } from './foodIndex';
import { ASIDES, DENIALS, LINKS, MILD_WORDS, SIDE_LINKS } from './vocabulary';
import { termOf, wordsOf } from './words';

const MAX_WORDS = 10;

export interface QueryWord {
  text: string;
  /** A food without a needed word is only a near match. */
  needed: boolean;
  missingCost: number;
}

const isAside = (word: string): boolean =>
  /^\d/.test(word) || ASIDES.has(word) || ASIDES.has(word.replace(/e?s$/, '')) || ASIDES.has(termOf(word));

/** Weighs each word by its part in a phrase such as "2 slices of rye toast with butter, no jam". */
function weigh(words: string[]): QueryWord[] {
  const weighed: QueryWord[] = [];
  let food: QueryWord | undefined;
  let isSide = false;
  words.forEach((text, at) => {
    isSide ||= food !== undefined && SIDE_LINKS.has(text);
    if (LINKS.has(text) || DENIALS.has(text) || DENIALS.has(words[at - 1] ?? '')) return;
    if (isAside(text)) weighed.push({ text, needed: false, missingCost: COST.missingAside });
    else if (MILD_WORDS.has(text)) weighed.push({ text, needed: false, missingCost: COST.missingMildWord });
    else {
      const word = { text, needed: true, missingCost: isSide ? COST.missingSide : COST.missingWord };
      weighed.push(word);
      if (!isSide) food = word;
    }
  });
  // English puts the food last: "turkey chili" is a chili.
  if (food) food.missingCost = COST.missingFood;
  // With nothing else to go by, "can" is the start of "cantaloupe".
  else
    return words.slice(-1).flatMap((text) => [...weighed.filter((word) => word.text !== text), needed(text)]);
  return weighed;
}

const needed = (text: string): QueryWord => ({ text, needed: true, missingCost: COST.missingFood });

/** The words with one space taken out or put in, where that gives words that the index knows. */
function respacings(words: string[], { terms }: FoodIndex): string[][] {
  const knows = (word: string): boolean => terms.has(termOf(word));
  const found: string[][] = [];
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (next !== undefined && next.length > 1 && knows(word + next)) {
      found.push([...words.slice(0, at), word + next, ...words.slice(at + 2)]);
    }
    for (let cut = 3; cut <= Math.min(word.length - 3, 12); cut++) {
      const halves = [word.slice(0, cut), word.slice(cut)];
      if (halves.every(knows)) {
        found.push([...words.slice(0, at), ...halves, ...words.slice(at + 1)]);
        break;
      }
    }
  });
  return found.slice(0, 2);
}

/** Parts an unknown word after the longest word that starts it, so that the rest may hold a typo: "peanutbuter". */
export function partedWords(words: string[], { terms }: FoodIndex): string[] {
  return words.flatMap((word) => {
    if (terms.has(termOf(word))) return word;
    for (let cut = Math.min(word.length - 4, 12); cut >= 4; cut--) {
      if (terms.has(termOf(word.slice(0, cut)))) return [word.slice(0, cut), word.slice(cut)];
    }
    return word;
  });
}

export const wordsToSearch = (query: string): string[] => wordsOf(query).slice(0, MAX_WORDS);

/** The query as typed, then as it may have been meant: "corn flakes" for "cornflakes", and the reverse. */
export const readingsOf = (words: string[], index: FoodIndex): QueryWord[][] =>
  [words, ...respacings(words, index)].map(weigh);
