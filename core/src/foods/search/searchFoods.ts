import type { Food } from '../../schemas/food';
import { MAX_NAME_LENGTH } from '../../schemas/limits';
import { COST } from './costs';
import type { FoodIndex } from './foodIndex';
import { partedWords, readingsOf, wordsToSearch } from './query';
import { scoreFoods, type Match } from './scoring';
import { matchesOf } from './wordMatches';

const MAX_RESULTS = 30;
/** Guesses are kept few, so that what the server adds below them is still in sight. */
const MAX_NEAR_RESULTS = 6;

export interface SearchOptions {
  /** Foods that the member has eaten lately. */
  recentIds?: { has: (id: string) => boolean };
  only?: (food: Food) => boolean;
}

export interface SearchOutcome {
  /** Best first. */
  foods: Food[];
  /** `near`: no food has all of the words. The last two are queries that cannot be searched. */
  verdict: 'found' | 'near' | 'nothing' | 'noWords' | 'tooLong';
}

/** A search goes on to the next attempt only when one finds nothing. */
const ATTEMPTS = ['asTyped', 'doubting', 'near'] as const;
type Attempt = (typeof ATTEMPTS)[number];

function matchesIn(index: FoodIndex, words: string[], attempt: Attempt): Match[] {
  // USDA's long names hold almost any first letter, and a part of almost any query.
  if (index.tier === 'further' && (attempt === 'near' || words.join('').length === 1)) return [];
  const readings = readingsOf(attempt === 'doubting' ? partedWords(words, index) : words, index);
  return (attempt === 'near' ? readings.slice(0, 1) : readings).flatMap((reading, at) => {
    const lookedUp = reading.map((word) => ({
      ...word,
      matches: matchesOf(word, index, attempt === 'doubting'),
    }));
    const matches = scoreFoods(index, lookedUp, attempt === 'near');
    if (at > 0) for (const match of matches) match.cost += COST.respaced;
    return matches;
  });
}

function firstMatches(indexes: readonly FoodIndex[], words: string[]): Match[] {
  const tried = (attempt: Attempt): Match[] => indexes.flatMap((index) => matchesIn(index, words, attempt));
  for (const attempt of ATTEMPTS) {
    const matches = tried(attempt);
    if (matches.length === 0) continue;
    if (!matches.every(({ byChance }) => byChance)) return matches;
    // An everyday food that a part of the query names is the likelier meaning.
    const lacksAll = COST.missingFood * words.length;
    return [...tried('near'), ...matches.map((match) => ({ ...match, cost: match.cost + lacksAll }))];
  }
  return [];
}

/** How much more fault than the best match's is still worth showing. */
const toleranceBeside = (best: Match): number =>
  best.lacksWord ? Infinity : best.tier === 'further' ? COST.typo : COST.soundsAlike;

/** The one food search, on the phone and on the server; they differ only in the indexes that they hold. */
export function searchFoods(
  indexes: readonly FoodIndex[],
  query: string,
  { recentIds, only }: SearchOptions = {},
): SearchOutcome {
  if (query.length > MAX_NAME_LENGTH) return { foods: [], verdict: 'tooLong' };
  const words = wordsToSearch(query);
  if (words.length === 0) return { foods: [], verdict: 'noWords' };

  const matches = firstMatches(indexes, words);
  for (const match of matches) {
    if (!match.byName || !(match.tier === 'own' || recentIds?.has(match.food.id))) continue;
    match.cost += COST.familiar - (match.tier === 'further' ? COST.furtherTier : 0);
  }
  matches.sort((first, second) => first.cost - second.cost);

  const [best] = matches;
  if (!best) return { foods: [], verdict: 'nothing' };
  const worstFault = best.fault + toleranceBeside(best);
  const limit = best.lacksWord ? MAX_NEAR_RESULTS : MAX_RESULTS;
  const foods = new Map<string, Food>();
  for (const { food, fault } of matches) {
    if (fault <= worstFault && !foods.has(food.id) && (!only || only(food))) foods.set(food.id, food);
    if (foods.size === limit) break;
  }
  return {
    foods: [...foods.values()],
    verdict: foods.size === 0 ? 'nothing' : best.lacksWord ? 'near' : 'found',
  };
}

/** The server's foods that the phone does not show yet. They go below, so that nothing moves under a finger. */
export function foodsToAdd(shown: readonly Food[], further: readonly Food[]): Food[] {
  const ids = new Set(shown.map(({ id }) => id));
  return further.filter(({ id }) => !ids.has(id));
}

/** The phone's outcome, unless it only guessed and the server has the very food: then the guesses go below. */
export function bestOutcome(phone: SearchOutcome, server: readonly Food[]): SearchOutcome {
  const serverHasBetter = phone.verdict === 'near' && foodsToAdd(phone.foods, server.slice(0, 1)).length > 0;
  return serverHasBetter
    ? { verdict: 'found', foods: [...server, ...foodsToAdd(server, phone.foods)] }
    : phone;
}
